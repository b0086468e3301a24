import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { isNewerEdit, nextPushBatch } from "@trainer/shared/rules";
import { ENDPOINTS, EXPORT_PATHS, LIMITS, RECORD_KINDS, type RecordEdit } from "@trainer/shared/schemas";
import fc from "fast-check";

import {
  deletionOf,
  laterEdit,
  sampleEdit,
  sampleEdits
} from "../../../../packages/shared/tests/support/records";
import { DAY, MINUTE, isoTime } from "../../src/lib/clock";
import { backUp } from "../support/backup";
import { outcomes } from "../support/client";
import { openTestApi } from "../support/testApi";

const api = await openTestApi();

async function proUser() {
  const user = await api.signUp();
  await user.goPro();
  return user;
}

describe("sync", () => {
  test("every kind comes back as it was sent, NUL and half a surrogate pair included", async () => {
    const user = await proUser();
    const edits = [
      ...RECORD_KINDS.map((kind) => sampleEdit(kind)),
      sampleEdit("hand", { notes: "底池\0\\u0000'\"\ud83d" })
    ];
    await user.push(edits);
    assert.deepEqual((await user.pullAll()).edits, edits);
  });

  test("an id is another record under another kind or user", async () => {
    const [user, other] = [await api.signUp(), await api.signUp()];
    const session = laterEdit(sampleEdit("session"));
    const { id } = session.record;
    await user.push([session]);
    assert.deepEqual(outcomes(await user.push([sampleEdit("run", { id })])), ["stored"]);
    assert.deepEqual(outcomes(await other.push([sampleEdit("session", { id })])), ["stored"]);
  });

  test("a retry is acknowledged without a new change, and an older edit is told of the newer", async () => {
    const user = await api.signUp();
    const first = sampleEdit("session");
    const second = laterEdit(first, { name: "Renamed" });
    await user.push([second]);
    const { cursor } = await user.pullAll();
    assert.deepEqual(await user.push([second, first]), [
      { status: "stored", updatedAt: second.record.updatedAt },
      { status: "superseded", current: second }
    ]);
    assert.deepEqual(await user.pullAll(cursor), { edits: [], cursor });
  });

  test("a delete purges the content; an older copy stays dead and a later edit revives it", async () => {
    const user = await api.signUp();
    const saved = sampleEdit("session", { name: "Private" });
    const deletion = deletionOf(saved);
    await user.push([saved]);
    await user.push([{ kind: "session", record: { ...saved.record, ...deletion.record } }]);
    assert.deepEqual(outcomes(await user.push([saved])), ["superseded"]);
    assert.deepEqual((await user.pullAll()).edits, [deletion]);
    assert.equal(await api.database.syncedRecord.count({ where: { json: { contains: "Private" } } }), 0);
    assert.deepEqual(outcomes(await user.push([laterEdit(laterEdit(saved))])), ["stored"]);
  });

  test("in whatever order and batches they arrive, the latest edit wins, ties going to the higher id", async () => {
    const user = await proUser();
    const version = fc.record({ second: fc.nat(2), editId: fc.uuid(), deleted: fc.boolean() });
    const versions = fc.uniqueArray(version, {
      minLength: 2,
      maxLength: 6,
      selector: ({ editId }) => editId
    });
    let cursor = 0;
    const converges = fc.asyncProperty(versions, fc.nat(6), async (drawn, split) => {
      const base = sampleEdit("session");
      const edits = drawn.map(({ second, editId, deleted }) => {
        const { record } = deleted ? deletionOf(base) : base;
        return { kind: "session", record: { ...record, editId, updatedAt: isoTime(second * 1000) } };
      });
      await Promise.all([user.push(edits.slice(0, split)), user.push(edits.slice(split))]);
      const pulled = await user.pullAll(cursor);
      cursor = pulled.cursor;
      assert.deepEqual(pulled.edits, [edits.reduce((a, b) => (isNewerEdit(a.record, b.record) ? a : b))]);
    });
    await fc.assert(converges, { seed: 1, numRuns: 25 });
  });

  test("a future time is clamped, and its late retry does not undo what followed", async () => {
    const user = await api.signUp();
    const fromTheFuture = sampleEdit("session", { updatedAt: isoTime(api.time.now + 5 * MINUTE) });
    assert.deepEqual(await user.push([fromTheFuture]), [
      { status: "stored", updatedAt: isoTime(api.time.now) }
    ]);

    api.time.now += MINUTE;
    const deletion = deletionOf((await user.pullAll()).edits[0]);
    await user.push([deletion]);
    assert.deepEqual(await user.push([fromTheFuture]), [{ status: "superseded", current: deletion }]);
    api.time.now += 10 * MINUTE;
    assert.deepEqual(outcomes(await user.push([fromTheFuture])), ["superseded"]);
  });

  test("two clamped edits in one millisecond keep their order", async () => {
    const user = await api.signUp();
    const first = sampleEdit("session", { updatedAt: isoTime(api.time.now + DAY) });
    const answers = await user.push([first, laterEdit(first)]);
    assert.deepEqual(answers[1], { status: "stored", updatedAt: isoTime(api.time.now + 1) });
  });

  test("the cursor rises when the clock goes back", async () => {
    const user = await api.signUp();
    await user.push(sampleEdits("run", 3));
    const { cursor } = await user.pullAll();
    api.time.now -= MINUTE;
    await user.push([sampleEdit("run")]);
    assert.equal((await user.pullAll(cursor)).edits.length, 1);
  });

  test("a restored server refuses the checkpoints that it lost, also once it has moved on", async () => {
    const user = await api.signUp();
    const pushOne = async (checkpoint: string | null) =>
      (await user.succeed(ENDPOINTS.push, { edits: [sampleEdit("run")], checkpoint })).checkpoint;
    const kept = await pushOne(null);
    const restore = await backUp(api.database);
    const lost = await pushOne(kept);
    await restore();
    const latest = await pushOne(await pushOne(kept));

    for (const endpoint of [ENDPOINTS.push, ENDPOINTS.pull]) {
      const body = { edits: [sampleEdit("run")], cursor: 0, checkpoint: lost };
      assert.deepEqual(await user.call(endpoint, body), {
        status: 409,
        body: { error: { code: "history_lost" } }
      });
    }
    const { edits, checkpoint } = await user.succeed(ENDPOINTS.pull, { cursor: 0, checkpoint: kept });
    assert.deepEqual([edits.length, checkpoint], [3, latest]);
  });

  test("the engine judges a hand and derives its pots and result", async () => {
    const user = await api.signUp();
    const honest = sampleEdit("hand");
    const answers = await user.push([
      sampleEdit("hand", { holeCards: ["Ah", "Ah"] }),
      sampleEdit("session", { buyIn: "1,10" }),
      { kind: "hand", record: { ...honest.record, resultChips: 9999, potByStreet: [1], heroPosition: "UTG" } }
    ]);
    assert.ok(answers[0].status === "refused" && answers[0].reasons?.length === 1);
    assert.deepEqual(answers[1], {
      status: "refused",
      code: "invalid_record",
      fields: { "record.buyIn": "invalid" }
    });
    assert.deepEqual((await user.pullAll()).edits, [honest]);
  });

  test("a scenario with faults cannot be stored as validated", async () => {
    const user = await api.signUp();
    await user.goPro();
    const [claimed, unclaimed] = await user.push(
      [true, false].map((validated) => sampleEdit("scenario", { heroStackBb: 600, validated }))
    );
    assert.deepEqual(claimed, {
      status: "refused",
      code: "invalid_record",
      reasons: [{ code: "stackOutOfRange", position: "BB", valueBb: 600 }]
    });
    assert.equal(unclaimed.status, "stored");
  });
});

describe("bad input", () => {
  const pathsIn = (value: unknown): string[][] =>
    typeof value === "object" && value !== null
      ? Object.entries(value).flatMap(([key, child]) => [
          [key],
          ...pathsIn(child).map((rest) => [key, ...rest])
        ])
      : [];
  const awkward = fc.constantFrom<unknown>(
    undefined,
    "\0",
    "\ud800",
    -1,
    0,
    1,
    8,
    1e12,
    1e308,
    0.5,
    [],
    {},
    "hand",
    "Qx",
    "allin",
    "river",
    true,
    "0000-01-01T00:00:00.000Z",
    "9999-12-31T23:59:59.999Z",
    "2025-02-30"
  );
  const damage = fc.record({
    place: fc.nat(),
    value: fc.oneof(awkward, fc.jsonValue({ maxDepth: 2, stringUnit: "binary" }))
  });
  const damagedEdit = fc
    .tuple(fc.constantFrom("hand", "hand", ...RECORD_KINDS), fc.array(damage, { minLength: 1, maxLength: 2 }))
    .map(([kind, damages]) => {
      const edit = structuredClone(sampleEdit(kind));
      for (const { place, value } of damages) {
        const paths = pathsIn(edit);
        const path = paths[place % paths.length];
        Reflect.set(
          path.slice(0, -1).reduce<object>(Reflect.get, edit),
          path.at(-1)!,
          structuredClone(value)
        );
      }
      return edit;
    });

  test("damaged records each get an answer, and whatever is stored can be pulled and exported", async () => {
    const user = await proUser();
    const seen = new Set<string>();
    for (let seed = 0; seed < 10; seed++) {
      for (const outcome of outcomes(await user.push(fc.sample(damagedEdit, { seed, numRuns: 200 }))))
        seen.add(outcome);
    }
    assert.deepEqual(seen, new Set(["stored", "invalid_record"]));
    assert.ok((await user.pullAll()).edits.length > 0);
    for (const path of Object.values(EXPORT_PATHS))
      assert.match(await (await user.download(path)).text(), /\n$/);
  });

  test("any JSON at all gets an envelope from every call, never a 500", async () => {
    const user = await api.signUp();
    const field = fc.constantFrom(
      "edits",
      "cursor",
      "dealId",
      "email",
      "password",
      "refreshToken",
      "code",
      "plan",
      "locale"
    );
    const bodies = fc.sample(
      fc.oneof(fc.jsonValue(), fc.dictionary(field, fc.oneof(awkward, fc.jsonValue()))),
      { seed: 1, numRuns: 15 }
    );
    for (const endpoint of Object.values(ENDPOINTS).filter((call) => "body" in call)) {
      for (const text of [...bodies.map((body) => JSON.stringify(body)), "", "{", '{"__proto__":{}}']) {
        const { status, body } = await user.call(endpoint, text);
        assert.ok(status === 200 || (status < 500 && body.error.code), `${endpoint.path} ${text}`);
      }
    }
  });

  test("oversized and deeply nested input is refused", async () => {
    const user = await api.signUp();
    const tooMany = await user.call(ENDPOINTS.push, { edits: Array(LIMITS.editsPerPush + 1).fill(0) });
    assert.deepEqual(tooMany.body.error.fields, { edits: "too_long" });
    assert.equal(
      (await user.call(ENDPOINTS.push, { edits: ["x".repeat(LIMITS.pushBytes)] })).body.error.code,
      "too_large"
    );

    const tooLong = [{ status: "refused", code: "invalid_record", fields: { record: "too_long" } }];
    const nested = await user.succeed(
      ENDPOINTS.push,
      `{"edits":[${"[".repeat(200_000)}${"]".repeat(200_000)}]}`
    );
    assert.deepEqual(nested.answers, tooLong);
    assert.deepEqual(await user.push([sampleEdit("hand", { actions: Array(500_000).fill(0) })]), tooLong);
  });

  test("a hand with every text and list at its limit is stored", async () => {
    const user = await proUser();
    const ranges = Array(9).fill({ seat: 1, weights: Array(169).fill(100) });
    const verdict = {
      actionIndex: 0,
      kind: "call",
      chose: "fold",
      foldValue: 1,
      allInValue: 1,
      judgement: "close",
      cost: 0,
      ranges
    };
    const hand = sampleEdit("hand", {
      notes: "注".repeat(LIMITS.notesLength),
      tags: Array(LIMITS.tagsPerHand).fill("注".repeat(LIMITS.tagLength)),
      decisions: Array(LIMITS.actionsPerHand).fill({
        actionIndex: 0,
        verdict: "Good",
        leak: "注".repeat(LIMITS.leakLength)
      }),
      allInVerdicts: Array(9).fill(verdict),
      tournament: {
        stage: "Middle",
        playersLeft: LIMITS.otherStacks + 2,
        payouts: Array(LIMITS.paidPlaces).fill(100),
        averageStack: 1000,
        otherStacks: Array(LIMITS.otherStacks).fill(1000)
      }
    });
    const batch = nextPushBatch(Array<RecordEdit>(LIMITS.editsPerPush).fill(hand));
    assert.deepEqual(new Set(outcomes(await user.push(batch))), new Set(["stored"]));
  });
});

describe("paging and export", () => {
  test("pulls and exports hold every record once, across pages", async () => {
    const user = await proUser();
    // One creation time for all, so that pages must be told apart by id.
    const hands = Array.from({ length: 600 }, () => sampleEdit("hand"));
    for (let start = 0; start < hands.length; start += 200) await user.push(hands.slice(start, start + 200));
    const page = await user.succeed(ENDPOINTS.pull, { cursor: 0 });
    assert.deepEqual([page.edits.length, page.more], [LIMITS.recordsPerPull, true]);
    assert.deepEqual((await user.pullAll()).edits, hands);

    await user.push([deletionOf(hands[0])]);
    const exported = JSON.parse(await (await user.download(EXPORT_PATHS.json)).text());
    const idsOf = (records: { id: string }[]) => records.map(({ id }) => id).sort();
    assert.deepEqual(idsOf(exported.hands), idsOf(hands.slice(1).map(({ record }) => record)));
    assert.equal((await (await user.download(EXPORT_PATHS.hand)).text()).trim().split("\r\n").length, 600);
  });

  test("a page of long records ends early, and the next one goes on from there", async () => {
    const user = await proUser();
    const long = Array.from({ length: 120 }, () =>
      sampleEdit("session", { notes: "x".repeat(LIMITS.notesLength) })
    );
    const edits = [...long, sampleEdit("run")];
    await user.push(edits);
    const page = await user.succeed(ENDPOINTS.pull, { cursor: 0 });
    assert.ok(page.more && page.edits.length < long.length);
    assert.deepEqual((await user.pullAll()).edits, edits);
  });

  test("the JSON export holds everything after a downgrade, and no secret", async () => {
    const user = await api.signUp();
    await user.deal();
    await user.goPro();
    const edits = RECORD_KINDS.map((kind) => sampleEdit(kind));
    await user.push(edits);
    const { account, usage, serverTime } = await user.expirePlan();
    const [hands, sessions, runs, scenarios, ranges, drillAttempts] = edits.map(({ record }) => [record]);

    const exported = JSON.parse(await (await user.download(EXPORT_PATHS.json)).text());
    assert.deepEqual(exported, {
      formatVersion: 1,
      exportedAt: serverTime,
      account,
      ...{ hands, sessions, runs, scenarios, ranges, drillAttempts },
      coachReports: [],
      dailyUsage: [{ utcDate: usage.utcDate, soloHands: 1 }]
    });
  });

  test("a CSV download is marked as UTF-8", async () => {
    const user = await api.signUp();
    await user.push([sampleEdit("session", { name: "周日 ñ" })]);
    const response = await user.download(EXPORT_PATHS.session);
    assert.equal(response.headers.get("content-type"), "text/csv; charset=utf-8");
    assert.match(Buffer.from(await response.arrayBuffer()).toString(), /^\uFEFFid,.*\r\n.*,周日 ñ,/);
  });
});
