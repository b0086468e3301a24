import type { Sliced } from "@trainer/engine/slices";
import { nextPushBatch } from "@trainer/shared/rules";
import { ENDPOINTS, type RecordEdit, recordEditSchema } from "@trainer/shared/schemas";
import { z } from "zod";

import { RequestFailure, failureCodeOf } from "../../api/requestFailure";
import type { SendRequest } from "../../api/sendRequest";
import type { RecordStore } from "../../storage/recordStore";
import { runInSlices } from "../../utilities/runInSlices";
import type { AccountState } from "../account/accountState";
import type { SyncPosition } from "./syncPosition";

/** A full page is a megabyte or two, and the signal in a card room is poor. */
const TRANSFER = { timeoutMs: 90_000 };

/** Checking a page's records all at once would freeze a phone's screen, so `checkEach` does it in slices. */
const PULL = { ...ENDPOINTS.pull, reply: ENDPOINTS.pull.reply.extend({ edits: z.array(z.unknown()) }) };

function* checkEach(received: unknown[]): Sliced<RecordEdit[] | null> {
  const edits: RecordEdit[] = [];
  for (const each of received) {
    const checked = recordEditSchema.safeParse(each);
    if (!checked.success) return null;
    edits.push(checked.data);
    yield;
  }
  return edits;
}

interface RoundParts {
  request: SendRequest;
  records: RecordStore;
  account: AccountState;
  position: SyncPosition;
}

/** Deletes go first, since they make room under a plan's limit; then the oldest record. */
function pushOrder({ record: a }: RecordEdit, { record: b }: RecordEdit): number {
  return Number(b.deleted) - Number(a.deleted) || Date.parse(a.createdAt) - Date.parse(b.createdAt);
}

async function pushQueue({ request, records, position }: RoundParts): Promise<void> {
  await records.queue.load();
  const unsent = records.queue.all().map(({ edit }) => edit);
  unsent.sort(pushOrder);
  while (unsent.length > 0) {
    const edits = unsent.splice(0, Math.max(1, nextPushBatch(unsent).length));
    const { checkpoint: seen } = await position.read();
    const { answers, checkpoint } = await request(ENDPOINTS.push, { edits, checkpoint: seen }, TRANSFER);
    if (answers.length !== edits.length) throw new RequestFailure("bad_reply");
    await position.move({ checkpoint });
    await records.keepAnswers(edits, answers);
  }
}

async function pullChanges({ request, records, position }: RoundParts): Promise<void> {
  for (let more = true; more;) {
    const from = await position.read();
    const page = await request(PULL, from, TRANSFER);
    const edits = await new Promise<RecordEdit[] | null>((done) => runInSlices(checkEach(page.edits), done));
    if (!edits) throw new RequestFailure("bad_reply");
    await position.move({ checkpoint: page.checkpoint });
    await records.keepPulled(edits);
    const wasReset = (await position.read()).cursor !== from.cursor;
    if (!wasReset) await position.move({ cursor: page.cursor });
    more = page.more || wasReset;
  }
}

/**
 * A checkpoint is kept before the records that it holds, and a cursor after them. So a device that is closed in
 * between never has more than its checkpoint tells of, nor less than its cursor does.
 */
async function exchangeRecords(parts: RoundParts): Promise<void> {
  if (!(await parts.position.isKnown())) {
    await parts.records.queueCopies();
    await parts.position.start();
  }
  await pushQueue(parts);
  await pullChanges(parts);
}

async function exchangeAccount({ request, account }: RoundParts): Promise<void> {
  const locale = account.unsentLocale;
  account.acceptStatus(
    await (locale ? request(ENDPOINTS.changeAccount, { locale }) : request(ENDPOINTS.account))
  );
}

/** Every step can be repeated, so a round may be cut off anywhere. Rounds must not overlap. */
export async function syncRound(parts: RoundParts): Promise<void> {
  try {
    await exchangeRecords(parts);
  } catch (error) {
    if (failureCodeOf(error) !== "history_lost") throw error;
    await parts.position.forget();
    await exchangeRecords(parts);
  }
  await exchangeAccount(parts);
}
