import { largeFieldEquities } from "./largeField";
import { SMALL_FIELD, smallFieldEquities } from "./smallField";
import type { IcmPrecision } from "./timeGrid";

/**
 * The prize equity of each seat for one outcome at the table. A stack of 0 has just busted and takes the last open
 * place. Several share those places, unless `startStacks` is given: then the bigger starter finishes higher.
 */
export type TableEquities = (tableStacks: readonly number[], startStacks?: readonly number[]) => number[];

const hasChips = (stack: number): boolean => stack > 0;
const sumOf = (values: readonly number[]): number => values.reduce((sum, value) => sum + value, 0);

function bustedPrize(openPayouts: readonly number[], start: number, bustedStarts: readonly number[]): number {
  const ahead = bustedStarts.filter((other) => other > start).length;
  const tied = bustedStarts.filter((other) => other === start).length;
  return sumOf(openPayouts.slice(ahead, ahead + tied)) / tied;
}

/** Malmuth-Harville equity at one table, sharing the work for the rest of the field between outcomes. */
export function tableEquities(
  otherStacks: readonly number[],
  payouts: readonly number[],
  precision: IcmPrecision = "exact"
): TableEquities {
  const others = otherStacks.filter(hasChips);
  const otherChips = sumOf(others);
  let prepared = { seatCount: 0, totalChips: 0, equitiesOf: (_stacks: readonly number[]): number[] => [] };

  function survivorEquities(survivors: number[], seatCount: number): number[] {
    if (survivors.length === 0 || payouts.length === 0) return survivors.map(() => 0);
    if (survivors.length + others.length <= SMALL_FIELD) {
      return smallFieldEquities(survivors.concat(others), payouts).slice(0, survivors.length);
    }
    const totalChips = otherChips + sumOf(survivors);
    if (seatCount > prepared.seatCount || Math.abs(totalChips - prepared.totalChips) > 0.1 * totalChips) {
      const equitiesOf = largeFieldEquities(others, payouts, { seatCount, totalChips, precision });
      prepared = { seatCount, totalChips, equitiesOf };
    }
    return prepared.equitiesOf(survivors);
  }

  return (tableStacks, startStacks = tableStacks) => {
    const survivors = tableStacks.filter(hasChips);
    const equities = survivorEquities(survivors, tableStacks.length);
    if (survivors.length === tableStacks.length) return equities;
    const openPayouts = payouts.slice(others.length + survivors.length);
    const bustedStarts = startStacks.filter((_, seat) => !hasChips(tableStacks[seat]));
    let survivor = 0;
    return tableStacks.map((stack, seat) =>
      hasChips(stack) ? equities[survivor++] : bustedPrize(openPayouts, startStacks[seat], bustedStarts)
    );
  };
}

/** Every player's Malmuth-Harville equity. Payouts run from first place, and may outnumber the players. */
export const prizeEquities = (stacks: readonly number[], payouts: readonly number[]): number[] =>
  tableEquities([], payouts)(stacks);
