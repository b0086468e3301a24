import assert from "node:assert/strict";
import { test } from "node:test";

import { riskMeter } from "@trainer/engine/icm";

import { meterReason } from "../../../src/utilities/icm/meterReason";
import { payoutRungs } from "../../../src/utilities/icm/payoutRungs";

function reasonFor(stacks, payouts) {
  const field = { tableStacks: stacks, otherStacks: [], payouts, approximate: false };
  return meterReason(riskMeter({ stacks, payouts, hero: 0, opponent: 1 }), field, 0);
}

test("the meter's sentence fits the spot", () => {
  assert.equal(reasonFor([30, 70], [60, 40]), "chipsOnly");
  assert.equal(reasonFor([100, 2, 50, 50], [50, 30, 20]), "smallStake");
  assert.equal(reasonFor(Array(100).fill(10), [50, 30, 20]), "littleToProtect");
  assert.equal(reasonFor([40, 50, 5, 5], [50, 30, 20]), "bustUnpaid");
  assert.equal(reasonFor([40, 50, 5], [50, 35, 5]), "bustBeforeJump");
  assert.equal(reasonFor([50, 48, 10, 10], [50, 30, 20]), "leftShort");
});

test("the ladder joins places that pay alike, and leaves out those already taken", () => {
  assert.deepEqual(payoutRungs([50, 25, 25], 6), [
    { from: 1, to: 1, payout: 50 },
    { from: 2, to: 3, payout: 25 },
    { from: 4, to: 6, payout: 0 }
  ]);
  assert.equal(payoutRungs([50, 30, 20], 2).length, 2);
});
