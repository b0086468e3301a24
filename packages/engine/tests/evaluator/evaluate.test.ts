import assert from "node:assert/strict";
import { test } from "node:test";

import { deckWithout, drawCards, rankOf, seededRandom, shuffleFront, suitOf } from "../../src/cards";
import { boardEvaluator, categoryOf, describeStrength, evaluate7, evaluateCards } from "../../src/evaluator";
import { cardsOf, forEachChoice } from "../cards/cardsOf";

/** The rule book, read literally: the category, then ranks by how often and how high, as one number. */
function naiveFive(cards) {
  const copies = (rank) => cards.filter((card) => rankOf(card) === rank).length;
  let ranks = cards.map(rankOf).sort((a, b) => copies(b) - copies(a) || b - a);
  if (String(ranks) === "12,3,2,1,0") ranks = [3, 2, 1, 0, -1];
  const shape = [...new Set(cards.map(rankOf))].map(copies).sort().join("");
  const flush = cards.every((card) => suitOf(card) === suitOf(cards[0]));
  const straight = shape === "11111" && ranks[0] - ranks[4] === 4;
  const paired = { 1112: 1, 122: 2, 113: 3, 23: 6, 14: 7 }[shape];
  const category = paired ?? (flush && straight ? 8 : flush ? 5 : straight ? 4 : 0);
  return ranks.reduce((score, rank) => score * 16 + rank + 1, category);
}

function naiveBest(cards) {
  let best = 0;
  forEachChoice(cards, 5, (five) => (best = Math.max(best, naiveFive(five))));
  return best;
}

test("all five-card hands fall into the known counts and 7,462 strengths", () => {
  const counts = {};
  const strengths = new Set();
  forEachChoice(deckWithout([]), 5, (cards) => {
    const strength = evaluateCards(cards);
    strengths.add(strength);
    counts[categoryOf(strength)] = (counts[categoryOf(strength)] ?? 0) + 1;
  });
  assert.equal(strengths.size, 7462);
  assert.deepEqual(counts, {
    highCard: 1_302_540,
    pair: 1_098_240,
    twoPair: 123_552,
    trips: 54_912,
    straight: 10_200,
    flush: 5108,
    fullHouse: 3744,
    quads: 624,
    straightFlush: 36,
    royalFlush: 4
  });
});

test("hands of five to seven cards are ordered as the rule book orders them", () => {
  const random = seededRandom(3);
  const all = deckWithout([]);
  // Narrow decks make the rare categories common.
  const decks = [all, all.filter((card) => suitOf(card) < 2), all.filter((card) => card < 20 || card >= 48)];
  const rated = Array.from({ length: 9000 }, (_, index) => {
    const deck = decks[index % 3];
    shuffleFront(random, deck, 7);
    const cards = deck.slice(0, [5, 6, 7, 7][index % 4]);
    return { ours: cards.length === 7 ? evaluate7(cards) : evaluateCards(cards), naive: naiveBest(cards) };
  }).sort((a, b) => a.naive - b.naive);
  rated.slice(1).forEach((hand, index) => {
    assert.equal(Math.sign(hand.ours - rated[index].ours), Math.sign(hand.naive - rated[index].naive));
  });
});

test("a prepared board rates hole cards as the whole hand is rated", () => {
  const random = seededRandom(4);
  for (let round = 0; round < 30_000; round++) {
    const cards = drawCards(random, 5 + (round % 3));
    assert.equal(boardEvaluator(cards.slice(2))(cards[0], cards[1]), evaluateCards(cards));
  }
});

test("a made hand is named by its category and ranks", () => {
  const named = [
    ["Ah Jd 9c 7s 4h 3d 2c", "highCard", [12]],
    ["8h 8d Ac 7s 4h", "pair", [6]],
    ["Kh Kd 4c 4s 2h 2d Ac", "twoPair", [11, 2]],
    ["2h 2d 2c Ks 9h", "trips", [0]],
    ["Ah 2d 3c 4s 5h Kd", "straight", [3]],
    ["Qh 9h 7h 4h 2h Ad", "flush", [10]],
    ["4h 4d 4c Ks Kh Kd 2c", "fullHouse", [11, 2]],
    ["9h 9d 9c 9s Ah Ad Ac", "quads", [7]],
    ["Ah 2h 3h 4h 5h 6d Kh", "straightFlush", [3]],
    ["As Ks Qs Js Ts 9s", "royalFlush", [12]]
  ];
  for (const [text, category, ranks] of named) {
    assert.deepEqual(describeStrength(evaluateCards(cardsOf(text))), { category, ranks });
  }
});

test("too few or too many cards are an error, never a strength", () => {
  assert.throws(() => evaluateCards(cardsOf("Ah Kd 2c 3c")), RangeError);
  assert.throws(() => evaluateCards(deckWithout([]).slice(0, 8)), RangeError);
});
