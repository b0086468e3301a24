const FULL_WIDTH = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const ACCENTS = /[\u0300-\u036f]/g;

const tidySpaces = (text: string): string => text.replace(INVISIBLE, "").replace(/\s+/g, " ").trim();

/** Full-width forms as ASCII. Unlike NFKC it leaves ² and ½ alone, which would turn into other numbers. */
export function toHalfWidth(text: string): string {
  return tidySpaces(text).replace(FULL_WIDTH, (wide) =>
    String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET)
  );
}

/** Fold both the query and the text with this, and a search ignores case, accents and character width. */
export function foldForSearch(text: string): string {
  return tidySpaces(text.normalize("NFKD").replace(ACCENTS, "")).toLowerCase();
}
