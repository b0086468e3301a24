import type { Position } from "@trainer/engine/betting";
import { classIndex, className } from "@trainer/engine/cards";

import { isKind, type Token } from "./tokens";

/** In "the cutoff shoves with AK" or "against a villain holding AK" the cards are not the hero's. */
export function isOthersHand(tokens: Token[], hand: Token, hero: Position): boolean {
  const earlier = tokens.slice(0, tokens.indexOf(hand)).reverse();
  if (!isKind(earlier[0], "with")) return false;
  const clauseLength = earlier.findIndex((token) => isKind(token, "stop", "and"));
  const clause = clauseLength < 0 ? earlier : earlier.slice(0, clauseLength);
  const isAboutHero = clause.some(
    (token) =>
      isKind(token, "hero", "versus", "defend") || (isKind(token, "position") && token.position === hero)
  );
  return (
    isKind(earlier[1], "villain") ||
    (!isAboutHero && clause.some((token) => isKind(token, "villain", "position")))
  );
}

export const lacksSuits = (hand: string): boolean => hand.length === 2 && hand[0] !== hand[1];

/** The usual name of a class, high card first. Two cards, or what is no hand at all, stay as typed. */
export function handName(hand: string): string {
  const handClass = classIndex(lacksSuits(hand) ? `${hand}o` : hand);
  return handClass >= 0 ? className(handClass) : hand;
}
