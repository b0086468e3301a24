import { decimalFormat } from "../formats/intlCache";
import type { Reading } from "./refusals";

/** How to read "12.500" and "12,500", where one mark comes before exactly three digits. */
export type LoneMarkRule = "grouping" | "regionOrDecimal" | "regionOrRefuse" | "refuse";

const DIGITS_AND_MARKS = /^[.,]?\d+(?:[.,' ]\d+)*[.,]?$/;
const LONE_MARK = /^[1-9]\d{0,2}([.,])\d{3}$/;
const THOUSANDS = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*$/;
const LAKHS = /^[1-9]\d?(?:,\d\d)+,\d{3}$/;
const WITH_DECIMALS = /^(.*)([.,'])(\d+)$/;

/** Whether the region writes twelve thousand five hundred with this mark. */
export function groupsWith(mark: string, locale: string): boolean {
  return decimalFormat(locale)(0).format(12_500).includes(mark);
}

function readWhole(text: string, locale: string): number | null {
  const isWhole = /^\d*$/.test(text) || THOUSANDS.test(text) || (locale.endsWith("-IN") && LAKHS.test(text));
  return isWhole ? Number(text.replace(/\D/g, "")) : null;
}

/** Reads digits with their grouping and decimal marks, in either convention. */
export function readDigits(typed: string, rule: LoneMarkRule, locale: string): Reading {
  if (!DIGITS_AND_MARKS.test(typed)) return "notANumber";
  // A mark at the end is a number still being typed.
  const text = typed.replace(/[.,]$/, "");

  const loneMark = LONE_MARK.exec(text)?.[1];
  if (loneMark && rule === "refuse") return "ambiguousMark";
  if (loneMark && rule !== "grouping" && !groupsWith(loneMark, locale)) {
    return rule === "regionOrDecimal" ? Number(text.replace(loneMark, ".")) : "ambiguousMark";
  }

  const whole = readWhole(text, locale);
  if (whole !== null) return whole;

  const [, head, mark, decimals] = WITH_DECIMALS.exec(text) ?? [];
  const units = head === undefined || head.includes(mark) ? null : readWhole(head, locale);
  return units === null ? "badGrouping" : Number(`${units}.${decimals}`);
}
