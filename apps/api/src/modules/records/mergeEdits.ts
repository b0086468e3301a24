import { type KeptRecord, isNewerEdit, saveRefusal, stampEdit } from "@trainer/shared/rules";
import type { Plan, PushAnswer, RecordEdit, RecordKind } from "@trainer/shared/schemas";

import type { StoredEdit } from "./recordsRepository";

const CLAMPED_EDITS_REMEMBERED = 16;

interface MergeState {
  plan: Plan;
  now: number;
  stored: StoredEdit[];
  /** The oldest live records of each kind that the plan limits. */
  kept: Map<RecordKind, KeptRecord[]>;
}

const keyOf = ({ kind, record }: RecordEdit): string => `${kind} ${record.id}`;

/** The answer to an edit that the server has had before, or that a later one has overtaken. */
function settledAnswer(
  { record }: RecordEdit,
  { edit: current, clampedEdits }: StoredEdit
): PushAnswer | null {
  if (record.editId === current.record.editId)
    return { status: "stored", updatedAt: current.record.updatedAt };
  const overtaken = clampedEdits.includes(record.editId) || !isNewerEdit(record, current.record);
  return overtaken ? { status: "superseded", current } : null;
}

/** A time in the future would outrank every honest edit until it came. */
function withClampedTime(edit: RecordEdit, previous: StoredEdit | undefined, now: number): StoredEdit {
  const latest = stampEdit(now, previous?.edit.record);
  const clampedEdits = previous?.clampedEdits ?? [];
  if (edit.record.updatedAt <= latest) return { edit, clampedEdits };
  return {
    edit: { ...edit, record: { ...edit.record, updatedAt: latest } } as RecordEdit,
    clampedEdits: [...clampedEdits, edit.record.editId].slice(-CLAMPED_EDITS_REMEMBERED)
  };
}

/** Decides a push: an answer for each edit, and the versions to write. */
export function mergeEdits(
  edits: RecordEdit[],
  { plan, now, stored, kept }: MergeState
): { answers: Map<RecordEdit, PushAnswer>; writes: StoredEdit[] } {
  const versions = new Map(stored.map((version) => [keyOf(version.edit), version]));
  const writes = new Map<string, StoredEdit>();

  function merge(edit: RecordEdit): PushAnswer {
    const { kind, record } = edit;
    const previous = versions.get(keyOf(edit));
    const settled = previous && settledAnswer(edit, previous);
    if (settled) return settled;

    const keptOfKind = kept.get(kind);
    const others = keptOfKind?.filter(({ id }) => id !== record.id) ?? [];
    if (!record.deleted) {
      const replaced = previous && !previous.edit.record.deleted ? previous.edit.record : undefined;
      const code = saveRefusal({
        plan,
        kind,
        draft: record,
        stored: replaced,
        kept: replaced ? [...others, replaced] : others
      });
      if (code) return { status: "refused", code };
    }
    if (keptOfKind) kept.set(kind, record.deleted ? others : [...others, record]);

    const version = withClampedTime(edit, previous, now);
    versions.set(keyOf(edit), version);
    writes.set(keyOf(edit), version);
    return { status: "stored", updatedAt: version.edit.record.updatedAt };
  }

  // Deletes go first, to make room for the saves that came with them.
  const inOrder = [...edits].sort((a, b) => Number(b.record.deleted) - Number(a.record.deleted));
  const answers = new Map(inOrder.map((edit) => [edit, merge(edit)]));
  return { answers, writes: [...writes.values()] };
}
