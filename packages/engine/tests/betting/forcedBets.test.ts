import assert from "node:assert/strict";
import { test } from "node:test";

import { legalMoves, NOBODY, potsOf } from "../../src/betting";
import { stateAfter } from "./stateAfter";

test("heads-up the button posts the small blind, acts first preflop and last afterwards", () => {
  const posted = stateAfter({ stacks: [900, 900] });
  assert.deepEqual([posted.wagers, posted.toAct], [[50, 100], 0]);
  const flop = stateAfter({ stacks: [900, 900], actions: "call, check" });
  assert.deepEqual([flop.street, flop.toAct], ["flop", 1]);
});

test("an ante from each player is taken before the blinds, and wins only what it matches", () => {
  const state = stateAfter({ stacks: [900, 900, 7], anteType: "each", ante: 20 });
  assert.deepEqual(state.wagers, [0, 50, 0]);
  assert.deepEqual(potsOf(state)[0], { amount: 21, seats: [1, 2, 0] });
});

test("a short big blind covers the blind before the big-blind ante", () => {
  const state = stateAfter({ stacks: [900, 900, 130], anteType: "bigBlind", ante: 100 });
  assert.deepEqual([state.wagers[2], state.deadMoney], [100, 30]);
});

test("a big-blind ante is dead money that the shortest all-in can win", () => {
  const state = stateAfter({
    stacks: [10, 900, 900],
    anteType: "bigBlind",
    ante: 100,
    actions: "allin, call, check"
  });
  assert.deepEqual(potsOf(state), [
    { amount: 130, seats: [1, 2, 0] },
    { amount: 180, seats: [1, 2] }
  ]);
});

test("a short big blind lowers neither the call nor the minimum raise", () => {
  const { callTo, minTo } = legalMoves(stateAfter({ stacks: [900, 900, 40] }));
  assert.deepEqual([callTo, minTo], [100, 200]);
});

test("a lone player with chips who covers every wager does not act", () => {
  const state = stateAfter({ stacks: [900, 40] });
  assert.deepEqual([state.toAct, state.stacks], [NOBODY, [860, 0]]);
});

test("a lone player with chips who is short of a wager still decides", () => {
  assert.equal(stateAfter({ stacks: [900, 70] }).toAct, 0);
});

test("the unmatched part of an ante goes back", () => {
  const state = stateAfter({ stacks: [900, 4], anteType: "each", ante: 10 });
  assert.deepEqual([state.pot, state.stacks], [8, [896, 0]]);
});

test("a straddle is a third blind: action starts after it, raises double it, and it has the last word", () => {
  const straddled = { stacks: [900, 900, 900, 900], straddle: 200 };
  const { seat, callTo, minTo } = legalMoves(stateAfter(straddled));
  assert.deepEqual([seat, callTo, minTo], [0, 200, 400]);
  const option = legalMoves(stateAfter({ ...straddled, actions: "call, call, call" }));
  assert.deepEqual([option.seat, option.canCheck, option.raiseType], [3, true, "raise"]);
  assert.equal(legalMoves(stateAfter({ ...straddled, actions: "call, call, call, check" })).minTo, 100);
});
