import assert from "node:assert/strict";
import { test } from "node:test";

import { nextButton } from "../../src/tournament/seating";

test("the big blind moves to the next occupied chair, round the table", () => {
  assert.deepEqual(nextButton([0, 2, 5, 7], 2), { button: 0, bigBlindChair: 5 });
  assert.deepEqual(nextButton([0, 2, 5, 7], 7), { button: 2, bigBlindChair: 0 });
});

test("nobody skips the big blind when the last one busts", () => {
  assert.equal(nextButton([0, 5, 7], 2).bigBlindChair, 5);
});

test("going heads-up, the last big blind gets the button", () => {
  assert.deepEqual(nextButton([2, 5], 5), { button: 1, bigBlindChair: 2 });
});
