import { CLASS_COUNT, className, rangeShare } from "@trainer/engine/cards";
import { PREFLOP_ACTIONS, type PreflopAction } from "@trainer/engine/scenarios";
import type { RangeCell, RecordDraft } from "@trainer/shared/schemas";

export type RangeCells = RecordDraft<"range">["cells"];

export const WHOLE = 100;
const SHARE_STEP = 5;
const CLASS_NAMES = Array.from({ length: CLASS_COUNT }, (_, index) => className(index));

export const always = (action: PreflopAction): RangeCell => ({
  fold: 0,
  call: 0,
  raise: 0,
  shove: 0,
  [action]: WHOLE
});
const FOLD = always("fold");

export const cellAt = (cells: RangeCells, handClass: number): RangeCell =>
  cells[CLASS_NAMES[handClass]] ?? FOLD;

/** How often each of the 169 classes takes the action, from 0 to 1. */
export const weightsOf = (cells: RangeCells, action: PreflopAction): number[] =>
  CLASS_NAMES.map((_, handClass) => cellAt(cells, handClass)[action] / WHOLE);

/** The share of all deals that the range does not fold. */
export const playedShare = (cells: RangeCells): number => 1 - rangeShare(weightsOf(cells, "fold"));

export function painted(cells: RangeCells, classes: readonly number[], brush: RangeCell): RangeCells {
  const next = { ...cells };
  for (const handClass of classes) {
    if (brush.fold === WHOLE) delete next[CLASS_NAMES[handClass]];
    else next[CLASS_NAMES[handClass]] = brush;
  }
  return next;
}

/** Moves one share by a step and keeps the sum. Fold gives and takes the difference, or else the largest other share. */
export function nudged(brush: RangeCell, action: PreflopAction, direction: 1 | -1): RangeCell {
  const foldBalances = action !== "fold" && (direction < 0 || brush.fold > 0);
  const other = foldBalances
    ? "fold"
    : PREFLOP_ACTIONS.filter((each) => each !== action).reduce((most, each) =>
        brush[each] > brush[most] ? each : most
      );
  const change = direction * Math.min(SHARE_STEP, brush[direction > 0 ? other : action]);
  return { ...brush, [action]: brush[action] + change, [other]: brush[other] - change };
}
