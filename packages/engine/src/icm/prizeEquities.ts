import type { Sliced } from "../slices";
import { largeFieldEquities, type LargeField } from "./largeField";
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
export function openTable(
  otherStacks: readonly number[],
  payouts: readonly number[],
  precision: IcmPrecision = "exact"
): { equitiesOf: TableEquities; warmUp: (tableStacks: readonly number[]) => Sliced<void> } {
  const others = otherStacks.filter(hasChips);
  const otherChips = sumOf(others);
  let prepared: { seatCount: number; totalChips: number; field: LargeField } | undefined;

  function largeFieldFor(survivors: readonly number[], seatCount: number): LargeField {
    const totalChips = otherChips + sumOf(survivors);
    if (
      !prepared ||
      seatCount > prepared.seatCount ||
      Math.abs(totalChips - prepared.totalChips) > 0.1 * totalChips
    ) {
      const field = largeFieldEquities(others, payouts, { seatCount, totalChips, precision });
      prepared = { seatCount, totalChips, field };
    }
    return prepared.field;
  }

  function survivorEquities(survivors: number[], seatCount: number): number[] {
    if (survivors.length === 0 || payouts.length === 0) return survivors.map(() => 0);
    if (survivors.length + others.length <= SMALL_FIELD) {
      return smallFieldEquities(survivors.concat(others), payouts).slice(0, survivors.length);
    }
    return largeFieldFor(survivors, seatCount).equitiesOf(survivors);
  }

  const equitiesOf: TableEquities = (tableStacks, startStacks = tableStacks) => {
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

  function* warmUp(tableStacks: readonly number[]): Sliced<void> {
    if (others.length > SMALL_FIELD && payouts.length > 0)
      yield* largeFieldFor(tableStacks, tableStacks.length).warmUp();
  }
  return { equitiesOf, warmUp };
}

export const tableEquities = (...field: Parameters<typeof openTable>): TableEquities =>
  openTable(...field).equitiesOf;

/** Every player's Malmuth-Harville equity. Payouts run from first place, and may outnumber the players. */
export const prizeEquities = (stacks: readonly number[], payouts: readonly number[]): number[] =>
  tableEquities([], payouts)(stacks);
