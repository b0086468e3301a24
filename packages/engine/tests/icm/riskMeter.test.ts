import assert from "node:assert/strict";
import { test } from "node:test";

import { riskBand, riskMeter } from "../../src/icm";

const PAYOUTS = Array.from({ length: 15 }, (_, place) => 2500 / (place + 1) ** 0.9);
const evenField = (players, payouts = PAYOUTS) =>
  riskMeter({ stacks: new Array(players).fill(10_000), payouts, hero: 0, opponent: 1 });

test("three equal stacks paid 50, 30 and 20 sit exactly on the edge of Medium", () => {
  const { risk, band, stake, now, ifWin, ifLose, bubbleFactor } = evenField(3, [50, 30, 20]);
  assert.deepEqual([risk, band, stake], [0.1, "Medium", 10_000]);
  assert.deepEqual(
    [now, ifWin, ifLose, bubbleFactor].map((value) => value.toFixed(3)),
    ["33.333", "43.333", "20.000", "1.333"]
  );
});

test("both edges belong to Medium", () => {
  assert.deepEqual([0.0999, 0.1, 0.25, 0.2501].map(riskBand), ["Low", "Medium", "Medium", "High"]);
});

test("risk is low at the start, peaks on the bubble, eases in the money and is nil heads-up", () => {
  assert.deepEqual(
    [100, 16, 15].map((players) => evenField(players).band),
    ["Low", "High", "Medium"]
  );
  assert.equal(evenField(2).risk, 0);
});

test("a big stack risks little against a tiny one, and much against its equal", () => {
  const spot = { stacks: [50_000, 500, 50_000, 9000], payouts: [50, 30, 20], hero: 0 };
  const { band, stake } = riskMeter({ ...spot, opponent: 1 });
  assert.deepEqual([band, stake], ["Low", 500]);
  assert.equal(riskMeter({ ...spot, opponent: 2 }).band, "High");
});

test("with nothing left to play for, the reading is still a number", () => {
  for (const payouts of [[], [0], new Array(20).fill(7)]) {
    const { risk, band, bubbleFactor } = evenField(20, payouts);
    assert.deepEqual([risk, band, bubbleFactor], [0, "Low", 1]);
  }
});
