import { LIMITS } from "@trainer/shared/schemas";

import { CURRENCIES } from "../../utilities/currencies";
import { toHalfWidth } from "../typedText";
import { groupsWith, type LoneMarkRule } from "./readDigits";
import { readQuantity } from "./readQuantity";
import { isRefusal, type AmountRefusal, type Reading } from "./refusals";

export type AmountKind = "chips" | "bb" | "money";

export interface AmountContext {
  kind: AmountKind;
  locale: string;
  /** In the field's own unit. With it, a chips or money field also takes "2,5bb". */
  bigBlind?: number;
  /** What "3x" multiplies, in the field's own unit: the raise being faced. Without it, the big blind. */
  lastRaise?: number;
}

export type AmountReading = { ok: true; value: number } | { ok: false; code: AmountRefusal };

const AMOUNT_TEXT_LIMIT = 40;

const KINDS: Record<AmountKind, { loneMark: LoneMarkRule; decimals: number; most: number }> = {
  chips: { loneMark: "grouping", decimals: 0, most: LIMITS.chips },
  bb: { loneMark: "regionOrDecimal", decimals: 3, most: LIMITS.chips },
  money: { loneMark: "regionOrRefuse", decimals: 2, most: 999_999_999_999.99 }
};

// A currency sign only says that this is money: $ and ¥ each name several, so the record holds its own code.
const CURRENCY_SIGN = "(?:us|mx|hk|nt|ca|au|cn|jp|nz|[acrs])?[$¥]|u\\$s|[€£￥₹₩₽₱฿₫]|s/|rmb";
const CURRENCY = `(?:${CURRENCIES.join("|")}) ?[$¥]?|${CURRENCY_SIGN}`;
const CURRENCY_WORD =
  "(?:de )?(?:euros?|pesos?|d[oó]lar(?:es)?)|dollars?|dlls|m\\.n|[美欧港日]?元|美金|[港台]币|刀|块钱?|人民币";

/** Words that only say the amount is from memory, and the full stop that a phone adds after a word. */
const ROUGHLY = /^(?:[~≈]|about|around|un[oa]s|大?约|大概) ?| ?(?:aprox|approx|左右)\.?$/gi;
const FULL_STOP = /([a-z])\.$/i;

const UNITS: [AmountKind | "times", RegExp][] = [
  ["bb", / ?个?(?:bb'?s?|bigs|(?:big )?blinds?|ciegas?(?: grandes?)?|大?盲注?)$/i],
  ["chips", / ?(?:chips?|(?:de )?(?:fichas?|puntos)|个?筹码|记分牌|积?分)$/i],
  ["money", new RegExp(`^(?:${CURRENCY}) ?| ?(?:${CURRENCY_WORD}|${CURRENCY})$`, "gi")],
  ["times", / ?[x×倍]$|^[x×] ?/i]
];

/** "m" is mil or millón in Spanish, and "mil" is slang for a million in English. */
const AMBIGUOUS_UNITS: Record<string, RegExp> = { es: /\d ?m(?![a-zA-Z])/, en: /mil(?!l)/i };

/** Clears the error of binary fractions: 1.1 × 1000 is 1100. */
const exact = (value: number): number => Number(value.toPrecision(15));
const roundTo = (value: number, decimals: number): number =>
  Math.round(exact(value * 10 ** decimals)) / 10 ** decimals;

function readTerm(term: string, { kind, locale, bigBlind, lastRaise }: AmountContext): Reading {
  const [unit, pattern] = UNITS.find(([, unitPattern]) => term.search(unitPattern) >= 0) ?? [kind];
  const text = pattern ? term.replace(pattern, "") : term;
  if (/^[-−–]/.test(text)) return "negative";

  const quantity = readQuantity(text, KINDS[unit === "times" ? "bb" : unit].loneMark, locale);
  if (isRefusal(quantity)) return quantity;
  if (AMBIGUOUS_UNITS[locale.split("-")[0]]?.test(text)) return "ambiguousUnit";

  // "12.00" chips in Spain is more likely 12.000 with a zero missing than twelve.
  const shortGroup = /^[1-9]\d{0,2}([.,])00?$/.exec(text);
  if (unit === "chips" && shortGroup && groupsWith(shortGroup[1], locale)) return "badGrouping";
  if (unit === kind) return quantity;

  const blind = kind === "bb" ? 1 : bigBlind;
  const worth = unit === "times" ? (lastRaise ?? blind) : unit === "bb" ? blind : undefined;
  return worth ? roundTo(quantity * worth, KINDS[kind].decimals) : "wrongUnit";
}

function readText(typed: string, context: AmountContext): Reading {
  if (typed.length > AMOUNT_TEXT_LIMIT) return "tooLong";
  const text = toHalfWidth(typed).replace(/[。｡]/g, ".").replace(/[’´]/g, "'");
  if (text === "") return "empty";

  const terms = text
    .replace(ROUGHLY, "")
    .replace(FULL_STOP, "$1")
    .split("+")
    .map((term) => readTerm(term.trim(), context));
  const refusal = terms.find(isRefusal);
  if (refusal) return refusal;
  if (terms.length > 1 && context.kind !== "money") return "sumNotAllowed";

  const { decimals, most } = KINDS[context.kind];
  const value = exact(terms.reduce((sum: number, term) => sum + Number(term), 0));
  if (value > most) return "tooLarge";
  if (roundTo(value, decimals) !== value) return decimals === 0 ? "notWhole" : "tooPrecise";
  return value;
}

/** Reads an amount as players type it in any of our languages. What could mean two things is refused. */
export function readAmount(typed: string, context: AmountContext): AmountReading {
  const reading = readText(typed, context);
  return isRefusal(reading) ? { ok: false, code: reading } : { ok: true, value: reading };
}

/** A whole number of things, such as players. Null for an empty field, and NaN, which no schema takes, for a fault. */
export function readCount(typed: string, locale: string): number | null {
  const reading = readText(typed, { kind: "chips", locale });
  if (!isRefusal(reading)) return reading;
  return reading === "empty" ? null : NaN;
}
