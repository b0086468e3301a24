import assert from "node:assert/strict";
import { test } from "node:test";

import { refitHand, replayHand } from "../../src/betting";
import { randomHand } from "../support/randomHand";
import { writtenHand } from "../support/writtenHand";

const textOf = ({ actions }) => actions.map(({ type, amount }) => `${type} ${amount}`).join(", ");
const withStack = (log, seat, chips) =>
  refitHand(log, { ...log, stacks: log.stacks.with(seat, { seat, chips }) });
const withOpen = (log, amount) =>
  refitHand(log, { ...log, actions: log.actions.with(0, { ...log.actions[0], amount }) });

test("a call stays a call at its new amount, and a bet keeps its size", () => {
  const log = writtenHand({ stacks: [2000, 2000], actions: "raise 300, call, bet 200, call" });
  assert.equal(textOf(withOpen(log, 250)), "raise 250, call 250, bet 200, call 200");
});

test("a shove follows its stack, and a call that takes the last chip is an all-in", () => {
  const log = writtenHand({ stacks: [800, 2000], actions: "allin, call" });
  assert.equal(textOf(withStack(log, 0, 1200)), "allin 1200, call 1200");
  assert.equal(textOf(withStack(log, 1, 500)), "allin 800, allin 500");
});

test("an all-in call never turns into a raise", () => {
  for (const stack of [500, null]) {
    const log = writtenHand({ stacks: [2000, stack, 2000], actions: "raise 600, allin 500, fold" });
    assert.equal(textOf(withOpen(log, 300)), "raise 300, call 300, fold 0");
  }
});

test("an all-in keeps its amount where the stack is unknown", () => {
  const log = writtenHand({ stacks: [800, 2000], actions: "allin, call" });
  assert.equal(textOf(withStack(log, 0, null)), "allin 800, call 800");
});

test("an action that no longer fits is kept and pointed at, and undoing the edit restores the hand", () => {
  const log = writtenHand({ stacks: [2000, 2000], actions: "raise 300, raise 600, call" });
  const edited = withOpen(log, 500);
  assert.equal(textOf(edited), "raise 500, raise 600, call 600");
  assert.deepEqual(replayHand(edited).next, { kind: "illegal", actionIndex: 1, code: "belowMinimum" });
  assert.deepEqual(withOpen(edited, 300), log);
});

test("a picked winner lasts until the cards decide the pot", () => {
  const picked = { hands: ["AhKd"], board: "Ac7d2s9h4c", actions: "allin, call", pickedWinners: [[1]] };
  const log = writtenHand({ stacks: [800, 2000], ...picked });
  assert.deepEqual(withStack(log, 0, 900).pickedWinners, [[1]]);
  assert.deepEqual(
    refitHand(log, { ...log, opponentCards: [{ seat: 1, cards: ["Qs", "Qc"] }] }).pickedWinners,
    [[]]
  );
});

test("a hand that was not edited comes back the same", () => {
  for (let seed = 0; seed < 300; seed++)
    assert.deepEqual(refitHand(randomHand(seed), randomHand(seed)), randomHand(seed));
});
