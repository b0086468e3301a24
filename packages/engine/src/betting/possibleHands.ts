import {
  cardOf,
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

/** What the `live` seats could have made on a complete board. Cards that one deck cannot hold tell us nothing. */
export function readBoards(log: HandLog, live: number[]): BoardReading[] {
  const hands = handsBySeat(log);
  const seen = namedCards(log);
  const board = log.board.slice(0, BOARD_SIZES.river);
  if (findImpossibleCard(seen) !== null) return [{ boardStrength: 0, bySeat: hands.map(() => null) }];
  const known = seen.filter(hasKnownSuit).map(parseCard);
  const boards = new Map(completions(board, known).map((cards) => [flushPatternOf(cards), cards]));
  // On a doubtful board an unseen hand could be anything; trying them all on every board would be slow.
  const triesUnseen = boards.size === 1 && live.some((seat) => hands[seat] === null);

  return [...boards.values()].map((cards) => {
    const taken = [...known, ...cards];
    const strengthOf = boardEvaluator(cards);
    const strengthsOf = (holdings: Card[][]): number[] =>
      [...new Set(holdings.map((hole) => strengthOf(hole[0], hole[1])))].sort((low, high) => low - high);
    const unseen = triesUnseen ? strengthsOf(pairsOf(deckWithout(taken))) : null;
    return {
      boardStrength: evaluateCards(cards),
      bySeat: hands.map((hand, seat) => (hand && live.includes(seat) ? strengthsOf(completions(hand, taken)) : unseen))
    };
  });
}
