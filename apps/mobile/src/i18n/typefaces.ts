import { loadAsync } from "expo-font";
import { Platform } from "react-native";

import type { Language } from "./languages";

export interface Typeface {
  regular: string;
  bold: string;
  /** Multiplies a text style's line height. */
  lineHeightScale: number;
}

// A phone draws a character that the font lacks in the system's font. A browser must be told to.
const family = (name: string): string => (Platform.OS === "web" ? `${name}, system-ui, sans-serif` : name);

/** Holds only the languages' own names, so a Latin start need not load the Chinese font to offer 简体中文. */
export const LANGUAGE_NAME_FAMILY = family("LanguageNames");
const LANGUAGE_NAME_FILE = { LanguageNames: require("../../assets/fonts/LanguageNames.ttf") };

const LATIN = {
  typeface: { regular: family("Latin-Regular"), bold: family("Latin-Bold"), lineHeightScale: 1 },
  files: {
    "Latin-Regular": require("../../assets/fonts/Latin-Regular.ttf"),
    "Latin-Bold": require("../../assets/fonts/Latin-Bold.ttf")
  }
};

const CHINESE = {
  typeface: { regular: family("Chinese-Regular"), bold: family("Chinese-Bold"), lineHeightScale: 1.1 },
  files: {
    "Chinese-Regular": require("../../assets/fonts/Chinese-Regular.ttf"),
    "Chinese-Bold": require("../../assets/fonts/Chinese-Bold.ttf")
  }
};

const SCRIPTS = { en: LATIN, "zh-Hans": CHINESE, es: LATIN } satisfies Record<Language, unknown>;

export const typefaceOf = (language: Language): Typeface => SCRIPTS[language].typeface;

/** Never rejects: text whose font failed to load is drawn in the system's. */
export async function loadTypeface(language: Language): Promise<void> {
  await loadAsync({ ...SCRIPTS[language].files, ...LANGUAGE_NAME_FILE }).catch(() => undefined);
}
