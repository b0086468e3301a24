import { STRONG_DRAW_OUTS } from "../opponents";
import { calling, givingUp, type DecisionSpot } from "./decisionSpot";
import type { Finding } from "./findings";

/** What the hero's cards are worth against the rivals' ranges. */
export interface HandWorth {
  equity: number;
  outs: number;
  /** The equity that a call of an all-in needs once prizes are counted. */
  neededUnderIcm: number | null;
}

/** The ranges are an estimate, so equity must miss the price by this much to count. */
const MARGIN = 0.05;
/** With bets still to come a hand keeps only part of its equity, and a fold gets this much more room. */
const UNREALIZED = 0.1;
/** The share of the chips behind that a draw may hope to win when it comes in, up to one more pot. */
const PAID_OFF = 0.5;

function hasImpliedOdds({ pot, toCall, reach, legal }: DecisionSpot, { equity, outs }: HandWorth): boolean {
  const laterWinnings = Math.min(pot + toCall, PAID_OFF * (reach - legal.callTo));
  return outs >= STRONG_DRAW_OUTS && equity * (pot + toCall + laterWinnings) >= toCall;
}

/** A fold or a call, held against the price. */
export function judgePrice(spot: DecisionSpot, worth: HandWorth): Finding {
  const { state, legal, move, reach, equityNeeded } = spot;
  const edge = worth.equity - (worth.neededUnderIcm ?? equityNeeded);
  const isLastBet = state.street === "river" || legal.callTo >= reach;

  if (move.type === "fold") {
    if (edge <= -MARGIN) return { reason: "pricedOut" };
    if (edge < MARGIN + (isLastBet ? 0 : UNREALIZED)) return { reason: "nearPrice" };
    return { reason: "foldedAhead", betterLine: calling(spot), leak: "foldTooMuch" };
  }
  if (edge >= MARGIN) return { reason: "pricedIn" };
  if (edge > -MARGIN) return { reason: "nearPrice" };
  if (!isLastBet && hasImpliedOdds(spot, worth)) return { reason: "impliedOdds" };
  const leak = worth.equity >= equityNeeded ? "ignoredIcm" : "callTooWide";
  return { reason: "calledShort", betterLine: givingUp(spot), leak };
}
