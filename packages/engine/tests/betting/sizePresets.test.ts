import assert from "node:assert/strict";
import { test } from "node:test";

import { sizePresets } from "../../src/betting";
import { stateAfter } from "./stateAfter";

const sizesAfter = (actions, stack = 9000) =>
  sizePresets(stateAfter({ stacks: [stack, stack, stack], actions })).map(({ kind, to }) => `${kind} ${to}`);

test("an open is sized in big blinds", () => {
  assert.deepEqual(sizesAfter(""), ["bb 200", "bb 220", "bb 250", "bb 300", "bb 400"]);
});

test("a bet is a rounded share of the pot", () => {
  assert.deepEqual(sizesAfter("raise 220, fold, call"), [
    "min 100",
    "pot 160",
    "pot 250",
    "pot 370",
    "pot 490"
  ]);
});

test("a raise is a multiple of the bet, or the pot after a call", () => {
  assert.deepEqual(sizesAfter("raise 300"), ["min 500", "times 750", "times 900", "pot 1000", "times 1200"]);
});

test("no size is offered at or past all-in, or where nobody may raise", () => {
  assert.deepEqual(sizesAfter("", 250), ["bb 200", "bb 220"]);
  assert.deepEqual([sizesAfter("allin"), sizesAfter("fold, fold")], [[], []]);
});
