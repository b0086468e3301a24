import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { before, test } from "node:test";

import fc from "fast-check";

import { backUp } from "../../../../api/tests/support/backup";
import { openTestApi } from "../../../../api/tests/support/testApi";
import { loseReply, testAccount, trySession } from "../../support/testAccount";
import type { TestPhone } from "../../support/testPhone";

const HOUR_MS = 3_600_000;
const opening = openTestApi();
let api: Awaited<typeof opening>;
before(async () => (api = await opening));
const numRuns = Number(process.env.SYNC_RUNS ?? 8);

const phone = fc.nat(2);
const record = fc.nat(3);
const STEPS = [
  { weight: 6, arbitrary: fc.record({ type: fc.constant("save"), phone, record }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant("delete"), phone, record }) },
  { weight: 3, arbitrary: fc.record({ type: fc.constant("sync"), phone }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant("loseReply"), phone, after: fc.nat(2) }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant("closeMidSync"), phone, after: fc.nat(5) }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant("saveMidSync"), phone, record }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant("restart"), phone }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant("waitAnHour"), phone }) }
];
const skew = fc.integer({ min: -48 * HOUR_MS, max: 48 * HOUR_MS });
const CLOCK_CHANGE = { weight: 3, arbitrary: fc.record({ type: fc.constant("setClock"), phone, skew }) };
const RESTORES = [
  { weight: 1, arbitrary: fc.record({ type: fc.constant("backUp"), phone }) },
  { weight: 3, arbitrary: fc.record({ type: fc.constant("restore"), phone, backup: fc.nat() }) }
];
const storyOf = (steps) => fc.array(fc.oneof(...steps), { minLength: 25, maxLength: 45 });

const namesById = (records) => Object.fromEntries(records.map(({ id, name }) => [id, name]));

/** Plays a story on three phones, lets them settle, and gives what was done last beside what each holds. */
async function play(skews: number[], story) {
  const account = await testAccount(api, "Pro");
  const phones = await Promise.all(skews.map((skewMs) => account.openPhone(skewMs)));
  const ids = Array.from({ length: 4 }, () => randomUUID());
  const latest: Record<string, string> = {};
  const backups = [await backUp(api.database)];
  let edits = 0;

  // A refresh whose reply was lost for too long signs the phone out, and its edits must outlive that.
  const wake = (each: TestPhone) => each.status.kind === "signedIn" || each.signIn(account.email);

  async function save(each: TestPhone, id: string) {
    const name = `edit ${++edits}`;
    assert.ok((await trySession(each, name, id)).ok);
    latest[id] = name;
  }

  async function syncWith(each: TestPhone, onReply: () => Promise<void>) {
    each.faults.onReply = onReply;
    await each.sync();
    each.faults.onReply = async () => {};
  }

  for (const step of story) {
    api.time.now += step.type === "waitAnHour" ? HOUR_MS : 1000;
    const each = phones[step.phone];
    const id = ids[step.record];
    let replies = 0;
    await wake(each);
    await each.records("session");

    if (step.type === "save") await save(each, id);
    if (step.type === "sync") await each.sync();
    if (step.type === "restart") await each.restart();
    if (step.type === "backUp") backups.push(await backUp(api.database));
    if (step.type === "restore") await backups[step.backup % backups.length]();
    if (step.type === "setClock") each.faults.skewMs = step.skew;
    if (step.type === "loseReply")
      await syncWith(each, async () => void (replies++ === step.after && (await loseReply())));
    if (step.type === "saveMidSync")
      await syncWith(each, async () => void (replies++ === 0 && (await save(each, id))));
    if (step.type === "delete") {
      assert.ok((await each.workspace.writer.remove("session", id)).ok);
      delete latest[id];
    }
    if (step.type === "closeMidSync") {
      each.faults.changesLeft = step.after;
      await each.sync();
      await each.restart();
    }
  }

  for (const each of [...phones, ...phones, ...phones]) {
    await wake(each);
    await each.sync();
  }
  const held = [];
  for (const each of phones) {
    assert.deepEqual(each.queued(), []);
    held.push(namesById(await each.records("session")));
    await each.restart();
    held.push(namesById(await each.records("session")));
  }
  await account.server.refresh();
  const { edits: stored } = await account.server.pullAll();
  return {
    latest,
    held,
    onServer: namesById(stored.map((edit) => edit.record).filter(({ deleted }) => !deleted))
  };
}

const skews = fc.array(skew, { minLength: 3, maxLength: 3 });

test("three phones with skewed clocks, lost replies and restarts end on each record's latest edit or delete", async () => {
  const property = fc.asyncProperty(skews, storyOf(STEPS), async (phoneSkews, story) => {
    const { latest, held, onServer } = await play(phoneSkews, story);
    [onServer, ...held].forEach((records) => assert.deepEqual(records, latest));
  });
  await fc.assert(property, { seed: 6, numRuns, endOnFailure: true });
});

test("they refill a server that keeps going back to its backups", async () => {
  const property = fc.asyncProperty(skews, storyOf([...STEPS, ...RESTORES]), async (phoneSkews, story) => {
    const { latest, held, onServer } = await play(phoneSkews, story);
    [onServer, ...held].forEach((records) => assert.deepEqual(records, latest));
  });
  await fc.assert(property, { seed: 8, numRuns, endOnFailure: true });
});

test("they still agree with the server when their clocks are changed between syncs", async () => {
  const property = fc.asyncProperty(skews, storyOf([...STEPS, CLOCK_CHANGE]), async (phoneSkews, story) => {
    const { held, onServer } = await play(phoneSkews, story);
    held.forEach((records) => assert.deepEqual(records, onServer));
  });
  await fc.assert(property, { seed: 7, numRuns: Math.ceil(numRuns / 2), endOnFailure: true });
});
