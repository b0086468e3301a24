import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { replayHand } from "../../src/betting";
import { cardText, drawCards, parseCard, seededRandom, SUITS } from "../../src/cards";
import { evaluateCards } from "../../src/evaluator";
import { writtenHand } from "../support/writtenHand";

const allIn = (hands, board, rest = {}) =>
  replayHand(
    writtenHand({
      stacks: hands.map(() => 1000),
      hands,
      board,
      actions: hands.map(() => "allin").join(", "),
      ...rest
    })
  );
const sorted = (groups) => groups.map((group) => [...group].sort().join("")).sort();
const outcomesOf = (hands, board) => sorted(allIn(hands, board).pots[0].outcomes);

test("forgotten suits that cannot matter leave the winner decided and named", () => {
  const { next, frames } = allIn(["AxKx", "QxQx"], "Ac7d2s9h4c");
  assert.deepEqual([next.kind, frames.at(-1).event.made], ["done", { category: "pair", ranks: [12] }]);
});

test("a forgotten suit that could make a flush asks for a pick", () => {
  const { next, resultChips } = allIn(["AsKd", "QxJx"], "Ah7h2h9c4c");
  assert.deepEqual(
    [next.kind, next.candidates, next.outcomes, resultChips],
    ["winner", [1, 0], [[1], [0]], null]
  );
});

test("a forgotten suit is never one that was seen elsewhere", () => {
  assert.deepEqual(outcomesOf(["AsQh", "QxJx"], "Ah7h2h9c4c"), ["0"]);
});

test("a winner whose hand could be one of two is not given a name", () => {
  const { next, frames } = allIn(["AxKx", "QsQc"], "Ah7h2h9h4c");
  assert.deepEqual([next.kind, frames.at(-1).event.made], ["done", null]);
});

test("two forgotten suits of one rank cannot both make the flush", () => {
  assert.deepEqual(outcomesOf(["KxQc", "Kx9c"], "Ah7h2h5h4c"), ["0", "1"]);
});

test("unknown cards leave a win, a loss and a tie open, unless nothing could do it", () => {
  assert.deepEqual(outcomesOf(["AsKd", null], "Ah7h2h9c4c"), ["0", "01", "1"]);
  assert.deepEqual(outcomesOf(["AsKd", null], "Qh7dJs2cTc"), ["0", "01"]);
  assert.deepEqual(outcomesOf(["AhKh", null], "Qh7h2h9c4c"), ["0"]);
});

test("a known hand that is already beaten is no candidate", () => {
  assert.deepEqual(allIn(["AsKd", "QsQc", null], "Ah7h2h9c4c").next.candidates, [2, 0]);
});

test("a pick settles the pot, in any order of seats, but never against the cards", () => {
  assert.deepEqual(
    allIn(["AsKd", null], "Ah7h2h9c4c", { pickedWinners: [[0, 1]] }).finalStacks,
    [1000, 1000]
  );
  assert.deepEqual(allIn(["AsKd", "QsQc"], "Ah7h2h9c4c", { pickedWinners: [[1]] }).finalStacks, [2000, 0]);
});

test("a side pot needs its own pick only when no winner of the main pot is in it", () => {
  const withPicks = (pickedWinners) =>
    allIn(["AsKd", null, null], "Ah7h2h9c4c", { stacks: [300, 1000, 1000], pickedWinners });
  assert.deepEqual(withPicks([[2]]).finalStacks, [0, 0, 2300]);
  const { next, resultChips } = withPicks([[0]]);
  assert.deepEqual([next.potIndex, next.candidates, resultChips], [1, [1, 2], 600]);
  assert.deepEqual(withPicks([[0], [1]]).finalStacks, [900, 1400, 0]);
});

test("cards that one deck cannot hold decide nothing", () => {
  assert.equal(allIn(["AhKd", "QsQc"], "Ah7h2h9c4c").next.kind, "winner");
});

/** The winners under every way of filling in the forgotten suits, tried one by one. */
function everyOutcome(cards, found = new Set()) {
  const place = cards.findIndex((card) => card[1] === "x");
  if (place >= 0) {
    const options = SUITS.map((suit) => cards[place][0] + suit).filter((card) => !cards.includes(card));
    for (const option of options) everyOutcome(cards.with(place, option), found);
    return found;
  }
  const strengths = [5, 7, 9].map((from) =>
    evaluateCards([...cards.slice(0, 5), ...cards.slice(from, from + 2)].map(parseCard))
  );
  return found.add([0, 1, 2].filter((seat) => strengths[seat] === Math.max(...strengths)).join(""));
}

test("the possible winners are those found by trying every suit", () => {
  const forgotten = fc.uniqueArray(fc.nat(10), { maxLength: 5 });
  fc.assert(
    fc.property(fc.nat(), forgotten, (seed, places) => {
      const cards = drawCards(seededRandom(seed), 11)
        .map(cardText)
        .map((card, place) => (places.includes(place) ? `${card[0]}x` : card));
      const hands = [5, 7, 9].map((from) => cards[from] + cards[from + 1]);
      assert.deepEqual(outcomesOf(hands, cards.slice(0, 5).join("")), [...everyOutcome(cards)].sort());
    }),
    { seed: 1, numRuns: 500 }
  );
});
