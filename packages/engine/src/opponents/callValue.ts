import { effectiveWager, potOdds } from "../betting";
import { CLASS_COUNT, classShape } from "../cards";
import { hasPosition } from "./line";
import type { PreflopSpot } from "./preflopSpot";
import { emptyRange, equitiesAgainst, rangeFrom } from "./ranges";
import { lossWeight } from "./tableRead";

/** The equity that a plain offsuit hand gives up by folding after the flop, with deep stacks. */
const EQUITY_LOST = { inPosition: 0.08, outOfPosition: 0.16 };
/** Extra equity wanted for each player who may yet raise, and for entering a raised pot without a blind's discount. */
const MARGIN_PER_PLAYER_BEHIND = 0.017;
const COLD_CALL_MARGIN = 0.035;

/** How much of that loss each class wins back by flopping sets, flush draws and straight draws. */
const PLAYABILITY = rangeFrom((index) => {
  const { highRank, lowRank, suited } = classShape(index);
  if (highRank === lowRank) return 0.052;
  return (suited ? 0.045 : 0) + Math.max(0, 0.024 - 0.008 * (highRank - lowRank - 1));
});

/** Each class's share of the pot against everyone who has entered it. A short all-in counts only for its part. */
function equitiesInPot({ state, legal, entrants, rangeOf }: PreflopSpot): Float64Array {
  if (entrants.length === 1) return equitiesAgainst(rangeOf(entrants[0]));
  const shares = emptyRange().fill(1);
  for (const seat of entrants) {
    const equities = equitiesAgainst(rangeOf(seat));
    const weight = Math.min(1, state.wagers[seat] / legal.callTo);
    for (let index = 0; index < CLASS_COUNT; index++) {
      shares[index] = 1 / (1 / shares[index] + weight * (1 / equities[index] - 1));
    }
  }
  return shares;
}

/** What a call of a raise gains over a fold, in chips, for each class. */
export function callValues(spot: PreflopSpot): Float64Array {
  const { table, state, seat, legal, entrants, behind, traits } = spot;
  const { pot, toCall } = potOdds(state);
  const chipsLeft = Math.max(0, effectiveWager(state, entrants) - legal.callTo);
  const stackToPot = chipsLeft / (pot + toCall);
  const playAhead = stackToPot / (stackToPot + 0.7);
  const lost = hasPosition(state, entrants) ? EQUITY_LOST.inPosition : EQUITY_LOST.outOfPosition;

  const atRisk = toCall + Math.min(chipsLeft, pot);
  const cost = toCall * lossWeight(table, seat, state.lastAggressor, atRisk);
  const isCold = state.wagers[seat] < state.bigBlind;
  const margin =
    MARGIN_PER_PLAYER_BEHIND * behind.length +
    (isCold ? COLD_CALL_MARGIN * playAhead : 0) +
    traits.callMargin * (0.4 + 0.6 * playAhead);
  const needed = cost / (cost + pot) + margin;
  const equities = equitiesInPot(spot);
  const values = emptyRange();
  for (let index = 0; index < CLASS_COUNT; index++) {
    const kept = equities[index] - (lost - PLAYABILITY[index]) * playAhead;
    values[index] = (kept - needed) * (cost + pot);
  }
  return values;
}
