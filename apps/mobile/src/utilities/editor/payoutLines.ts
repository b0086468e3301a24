import { LIMITS } from "@trainer/shared/schemas";

import { readAmount } from "../../i18n/amounts/readAmount";
import { toHalfWidth } from "../../i18n/typedText";
import { isNumbered, splitPayoutLine } from "./payoutPlaces";

type PayoutFault =
  "unreadablePayout" | "ambiguousPayouts" | "payoutOutOfPlace" | "payoutRises" | "tooManyPayouts";
export type PayoutsReading = { ok: true; payouts: number[] } | { ok: false; code: PayoutFault; line: number };

/** Tried in turn, so that "5,000, 3,000" parts at its spaces and not at every comma. */
const LIST_SEPARATORS = [/ ?[;/、] ?|, /, / /, /,/];

function readPrize(text: string, locale: string): number | null {
  const prize = readAmount(text.replace(/ ?%$/, ""), { kind: "money", locale });
  return prize.ok ? prize.value : null;
}

/** The whole ladder on one line, as in "500, 300, 200" or "50% 30% 20%". */
function readList(text: string, locale: string): number[] | undefined {
  return LIST_SEPARATORS.map((separator) => text.split(separator))
    .filter((pieces) => pieces.length > 1 && !pieces.some((piece) => /^0\d/.test(piece)))
    .map((pieces) => pieces.map((piece) => readPrize(piece, locale) ?? NaN))
    .find((prizes) => prizes.every((prize, index) => prize <= (prizes[index - 1] ?? Infinity)));
}

/** One prize a line, first place first. A line may name its place, or a run of places that are paid alike. */
export function readPayouts(typed: string, locale: string): PayoutsReading {
  const lines = typed.split("\n").map(toHalfWidth);
  const written = lines.filter(Boolean);
  const numbered = isNumbered(written);
  const payouts: number[] = [];
  for (const [index, text] of lines.entries()) {
    if (text === "") continue;
    const refuse = (code: PayoutFault): PayoutsReading => ({ ok: false, code, line: index + 1 });

    const line = splitPayoutLine(text, numbered);
    const prize = readPrize(line.prize, locale);
    const list = written.length === 1 ? readList(text, locale) : undefined;
    // "500,300" alone is one prize or two. "500、300" only looks as if it named a place.
    if (list && prize !== null && line.places === null) return refuse("ambiguousPayouts");
    if (list) return list.length > LIMITS.paidPlaces ? refuse("tooManyPayouts") : { ok: true, payouts: list };
    if (prize === null) return refuse("unreadablePayout");

    const nextPlace = payouts.length + 1;
    const { first, last } = line.places ?? { first: nextPlace, last: nextPlace };
    if (first !== nextPlace || last < nextPlace) return refuse("payoutOutOfPlace");
    if (last > LIMITS.paidPlaces) return refuse("tooManyPayouts");
    if (prize > (payouts.at(-1) ?? Infinity)) return refuse("payoutRises");
    while (payouts.length < last) payouts.push(prize);
  }
  return { ok: true, payouts };
}

/** Without grouping, so that it reads the same in every region. */
export function writePayouts(payouts: number[]): string {
  const lines: string[] = [];
  let first = 1;
  for (const [index, prize] of payouts.entries()) {
    if (payouts[index + 1] === prize) continue;
    const last = index + 1;
    lines.push(`${first === last ? first : `${first}-${last}`}: ${Number(prize.toFixed(2))}`);
    first = last + 1;
  }
  return lines.join("\n");
}
