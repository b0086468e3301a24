import { LIMITS } from "@trainer/shared/schemas";

import { readAmount } from "../../i18n/amounts/readAmount";
import { toHalfWidth } from "../../i18n/typedText";

type PayoutFault = "unreadablePayout" | "payoutOutOfPlace" | "payoutRises" | "tooManyPayouts";
export type PayoutsReading = { ok: true; payouts: number[] } | { ok: false; code: PayoutFault; line: number };

const ORDINAL = "(?:st|nd|rd|th|\\.?[ºo°]|名)";
/** "4-6: 200", "1st 5,000", "1. 5000" or "第2名 3000". A bare number and a space could be "5 000". */
const PLACES = new RegExp(
  `^第? ?(\\d+)(?:${ORDINAL}? ?[-–~] ?(\\d+))?(?:${ORDINAL}? ?[:=)]|${ORDINAL}|\\. ) ?`,
  "i"
);
const PLACE_RANGE = /^(\d+) ?[-–~] ?(\d+) /;

/** One prize a line, first place first. A line may name its place, or a run of places that are paid alike. */
export function readPayouts(typed: string, locale: string): PayoutsReading {
  const payouts: number[] = [];
  for (const [index, typedLine] of typed.split("\n").entries()) {
    const text = toHalfWidth(typedLine);
    if (text === "") continue;
    const refuse = (code: PayoutFault): PayoutsReading => ({ ok: false, code, line: index + 1 });

    const nextPlace = payouts.length + 1;
    const [places = "", first = nextPlace, last = first] = PLACES.exec(text) ?? PLACE_RANGE.exec(text) ?? [];
    const prize = readAmount(text.slice(places.length).replace(/ ?%$/, ""), { kind: "money", locale });
    if (!prize.ok) return refuse("unreadablePayout");
    if (Number(first) !== nextPlace || Number(last) < nextPlace) return refuse("payoutOutOfPlace");
    if (Number(last) > LIMITS.paidPlaces) return refuse("tooManyPayouts");
    if (prize.value > (payouts.at(-1) ?? Infinity)) return refuse("payoutRises");
    while (payouts.length < Number(last)) payouts.push(prize.value);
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
