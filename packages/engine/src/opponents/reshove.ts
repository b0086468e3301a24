import { effectiveWager } from "../betting";
import { CLASS_COUNT, rangeShare, type ClassWeights } from "../cards";
import type { PreflopSpot } from "./preflopSpot";
import { bestShoves, emptyRange, equitiesAgainst, handsAbove, scaleOdds, strongestHands } from "./ranges";
import { lossWeight } from "./tableRead";

/** How often each other player still in the hand holds enough to call a re-shove. */
const WAKE_UP_SHARE = 0.04;

/** A short stack that calls often plays for the rest of its chips anyway, without the chance of a fold. */
const CALL_DISCOUNT = 0.5;

/** The widest that a re-shove can be and still be believed: wider against a wide raiser, and with a short stack. */
function credibleShare({ state, traits }: PreflopSpot, stake: number, raiseShare: number): number {
  const reward = Math.min(1, Math.max(0.25, (2.3 * state.pot) / stake));
  return scaleOdds(Math.min(0.4, raiseShare * reward), traits.shoveFactor);
}

/** The share of all hands that would get their price, in the raiser's seat, to call a re-shove. */
function callingShare({ table, state, seat }: PreflopSpot, stake: number, shoveShare: number): number {
  const { pot, wagers, lastAggressor: raiser } = state;
  const cost = (stake - wagers[raiser]) * lossWeight(table, raiser, seat, stake);
  const needed = cost / (cost + pot + stake - wagers[seat]);
  return rangeShare(handsAbove(equitiesAgainst(strongestHands(shoveShare)), needed));
}

/** The hands that gain more by going all-in over a raise than by folding, or by a call worth `callValues`. */
export function reshoveRange(spot: PreflopSpot, callValues: ClassWeights): ClassWeights {
  const { table, state, seat, entrants, behind, rangeOf } = spot;
  const { pot, wagers, lastAggressor: raiser } = state;
  const stake = effectiveWager(state, [raiser]);
  const raiseShare = rangeShare(rangeOf(raiser));
  const shoveShare = credibleShare(spot, stake, raiseShare);
  const callShare = Math.min(raiseShare, callingShare(spot, stake, shoveShare));
  const callChance = callShare / raiseShare;
  const wakeUpChance = 1 - (1 - WAKE_UP_SHARE) ** (behind.length + 2 * (entrants.length - 1));

  const cost = (stake - wagers[seat]) * lossWeight(table, seat, raiser, stake);
  const swing = cost + pot + stake - wagers[raiser];
  const whenCalled = equitiesAgainst(strongestHands(callShare));
  const whenWoken = equitiesAgainst(strongestHands(WAKE_UP_SHARE));
  const credible = bestShoves(shoveShare);
  const range = emptyRange();
  for (let index = 0; index < CLASS_COUNT; index++) {
    const ifCalled = whenCalled[index] * swing - cost;
    const againstRaiser = pot + callChance * (ifCalled - pot);
    const value = againstRaiser + wakeUpChance * (whenWoken[index] * swing - cost - againstRaiser);
    // A hand that profits even when it is called needs nobody to believe it.
    if (value > 0 && value > CALL_DISCOUNT * callValues[index])
      range[index] = ifCalled > 0 ? 1 : credible[index];
  }
  return range;
}
