import assert from "node:assert/strict";
import { test } from "node:test";

import { effectivePlan, planAllows, readOnlyIds, saveRefusal } from "../../src/rules";
import { type DecisionMark, PLAN_NAMES } from "../../src/schemas";
import { sampleEdits, sampleRecord } from "../support/records";

test("Pro has everything but the coach", () => {
  assert.deepEqual(
    PLAN_NAMES.map((plan) => planAllows(plan, "drills")),
    [false, true, true]
  );
  assert.deepEqual(
    PLAN_NAMES.map((plan) => planAllows(plan, "coach")),
    [false, false, true]
  );
});

test("a plan ends at its expiry", () => {
  const account = { plan: "Pro", planExpiresAt: "1970-01-01T00:00:01.000Z" } as const;
  assert.deepEqual(
    [999, 1000].map((now) => effectivePlan(account, now)),
    ["Pro", "Free"]
  );
});

test("only the records beyond the oldest that the plan keeps are read-only", () => {
  const sessions = sampleEdits("session", 12).map(({ record }) => record);
  assert.deepEqual(
    readOnlyIds("Free", "session", [...sessions].reverse()),
    new Set([sessions[10].id, sessions[11].id])
  );
  assert.equal(readOnlyIds("Free", "session", sessions.slice(2)).size, 0);
  assert.equal(readOnlyIds("Pro", "session", sessions).size, 0);
});

test("after a downgrade a hand's review can be kept, moved or cleared, but not added to", () => {
  const mark: DecisionMark = { actionIndex: 0, verdict: "Mistake", leak: "tilt" };
  const stored = sampleRecord("hand", { notes: "thin", reviewed: true, decisions: [mark] });
  const refusalOf = (changes: Partial<typeof stored>) =>
    saveRefusal({ plan: "Free", kind: "hand", draft: { ...stored, ...changes }, stored, kept: [stored] });

  assert.equal(refusalOf({ decisions: [{ ...mark, actionIndex: 1 }] }), null);
  assert.equal(refusalOf({ notes: "", reviewed: false, decisions: [] }), null);
  assert.equal(refusalOf({ notes: "thinner" }), "plan_required");
  assert.equal(refusalOf({ decisions: [{ ...mark, verdict: "Good" }] }), "plan_required");
  assert.equal(refusalOf({ decisions: [mark, { ...mark, actionIndex: 1 }] }), "plan_required");
});
