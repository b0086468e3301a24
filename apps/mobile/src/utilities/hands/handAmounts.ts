import type { RecordOf } from "@trainer/shared/schemas";

import type { Formats } from "../../i18n/formats/createFormats";

/** A cash hand's chips are money. */
export const AMOUNT_UNITS = ["chips", "bb"] as const;
export type AmountUnit = (typeof AMOUNT_UNITS)[number];

export interface AmountWriter {
  plain: (amount: number) => string;
  signed: (amount: number) => string;
}

export function amountWriter(
  format: Formats,
  { currency, bigBlind }: Pick<RecordOf<"hand">, "currency" | "bigBlind">,
  unit: AmountUnit
): AmountWriter {
  if (unit === "bb") {
    return {
      plain: (amount) => format.bigBlinds(amount / bigBlind),
      signed: (amount) => format.signedBigBlinds(amount / bigBlind)
    };
  }
  if (currency === null) return { plain: format.chips, signed: format.signedChips };
  return {
    plain: (cents) => format.cents(cents, currency),
    signed: (cents) => format.signedMoney(cents / 100, currency)
  };
}
