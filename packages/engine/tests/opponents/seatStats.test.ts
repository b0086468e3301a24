import assert from "node:assert/strict";
import { test } from "node:test";

import { addStats, NO_STATS, ratesOf, statsOfHand } from "../../src/opponents";
import { handWith } from "./spots";

test("a blind or a check is not a voluntary entry, and an all-in call is not a raise", () => {
  const [limper, , bigBlind] = statsOfHand(handWith([50, 50, 50], "call, fold, check, bet 200, fold"));
  assert.deepEqual(limper, { ...NO_STATS, hands: 1, entered: 1 });
  assert.deepEqual(bigBlind, { ...NO_STATS, hands: 1, postflopBets: 1 });
  const [shover, caller] = statsOfHand(handWith([50, 10, 50], "allin, allin, fold"));
  assert.deepEqual(
    [shover.raisedPreflop, caller.raisedPreflop, caller.entered, caller.showdowns],
    [1, 0, 1, 1]
  );
});

test("rates are shares of what was seen, and null before anything was", () => {
  const hand = { hands: 2, entered: 1, raisedPreflop: 0, showdowns: 0, postflopBets: 3, postflopCalls: 1 };
  assert.deepEqual(ratesOf(addStats(hand, { ...NO_STATS, hands: 2 })), {
    vpip: 0.25,
    pfr: 0,
    aggression: 0.75
  });
  assert.deepEqual(ratesOf(NO_STATS), { vpip: null, pfr: null, aggression: null });
});
