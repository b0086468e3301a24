import { replayHand, seatOfPosition } from "@trainer/engine/betting";
import type { RecordDraft } from "@trainer/shared/schemas";

import { stacksBy, withStackUnit } from "./amountUnits";
import type { HandFields } from "./handDraft";
import { tableOf } from "./tableOfFields";

/** The stacks that the last hand left in each seat, or null if it knew none or was played at another table. */
export function withStacksLeftBy(
  fields: HandFields,
  lastHand: RecordDraft<"hand"> | null
): HandFields | null {
  const table = tableOf(fields);
  if (!table || lastHand?.source !== fields.source || lastHand.stacks.length !== fields.seatCount)
    return null;
  const { finalStacks, resultChips } = replayHand(lastHand);
  const heroStart = lastHand.stacks[lastHand.heroSeat].chips;
  const heroStack = heroStart === null ? finalStacks?.[lastHand.heroSeat] : heroStart + (resultChips ?? 0);
  const stacks = stacksBy((position) => {
    const seat = seatOfPosition(position, table.button, fields.seatCount);
    if (seat < 0 || seat === table.heroSeat) return null;
    return (
      finalStacks?.[(seat - table.heroSeat + lastHand.heroSeat + fields.seatCount) % fields.seatCount] || null
    );
  });
  if (!heroStack && !Object.values(stacks).some(Boolean)) return null;
  return withStackUnit(
    { ...fields, stackUnit: "chips", heroStack: heroStack || null, stacks },
    fields.stackUnit
  );
}
