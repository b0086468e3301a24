import assert from "node:assert/strict";
import { test } from "node:test";

import { deckWithout, seededRandom, shuffleFront, suitOf } from "../../src/cards";
import { exactEquity } from "../../src/equity";
import { evaluate7 } from "../../src/evaluator";
import { runToEnd } from "../../src/slices";
import { cardsOf, forEachChoice } from "../cards/cardsOf";

function assertMatchesEveryRunOut(hands, board) {
  const pots = hands.map(() => 0);
  let runOuts = 0;
  forEachChoice(deckWithout([...hands.flat(), ...board]), 5 - board.length, (drawn) => {
    const strengths = hands.map((hand) => evaluate7(hand.concat(board, drawn)));
    const best = Math.max(...strengths);
    const winnerCount = strengths.filter((strength) => strength === best).length;
    strengths.forEach((strength, player) => (pots[player] += strength === best ? 1 / winnerCount : 0));
    runOuts++;
  });
  const equities = runToEnd(exactEquity(hands, board));
  pots.forEach((won, player) => assert.ok(Math.abs(equities[player] - won / runOuts) < 1e-10));
}

test("2 to 9 hands on any later board match dealing every run-out", () => {
  const random = seededRandom(5);
  const decks = [deckWithout([]), deckWithout([]).filter((card) => suitOf(card) < 2)];
  for (let round = 0; round < 240; round++) {
    const deck = decks[round < 120 ? 0 : 1];
    shuffleFront(random, deck, 23);
    const hands = Array.from({ length: 2 + (round % 8) }, (_, player) =>
      deck.slice(2 * player, 2 * player + 2)
    );
    assertMatchesEveryRunOut(hands, deck.slice(18, 21 + (round % 3)));
  }
});

test("a seven-way preflop all-in matches dealing every board", () => {
  assertMatchesEveryRunOut(["AhKh", "AsKd", "QhQc", "7s6s", "2c2d", "9h8h", "Ad5c"].map(cardsOf), []);
});

test("aces against kings have their known equity, worked out in slices", () => {
  const hands = ["AhAs", "KdKc"].map(cardsOf);
  assert.equal(runToEnd(exactEquity(hands, []))[0].toFixed(4), "0.8126");
  assert.ok([...exactEquity(hands, [])].length > 10);
});

test("a card dealt twice is an error", () => {
  assert.throws(() => runToEnd(exactEquity(["AhKd", "QsQc"].map(cardsOf), cardsOf("Ah 7c 2s"))), RangeError);
});
