import { LOCALES } from "@trainer/shared/schemas";

export type Language = (typeof LOCALES)[number];

export const LANGUAGES: readonly Language[] = LOCALES;

/** Each language in its own script, so that a reader can find theirs from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  "zh-Hans": "简体中文",
  es: "Español"
};

/** One entry of the device's language list, most wanted first. */
export interface DeviceLocale {
  languageTag: string;
  regionCode: string | null;
}

const TRADITIONAL_CHINESE = /^zh-(hant|tw|hk|mo)\b/i;

function languageOf({ languageTag }: DeviceLocale): Language | undefined {
  const code = languageTag.split("-")[0].toLowerCase();
  return LANGUAGES.find((language) => language.split("-")[0] === code);
}

/** A reader of Traditional Chinese gets Simplified only when the list holds no other language of ours. */
export function languageForDevice(deviceLocales: readonly DeviceLocale[]): Language {
  const exact = deviceLocales.filter(({ languageTag }) => !TRADITIONAL_CHINESE.test(languageTag));
  return [...exact, ...deviceLocales].map(languageOf).find(Boolean) ?? "en";
}

/** Whether the system's own dialogs, which follow the first language of its list, speak this one. */
export function isFirstOnDevice(language: Language, [first]: readonly DeviceLocale[]): boolean {
  return languageOf(first) === language && !TRADITIONAL_CHINESE.test(first.languageTag);
}

/** The tag that numbers and dates follow: the language's words with the device's region, such as es-MX. */
export function localeFor(language: Language, deviceLocales: readonly DeviceLocale[]): string {
  const sameLanguage = deviceLocales.filter((deviceLocale) => languageOf(deviceLocale) === language);
  const region = [...sameLanguage, ...deviceLocales.slice(0, 1)]
    .map(({ regionCode }) => regionCode)
    .find(Boolean);
  return region ? `${language}-${region}` : language;
}
