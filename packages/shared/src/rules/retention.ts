import type { Plan, RecordDraft, RecordKind, RecordOf, RecordStamp, RefusalCode } from "../schemas";
import { type Feature, keptLimit, planAllows } from "./plans";

export type KeptRecord = Pick<RecordStamp, "id" | "createdAt">;
type PlanRefusal = Exclude<RefusalCode, "invalid_record">;

const KIND_FEATURES: Partial<Record<RecordKind, Feature>> = {
  scenario: "scenarios",
  range: "ranges",
  drillAttempt: "drills"
};

/** After a downgrade, the records beyond the oldest that the plan keeps. They can still be read and deleted. */
export function readOnlyIds(plan: Plan, kind: RecordKind, kept: readonly KeptRecord[]): Set<string> {
  const limit = keptLimit(plan, kind);
  if (limit === null || kept.length <= limit) return new Set();
  const oldestFirst = [...kept].sort((a, b) =>
    (a.createdAt === b.createdAt ? a.id < b.id : a.createdAt < b.createdAt) ? -1 : 1
  );
  return new Set(oldestFirst.slice(limit).map(({ id }) => id));
}

/** Whether every mark was there before. Marks may move, since editing a hand's actions renumbers them. */
function addsNoMark(draft: RecordDraft<"hand">, stored: RecordOf<"hand"> | undefined): boolean {
  const unused = [...(stored?.decisions ?? [])];
  return draft.decisions.every(({ verdict, leak }) => {
    const index = unused.findIndex((mark) => mark.verdict === verdict && mark.leak === leak);
    return index >= 0 && unused.splice(index, 1).length === 1;
  });
}

/** A downgraded user may keep or clear what was written on a paid plan, but not add to it. */
function reviewFeaturesUsed(draft: RecordDraft<"hand">, stored: RecordOf<"hand"> | undefined): Feature[] {
  const features: Feature[] = [];
  if (draft.notes !== "" && draft.notes !== stored?.notes) features.push("handNotes");
  if (draft.reviewed && !stored?.reviewed) features.push("reviewedState");
  if (!addsNoMark(draft, stored)) features.push("decisionMarks");
  return features;
}

interface SaveAttempt<Kind extends RecordKind> {
  plan: Plan;
  kind: Kind;
  draft: RecordDraft<Kind>;
  /** The version being replaced; none for a new or deleted record. */
  stored: RecordOf<Kind> | undefined;
  /** The user's live records of this kind, `stored` among them. */
  kept: readonly KeptRecord[];
}

const isHandSave = (save: SaveAttempt<RecordKind>): save is SaveAttempt<"hand"> => save.kind === "hand";

/** Why the plan does not allow this save, or null if it does. A delete needs no permission. */
export function saveRefusal<Kind extends RecordKind>(save: SaveAttempt<Kind>): PlanRefusal | null {
  const { plan, kind, stored, kept } = save;
  const limit = keptLimit(plan, kind);
  if (!stored && limit !== null && kept.length >= limit) return "limit_reached";
  if (stored && readOnlyIds(plan, kind, kept).has(stored.id)) return "read_only";

  const anySave: SaveAttempt<RecordKind> = save;
  const features = isHandSave(anySave)
    ? reviewFeaturesUsed(anySave.draft, anySave.stored)
    : [KIND_FEATURES[kind]];
  return features.some((feature) => feature && !planAllows(plan, feature)) ? "plan_required" : null;
}
