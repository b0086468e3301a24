import type { HandLog } from "../../betting";
import { fieldOf, openTable } from "../../icm";
import type { Sliced } from "../../slices";

/** A tournament hand and what its outcomes are worth to the hero. */
export interface PricedHand {
  /** Unknown stacks are replaced by their estimates. */
  log: HandLog;
  startStacks: number[];
  /** The hero's prize equity, in payout units. */
  prizeOf: (finalStacks: number[]) => number;
  /** Does the slow part of the first `prizeOf` ahead of it. */
  warmUp: () => Sliced<void>;
}

/** Null where the hand says too little about its tournament. */
export function priceHand(log: HandLog): PricedHand | null {
  const field = fieldOf(log);
  if (field === null) return null;
  const startStacks = field.tableStacks.map(Math.ceil);
  const { equitiesOf, warmUp } = openTable(field.otherStacks, field.payouts);
  return {
    log: { ...log, stacks: startStacks.map((chips, seat) => ({ seat, chips })) },
    startStacks,
    prizeOf: (finalStacks) => equitiesOf(finalStacks, startStacks)[log.heroSeat],
    warmUp: () => warmUp(startStacks)
  };
}
