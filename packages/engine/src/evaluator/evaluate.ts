import { DECK_SIZE, rankOf, suitOf, SUITS, type Card } from "../cards";
import { MAX_CARDS, MIN_CARDS } from "./rankPatterns";
import * as tables from "./tables";

// As constants of this module they are read directly, where an import is looked up again at every use.
const { flushStrength, perCard, RANK_KEYS, rankStrength } = tables;
const { columns, LOW_BITS, LOW_MASK, rankStrengths, rowStarts } = tables;

// A suit key counts each suit in four bits. Counts start at 3, so that the fifth card sets the top bit.
const NO_SUITS = 0x3333;
const FLUSH_BITS = 0x8888;
const SUIT_KEYS = perCard((card) => 1 << (4 * suitOf(card)));

const CARD_BITS = 6;

/** The sum of two cards' keys, by both cards packed into one index. */
function perPair(keys: ArrayLike<number>): Int32Array {
  const sums = new Int32Array(DECK_SIZE << CARD_BITS);
  for (let first = 0; first < DECK_SIZE; first++) {
    for (let second = 0; second < DECK_SIZE; second++)
      sums[(first << CARD_BITS) | second] = keys[first] + keys[second];
  }
  return sums;
}

const PAIR_SUIT_KEYS = perPair(SUIT_KEYS);
const PAIR_RANK_KEYS = perPair(RANK_KEYS);

/** For each suit, a card's bit in a rank mask, or 0 for a card of another suit. */
const RANK_BITS_BY_SUIT = SUITS.map((_, suit) =>
  perCard((card) => (suitOf(card) === suit ? 1 << rankOf(card) : 0))
);

/** -1 when no bit is set. */
const suitOfFlushBit = (flushBit: number): number => (31 - Math.clz32(flushBit)) >> 2;

export function rankKeyOf(cards: ArrayLike<Card>): number {
  let rankKey = 0;
  for (let index = cards.length - 1; index >= 0; index--) rankKey += RANK_KEYS[cards[index]];
  return rankKey;
}

/** The rank mask of the cards in one suit. */
export function suitedRanksOf(cards: ArrayLike<Card>, suit: number): number {
  const bits = RANK_BITS_BY_SUIT[suit];
  let ranks = 0;
  for (let index = cards.length - 1; index >= 0; index--) ranks |= bits[cards[index]];
  return ranks;
}

/** The suit that these cards, with `wildCount` more of it, hold five of; -1 if none. */
export function flushSuitOf(cards: ArrayLike<Card>, wildCount: number): number {
  let suitKey = NO_SUITS + wildCount * 0x1111;
  for (let index = cards.length - 1; index >= 0; index--) suitKey += SUIT_KEYS[cards[index]];
  return suitOfFlushBit(suitKey & FLUSH_BITS);
}

/** The strength of the best five of 5 to 7 distinct cards. Higher wins. */
export function evaluateCards(cards: ArrayLike<Card>): number {
  if (cards.length < MIN_CARDS || cards.length > MAX_CARDS) throw new RangeError("A hand has 5 to 7 cards");
  const suit = flushSuitOf(cards, 0);
  return suit < 0 ? rankStrength(rankKeyOf(cards)) : flushStrength(suitedRanksOf(cards, suit));
}

/**
 * `evaluateCards` for exactly seven. Without a JIT every loop, call and lookup counts, so it is unrolled, takes the
 * cards two at a time, and calls `rankStrength` only while the tables are unbuilt and read 0.
 */
export function evaluate7(cards: ArrayLike<Card>): number {
  const first = (cards[0] << CARD_BITS) | cards[1];
  const second = (cards[2] << CARD_BITS) | cards[3];
  const third = (cards[4] << CARD_BITS) | cards[5];
  const last = cards[6];
  const suits = PAIR_SUIT_KEYS;
  const flushBit = (suits[first] + suits[second] + suits[third] + SUIT_KEYS[last] + NO_SUITS) & FLUSH_BITS;
  if (flushBit !== 0) return flushStrength(suitedRanksOf(cards, suitOfFlushBit(flushBit)));
  const ranks = PAIR_RANK_KEYS;
  const rankKey = ranks[first] + ranks[second] + ranks[third] + RANK_KEYS[last];
  return rankStrengths[rowStarts[rankKey & LOW_MASK] + columns[rankKey >> LOW_BITS]] || rankStrength(rankKey);
}

/** Does a board's share of the work once, for rating many pairs of hole cards on its 3 to 5 cards. */
export function boardEvaluator(board: ArrayLike<Card>): (first: Card, second: Card) => number {
  const boardKey = rankKeyOf(board);
  const suit = flushSuitOf(board, 2);
  if (suit < 0) return (first, second) => rankStrength(boardKey + RANK_KEYS[first] + RANK_KEYS[second]);
  const boardRanks = suitedRanksOf(board, suit);
  const bits = RANK_BITS_BY_SUIT[suit];
  return (first, second) =>
    flushStrength(boardRanks | bits[first] | bits[second]) ||
    rankStrength(boardKey + RANK_KEYS[first] + RANK_KEYS[second]);
}
