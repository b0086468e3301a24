import { DECK_SIZE, randomBelow, type Card, type RandomSource } from "../cards";
import { boardEvaluator } from "../evaluator";
import type { Sliced } from "../slices";
import { awardPots, BOARD_SIZE, toEquities } from "./potShares";

/** Hands dealt between two yields. It is low because nine ranges often clash and are dealt again. */
const HANDS_PER_SLICE = 200;

export const UNDEALT = -1;

/** A deal that is reused for every sample. */
export interface Deal {
  /** Two hole cards for each player, then the board so far. */
  cards: Card[];
  /** 1 for each card of the deck that is dealt. */
  taken: Uint8Array;
  /** Puts every card that is not known back in the deck. */
  reset: () => void;
}

/** `cards` holds `UNDEALT` wherever a sample is to choose. */
export function startDeal(cards: Card[]): Deal {
  const known = new Uint8Array(DECK_SIZE);
  for (const card of cards) if (card !== UNDEALT) known[card] = 1;
  const taken = known.slice();
  return { cards, taken, reset: () => taken.set(known) };
}

/** Takes a random free card among the `count` from `first` on; one must be free. */
export function takeFreeCard(random: RandomSource, taken: Uint8Array, first = 0, count = DECK_SIZE): Card {
  for (;;) {
    const card = first + randomBelow(random, count);
    if (taken[card] === 1) continue;
    taken[card] = 1;
    return card;
  }
}

/** Averages showdowns. Before each, `redeal` chooses the cards that are not known. */
export function* sampledEquity(
  playerCount: number,
  { cards, taken }: Deal,
  redeal: () => void,
  random: RandomSource,
  samples: number
): Sliced<number[]> {
  const strengths: number[] = new Array(playerCount).fill(0);
  const shares = strengths.slice();
  const samplesPerSlice = Math.ceil(HANDS_PER_SLICE / playerCount);
  for (let sample = 1; sample <= samples; sample++) {
    redeal();
    const board = cards.slice(2 * playerCount);
    while (board.length < BOARD_SIZE) board.push(takeFreeCard(random, taken));
    const strengthOf = boardEvaluator(board);
    for (let player = 0; player < playerCount; player++) {
      strengths[player] = strengthOf(cards[2 * player], cards[2 * player + 1]);
    }
    awardPots(strengths, 1, shares);
    if (sample % samplesPerSlice === 0) yield;
  }
  return toEquities(shares);
}
