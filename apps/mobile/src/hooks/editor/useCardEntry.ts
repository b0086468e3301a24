import type { CardText } from "@trainer/engine/cards";
import { useState } from "react";

import {
  firstEmptySlot,
  isSameSlot,
  placeCards,
  slotToErase,
  type CardSlot
} from "@/utilities/editor/cardSlots";
import type { DraftCards } from "@/utilities/editor/handDraft";

export interface CardEntry {
  cards: DraftCards;
  /** The slot that the keypad fills; null when it is not needed. */
  target: CardSlot | null;
  /** A rank that waits for its suit. */
  rank: string | null;
  /** Tapping the chosen slot again lets it go. */
  choose: (slot: CardSlot) => void;
  release: () => void;
  pressRank: (rank: string) => void;
  place: (cards: CardText[]) => void;
  erase: () => void;
}

/** `wanted` is the slot that the step asks for until the user chooses another. */
export function useCardEntry(
  cards: DraftCards,
  wanted: CardSlot | null,
  onChange: (cards: DraftCards) => void
): CardEntry {
  const [chosen, setChosen] = useState<CardSlot | null>(null);
  const [rank, setRank] = useState<string | null>(null);
  const target = chosen ?? wanted;

  function aimAt(slot: CardSlot | null): void {
    setChosen(slot);
    setRank(null);
  }

  return {
    cards,
    target,
    rank,
    choose: (slot) => aimAt(isSameSlot(slot, chosen) ? null : slot),
    release: () => aimAt(null),
    pressRank: setRank,
    place(placed) {
      if (target === null) return;
      const filled = placeCards(cards, target, placed);
      const isOpponent = target.holder !== "hero" && target.holder !== "board";
      onChange(filled);
      aimAt(isOpponent ? firstEmptySlot(filled, target.holder) : null);
    },
    erase() {
      if (rank !== null) return setRank(null);
      const slot = target && slotToErase(cards, target);
      if (slot === null) return;
      onChange(placeCards(cards, slot, [null]));
      aimAt(slot);
    }
  };
}
