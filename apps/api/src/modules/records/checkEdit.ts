import { validateHand } from "@trainer/engine/betting";
import { scenarioFaults } from "@trainer/engine/scenarios";
import { type PushAnswer, type RecordEdit, fieldCodesOf, recordEditSchema } from "@trainer/shared/schemas";
import { z } from "zod";

const compiledEditSchema = z.compile(recordEditSchema);

/** Above the largest valid record. Listing every fault of a bigger one would hold the server up. */
const VALUES_PER_RECORD = 25_000;

function isOversized(root: unknown): boolean {
  const values = [root];
  for (const value of values) {
    if (typeof value !== "object" || value === null) continue;
    const children = Array.isArray(value) ? value : Object.values(value);
    if (values.length + children.length > VALUES_PER_RECORD) return true;
    values.push(...children);
  }
  return false;
}

type Refusal = Extract<PushAnswer, { status: "refused" }>;
const INVALID: Refusal = { status: "refused", code: "invalid_record" };

/** The edit as it will be stored, with what the engine derives worked out afresh, or why it cannot be. */
export function checkEdit(sent: unknown): RecordEdit | Refusal {
  if (isOversized(sent)) return { ...INVALID, fields: { record: "too_long" } };
  const parsed = compiledEditSchema.safeParse(sent);
  if (!parsed.success) return { ...INVALID, fields: fieldCodesOf(parsed.error.issues) };

  const edit = parsed.data;
  if (edit.kind === "scenario" && !edit.record.deleted && edit.record.validated) {
    const faults = scenarioFaults(edit.record);
    if (faults.length > 0) return { ...INVALID, reasons: faults.map((fault) => ({ ...fault })) };
  }
  if (edit.kind !== "hand" || edit.record.deleted) return edit;
  const hand = validateHand(edit.record);
  if (!hand.ok) return { ...INVALID, reasons: hand.faults };
  const { potByStreet, resultChips, heroPosition } = hand;
  return { kind: "hand", record: { ...edit.record, potByStreet, resultChips, heroPosition } };
}
