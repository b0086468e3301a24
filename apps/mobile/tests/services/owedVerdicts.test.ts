import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { before, test } from "node:test";

import { runToEnd } from "@trainer/engine/slices";
import { handToReview, reviewHand, turnOf } from "@trainer/engine/tournament";

import { openTestApi } from "../../../api/tests/support/testApi";
import { oweVerdicts, resumeVerdicts, settleVerdicts } from "../../src/services/owedVerdicts";
import { simulatedHandDraft } from "../../src/utilities/table/runRecords";
import { findRun } from "../support/sittings";
import { testAccount } from "../support/testAccount";

const opening = openTestApi();
let api: Awaited<typeof opening>;
before(async () => (api = await opening));

const verdictsOf = (run) => runToEnd(reviewHand(run)).verdicts;
const run = findRun((run) => turnOf(run) === "finishHand" && verdictsOf(run).length > 0, { from: "HeadsUp" });
const verdicts = verdictsOf(run);
const played = handToReview(run);
const draft = simulatedHandDraft(run, { ...played, verdicts: [] }, "2027-03-04T10:00:00.000Z");

async function savedInHaste() {
  const account = await testAccount(api, "Pro");
  const phone = await account.openPhone();
  const id = randomUUID();
  await oweVerdicts(phone.workspace, id, played.styles);
  await phone.workspace.writer.save("hand", draft, id);
  const saved = async () => (await phone.records("hand")).map((hand) => [hand.notes, hand.allInVerdicts]);
  const isOwed = () =>
    [...phone.entries].some(([key, text]) => /owedVerdicts/.test(key) && text.includes(id));
  assert.ok(isOwed());
  return { ...account, phone, id, saved, isOwed };
}

test("a hand saved before its verdicts gets them, also with a note written meanwhile", async () => {
  const { phone, id, saved, isOwed } = await savedInHaste();
  const settling = settleVerdicts(phone.workspace, id);
  await new Promise(setImmediate);
  await phone.workspace.writer.save("hand", { ...draft, notes: "Close" }, id);
  await settling;
  assert.deepEqual(await saved(), [["Close", verdicts]]);
  assert.ok(!isOwed());
});

for (const changesLeft of [0, 1]) {
  test(`closed after ${changesLeft} more writes, the app adds the verdicts when it opens, offline too`, async () => {
    const { phone, id, saved, isOwed } = await savedInHaste();
    Object.assign(phone.faults, { changesLeft, offline: true });
    await settleVerdicts(phone.workspace, id);
    await phone.restart();
    await resumeVerdicts(phone.workspace);
    assert.deepEqual(await saved(), [["", verdicts]]);
    assert.ok(!isOwed());
  });
}

test("late verdicts keep an edit from another device", async () => {
  const { phone, openPhone, id, saved } = await savedInHaste();
  await phone.sync();
  const other = await openPhone();
  await other.sync();
  await other.workspace.writer.save("hand", { ...draft, notes: "From the tablet" }, id);
  await other.sync();
  await phone.restart();
  await resumeVerdicts(phone.workspace);
  assert.deepEqual(await saved(), [["From the tablet", verdicts]]);
});

test("late verdicts do not bring a deleted hand back", async () => {
  const { phone, id, saved, isOwed } = await savedInHaste();
  const settling = settleVerdicts(phone.workspace, id);
  await new Promise(setImmediate);
  await phone.workspace.writer.remove("hand", id);
  await settling;
  assert.deepEqual(await saved(), []);
  assert.ok(!isOwed());
});
