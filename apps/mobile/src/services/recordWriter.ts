import { keptLimit, saveRefusal, stampEdit } from "@trainer/shared/rules";
import {
  RECORD_SCHEMAS,
  type RecordDraft,
  type RecordEdit,
  type RecordKind,
  type RecordOf,
  type RecordStamp,
  type RefusalCode
} from "@trainer/shared/schemas";

import type { RecordStore } from "../storage/recordStore";
import { takingTurns } from "../utilities/takingTurns";
import type { AccountState } from "./account/accountState";

export type WriteProblem = RefusalCode | "storage_failed";
export type WriteResult = { ok: true; id: string } | { ok: false; problem: WriteProblem };

export interface RecordWriter {
  /** Makes a record, or replaces the one with this id. It resolves once the device holds the edit. */
  save: <Kind extends RecordKind>(kind: Kind, draft: RecordDraft<Kind>, id?: string) => Promise<WriteResult>;
  remove: (kind: RecordKind, id: string) => Promise<WriteResult>;
}

interface WriterParts {
  records: RecordStore;
  account: AccountState;
  newId: () => string;
  onEdited: () => void;
}

export function recordWriter({ records, account, newId, onEdited }: WriterParts): RecordWriter {
  const inTurn = takingTurns();

  function stamp(id: string, latest: RecordStamp | undefined): RecordStamp {
    const updatedAt = stampEdit(account.now(), latest);
    return { id, createdAt: latest?.createdAt ?? updatedAt, updatedAt, editId: newId() };
  }

  async function save<Kind extends RecordKind>(kind: Kind, draft: RecordDraft<Kind>, id: string) {
    const { plan } = account.current();
    const list = records.list(kind);
    // Without a limit to check, a save need not wait for thousands of records to be read.
    if (keptLimit(plan, kind) !== null) await list.load();

    let refusal: RefusalCode | null = null;
    await records.edit(kind, id, (latest) => {
      const checked = RECORD_SCHEMAS[kind].safeParse({ ...draft, ...stamp(id, latest), deleted: false });
      const stored = latest?.deleted ? undefined : (latest as RecordOf<Kind> | undefined);
      refusal = checked.success
        ? saveRefusal({ plan, kind, draft, stored, kept: list.state.get().records })
        : "invalid_record";
      return refusal ? null : ({ kind, record: checked.data } as RecordEdit);
    });
    return refusal;
  }

  async function remove(kind: RecordKind, id: string) {
    await records.edit(kind, id, (latest) => ({ kind, record: { ...stamp(id, latest), deleted: true } }));
    return null;
  }

  async function write(id: string, task: () => Promise<RefusalCode | null>): Promise<WriteResult> {
    const problem = await inTurn(task).catch(() => "storage_failed" as const);
    if (problem) return { ok: false, problem };
    onEdited();
    return { ok: true, id };
  }

  return {
    save: (kind, draft, id = newId()) => write(id, () => save(kind, draft, id)),
    remove: (kind, id) => write(id, () => remove(kind, id))
  };
}
