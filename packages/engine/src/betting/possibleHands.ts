import {
  cardOf,
  DECK_SIZE,
  deckWithout,
  findImpossibleCard,
  hasKnownSuit,
  parseCard,
  rankOfText,
  suitOf,
  SUITS,
  type Card,
  type CardText
} from "../cards";
import { boardEvaluator, evaluateCards } from "../evaluator";
import { handsBySeat, namedCards, type HandLog } from "./handLog";
import { BOARD_SIZES } from "./vocabulary";

/** The strengths that one seat could have on one board, weakest first; null where anything is possible. */
type Strengths = number[] | null;

/** One way that the board could have looked. */
export interface BoardReading {
  /** What its five cards make by themselves. */
  boardStrength: number;
  bySeat: Strengths[];
}

/** Every way to give the forgotten suits a value, using no card twice and none of `taken`. */
function completions(texts: CardText[], taken: Card[]): Card[][] {
  let ways: Card[][] = [[]];
  for (const text of texts) {
    const options = hasKnownSuit(text)
      ? [parseCard(text)]
      : SUITS.map((_, suit) => cardOf(rankOfText(text), suit)).filter((card) => !taken.includes(card));
    const longer: Card[][] = [];
    for (const way of ways) {
      for (const card of options) if (!way.includes(card)) longer.push([...way, card]);
    }
    ways = longer;
  }
  return ways;
}

/** Suits matter only to flushes, so boards play alike when the same cards share their possible flush suit. */
function flushPatternOf(board: Card[]): number {
  const placesBySuit = [0, 0, 0, 0];
  const counts = [0, 0, 0, 0];
  let flushSuit = -1;
  for (let place = 0; place < board.length; place++) {
    const suit = suitOf(board[place]);
    placesBySuit[suit] |= 1 << place;
    if (++counts[suit] === 3) flushSuit = suit;
  }
  return flushSuit < 0 ? 0 : placesBySuit[flushSuit] * SUITS.length + flushSuit;
}

function pairsOf(cards: Card[]): Card[][] {
  return cards.flatMap((first, index) => cards.slice(0, index).map((second) => [first, second]));
}

function readBoard(board: Card[], holdingsBySeat: (Card[][] | null)[]): BoardReading {
  const strengthOf = boardEvaluator(board);
  const isOnBoard = new Uint8Array(DECK_SIZE);
  for (const card of board) isOnBoard[card] = 1;

  const strengthsOf = (holdings: Card[][]): number[] => {
    const strengths: number[] = [];
    for (let index = 0; index < holdings.length; index++) {
      const first = holdings[index][0];
      const second = holdings[index][1];
      if (isOnBoard[first] || isOnBoard[second]) continue;
      const strength = strengthOf(first, second);
      if (!strengths.includes(strength)) strengths.push(strength);
    }
    return strengths.sort((low, high) => low - high);
  };
  return {
    boardStrength: evaluateCards(board),
    bySeat: holdingsBySeat.map((holdings) => holdings && strengthsOf(holdings))
  };
}

/**
 * What the `live` seats could have made, on each board that plays differently from the rest. The board must
 * be complete. Cards that one deck cannot hold tell us nothing.
 */
export function readBoards(log: HandLog, live: number[]): BoardReading[] {
  const hands = handsBySeat(log);
  const seen = namedCards(log);
  if (findImpossibleCard(seen) !== null) return [{ boardStrength: 0, bySeat: hands.map(() => null) }];

  const known = seen.filter(hasKnownSuit).map(parseCard);
  const allBoards = completions(log.board.slice(0, BOARD_SIZES.river), known);
  const boards = [...new Map(allBoards.map((board) => [flushPatternOf(board), board])).values()];
  // On a doubtful board an unseen hand could be anything; trying them all on every board would be slow.
  const triesUnseen = boards.length === 1 && live.some((seat) => hands[seat] === null);
  const unseen = triesUnseen ? pairsOf(deckWithout(known)) : null;
  const holdings = hands.map((hand, seat) =>
    live.includes(seat) ? (hand ? completions(hand, known) : unseen) : null
  );

  const readings = boards.map((board) => readBoard(board, holdings));
  return [...new Map(readings.map((reading) => [JSON.stringify(reading), reading])).values()];
}
