export const AMOUNT_REFUSALS = [
  "empty",
  "tooLong",
  "notANumber",
  "negative",
  "badGrouping",
  "ambiguousMark",
  "ambiguousUnit",
  "ambiguousTail",
  "wrongUnit",
  "sumNotAllowed",
  "notWhole",
  "tooPrecise",
  "tooLarge"
] as const;
export type AmountRefusal = (typeof AMOUNT_REFUSALS)[number];

/** A number, or the reason why the text is not one. */
export type Reading = number | AmountRefusal;

export const isRefusal = (reading: Reading): reading is AmountRefusal => typeof reading === "string";
