import assert from "node:assert/strict";
import { test } from "node:test";

import { deckWithout, drawCards, randomBelow, randomUnit, seededRandom, shuffledDeck } from "../../src/cards";

test("a seed repeats its deck, which holds every card once", () => {
  const deck = shuffledDeck(seededRandom(7));
  assert.deepEqual(shuffledDeck(seededRandom(7)), deck);
  assert.notDeepEqual(shuffledDeck(seededRandom(8)), deck);
  assert.notDeepEqual(shuffledDeck(seededRandom(7 + 2 ** 32)), deck);
  assert.deepEqual(drawCards(seededRandom(7), 5), deck.slice(0, 5));
  assert.deepEqual([deck.length, deckWithout(deck)], [52, []]);
});

test("draws that would favour low numbers are thrown away", () => {
  const firstUneven = 2 ** 32 - (2 ** 32 % 52);
  const draws = [2 ** 32 - 1, firstUneven, firstUneven - 1];
  assert.equal(
    randomBelow(() => draws.shift(), 52),
    51
  );
  assert.deepEqual(draws, []);
});

test("a draw from nothing is an error, and a unit draw stays under 1", () => {
  assert.throws(() => randomBelow(seededRandom(1), 0), RangeError);
  assert.ok(randomUnit(() => 2 ** 32 - 1) < 1);
});

test("every card is as likely in every place", () => {
  const random = seededRandom(11);
  const expected = 500;
  const counts = new Array(52 * 52).fill(0);
  for (let round = 0; round < 52 * expected; round++) {
    shuffledDeck(random).forEach((card, place) => counts[card * 52 + place]++);
  }
  const chiSquare = counts.reduce((sum, count) => sum + (count - expected) ** 2 / expected, 0);
  // The mean is 52 * 51 and the standard deviation about 74.
  assert.ok(Math.abs(chiSquare - 52 * 51) < 300, `chi-square ${chiSquare}`);
});
