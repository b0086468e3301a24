export { LanguageProvider, useLanguage, useTypeface } from "./LanguageProvider";
export { LANGUAGE_NAMES, LANGUAGES, type Language } from "./languages";
export { LANGUAGE_NAME_FAMILY } from "./typefaces";
