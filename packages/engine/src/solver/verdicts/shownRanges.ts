import { bettingAfter, toHandAction, type HandLog } from "../../betting";
import { CLASS_COUNT } from "../../cards";
import type { Sliced } from "../../slices";
import { policyMoves, type PolicyAt } from "./policyMoves";

/**
 * By seat: how often each class would have played as the seat did in the log's first actions. Null for the hero and
 * for a seat that has not acted. A raise of any size short of all-in counts as the policy's raise.
 */
export function* rangesShown(
  log: HandLog,
  actionCount: number,
  policyAt: PolicyAt
): Sliced<(number[] | null)[]> {
  const ranges = log.stacks.map((): number[] | null => null);
  for (const [index, { seat, type }] of log.actions.slice(0, actionCount).entries()) {
    if (seat === log.heroSeat) continue;
    const state = bettingAfter(log, index);
    const matching = policyMoves(state, policyAt(index, seat)).filter(
      ({ move }) => toHandAction(state, move).type === type
    );
    const before = ranges[seat] ?? new Array<number>(CLASS_COUNT).fill(1);
    ranges[seat] = before.map(
      (weight, handClass) => weight * matching.reduce((sum, { weights }) => sum + weights[handClass], 0)
    );
    yield;
  }
  return ranges;
}
