import assert from "node:assert/strict";
import { test } from "node:test";

import { potsOf, settle } from "../../src/betting";
import { stateAfter } from "./stateAfter";

test("each all-in caps a pot, and the excess that nobody matched goes back", () => {
  const state = stateAfter({ stacks: [300, 700, 2000, 5000], actions: "allin, allin, allin, allin" });
  assert.deepEqual(potsOf(state), [
    { amount: 1200, seats: [1, 2, 3, 0] },
    { amount: 1200, seats: [1, 2, 3] },
    { amount: 2600, seats: [2, 3] }
  ]);
  assert.deepEqual(settle(state, [4, 3, 2, 1]).finalStacks, [1200, 1200, 2600, 3000]);
});

test("a folded player's chips make no side pot, and a folded hand wins nothing", () => {
  const state = stateAfter({ stacks: [900, 900, 900], actions: "allin, fold, allin" });
  assert.deepEqual(potsOf(state), [{ amount: 1850, seats: [2, 0] }]);
  assert.deepEqual(settle(state, [1, 9, 2]).finalStacks, [0, 850, 1850]);
});

test("the last player in wins with no strengths at all", () => {
  const state = stateAfter({ stacks: [900, 900, 900], actions: "raise 300, fold, fold" });
  assert.deepEqual(settle(state, []), {
    finalStacks: [1050, 850, 800],
    awards: [{ seats: [0], amounts: [250] }]
  });
});

test("odd chips go one each to the winners from the button's left", () => {
  const state = stateAfter({ stacks: [900, 900, 900, 900], actions: "allin, allin, fold, allin" });
  assert.deepEqual(settle(state, [1, 0, 1, 1]).awards, [{ seats: [2, 3, 0], amounts: [917, 917, 916] }]);
});

test("odd chips are counted pot by pot", () => {
  const state = stateAfter({
    stacks: [101, 202, 202, 202, 101],
    actions: "allin, allin, allin, allin, allin"
  });
  assert.deepEqual(settle(state, [0, 1, 1, 0, 0]).finalStacks, [0, 405, 403, 0, 0]);
});
