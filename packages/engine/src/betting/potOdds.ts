import { legalMoves } from "./legality";
import { highestOfOthers, type BettingState } from "./state";

export interface PotOdds {
  /** What is already in the pots that the seat could win by calling. */
  pot: number;
  /** What a call puts at risk. */
  toCall: number;
  /** The share of the pot at which a call breaks even in chips; 0 where a check is free. */
  equityNeeded: number;
}

/** The price that the seat to act is getting. Chips that could only be returned count on neither side. */
export function potOdds(state: BettingState): PotOdds {
  const { seat, callTo } = legalMoves(state);
  const { wagers, contributions } = state;
  const matchedTo = state.activeCount > 1 ? callTo : Math.min(callTo, highestOfOthers(wagers, seat));
  const toCall = matchedTo - wagers[seat];
  const cap = contributions[seat] + toCall;
  let pot = state.deadMoney;
  for (let other = 0; other < state.seatCount; other++) {
    pot += contributions[other] < cap ? contributions[other] : cap;
  }
  return { pot, toCall, equityNeeded: toCall === 0 ? 0 : toCall / (pot + toCall) };
}
