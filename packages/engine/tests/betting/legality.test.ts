import assert from "node:assert/strict";
import { test } from "node:test";

import { actionFault, applyMove, legalMoves, moveFault } from "../../src/betting";
import { stateAfter } from "./stateAfter";

const legalAfter = (stacks, actions) => legalMoves(stateAfter({ stacks, actions }));
const DEEP = [5000, 5000, 5000];

test("the minimum raise is the last full increment, and a new street resets it to a big blind", () => {
  assert.equal(legalAfter(DEEP, "raise 350").minTo, 600);
  assert.equal(legalAfter(DEEP, "raise 350, raise 1000").minTo, 1650);
  assert.equal(legalAfter(DEEP, "raise 350, call, call").minTo, 100);
});

test("the big blind may check or raise after limpers", () => {
  const { seat, canFold, canCheck, raiseType } = legalAfter(DEEP, "call, call");
  assert.deepEqual([seat, canFold, canCheck, raiseType], [2, false, true, "raise"]);
});

test("a short stack may go all-in for less than a call or a full raise", () => {
  const call = legalAfter([5000, 250, 5000], "raise 400");
  assert.deepEqual([call.callTo, call.callAmount, call.raiseType], [250, 200, null]);
  const raise = legalAfter([5000, 450, 5000], "raise 400");
  assert.deepEqual([raise.minTo, raise.maxTo], [450, 450]);
});

test("a short all-in leaves the increment as it was for a player yet to act", () => {
  assert.equal(legalAfter([5000, 450, 5000], "raise 400, allin").minTo, 750);
});

test("a short all-in does not reopen betting for a player who has acted, even by checking", () => {
  assert.equal(legalAfter([5000, 450, 5000], "raise 400, allin, call").raiseType, null);
  assert.equal(legalAfter([5000, 5000, 160], "call, call, check, check, allin, call").raiseType, null);
});

test("short all-ins that add up to a full raise reopen betting, but only for those who face all of it", () => {
  const stacks = [5000, 5000, 700, 5000, 550];
  const opener = legalAfter(stacks, "raise 400, allin, call, fold, allin");
  assert.deepEqual([opener.seat, opener.raiseType, opener.minTo], [3, "raise", 1000]);
  assert.equal(legalAfter(stacks, "raise 400, allin, call, fold, allin, call").raiseType, null);
});

test("nobody raises when everyone else is all-in", () => {
  assert.equal(legalAfter([800, 5000], "allin").raiseType, null);
});

test("a fold binds even where a check was free", () => {
  assert.equal(stateAfter({ stacks: DEEP, actions: "call, call, fold" }).folded[2], true);
});

test("each illegal move has its reason", () => {
  const reasons = [
    ["", "check", 0, "checkFacingBet"],
    ["", "call", 90, "wrongAmount"],
    ["", "raise", 250.5, "wrongAmount"],
    ["", "raise", NaN, "wrongAmount"],
    ["", "bet", 300, "betOrRaiseMixedUp"],
    ["", "raise", 199, "belowMinimum"],
    ["", "raise", 5001, "overStack"],
    ["call, call", "call", 100, "nothingToCall"],
    ["call, call, check", "bet", 99, "belowMinimum"],
    ["call, call, check", "raise", 200, "betOrRaiseMixedUp"],
    ["allin", "raise", 5000, "raiseClosed"],
    ["fold, fold", "check", 0, "handOver"]
  ];
  for (const [actions, type, to, reason] of reasons) {
    assert.equal(moveFault(stateAfter({ stacks: DEEP, actions }), { type, to }), reason);
  }
});

test("a logged action needs the right seat and street, and an all-in the whole stack", () => {
  const state = stateAfter({ stacks: DEEP });
  const shove = { street: "preflop", seat: 0, type: "allin", amount: 5000 };
  assert.deepEqual(
    [{}, { seat: 1 }, { street: "flop" }, { amount: 4999 }, { amount: 5001 }].map((change) =>
      actionFault(state, { ...shove, ...change })
    ),
    [null, "outOfTurn", "outOfTurn", "wrongAmount", "overStack"]
  );
});

test("applying an illegal move throws and changes nothing", () => {
  const state = stateAfter({ stacks: DEEP });
  assert.throws(() => applyMove(state, { type: "raise", to: 150 }), /belowMinimum/);
  assert.deepEqual(state, stateAfter({ stacks: DEEP }));
});
