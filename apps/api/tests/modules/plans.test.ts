import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";

import { ENDPOINTS } from "@trainer/shared/schemas";

import {
  deletionOf,
  laterEdit,
  sampleEdit,
  sampleEdits
} from "../../../../packages/shared/tests/support/records";
import { DAY, isoTime } from "../../src/lib/clock";
import { deviceAt, outcomes } from "../support/client";
import { openTestApi } from "../support/testApi";

const api = await openTestApi();

async function userWithDeals(count: number) {
  const user = await api.signUp();
  for (let deal = 0; deal < count; deal++) await user.deal();
  return user;
}

describe("deals", () => {
  test("the 20th is allowed and the 21st waits for 00:00 UTC", async () => {
    api.time.now = Date.parse("2026-03-04T23:59:59.999Z");
    const user = await userWithDeals(19);
    const today = { used: 20, limit: 20, utcDate: "2026-03-04", resetsAt: "2026-03-05T00:00:00.000Z" };
    const [last, refused] = [randomUUID(), randomUUID()];
    assert.deepEqual(await user.deal(last), { allowed: true, ...today });
    assert.deepEqual(await user.deal(refused), { allowed: false, ...today });
    assert.deepEqual(await user.deal(last.toUpperCase()), { allowed: true, ...today });
    assert.deepEqual((await user.succeed(ENDPOINTS.account)).usage, today);

    api.time.now += 1;
    assert.equal((await user.deal(last)).used, 0);
    const tomorrow = { used: 1, limit: 20, utcDate: "2026-03-05", resetsAt: "2026-03-06T00:00:00.000Z" };
    assert.deepEqual(await user.deal(refused), { allowed: true, ...tomorrow });
  });

  test("one deal sent many times at once counts once", async () => {
    const user = await api.signUp();
    const dealId = randomUUID();
    const replies = await Promise.all(Array.from({ length: 10 }, () => user.deal(dealId)));
    assert.ok(replies.every(({ allowed, used }) => allowed && used === 1));
  });

  test("a paid plan lifts the limit until it expires, and its deals stay allowed", async () => {
    const user = await userWithDeals(20);
    const dealId = randomUUID();
    await user.goPro();
    const { allowed, limit } = await user.deal(dealId);
    assert.deepEqual({ allowed, limit }, { allowed: true, limit: null });
    await user.expirePlan();
    assert.equal((await user.deal()).allowed, false);
    assert.equal((await user.deal(dealId)).allowed, true);
  });
});

describe("local billing", () => {
  test("a plan renews until cancelled, then runs to the end of its period", async () => {
    const user = await api.signUp();
    const bought = api.time.now;
    await user.succeed(ENDPOINTS.purchase, { plan: "AI" });
    async function standingOnDay(day: number) {
      api.time.now = bought + day * DAY;
      await user.refresh();
      const { plan, planExpiresAt } = (await user.succeed(ENDPOINTS.account)).account;
      return [plan, planExpiresAt, (await user.deal()).limit];
    }

    const thirdPeriodEnds = isoTime(bought + 90 * DAY);
    assert.deepEqual(await standingOnDay(70), ["AI", thirdPeriodEnds, null]);
    await user.succeed(ENDPOINTS.cancelRenewal);
    assert.deepEqual(await standingOnDay(89), ["AI", thirdPeriodEnds, null]);
    assert.deepEqual(await standingOnDay(90), ["Free", thirdPeriodEnds, 20]);
  });

  test("a server with billing off hands out and renews nothing", async () => {
    const { url } = await api.serve({ BILLING: "off" });
    const buyer = await api.signUp();
    const user = deviceAt(url, buyer.signedIn);
    assert.deepEqual(await user.succeed(ENDPOINTS.offers), { offers: [] });
    const wish = { plan: "Pro", expiresAt: "2099-01-01T00:00:00.000Z" };
    for (const endpoint of [ENDPOINTS.purchase, ENDPOINTS.grantPlan]) {
      assert.equal((await user.call(endpoint, wish)).body.error.code, "billing_unavailable");
    }
    assert.equal((await user.succeed(ENDPOINTS.account)).account.plan, "Free");

    await buyer.goPro();
    api.time.now += 30 * DAY;
    await user.refresh();
    assert.equal(user.signedIn.account.plan, "Free");
    assert.equal((await user.deal()).limit, 20);
  });
});

describe("records", () => {
  test("Free keeps 50 hands and 10 sessions, and a delete in the same push makes room", async () => {
    const user = await api.signUp();
    for (const [kind, limit] of [
      ["hand", 50],
      ["session", 10]
    ] as const) {
      const edits = sampleEdits(kind, limit + 1);
      assert.deepEqual(outcomes(await user.push(edits)), [...Array(limit).fill("stored"), "limit_reached"]);
      assert.deepEqual(outcomes(await user.push([edits[limit], laterEdit(edits[limit - 1])])), [
        "limit_reached",
        "stored"
      ]);
      const deletion = deletionOf(edits[0]);
      assert.deepEqual(outcomes(await user.push([edits[limit], deletion])), ["stored", "stored"]);
      const revived = laterEdit(laterEdit(edits[0]));
      assert.deepEqual(outcomes(await user.push([revived])), ["limit_reached"]);
    }
  });

  test("Free may store runs, but not the kinds and fields of Pro", async () => {
    const user = await api.signUp();
    const proOnly = [
      sampleEdit("scenario"),
      sampleEdit("range"),
      sampleEdit("drillAttempt"),
      sampleEdit("hand", { notes: "thin" }),
      sampleEdit("hand", { reviewed: true }),
      sampleEdit("hand", { decisions: [{ actionIndex: 0, verdict: "Good", leak: null }] })
    ];
    const answers = await user.push([
      ...proOnly,
      sampleEdit("run"),
      sampleEdit("hand", { tags: ["bubble"] })
    ]);
    assert.deepEqual(outcomes(answers), [...proOnly.map(() => "plan_required"), "stored", "stored"]);
    await user.goPro();
    assert.deepEqual(
      outcomes(await user.push(proOnly)),
      proOnly.map(() => "stored")
    );
  });

  test("a downgrade hides nothing, and makes the newest hands read-only until there is room", async () => {
    const user = await api.signUp();
    const hands = sampleEdits("hand", 60).map((edit) => laterEdit(edit, { notes: "kept", reviewed: true }));
    const range = sampleEdit("range");
    await user.goPro();
    await user.push([...hands, range].reverse());
    await user.expirePlan();

    assert.equal((await user.pullAll()).edits.length, 61);
    const retagged = (index: number) => laterEdit(hands[index], { tags: ["later"] });
    const answers = await user.push([
      retagged(49),
      retagged(50),
      laterEdit(hands[0], { notes: "new" }),
      hands[59]
    ]);
    assert.deepEqual(outcomes(answers), ["stored", "read_only", "plan_required", "stored"]);
    assert.deepEqual(outcomes(await user.push([retagged(59)])), ["read_only"]);

    const deletions = [...hands.slice(1, 11), range].map(deletionOf);
    assert.deepEqual(new Set(outcomes(await user.push([retagged(59), ...deletions]))), new Set(["stored"]));
  });
});
