import assert from "node:assert/strict";
import { test } from "node:test";

import { heroDecisions } from "../../src/betting";
import { writtenHand } from "../support/writtenHand";

const decisionsOf = (written) => heroDecisions(writtenHand(written));

test("each of the hero's actions has its pot, its price and the equity needed", () => {
  assert.deepEqual(decisionsOf({ stacks: [900, 900], actions: "call, check, bet 100, call, check, check" }), [
    { actionIndex: 0, street: "preflop", pot: 150, toCall: 50, equityNeeded: 0.25 },
    { actionIndex: 3, street: "flop", pot: 300, toCall: 100, equityNeeded: 0.25 },
    { actionIndex: 5, street: "turn", pot: 400, toCall: 0, equityNeeded: 0 }
  ]);
});

test("the part of a bet that the hero cannot match does not improve the odds", () => {
  const [{ pot, toCall }] = decisionsOf({ stacks: [9000, 500], heroSeat: 1, actions: "allin, fold" });
  assert.deepEqual([pot, toCall], [600, 400]);
});

test("against a short big blind alone, only what it can match is at risk", () => {
  const [{ pot, toCall }] = decisionsOf({ stacks: [900, 70], actions: "call" });
  assert.deepEqual([pot, toCall], [120, 20]);
});

test("an illegal action is no decision", () => {
  assert.deepEqual(decisionsOf({ stacks: [900, 900], actions: "check" }), []);
});
