import assert from "node:assert/strict";
import { test } from "node:test";

import {
  CLASS_COUNT,
  classIndex,
  className,
  classOf,
  comboCount,
  combosOf,
  rangeShare
} from "../../src/cards";

const CLASSES = Array.from({ length: CLASS_COUNT }, (_, index) => index);

test("the grid starts at AA, with suited hands above the diagonal", () => {
  assert.deepEqual([0, 1, 12, 13, 14, 168].map(className), ["AA", "AKs", "A2s", "AKo", "KK", "22"]);
  assert.deepEqual(CLASSES.map(className).map(classIndex), CLASSES);
  assert.deepEqual(["KAs", "AK", "AAs", "AKx", ""].map(classIndex), [1, -1, -1, -1, -1]);
});

test("the classes share out all 1,326 combinations", () => {
  assert.equal(new Set(CLASSES.flatMap(combosOf).map(String)).size, 1326);
  for (const index of CLASSES) {
    assert.equal(combosOf(index).length, comboCount(index));
    for (const [high, low] of combosOf(index)) {
      assert.deepEqual([classOf(high, low), classOf(low, high)], [index, index]);
    }
  }
});

test("a range's share counts combinations", () => {
  assert.equal(rangeShare(CLASSES.map(() => 1)), 1);
  assert.equal(rangeShare(CLASSES.map((index) => ({ AA: 1, AKo: 0.5 })[className(index)] ?? 0)), 12 / 1326);
});
