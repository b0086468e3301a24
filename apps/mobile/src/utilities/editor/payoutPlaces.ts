import { readQuantity } from "../../i18n/amounts/readQuantity";

const ORDINAL = "(?:st|nd|rd|th|er|ro|do|to|mo|vo|no|\\.?[ºªo°]|名)";
const THROUGH = " ?(?:[-–~到至]|to|al?) ?第?";
const PLACES = `^(\\d+)(?:${ORDINAL}?${THROUGH}(\\d+))?`;
/** "4-6: 200", "1st - 5,000", "1. 5000" or "2名 3000". A bare number and a space could be "5 000". */
const MARKED = new RegExp(`${PLACES}(?:${ORDINAL}? ?[:=)、]|${ORDINAL}(?: ?[-–])?|\\. ) ?`, "i");
const RANGE = new RegExp(`^(\\d+)${THROUGH}(\\d+) `, "i");
const BARE = /^(\d+)(?: ?[-–] ?| )/;

const PODIUM = ["冠军", "亚军", "季军"];
const FILLER = /^(?:第|#|puestos?|places?|del) ?|\b(?:places?|puestos?|lugar|each|cada uno|c\/u)\b/gi;

/** Leaves a line's places in digits, with no words around them. */
function plain(line: string): string {
  return line
    .replace(/^[冠亚季]军/, (title) => `${PODIUM.indexOf(title) + 1}名`)
    .replace(/[一二三四五六七八九十]{1,3}(?=名|[-–~到至])/g, (place) =>
      String(readQuantity(place, "refuse", "zh"))
    )
    .replace(/^#(\d+) /, "$1: ")
    .replace(FILLER, "")
    .replace(/ +/g, " ")
    .trim();
}

export interface PayoutLine {
  /** Null where the line names no place. */
  places: { first: number; last: number } | null;
  prize: string;
}

/** "1 500" over "2 300" is a numbered table, since prizes of 1,500 and then 2,300 would rise. */
export function isNumbered(lines: string[]): boolean {
  return /^1[ -]/.test(lines[0]) && /^2[ -]/.test(lines[1] ?? "");
}

export function splitPayoutLine(line: string, numbered: boolean): PayoutLine {
  const text = plain(line);
  const found = MARKED.exec(text) ?? RANGE.exec(text) ?? (numbered ? BARE.exec(text) : null);
  if (!found) return { places: null, prize: text };
  const [named, first, last = first] = found;
  return { places: { first: Number(first), last: Number(last) }, prize: text.slice(named.length) };
}
