import { type KeptRecord, keptLimit } from "@trainer/shared/rules";
import {
  LIMITS,
  type Plan,
  type PushAnswer,
  type PushReply,
  type RecordEdit,
  type RecordKind
} from "@trainer/shared/schemas";

import { type Clock, isoTime } from "../../lib/clock";
import type { Accounts } from "../accounts/accountsUseCases";
import { checkEdit } from "./checkEdit";
import { mergeEdits } from "./mergeEdits";
import type { LockedRecords, RecordsRepository } from "./recordsRepository";

interface RecordsDependencies {
  repository: RecordsRepository;
  accounts: Accounts;
  clock: Clock;
}

/** Enough of the oldest records to tell which are read-only, even if every edit is a delete. */
async function keptRecords(
  records: LockedRecords,
  plan: Plan,
  edits: RecordEdit[]
): Promise<Map<RecordKind, KeptRecord[]>> {
  const kept = new Map<RecordKind, KeptRecord[]>();
  for (const kind of new Set(edits.map((edit) => edit.kind))) {
    const limit = keptLimit(plan, kind);
    if (limit !== null) kept.set(kind, await records.oldest(kind, limit + edits.length));
  }
  return kept;
}

export async function pushEdits(
  { repository, accounts, clock }: RecordsDependencies,
  userId: string,
  sent: unknown[]
): Promise<PushReply> {
  const checked = sent.map(checkEdit);
  const edits = checked.filter((edit) => "record" in edit);

  const merged = await repository.withLock(userId, async (records) => {
    const { plan } = accounts.of(records.user);
    const stored = await records.find(edits);
    const kept = await keptRecords(records, plan, edits);
    const now = clock();
    const { answers, writes } = mergeEdits(edits, { plan, now, stored, kept });
    // Stamps follow the clock, so that after a restored backup they still pass every device's cursor.
    if (writes.length > 0)
      await records.write(writes, Math.max(Number(records.user.lastStamp) + 1, now * 1000));
    return answers;
  });
  if (!merged) throw await accounts.missing(userId);

  const answers = checked.map((edit) => ("record" in edit ? (merged.get(edit) as PushAnswer) : edit));
  return { answers, serverTime: isoTime(clock()) };
}

/** A `PullReply` as JSON text, joined from the stored text so that nothing is parsed only to be written again. */
export async function pullEdits(
  { repository, accounts, clock }: RecordsDependencies,
  userId: string,
  cursor: number
): Promise<string> {
  await accounts.require(userId);
  const rows = await repository.changedSince(userId, cursor, LIMITS.recordsPerPull + 1);
  const page = rows.slice(0, LIMITS.recordsPerPull);
  const edits = page.map(({ kind, json }) => `{"kind":"${kind}","record":${json}}`);
  const next = page.at(-1)?.stamp ?? cursor;
  return `{"edits":[${edits.join(",")}],"cursor":${next},"more":${rows.length > page.length},"serverTime":"${isoTime(clock())}"}`;
}
