import { classIndex, combosOf, isCardText, hasKnownSuit, parseCard, type Card } from "../cards";

/** Every pair of cards that "A5s" or "AhKd" stands for; none for any other text. */
export function combosOfHand(hand: string): [Card, Card][] {
  const index = classIndex(hand);
  if (index >= 0) return combosOf(index);
  const [first, second] = [hand.slice(0, 2), hand.slice(2)];
  const areCards = [first, second].every((text) => isCardText(text) && hasKnownSuit(text));
  return areCards && first !== second ? [[parseCard(first), parseCard(second)]] : [];
}
