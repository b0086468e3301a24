import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { EventEmitter, once } from "node:events";
import { describe, test } from "node:test";

import { ENDPOINTS, EXPORT_PATHS, LIMITS } from "@trainer/shared/schemas";

import { writtenHand } from "../../../../packages/engine/tests/support/writtenHand";
import { deletionOf, handDraftOf, sampleEdit } from "../../../../packages/shared/tests/support/records";
import { coachRepository } from "../../src/modules/coach/coachRepository";
import { JOB_TIME_LIMIT, coachWorker } from "../../src/modules/coach/coachWorker";
import { outcomes } from "../support/client";
import { openTestApi } from "../support/testApi";

const api = await openTestApi();
const repository = coachRepository(api.database);

const handEdit = (cards, actions, fields = {}) =>
  sampleEdit("hand", {
    ...handDraftOf(writtenHand({ stacks: [5_000, 5_000], hands: [cards], actions })),
    ...fields
  });
const leakEdit = (leak, reviewed = true) =>
  handEdit("AhAd", "fold", { reviewed, decisions: [{ actionIndex: 0, verdict: "Mistake", leak }] });

async function subscriber(edits = []) {
  const user = await api.signUp();
  await user.succeed(ENDPOINTS.purchase, { plan: "AI" });
  for (const outcome of edits.length > 0 ? outcomes(await user.push(edits)) : [])
    assert.equal(outcome, "stored");
  return user;
}

async function reportFor(user, request, reportId = randomUUID()) {
  let report = await user.succeed(ENDPOINTS.askCoach, { reportId, ...request });
  while (report.status === "Pending") report = await user.succeed(ENDPOINTS.coachReport, { reportId });
  return report;
}

const refusalOf = async (user, request) =>
  (await user.call(ENDPOINTS.askCoach, { reportId: randomUUID(), ...request })).body.error;

describe("asking", () => {
  test("needs the AI plan, though a report outlives it and is exported", async () => {
    const user = await subscriber();
    const report = await reportFor(user, { kind: "Summary" });
    await user.goPro();
    assert.equal((await refusalOf(user, { kind: "Summary" })).code, "plan_required");
    assert.equal((await user.call(ENDPOINTS.readScenario, { text: "BTN", language: "en" })).status, 403);
    assert.deepEqual(await user.succeed(ENDPOINTS.coachReport, { reportId: report.id }), report);
    assert.deepEqual((await (await user.download(EXPORT_PATHS.json)).json()).coachReports, [report]);
  });

  test("needs 1 to 5 of the user's own hands", async () => {
    const edits = Array.from({ length: 6 }, () => handEdit("AhAd", "fold"));
    const ids = edits.map(({ record }) => record.id);
    const [owner, stranger] = [await subscriber(edits), await subscriber()];
    const refusal = (user, handIds) => refusalOf(user, { kind: "HandAnalysis", handIds });
    assert.deepEqual((await refusal(owner, [])).fields, { handIds: "required" });
    assert.deepEqual((await refusal(owner, ids)).fields, { handIds: "too_long" });
    assert.equal((await refusal(stranger, [ids[0]])).code, "not_found");
    await owner.push([deletionOf(edits[0])]);
    assert.equal((await refusal(owner, ids.slice(0, 2))).code, "not_found");

    const { id, body } = await reportFor(owner, { kind: "HandAnalysis", handIds: ids.slice(1) });
    assert.deepEqual(
      body.hands.map((hand) => hand.id),
      ids.slice(1)
    );
    assert.equal((await stranger.call(ENDPOINTS.coachReport, { reportId: id })).status, 404);
  });

  test("twice with one id makes one report", async () => {
    const edits = [handEdit("AhAd", "fold"), handEdit("AhAd", "raise 250, fold")];
    const user = await subscriber(edits);
    const request = { kind: "HandAnalysis", handIds: edits.map(({ record }) => record.id) };
    const reportId = randomUUID();
    const [first, second] = await Promise.all([1, 2].map(() => reportFor(user, request, reportId)));
    assert.deepEqual(first, second);
    assert.deepEqual(first.body.summary, { good: 1, close: 0, mistake: 1, unjudged: 0 });
    assert.deepEqual(first.body.leaks, [{ leak: "openTooTight", count: 1 }]);
    assert.equal((await user.succeed(ENDPOINTS.recentReports)).reports.length, 1);
  });
});

describe("a job", () => {
  async function queued(user) {
    const job = { userId: user.signedIn.account.id, id: randomUUID(), kind: "Summary", handIds: [] };
    await repository.enqueue(job, api.time.now, api.time.now + JOB_TIME_LIMIT);
    return job;
  }
  const claim = () => repository.claim(api.time.now, api.time.now + JOB_TIME_LIMIT);
  const statusOf = async (user, { id }) =>
    (await user.succeed(ENDPOINTS.coachReport, { reportId: id })).status;

  test("whose worker died fails when its lease ends, and a retry is safe from that worker's return", async () => {
    const user = await subscriber();
    const job = await queued(user);
    const [lost, ...others] = (await Promise.all([claim(), claim(), claim()])).filter(Boolean);
    assert.deepEqual([lost.id, others], [job.id, []]);
    assert.equal(await statusOf(user, job), "Pending");
    api.time.now += JOB_TIME_LIMIT;
    assert.equal(await statusOf(user, job), "Failed");

    await repository.enqueue(job, api.time.now, api.time.now + JOB_TIME_LIMIT);
    await repository.finish(lost, null);
    assert.equal((await repository.find(job.userId, job.id)).status, "Pending");
    api.time.now += JOB_TIME_LIMIT;
    assert.equal((await reportFor(user, { kind: "Summary" }, job.id)).status, "Done");
  });

  test("that never ends lets requests through, and fails at its time limit", async () => {
    const user = await subscriber();
    const job = await queued(user);
    const events = new EventEmitter();
    function* endless() {
      for (;;) yield void events.emit("slice");
    }
    const writeBody = (_, run) => run(endless());
    const worker = coachWorker({
      repository,
      clock: () => api.time.now,
      writeBody,
      onFault: () => events.emit("fault")
    });
    worker.wake();
    await once(events, "slice");
    assert.equal(await statusOf(user, job), "Pending");
    api.time.now += JOB_TIME_LIMIT;
    await once(events, "fault");
    await worker.stop();
    assert.equal((await repository.find(job.userId, job.id)).status, "Failed");
  });
});

test("weakness training needs 3 reviewed hands with a leak, which a note cannot imitate", async () => {
  const imitation = handEdit("AhAd", "fold", { reviewed: true, notes: '"leak":"tilt"', tags: ["leak", "x"] });
  const user = await subscriber([
    leakEdit("tilt"),
    leakEdit("openTooTight"),
    leakEdit("tilt", false),
    leakEdit(null),
    imitation
  ]);
  assert.deepEqual((await refusalOf(user, { kind: "WeaknessPlan" })).reasons, [
    { code: "tooFewLeakHands", count: 2 }
  ]);
  await user.push([leakEdit("openTooTight")]);
  const { body } = await reportFor(user, { kind: "WeaknessPlan" });
  assert.deepEqual(
    body.leaks.map(({ leak, count, spots }) => [leak, count, spots[0].scenario.heroPosition]),
    [
      ["openTooTight", 2, "SB"],
      ["tilt", 1, "SB"]
    ]
  );
});

test("the career summary counts what was recorded, and keeps currencies apart", async () => {
  const session = (currency, payout) =>
    sampleEdit("session", { type: "LiveMTT", currency, buyIn: "100.00", entries: 1, payout });
  const run = (state, payout, startedFrom = null) =>
    sampleEdit("run", { state, payout, startedFrom, stage: "Bubble" });
  const attempts = (position, results) =>
    [...results].map((result) =>
      sampleEdit("drillAttempt", { position, stage: "ITM", correct: result === "+" })
    );
  const user = await subscriber([
    ...[session("EUR", "0.00"), session("EUR", "500.00"), session("USD", "0.00")],
    ...[
      run("Busted", 0),
      run("Busted", 0),
      run("Busted", 0),
      run("Won", 900),
      run("Won", 900, "HeadsUp"),
      run("Abandoned", 0)
    ],
    ...[...attempts("BTN", "++++-"), ...attempts("BB", "++---"), ...attempts("CO", "--")],
    ...[leakEdit("tilt"), handEdit("AhAd", "fold")]
  ]);
  assert.deepEqual((await reportFor(user, { kind: "Summary" })).body, {
    hands: { saved: 2, reviewed: 1 },
    sessions: [
      { currency: "EUR", sessions: 2, cost: "200.00", payout: "500.00", net: "300.00", roi: 1.5 },
      { currency: "USD", sessions: 1, cost: "100.00", payout: "0.00", net: "-100.00", roi: -1 }
    ],
    runs: { played: 6, finished: 4, paid: 1, won: 1, usualExit: "Bubble" },
    drills: {
      right: 6,
      total: 12,
      weakestPosition: { group: "BB", right: 2, total: 5 },
      weakestStage: { group: "ITM", right: 6, total: 12 }
    },
    leaks: [{ leak: "tilt", count: 1 }]
  });
});

test("a scenario from text comes back with its faults, however wild its figures", async () => {
  const user = await subscriber();
  const read = (text) => user.call(ENDPOINTS.readScenario, { text, language: "en" });
  const { body } = await read("BTN vs UTG open, 9-max, 600bb");
  assert.deepEqual(body.faults, [{ code: "stackOutOfRange", position: "BTN", valueBb: 600 }]);
  const huge = "9".repeat(400);
  for (const text of [
    `BTN ${huge}bb`,
    `BTN vs UTG opens ${huge}x`,
    "BTN 12-max",
    "BTN 0-max",
    "BTN 99999999-max",
    "hello"
  ]) {
    const { status, body: reading } = await read(text);
    assert.equal(status, 200, text);
    assert.ok(reading.faults.length + reading.unplaced.length > 0, text);
  }
  assert.deepEqual((await read("x".repeat(LIMITS.scenarioTextLength + 1))).body.error.fields, {
    text: "too_long"
  });
});
