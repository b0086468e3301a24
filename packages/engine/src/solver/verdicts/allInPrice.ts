import {
  bettingAfter,
  legalMoves,
  potOdds,
  rivalsOf,
  settle,
  type BettingState,
  type HandLog
} from "../../betting";
import { runToEnd, type Sliced } from "../../slices";
import { withStakesIn } from "../showdowns";
import { facesAllIn } from "./allInChoice";
import { priceHand, type PricedHand } from "./pricedHand";

/** The equity at which a call breaks even. */
export interface AllInPrice {
  forChips: number;
  /** Null where the hand says too little about its tournament, or no prize rides on it. */
  underIcm: number | null;
}

const [HERO_WORST, OTHER_RIVALS, BEST_RIVAL, HERO_BEST] = [0, 1, 2, 3];
/** A gain this small, relative to the prize, is only rounding. */
const NO_GAIN = 1e-7;

function* equityNeededUnderIcm(state: BettingState, { prizeOf, warmUp }: PricedHand): Sliced<number | null> {
  const { toAct: hero, stacks, wagers, currentBet } = state;
  const rivals = rivalsOf(state, hero).filter((seat) => stacks[seat] === 0 || wagers[seat] === currentBet);
  const stakes = state.contributions.slice();
  stakes[hero] += legalMoves(state).callAmount;

  /** Each rival is taken to be as likely as the next to hold the best of their hands. */
  function* prizeAfter(seats: number[], heroStrength: number): Sliced<number> {
    const showdown = withStakesIn(state, stakes, seats);
    let total = 0;
    for (const best of rivals) {
      yield;
      const strengths = stakes.map((_, seat) => (seat === best ? BEST_RIVAL : OTHER_RIVALS));
      strengths[hero] = heroStrength;
      total += prizeOf(settle(showdown, strengths).finalStacks);
    }
    return total / rivals.length;
  }

  yield* warmUp();
  const ifFold = yield* prizeAfter(rivals, HERO_WORST);
  const ifLose = yield* prizeAfter([...rivals, hero], HERO_WORST);
  const ifWin = yield* prizeAfter([...rivals, hero], HERO_BEST);
  if (ifWin - ifLose <= NO_GAIN * ifWin) return null;
  return Math.min(1, Math.max(0, (ifFold - ifLose) / (ifWin - ifLose)));
}

/**
 * The price that the hero faces after this many actions, on any street, if those yet to call all fold.
 * Null unless the hero is to act against an all-in, or a bet that covers the hero.
 */
export function* allInPriceInSlices(log: HandLog, actionCount: number): Sliced<AllInPrice | null> {
  const state = bettingAfter(log, actionCount);
  if (state.toAct !== log.heroSeat || !facesAllIn(state)) return null;
  const hand = priceHand(log);
  return {
    forChips: potOdds(state).equityNeeded,
    underIcm: hand && (yield* equityNeededUnderIcm(bettingAfter(hand.log, actionCount), hand))
  };
}

export const allInPrice = (log: HandLog, actionCount: number): AllInPrice | null =>
  runToEnd(allInPriceInSlices(log, actionCount));
