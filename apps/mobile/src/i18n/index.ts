export { AMOUNT_TEXT_LIMIT, readAmount, type AmountKind } from "./amounts/readAmount";
export type { Formats } from "./formats/createFormats";
export { LanguageProvider, useFormat, useLanguage, usePokerWords, useTypeface } from "./LanguageProvider";
export { LANGUAGE_NAMES, LANGUAGES, type Language } from "./languages";
export type { PokerWords } from "./poker/createPokerWords";
export { foldForSearch } from "./typedText";
export { LANGUAGE_NAME_FAMILY } from "./typefaces";
export { useErrorText, type WordedError } from "./useErrorText";
