import { legalMoves } from "./legality";
import { NOBODY, type BettingState } from "./state";

export interface SizePreset {
  /** What `factor` multiplies: the minimum, the big blind, the bet being raised, or the pot after a call. */
  kind: "min" | "bb" | "times" | "pot";
  factor: number;
  to: number;
}

type Size = [SizePreset["kind"], number];

// Where two sizes come to the same chips, the earlier one names it.
const OPENS: Size[] = [
  ["bb", 2],
  ["bb", 2.2],
  ["bb", 2.5],
  ["bb", 3],
  ["bb", 4]
];
const BETS: Size[] = [
  ["pot", 1 / 3],
  ["pot", 1 / 2],
  ["pot", 3 / 4],
  ["pot", 1],
  ["min", 1]
];
const RAISES: Size[] = [
  ["min", 1],
  ["times", 2.5],
  ["times", 3],
  ["times", 4],
  ["pot", 1]
];

/** The usual legal sizes short of all-in for the seat to act, smallest first; five at most. */
export function sizePresets(state: BettingState): SizePreset[] {
  if (state.toAct === NOBODY) return [];
  const { raiseType, minTo, maxTo, callAmount } = legalMoves(state);
  if (raiseType === null) return [];

  const { currentBet, bigBlind } = state;
  // A share of the pot is rounded as a player would say it: to hundreds at a big blind of 1,000.
  const roundTo = 10 ** Math.max(0, String(bigBlind).length - 2);
  const chipsOf = (kind: SizePreset["kind"], factor: number): number => {
    if (kind === "min") return minTo;
    if (kind !== "pot") return Math.round(factor * currentBet);
    return currentBet + Math.round((factor * (state.pot + callAmount)) / roundTo) * roundTo;
  };

  const isUnopened = state.raiseCount === 0 && currentBet === bigBlind;
  const sizes = raiseType === "bet" ? BETS : isUnopened ? OPENS : RAISES;
  return sizes
    .map(([kind, factor]) => ({ kind, factor, to: chipsOf(kind, factor) }))
    .filter(
      ({ to }, index, all) => to >= minTo && to < maxTo && all.findIndex((size) => size.to === to) === index
    )
    .sort((first, second) => first.to - second.to);
}
