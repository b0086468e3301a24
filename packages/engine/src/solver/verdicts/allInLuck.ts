import { bettingAfter, BOARD_SIZES, handsBySeat, NOBODY, type HandLog } from "../../betting";
import { deckWithout, hasKnownSuit, parseCard, seededRandom, shuffleFront, type Card } from "../../cards";
import { boardEvaluator } from "../../evaluator";
import type { Sliced } from "../../slices";
import { liveSeats, showdownValues } from "../showdowns";
import { priceHand } from "./pricedHand";

/** The hero's result less its expectation. */
export interface AllInLuck {
  chips: number;
  /** In payout units. */
  prize: number;
}

const SAMPLED_BOARDS = 12_000;
const BOARDS_PER_SLICE = 200;
const SEED = 1;

/** Every way to finish a flop or a turn, or a fixed sample of whole boards. */
function* runOuts(board: Card[], deck: Card[]): Generator<Card[]> {
  if (board.length === BOARD_SIZES.river) return yield board;
  if (board.length > 0) {
    for (const [index, card] of deck.entries()) yield* runOuts([...board, card], deck.slice(index + 1));
    return;
  }
  const random = seededRandom(SEED);
  for (let sample = 0; sample < SAMPLED_BOARDS; sample++) {
    shuffleFront(random, deck, BOARD_SIZES.river);
    yield deck.slice(0, BOARD_SIZES.river);
  }
}

/** What the cards did for the hero once betting was over and all hands were face up; null if none were to come. */
export function* allInLuck(log: HandLog): Sliced<AllInLuck | null> {
  const hand = priceHand(log);
  if (hand === null) return null;
  const state = bettingAfter(hand.log, log.actions.length);
  const seats = liveSeats(state);
  const isRunOut = state.toAct === NOBODY && state.street !== "river" && seats.length > 1;
  if (!isRunOut || !seats.includes(log.heroSeat)) return null;
  const shownHands = handsBySeat(log);
  const texts = [...log.board, ...seats.flatMap((seat) => shownHands[seat] ?? [])];
  if (texts.filter(hasKnownSuit).length < BOARD_SIZES.river + 2 * seats.length) return null;

  const holeCards = texts.map(parseCard);
  const board = holeCards.splice(0, BOARD_SIZES.river);
  const resultOf = showdownValues(state, (stacks) => ({
    chips: stacks[log.heroSeat],
    prize: hand.prizeOf(stacks)
  }));
  const strengths = state.stacks.map(() => 0);

  function resultOn(fullBoard: Card[]): AllInLuck {
    const strengthOf = boardEvaluator(fullBoard);
    seats.forEach(
      (seat, place) => (strengths[seat] = strengthOf(holeCards[2 * place], holeCards[2 * place + 1]))
    );
    return resultOf(strengths);
  }

  const dealt = board.slice(0, BOARD_SIZES[state.street]);
  const actual = resultOn(board);
  let chips = 0;
  let prize = 0;
  let count = 0;
  for (const runOut of runOuts(dealt, deckWithout([...dealt, ...holeCards]))) {
    const possible = resultOn(runOut);
    chips += actual.chips - possible.chips;
    prize += actual.prize - possible.prize;
    if (++count % BOARDS_PER_SLICE === 0) yield;
  }
  return { chips: chips / count, prize: prize / count };
}
