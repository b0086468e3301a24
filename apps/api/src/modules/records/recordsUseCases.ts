import { type KeptRecord, keptLimit } from "@trainer/shared/rules";
import {
  type Checkpoint,
  LIMITS,
  type Plan,
  type PullRequest,
  type PushAnswer,
  type PushReply,
  type PushRequest,
  type RecordEdit,
  type RecordKind
} from "@trainer/shared/schemas";

import { type Clock, isoTime } from "../../lib/clock";
import { RequestFailure } from "../../lib/failures";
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

/** A device that has seen a checkpoint which the database lacks may hold edits that the database has lost. */
async function requireCheckpoint(
  { repository, accounts }: RecordsDependencies,
  userId: string,
  checkpoint: Checkpoint
): Promise<void> {
  if (checkpoint === null || (await repository.hasCheckpoint(userId, checkpoint))) return;
  await accounts.require(userId);
  throw new RequestFailure("history_lost");
}

export async function pushEdits(
  dependencies: RecordsDependencies,
  userId: string,
  request: PushRequest
): Promise<PushReply> {
  const { repository, accounts, clock } = dependencies;
  await requireCheckpoint(dependencies, userId, request.checkpoint);
  const checked = request.edits.map(checkEdit);
  const edits = checked.filter((edit) => "record" in edit);

  const merged = await repository.withLock(userId, async (records) => {
    const { plan } = accounts.of(records.user);
    const stored = await records.find(edits);
    const kept = await keptRecords(records, plan, edits);
    const { answers, writes } = mergeEdits(edits, { plan, now: clock(), stored, kept });
    return { answers, checkpoint: await records.write(writes) };
  });
  if (!merged) throw await accounts.missing(userId);

  const answers = checked.map((edit) => ("record" in edit ? (merged.answers.get(edit) as PushAnswer) : edit));
  return { answers, checkpoint: merged.checkpoint, serverTime: isoTime(clock()) };
}

/** The reply as JSON text, joined from the stored text so that nothing is parsed only to be written again. */
export async function pullEdits(
  dependencies: RecordsDependencies,
  userId: string,
  request: PullRequest
): Promise<string> {
  const { repository, accounts, clock } = dependencies;
  await requireCheckpoint(dependencies, userId, request.checkpoint);
  const rows = await repository.changedSince(userId, request.cursor, LIMITS.recordsPerPull + 1);
  // Read after the rows, so that it holds them all.
  const checkpoint = await repository.lastCheckpoint(userId);
  if (checkpoint === undefined) throw await accounts.missing(userId);

  // Long notes must not make a page that a poor connection can never finish.
  let characters = 0;
  const page = rows
    .slice(0, LIMITS.recordsPerPull)
    .filter(({ json }) => (characters += json.length) <= LIMITS.pullCharacters);
  const edits = page.map(({ kind, json }) => `{"kind":"${kind}","record":${json}}`);
  const otherFields = JSON.stringify({
    cursor: Number(page.at(-1)?.stamp ?? request.cursor),
    more: rows.length > page.length,
    checkpoint,
    serverTime: isoTime(clock())
  });
  return `{"edits":[${edits.join(",")}],${otherFields.slice(1)}`;
}
