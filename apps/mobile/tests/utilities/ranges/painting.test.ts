import assert from "node:assert/strict";
import { test } from "node:test";

import { classIndex, className } from "@trainer/engine/cards";
import { PREFLOP_ACTIONS } from "@trainer/engine/scenarios";
import fc from "fast-check";

import { classesAlong } from "../../../src/utilities/ranges/classesAlong";
import { always, nudged, painted, playedShare } from "../../../src/utilities/ranges/rangeCells";

test("a brush sums to 100 with no negative share, however it is nudged", () => {
  const action = fc.constantFrom(...PREFLOP_ACTIONS);
  fc.assert(
    fc.property(
      action,
      fc.array(fc.tuple(action, fc.constantFrom(1, -1)), { size: "large" }),
      (start, nudges) => {
        let brush = always(start);
        for (const [moved, direction] of nudges) {
          const expected = Math.max(0, Math.min(100, brush[moved] + 5 * direction));
          brush = nudged(brush, moved, direction);
          assert.equal(brush[moved], expected);
          assert.equal(brush.fold + brush.call + brush.raise + brush.shove, 100);
          assert.ok(Object.values(brush).every((share) => share >= 0));
        }
      }
    ),
    { seed: 1 }
  );
});

test("painting counts combinations, and a fold leaves no cell behind", () => {
  const cells = painted({}, ["AA", "AKo"].map(classIndex), { fold: 50, call: 50, raise: 0, shove: 0 });
  assert.equal(Math.round(playedShare(cells) * 1326), 9);
  assert.deepEqual(Object.keys(painted(cells, [classIndex("AA")], always("fold"))), ["AKo"]);
});

test("a quick stroke paints every cell that it crosses, and nothing outside the grid", () => {
  const along = (from, to) => classesAlong(from, to, 130).map(className);
  assert.deepEqual(along({ x: 15, y: 5 }, { x: 15, y: 5 }), ["AKs"]);
  assert.deepEqual(along({ x: 5, y: 5 }, { x: 35, y: 35 }), ["AA", "KK", "QQ", "JJ"]);
  assert.deepEqual(along({ x: 115, y: 5 }, { x: 200, y: 5 }), ["A3s", "A2s"]);
  assert.deepEqual(along({ x: -5, y: 15 }, { x: -5, y: 100 }), []);
});
