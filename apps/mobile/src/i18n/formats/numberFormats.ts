import type { Language } from "../languages";
import { CONVENTIONS, NO_BREAK_SPACE } from "./conventions";
import { cacheBy, decimalFormat } from "./intlCache";

/** `decimals` is the most digits to show after the mark. Signed forms put + before a gain and nothing before 0. */
export interface NumberFormats {
  number(value: number, decimals?: number): string;
  signedNumber(value: number, decimals?: number): string;
  chips(chips: number): string;
  signedChips(chips: number): string;
  /** Rounded to three digits for tight spots: never use it for an amount to call or raise. */
  compactChips(chips: number): string;
  bigBlinds(bigBlinds: number, decimals?: number): string;
  signedBigBlinds(bigBlinds: number, decimals?: number): string;
  percent(fraction: number, decimals?: number): string;
  signedPercent(fraction: number, decimals?: number): string;
  /** `amount` is in whole units, as a number or a record's decimal string. */
  money(amount: number | string, currency: string): string;
  signedMoney(amount: number | string, currency: string): string;
  /** Two decimals and no currency sign, as in a field. */
  bareMoney(amount: number): string;
  /** A cash hand's amount, which is stored in hundredths. */
  cents(cents: number, currency: string): string;
}

const COMPACT_FROM = 10_000;
const COMPACT_DIGITS = 3;
const TWO_DECIMALS = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
const NONZERO_DIGIT = /[1-9]/;

/** Hermes on iOS ignores signDisplay. A value that rounds to zero takes no sign. */
function withSign(value: number, format: Intl.NumberFormat, plus = ""): string {
  const text = format.format(Math.abs(value));
  const sign = value < 0 ? "-" : plus;
  return sign && NONZERO_DIGIT.test(text) ? sign + text : text;
}

export function createNumberFormats(language: Language, locale: string): NumberFormats {
  const decimal = decimalFormat(locale);
  const percent = cacheBy(
    (decimals: number) => new Intl.NumberFormat(locale, { style: "percent", maximumFractionDigits: decimals })
  );
  const money = cacheBy(
    (currency: string) => new Intl.NumberFormat(locale, { style: "currency", currency, ...TWO_DECIMALS })
  );
  const twoDecimals = new Intl.NumberFormat(locale, TWO_DECIMALS);
  const inBigBlinds = (text: string): string => `${text}${NO_BREAK_SPACE}BB`;

  function compactChips(chips: number): string {
    if (Math.abs(chips) < COMPACT_FROM) return withSign(chips, decimal(0));
    // Rounding comes first, so that 999,950 is 1M and not 1,000K.
    const rounded = Number(chips.toPrecision(COMPACT_DIGITS));
    const unit = CONVENTIONS[language].compactUnits.find(({ size }) => Math.abs(rounded) >= size);
    return withSign(rounded / (unit?.size ?? 1), decimal(2)) + (unit?.suffix ?? "");
  }

  return {
    number: (value, decimals = 2) => withSign(value, decimal(decimals)),
    signedNumber: (value, decimals = 2) => withSign(value, decimal(decimals), "+"),
    chips: (chips) => withSign(chips, decimal(0)),
    signedChips: (chips) => withSign(chips, decimal(0), "+"),
    compactChips,
    bigBlinds: (bigBlinds, decimals = 1) => inBigBlinds(withSign(bigBlinds, decimal(decimals))),
    signedBigBlinds: (bigBlinds, decimals = 1) => inBigBlinds(withSign(bigBlinds, decimal(decimals), "+")),
    percent: (fraction, decimals = 0) => withSign(fraction, percent(decimals)),
    signedPercent: (fraction, decimals = 0) => withSign(fraction, percent(decimals), "+"),
    money: (amount, currency) => withSign(Number(amount), money(currency)),
    signedMoney: (amount, currency) => withSign(Number(amount), money(currency), "+"),
    bareMoney: (amount) => withSign(amount, twoDecimals),
    cents: (cents, currency) => withSign(cents / 100, money(currency))
  };
}
