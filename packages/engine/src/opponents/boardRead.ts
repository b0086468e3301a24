import { BOARD_SIZES } from "../betting";
import { deckWithout, RANKS, rankOf, suitOf, SUITS, type Card } from "../cards";
import { boardEvaluator } from "../evaluator";

const FLUSH_OUTS = 9;
const ACE = 12;
/** An open-ended straight draw or better. */
export const STRONG_DRAW_OUTS = 8;

/** How any two hole cards stand on one board. */
export interface BoardRead {
  /** The share of all holdings that these cards beat now, ties counting half. */
  standing: (first: Card, second: Card) => number;
  /** Cards to come that would give these hole cards a straight or a flush. */
  outs: (first: Card, second: Card) => number;
  /** Draws are common here, so a made hand charges more. */
  isWet: boolean;
}

/** The mask of missing ranks that would each complete a straight. Bit 0 is a low ace and bit 13 a high one. */
function straightFillers(ranks: number): number {
  const run = (ranks << 1) | (ranks >> ACE);
  let fillers = 0;
  for (let window = 0b11111; window < 1 << (RANKS.length + 1); window <<= 1) {
    const missing = window & ~run;
    if ((missing & (missing - 1)) === 0) fillers |= missing;
  }
  return fillers;
}

function outsCounter(board: Card[]): BoardRead["outs"] {
  if (board.length === BOARD_SIZES.river) return () => 0;
  const boardRanks = board.reduce((ranks, card) => ranks | (1 << rankOf(card)), 0);
  const sharedFillers = straightFillers(boardRanks);
  const suitCounts = SUITS.map((_, suit) => board.filter((card) => suitOf(card) === suit).length);
  const straightOuts = new Map<number, number>();
  return (first, second) => {
    const ranks = boardRanks | (1 << (first >> 2)) | (1 << (second >> 2));
    let outs = straightOuts.get(ranks);
    if (outs === undefined) {
      const fillers = straightFillers(ranks) & ~sharedFillers;
      outs = fillers === 0 ? 0 : (fillers & (fillers - 1)) === 0 ? SUITS.length : STRONG_DRAW_OUTS;
      straightOuts.set(ranks, outs);
    }
    const firstCount = suitCounts[first & 3];
    const hasFlushDraw =
      (first & 3) === (second & 3) ? firstCount === 2 : firstCount === 3 || suitCounts[second & 3] === 3;
    return hasFlushDraw ? FLUSH_OUTS + 0.75 * outs : outs;
  };
}

function standingFinder(board: Card[]): BoardRead["standing"] {
  const strengthOf = boardEvaluator(board);
  const deck = deckWithout(board);
  const strengths = new Int32Array((deck.length * (deck.length - 1)) / 2);
  for (let first = 1, count = 0; first < deck.length; first++) {
    for (let second = 0; second < first; second++) strengths[count++] = strengthOf(deck[first], deck[second]);
  }
  strengths.sort();
  const standings = new Map<number, number>();
  for (let from = 0, to = 1; from < strengths.length; to++) {
    if (to < strengths.length && strengths[to] === strengths[from]) continue;
    standings.set(strengths[from], (from + to) / 2 / strengths.length);
    from = to;
  }
  return (first, second) => standings.get(strengthOf(first, second)) ?? 0;
}

function isWetBoard(board: Card[]): boolean {
  const pairs = board.flatMap((card, index) => board.slice(0, index).map((other) => [card, other]));
  const suited = pairs.filter(([card, other]) => suitOf(card) === suitOf(other));
  const close = pairs.filter(([card, other]) => [1, 2].includes(Math.abs(rankOf(card) - rankOf(other))));
  return suited.length + close.length >= board.length - 1;
}

export const readBoard = (board: Card[]): BoardRead => ({
  standing: standingFinder(board),
  outs: outsCounter(board),
  isWet: isWetBoard(board)
});
