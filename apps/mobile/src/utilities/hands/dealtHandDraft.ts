import { validateHand, type HandLog } from "@trainer/engine/betting";
import type { RecordDraft } from "@trainer/shared/schemas";

type Origin = Pick<RecordDraft<"hand">, "source" | "playedAt" | "tableMax" | "allInVerdicts">;

/** The record of a finished hand that the app dealt itself. */
export function dealtHandDraft(log: HandLog, origin: Origin): RecordDraft<"hand"> {
  const checked = validateHand(log);
  if (!checked.ok) throw new Error("Only a finished hand can be saved");
  const { ok: _ok, ...outcome } = checked;
  return {
    ...log,
    ...outcome,
    ...origin,
    sessionId: null,
    currency: null,
    notes: "",
    tags: [],
    reviewed: false,
    decisions: []
  };
}
