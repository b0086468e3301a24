import { UNKNOWN_SUIT, type CardText } from "./notation";

export type CardsFaultCode = "tooLong" | "missingSuit" | "notACard";
export type CardsReading =
  { ok: true; cards: CardText[] } | { ok: false; code: CardsFaultCode; piece: string };

export const MAX_TYPED_CARDS_LENGTH = 200;
const MAX_PIECE_LENGTH = 12;

const SUIT_SIGNS: Record<string, string[]> = {
  c: ["♣", "♧", "梅花", "草花"],
  d: ["♦", "♢", "方块", "方片"],
  h: ["♥", "♡", "❤", "红桃", "红心"],
  s: ["♠", "♤", "黑桃"],
  [UNKNOWN_SUIT]: ["?"]
};

const RANK = "10|[2-9tjqka]";
const SIGN = Object.values(SUIT_SIGNS).flat().join("|").replace("?", "\\?");
const SEPARATOR = "[\\s,;.|/()[\\]\"'、。【】-]";
const LEADING_SEPARATORS = new RegExp(`^${SEPARATOR}+`);
const RANK_THEN_SUIT = new RegExp(`^(${RANK}) ?([cdhsx]|${SIGN})`, "i");
// Chinese players write the suit first: "♠A", "红桃K".
const SUIT_THEN_RANK = new RegExp(`^(${SIGN}) ?(${RANK})`, "i");
const RANK_ALONE = new RegExp(`^(${RANK})(?=$|${SEPARATOR}|${RANK})`, "i");
/** Zero-width marks, and the selector that a phone keyboard puts after a suit emoji. */
const INVISIBLE = /[\u200b-\u200f]|[\ufe0e\ufe0f]/g;

function toCardText(rank: string, suit: string): CardText {
  const signed = Object.keys(SUIT_SIGNS).find((letter) => SUIT_SIGNS[letter].includes(suit));
  return (rank === "10" ? "T" : rank.toUpperCase()) + (signed ?? suit.toLowerCase());
}

function readFirstCard(text: string): { card: CardText; length: number } | null {
  const rankFirst = RANK_THEN_SUIT.exec(text);
  if (rankFirst) return { card: toCardText(rankFirst[1], rankFirst[2]), length: rankFirst[0].length };
  const suitFirst = SUIT_THEN_RANK.exec(text);
  return suitFirst && { card: toCardText(suitFirst[2], suitFirst[1]), length: suitFirst[0].length };
}

function firstPiece(text: string): string {
  const [word] = text.slice(0, 2 * MAX_PIECE_LENGTH).split(new RegExp(SEPARATOR));
  return [...word].slice(0, MAX_PIECE_LENGTH).join("");
}

/** Reads cards as people type them. Duplicates are left to `findImpossibleCard`, which sees the whole hand. */
export function readCards(typed: string): CardsReading {
  if (typed.length > MAX_TYPED_CARDS_LENGTH) return { ok: false, code: "tooLong", piece: firstPiece(typed) };
  const cards: CardText[] = [];
  let rest = typed.normalize("NFKC").replace(INVISIBLE, "").replace(LEADING_SEPARATORS, "");
  while (rest !== "") {
    const first = readFirstCard(rest);
    if (!first) {
      const rank = RANK_ALONE.exec(rest);
      if (rank) return { ok: false, code: "missingSuit", piece: rank[0] };
      return { ok: false, code: "notACard", piece: firstPiece(rest) };
    }
    cards.push(first.card);
    rest = rest.slice(first.length).replace(LEADING_SEPARATORS, "");
  }
  return { ok: true, cards };
}
