import type { i18n } from "i18next";

import type { Language } from "../languages";
import { CONVENTIONS } from "./conventions";
import { createDateFormats, type DateFormats } from "./dateFormats";
import { createNumberFormats, type NumberFormats } from "./numberFormats";

export interface Formats extends NumberFormats, DateFormats {
  /** A finishing place or rank: 3rd, 第3名, 3.º. */
  place(place: number): string;
  list(items: readonly string[]): string;
}

export function createFormats(translator: i18n, language: Language, locale: string): Formats {
  const t = translator.getFixedT(locale, "amounts");
  const { listSeparator, joinLast } = CONVENTIONS[language];

  return {
    ...createNumberFormats(language, locale),
    ...createDateFormats(locale),
    place: (place) => t("place", { count: place, ordinal: true }),
    list: (items) =>
      items.length < 2
        ? items.join("")
        : joinLast(items.slice(0, -1).join(listSeparator), items[items.length - 1])
  };
}
