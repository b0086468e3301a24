import { DECK_SIZE, type Card } from "./notation";
import { randomBelow, type RandomSource } from "./random";

const FULL_DECK: readonly Card[] = Array.from({ length: DECK_SIZE }, (_, card) => card);

/** The cards that are left, in rising order. */
export const deckWithout = (seen: readonly Card[]): Card[] =>
  FULL_DECK.filter((card) => !seen.includes(card));

/** Fisher-Yates, stopped early: puts `count` uniformly chosen items first, in a uniform order. */
export function shuffleFront<Item>(random: RandomSource, items: Item[], count: number): void {
  for (let place = 0; place < count; place++) {
    const pick = place + randomBelow(random, items.length - place);
    const item = items[pick];
    items[pick] = items[place];
    items[place] = item;
  }
}

/** The top of a freshly shuffled deck. */
export function drawCards(random: RandomSource, count: number): Card[] {
  const deck = FULL_DECK.slice();
  shuffleFront(random, deck, count);
  deck.length = count;
  return deck;
}

export const shuffledDeck = (random: RandomSource): Card[] => drawCards(random, DECK_SIZE);
