import assert from "node:assert/strict";
import { test } from "node:test";

import { addStats, isWild, NO_STATS, ratesOf, statsOfHand } from "../../src/opponents";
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
  const hand = { ...NO_STATS, hands: 2, entered: 1, postflopBets: 3, postflopCalls: 1 };
  assert.deepEqual(ratesOf(addStats(hand, { ...NO_STATS, hands: 2 })), {
    vpip: 0.25,
    pfr: 0,
    aggression: 0.75
  });
  assert.deepEqual(ratesOf(NO_STATS), { vpip: null, pfr: null, aggression: null });
});

test("a deep shove is an overbet, but not a short one, a re-shove or one against short stacks", () => {
  const overbets = (stacksBb, actions) =>
    statsOfHand(handWith(stacksBb, actions)).map((own) => own.overbetPreflop);
  assert.deepEqual(overbets([50, 50, 50], "allin, fold, fold"), [1, 0, 0]);
  assert.deepEqual(overbets([15, 50, 50], "allin, fold, fold"), [0, 0, 0]);
  assert.deepEqual(overbets([50, 30, 50], "raise 250, allin, fold, fold"), [0, 0, 0]);
  assert.deepEqual(overbets([50, 12, 14], "allin, fold, fold"), [0, 0, 0]);
});

test("three overbets in a row mark a player as wild, until quiet hands outweigh them", () => {
  const seen = (overbetPreflop, hands) => isWild({ ...NO_STATS, overbetPreflop, hands });
  assert.deepEqual([seen(2, 2), seen(3, 3), seen(3, 6), seen(10, 100)], [false, true, false, false]);
});
