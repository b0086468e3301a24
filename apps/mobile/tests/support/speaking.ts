import { createTranslator } from "../../src/i18n/createTranslator";
import { createFormats } from "../../src/i18n/formats/createFormats";
import { languageForDevice } from "../../src/i18n/languages";
import { createPokerWords } from "../../src/i18n/poker/createPokerWords";

/** What the provider gives a screen for this locale. */
export function speaking(locale: string) {
  const translator = createTranslator(locale);
  const format = createFormats(
    translator,
    languageForDevice([{ languageTag: locale, regionCode: null }]),
    locale
  );
  return { t: translator.t, format, words: createPokerWords(translator, locale, format) };
}

/** Shows no-break spaces as plain ones, so that expected text can be read. */
export const plain = (text: string) => text.replaceAll("\u00a0", " ");
