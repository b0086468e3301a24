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
import { boardEvaluator, evaluateCards, flushSuitOf } from "../evaluator";
import { handsBySeat, namedCards, type HandLog } from "./handLog";
import { BOARD_SIZES } from "./vocabulary";

const HOLE_CARDS = 2;

/** The strengths that one seat could have on one board, weakest first; null where anything is possible. */
type Strengths = number[] | null;

/** One way that the board could have looked. */
export interface BoardReading {
  /** What its five cards make by themselves. */
  boardStrength: number;
  bySeat: Strengths[];
}

/** Visits every way to give the forgotten suits a value, using no card twice and none of `taken`. */
function eachCompletion(texts: CardText[], taken: Card[], visit: (reusedWay: Card[]) => void): void {
  const optionsByPlace = texts.map((text) =>
    hasKnownSuit(text)
      ? [parseCard(text)]
      : SUITS.map((_, suit) => cardOf(rankOfText(text), suit)).filter((card) => !taken.includes(card))
  );
  const way: Card[] = [];
  const isUsed = new Uint8Array(DECK_SIZE);
  function fillFrom(place: number): void {
    if (place === texts.length) return visit(way);
    const options = optionsByPlace[place];
    for (let index = 0; index < options.length; index++) {
      const card = (way[place] = options[index]);
      if (isUsed[card]) continue;
      isUsed[card] = 1;
      fillFrom(place + 1);
      isUsed[card] = 0;
    }
  }
  fillFrom(0);
}

function completions(texts: CardText[], taken: Card[]): Card[][] {
  const ways: Card[][] = [];
  eachCompletion(texts, taken, (way) => ways.push(way.slice()));
  return ways;
}

/**
 * One board for each way that it could play. Suits matter only to flushes, so boards play alike when the same cards
 * share their possible flush suit, and the suits that no known card has are all as good as one another.
 */
function distinctBoards(texts: CardText[], known: Card[]): Card[][] {
  const kindOfSuit = SUITS.map((_, suit) =>
    known.some((card) => suitOf(card) === suit) ? suit : SUITS.length
  );
  const byPattern = new Map<number, Card[]>();
  eachCompletion(texts, known, (board) => {
    const suit = flushSuitOf(board, HOLE_CARDS);
    let pattern = 0;
    if (suit >= 0) {
      pattern = kindOfSuit[suit];
      for (let place = 0; place < board.length; place++)
        pattern = 2 * pattern + (suitOf(board[place]) === suit ? 1 : 0);
    }
    if (!byPattern.has(pattern)) byPattern.set(pattern, board.slice());
  });
  return [...byPattern.values()];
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
  const boards = distinctBoards(log.board.slice(0, BOARD_SIZES.river), known);
  // On a doubtful board an unseen hand could be anything; trying them all on every board would be slow.
  const triesUnseen = boards.length === 1 && live.some((seat) => hands[seat] === null);
  const unseen = triesUnseen ? pairsOf(deckWithout(known)) : null;
  const holdings = hands.map((hand, seat) =>
    live.includes(seat) ? (hand ? completions(hand, known) : unseen) : null
  );

  const readings = boards.map((board) => readBoard(board, holdings));
  return [...new Map(readings.map((reading) => [JSON.stringify(reading), reading])).values()];
}
