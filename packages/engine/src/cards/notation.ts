/** rank * 4 + suit, with ranks from 0 (two) to 12 (ace) and suits in the order of `SUITS`. */
export type Card = number;

/** "Ah" or "Td", and "Qx" when the suit is forgotten. */
export type CardText = string;

export const RANKS = ["2", "3", "4", "5", "6", "7", "8", "9", "T", "J", "Q", "K", "A"] as const;
export const SUITS = ["c", "d", "h", "s"] as const;
export const UNKNOWN_SUIT = "x";
export const DECK_SIZE = 52;

const RANK_LETTERS = RANKS.join("");
const SUIT_LETTERS = SUITS.join("");
const CARD_TEXT = new RegExp(`^[${RANK_LETTERS}][${SUIT_LETTERS}${UNKNOWN_SUIT}]$`);

export const cardOf = (rank: number, suit: number): Card => rank * 4 + suit;
export const rankOf = (card: Card): number => card >> 2;
export const suitOf = (card: Card): number => card & 3;
export const cardText = (card: Card): CardText => RANK_LETTERS[card >> 2] + SUIT_LETTERS[card & 3];

export const isCardText = (text: string): boolean => CARD_TEXT.test(text);
export const hasKnownSuit = (text: CardText): boolean => text[1] !== UNKNOWN_SUIT;
export const rankOfText = (text: CardText): number => RANK_LETTERS.indexOf(text[0]);

/** For stored text with a known suit. What a person types goes through `readCards`. */
export function parseCard(text: CardText): Card {
  const rank = rankOfText(text);
  const suit = SUIT_LETTERS.indexOf(text[1]);
  if (text.length !== 2 || rank < 0 || suit < 0) throw new RangeError(`Not a known card: ${text}`);
  return cardOf(rank, suit);
}

/** The first card that one deck could not hold: a duplicate, or a fifth of its rank. */
export function findImpossibleCard(cards: readonly CardText[]): CardText | null {
  const seenOfRank = RANKS.map(() => 0);
  for (const [index, text] of cards.entries()) {
    const isDuplicate = hasKnownSuit(text) && cards.indexOf(text) < index;
    if (isDuplicate || ++seenOfRank[rankOfText(text)] > SUITS.length) return text;
  }
  return null;
}
