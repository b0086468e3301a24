import type { CardText } from "@trainer/engine/cards";

import type { DraftCards } from "./handDraft";

export type CardHolder = keyof DraftCards;
export interface CardSlot {
  holder: CardHolder;
  index: number;
}

export const slotsOf = (holder: CardHolder): CardSlot[] =>
  Array.from({ length: holder === "board" ? 5 : 2 }, (_, index) => ({ holder, index }));

export const isSameSlot = (slot: CardSlot, other: CardSlot | null): boolean =>
  slot.holder === other?.holder && slot.index === other.index;

export const cardIn = (cards: DraftCards, { holder, index }: CardSlot): CardText | null =>
  cards[holder]?.[index] ?? null;

export const heldBy = (cards: DraftCards, holder: CardHolder): CardText[] =>
  (cards[holder] ?? []).filter((card) => card !== null);

/** The slots that are filled in one go: the hero's cards lead on to the board. */
const runOf = (holder: CardHolder): CardSlot[] =>
  holder === "hero" ? [...slotsOf("hero"), ...slotsOf("board")] : slotsOf(holder);

export const firstEmptySlot = (cards: DraftCards, holder: CardHolder): CardSlot | null =>
  runOf(holder).find((slot) => cardIn(cards, slot) === null) ?? null;

export const roomFrom = ({ holder, index }: CardSlot): number => runOf(holder).length - index;

/** Fills the slots from `start` on; a null empties its slot. */
export function placeCards(cards: DraftCards, start: CardSlot, placed: (CardText | null)[]): DraftCards {
  const slots = runOf(start.holder).slice(start.index, start.index + placed.length);
  return slots.reduce(
    (filled, { holder, index }, offset) => ({
      ...filled,
      [holder]: slotsOf(holder).map((slot) => (slot.index === index ? placed[offset] : cardIn(filled, slot)))
    }),
    cards
  );
}

/** What Delete empties: the slot in hand if it holds a card, or else the last card before it. */
export function slotToErase(cards: DraftCards, target: CardSlot): CardSlot | null {
  const run = runOf(target.holder === "board" ? "hero" : target.holder);
  const upToTarget = run.slice(0, run.findIndex((slot) => isSameSlot(slot, target)) + 1);
  return upToTarget.reverse().find((slot) => cardIn(cards, slot) !== null) ?? null;
}

/** The board up to its first empty slot. */
export function dealtBoard(cards: DraftCards): CardText[] {
  return heldBy(cards, "board").slice(0, firstEmptySlot(cards, "board")?.index);
}
