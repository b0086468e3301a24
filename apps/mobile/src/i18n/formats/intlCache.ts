// Making an Intl object costs about a hundred times more than using one.
const numberFormats = new Map<string, Intl.NumberFormat>();

/** Grouped digits with at most `decimals` after the mark. */
export function decimalFormat(locale: string, decimals: number): Intl.NumberFormat {
  const key = `${locale} ${decimals}`;
  let format = numberFormats.get(key);
  if (!format) {
    format = new Intl.NumberFormat(locale, { maximumFractionDigits: decimals });
    numberFormats.set(key, format);
  }
  return format;
}
