import { effectiveWager, potOdds, type Move, type Street } from "../betting";
import { STRONG_DRAW_OUTS } from "./boardRead";
import { rangeOfSeat } from "./plausibleRange";
import { wager, type PostflopSpot } from "./postflopSpot";
import { scaleOdds } from "./ranges";
import { lossWeight } from "./tableRead";

const VALUE_RAISE_EQUITY: Record<Street, number> = { preflop: 0, flop: 0.74, turn: 0.8, river: 0.82 };
/** With little left behind, a hand that is probably best gets the chips in before more cards come. */
const SHALLOW_DISCOUNT = 0.13;
/** A bluff-catcher needs this share of the usual equity, or the bettor could profit with any two cards. */
const BLUFF_CATCHER_EQUITY = 0.55;

function wantsToRaise(
  { line: { state }, traits, rivals, strength, outs, chance }: PostflopSpot,
  raiseTo: number
): boolean {
  const { street, pot, raiseCount, lastAggressor } = state;
  const isShallow = street !== "river" && effectiveWager(state, rivals) < 1.5 * pot;
  const needed = VALUE_RAISE_EQUITY[street] + traits.valueMargin - (isShallow ? SHALLOW_DISCOUNT : 0);
  if (strength >= needed) return street === "river" || chance(0.7);
  const canFoldThemOut = raiseCount === 1 && effectiveWager(state, [lastAggressor]) >= raiseTo;
  const bluffChance = outs >= STRONG_DRAW_OUTS ? 0.35 : outs > 0 && street === "flop" ? 0.15 : 0;
  return canFoldThemOut && chance(scaleOdds(bluffChance, traits.bluffFactor) / rivals.length);
}

/** The share of its equity that a hand keeps when more bets may come: draws keep most, and weak pairs least. */
function equityKept({ line: { state }, legal, rivals, inPosition, outs, strength }: PostflopSpot): number {
  const chipsLeft = effectiveWager(state, rivals) - legal.callTo;
  if (state.street === "river" || chipsLeft <= 0 || outs >= STRONG_DRAW_OUTS || strength > 0.6) return 1;
  return 1 - (inPosition ? 0.2 : 0.3) * Math.min(1, chipsLeft / state.pot);
}

/** The share of the seat's own plausible range that its cards beat. */
function placeInOwnRange({ line, legal, cards, board, read }: PostflopSpot): number {
  const { combos, weights } = rangeOfSeat(line, legal.seat, board, []);
  const own = read.standing(cards[0], cards[1]);
  let beaten = 0;
  let total = 0;
  combos.forEach((combo, index) => {
    total += weights[index];
    if (read.standing(combo[0], combo[1]) < own) beaten += weights[index];
  });
  return beaten / total;
}

function wantsToCall(spot: PostflopSpot): boolean {
  const { line, legal, traits, rivals, equity } = spot;
  const { table, state } = line;
  const { pot, toCall } = potOdds(state);
  const cost =
    toCall * lossWeight(table, legal.seat, state.lastAggressor, state.contributions[legal.seat] + toCall);
  const price = cost / (cost + pot);
  const needed = price + traits.callMargin * Math.min(1, 4 * price);
  if (equity * equityKept(spot) >= needed) return true;
  const mayBeBluff = state.street !== "flop" && rivals.length === 1 && state.raiseCount === 1;
  if (!mayBeBluff || equity < BLUFF_CATCHER_EQUITY * needed) return false;
  // Folding more of a range than this would pay for any bluff. On the turn, draws make up some of the calls.
  const mostFolded = needed / (1 - needed) + (state.street === "turn" ? 0.2 : 0.06);
  return placeInOwnRange(spot) >= mostFolded;
}

export function answerBet(spot: PostflopSpot): Move {
  const { line, legal } = spot;
  const { currentBet, pot } = line.state;
  const raiseTo = currentBet + Math.max(2 * currentBet, (pot + legal.callAmount) / 2);
  if (legal.raiseType !== null && wantsToRaise(spot, raiseTo)) return wager(spot, raiseTo);
  return wantsToCall(spot) ? { type: "call", to: legal.callTo } : { type: "fold", to: 0 };
}
