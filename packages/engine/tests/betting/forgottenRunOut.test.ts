import assert from "node:assert/strict";
import { test } from "node:test";

import { refitHand, replayHand, validateHand } from "../../src/betting";
import { writtenHand } from "../support/writtenHand";

const allIn = (board: string, pickedWinners: number[][]) =>
  writtenHand({
    stacks: [3000, 1000, 5000],
    hands: ["AhKd", "QsQc"],
    actions: "allin, allin, call",
    board,
    pickedWinners
  });

test("an all-in needs its run-out unless the log names the winner", () => {
  assert.deepEqual(replayHand(allIn("", [])).next, { kind: "board", street: "flop" });
  assert.deepEqual(validateHand(allIn("", [[0]])), {
    ok: true,
    potByStreet: [7000],
    resultChips: 4000,
    heroPosition: "BTN"
  });
});

test("the part of the board that is remembered is dealt, and each open pot needs its winner", () => {
  const { next, frames } = replayHand(allIn("2c7d9h", [[1]]));
  assert.deepEqual(next, { kind: "winner", potIndex: 1, candidates: [2, 0], outcomes: [[2], [0], [2, 0]] });
  assert.deepEqual(frames.at(-1)!.board, ["2c", "7d", "9h"]);
  assert.equal(replayHand(allIn("2c7d9h", [[1], [0, 2]])).resultChips, -1000);
});

test("once the board is complete, the cards overrule the pick", () => {
  const dealt = allIn("2c7d9hQh3s", [[0]]);
  assert.deepEqual(refitHand(dealt, dealt).pickedWinners, [[]]);
});
