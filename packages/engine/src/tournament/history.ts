import type { KeptHand, RunHistory } from "./runState";

const HANDS_KEPT = 3;

export const startHistory = (chips: number): RunHistory => ({ stacks: [chips], biggestHands: [] });

function keepLargest<Item>(kept: Item[], item: Item, sizeOf: (item: Item) => number): Item[] {
  if (sizeOf(item) <= 0) return kept;
  return [...kept, item].sort((first, second) => sizeOf(second) - sizeOf(first)).slice(0, HANDS_KEPT);
}

/** In big blinds, or the last hands of a run would always be its biggest. */
const swingOf = ({ resultChips, log }: KeptHand): number => Math.abs(resultChips) / log.bigBlind;

export function recordHand(history: RunHistory, hand: KeptHand): RunHistory {
  const { stacks, biggestHands } = history;
  return {
    stacks: [...stacks, stacks[stacks.length - 1] + hand.resultChips],
    biggestHands: keepLargest(biggestHands, hand, swingOf)
  };
}
