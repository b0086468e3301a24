import { rankOf, suitOf, SUITS, type Card } from "../cards";
import { MAX_CARDS, MIN_CARDS } from "./rankPatterns";
import * as tables from "./tables";

// As constants of this module they are read directly, where an import is looked up again at every use.
const { flushStrength, perCard, RANK_KEYS, rankStrength } = tables;

// A suit key counts each suit in four bits. Counts start at 3, so that the fifth card sets the top bit.
const NO_SUITS = 0x3333;
const FLUSH_BITS = 0x8888;
const SUIT_KEYS = perCard((card) => 1 << (4 * suitOf(card)));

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
function flushSuitOf(cards: ArrayLike<Card>, wildCount: number): number {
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

/** `evaluateCards` for exactly seven, unrolled: without a JIT, loops and calls cost more than the lookup. */
export function evaluate7(cards: ArrayLike<Card>): number {
  const hole1 = cards[0];
  const hole2 = cards[1];
  const flop1 = cards[2];
  const flop2 = cards[3];
  const flop3 = cards[4];
  const turn = cards[5];
  const river = cards[6];
  const suits = SUIT_KEYS;
  const suitKey =
    suits[hole1] + suits[hole2] + suits[flop1] + suits[flop2] + suits[flop3] + suits[turn] + suits[river];
  const flushBit = (suitKey + NO_SUITS) & FLUSH_BITS;
  if (flushBit !== 0) {
    const bits = RANK_BITS_BY_SUIT[suitOfFlushBit(flushBit)];
    return flushStrength(
      bits[hole1] | bits[hole2] | bits[flop1] | bits[flop2] | bits[flop3] | bits[turn] | bits[river]
    );
  }
  const ranks = RANK_KEYS;
  return rankStrength(
    ranks[hole1] + ranks[hole2] + ranks[flop1] + ranks[flop2] + ranks[flop3] + ranks[turn] + ranks[river]
  );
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
