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
const SEPARATOR = "[\\s,;:.|/()[\\]{}\"'“”‘’«»&+_·、。【】和—–-]| ?\\b(?:and|y) ";
const LEADING_SEPARATORS = new RegExp(`^(?:${SEPARATOR})+`, "i");
const RANK_THEN_SUIT = new RegExp(`^(${RANK}) ?([cdhsx]|${SIGN})`, "i");
// Chinese players write the suit first: "♠A", "红桃K".
const SUIT_THEN_RANK = new RegExp(`^(${SIGN}) ?(${RANK})`, "i");
const RANK_ALONE = new RegExp(`^(${RANK})(?=$|${SEPARATOR}|${RANK})`, "i");
// Shorthand with the suits after all the ranks ("AKhh", "K72 ccd"), or one suit before them ("红桃AK").
const RANKS_THEN_SUITS = new RegExp(`^((?:${RANK}){2,5}) ?((?:[cdhsx]|${SIGN}){2,5})(?=$|${SEPARATOR})`, "i");
const SUIT_THEN_RANKS = new RegExp(`^(${SIGN}) ?((?:${RANK}){2,5})(?=$|${SEPARATOR}|${SIGN})`, "i");
const EACH_RANK = new RegExp(RANK, "gi");
const EACH_SUIT = new RegExp(`[cdhsx]|${SIGN}`, "gi");
/** Zero-width marks, and the selector that a phone keyboard puts after a suit emoji. */
const INVISIBLE = /[\u200b-\u200f]|[\ufe0e\ufe0f]/g;

function toCardText(rank: string, suit: string): CardText {
  const signed = Object.keys(SUIT_SIGNS).find((letter) => SUIT_SIGNS[letter].includes(suit));
  return (rank === "10" ? "T" : rank.toUpperCase()) + (signed ?? suit.toLowerCase());
}

/** The first card of the text, or the first run of cards in shorthand. */
function readFirstCards(text: string): { cards: CardText[]; length: number } | null {
  const rankFirst = RANK_THEN_SUIT.exec(text) ?? RANKS_THEN_SUITS.exec(text);
  const found = rankFirst ?? SUIT_THEN_RANKS.exec(text) ?? SUIT_THEN_RANK.exec(text);
  if (!found) return null;
  const ranks = found[rankFirst ? 1 : 2].match(EACH_RANK) ?? [];
  const suits = rankFirst ? (found[2].match(EACH_SUIT) ?? []) : ranks.map(() => found[1]);
  if (suits.length !== ranks.length) return null;
  return { cards: ranks.map((rank, index) => toCardText(rank, suits[index])), length: found[0].length };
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
    const first = readFirstCards(rest);
    if (!first) {
      const rank = RANK_ALONE.exec(rest);
      if (rank) return { ok: false, code: "missingSuit", piece: rank[0] };
      return { ok: false, code: "notACard", piece: firstPiece(rest) };
    }
    cards.push(...first.cards);
    rest = rest.slice(first.length).replace(LEADING_SEPARATORS, "");
  }
  return { ok: true, cards };
}
