import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { shareOfWager, stepWager, wagerAt } from "../../../src/utilities/table/wagerScale";

const chips = fc.integer({ min: 1, max: 1_000_000 });
const share = fc.double({ min: -0.5, max: 1.5, noNaN: true });

test("the slider gives whole legal wagers that never fall as it moves right", () => {
  fc.assert(
    fc.property(chips, chips, chips, share, share, (minTo, room, bigBlind, first, second) => {
      const bounds = { minTo, maxTo: minTo + room, bigBlind };
      const [left, right] = [Math.min(first, second), Math.max(first, second)].map((at) =>
        wagerAt(at, bounds)
      );
      assert.ok(Number.isInteger(left) && minTo <= left && left <= right && right <= bounds.maxTo);
    }),
    { seed: 4 }
  );
});

test("the ends are the minimum and all-in, and steps stop at them", () => {
  const bounds = { minTo: 430, maxTo: 9_999, bigBlind: 200 };
  assert.deepEqual([wagerAt(0, bounds), wagerAt(1, bounds)], [430, 9_999]);
  assert.deepEqual([shareOfWager(430, bounds), shareOfWager(9_999, bounds)], [0, 1]);
  assert.deepEqual(
    [stepWager(500, -1, bounds), stepWager(500, 1, bounds), stepWager(9_900, 1, bounds)],
    [430, 700, 9_999]
  );
});
