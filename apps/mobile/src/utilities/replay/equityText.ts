import type { Formats } from "../../i18n/formats/createFormats";

/** Whole percents, but only a certainty reads 100% or 0%. */
export function equityText(format: Formats, equity: number, approximate: boolean): string {
  if (!approximate && (equity === 0 || equity === 1)) return format.percent(equity);
  if (equity < 0.01) return `<${format.percent(0.01)}`;
  if (equity > 0.99) return `>${format.percent(0.99)}`;
  return (approximate ? "≈" : "") + format.percent(equity);
}
