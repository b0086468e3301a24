import type { Sliced } from "@trainer/engine/slices";
import { nextPushBatch } from "@trainer/shared/rules";
import { ENDPOINTS, type RecordEdit, recordEditSchema } from "@trainer/shared/schemas";
import { z } from "zod";

import { RequestFailure } from "../../api/requestFailure";
import type { SendRequest } from "../../api/sendRequest";
import type { RecordStore } from "../../storage/recordStore";
import type { StoredValue } from "../../storage/storedValues";
import { runInSlices } from "../../utilities/runInSlices";
import type { AccountState } from "../account/accountState";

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
  cursor: StoredValue<number>;
}

/** Deletes go first, since they make room under a plan's limit; then the oldest record. */
function pushOrder({ record: a }: RecordEdit, { record: b }: RecordEdit): number {
  return Number(b.deleted) - Number(a.deleted) || Date.parse(a.createdAt) - Date.parse(b.createdAt);
}

async function pushQueue({ request, records }: RoundParts): Promise<void> {
  await records.queue.load();
  const unsent = records.queue.all().map(({ edit }) => edit);
  unsent.sort(pushOrder);
  while (unsent.length > 0) {
    const edits = unsent.splice(0, Math.max(1, nextPushBatch(unsent).length));
    const { answers } = await request(ENDPOINTS.push, { edits }, TRANSFER);
    if (answers.length !== edits.length) throw new RequestFailure("bad_reply");
    await records.keepAnswers(edits, answers);
  }
}

async function pullChanges({ request, records, cursor }: RoundParts): Promise<void> {
  for (let more = true; more;) {
    const from = (await cursor.read()) ?? 0;
    const page = await request(PULL, { cursor: from }, TRANSFER);
    const edits = await new Promise<RecordEdit[] | null>((done) => runInSlices(checkEach(page.edits), done));
    if (!edits) throw new RequestFailure("bad_reply");
    await records.keepPulled(edits);
    // The cursor moves after the records are kept, and not if it was reset while they were on their way.
    const wasReset = ((await cursor.read()) ?? 0) !== from;
    if (!wasReset && page.cursor !== from) await cursor.set(page.cursor);
    more = page.more || wasReset;
  }
}

async function exchangeAccount({ request, account }: RoundParts): Promise<void> {
  const locale = account.unsentLocale;
  account.acceptStatus(
    await (locale ? request(ENDPOINTS.changeAccount, { locale }) : request(ENDPOINTS.account))
  );
}

/** Every step can be repeated, so a round may be cut off anywhere. Rounds must not overlap. */
export async function syncRound(parts: RoundParts): Promise<void> {
  await pushQueue(parts);
  await pullChanges(parts);
  await exchangeAccount(parts);
}
