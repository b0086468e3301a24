import assert from "node:assert/strict";
import { test } from "node:test";

import { payoutsOf, presetById } from "../../src/tournament";
import { finishOfBust } from "../../src/tournament/places";

const preset = presetById("9-max");
const payouts = payoutsOf(preset);

test("a lone bust takes the last open place", () => {
  assert.deepEqual(finishOfBust(preset, 15, 500, [500]), { place: 16, payout: 0 });
  assert.deepEqual(finishOfBust(preset, 1, 500, [500]), { place: 2, payout: payouts[1] });
});

test("of two who bust on the bubble, the bigger starting stack is paid", () => {
  assert.deepEqual(finishOfBust(preset, 14, 900, [400, 900]), { place: 15, payout: payouts[14] });
  assert.deepEqual(finishOfBust(preset, 14, 400, [400, 900]), { place: 16, payout: 0 });
});

test("equal stacks share the place and split its prizes", () => {
  assert.deepEqual(finishOfBust(preset, 14, 400, [400, 400]), { place: 15, payout: payouts[14] / 2 });
});
