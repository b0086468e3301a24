import { useLocales } from "expo-localization";
import { createContext, useCallback, useContext, useEffect, useMemo, useState, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { Platform } from "react-native";

import { createTranslator } from "./createTranslator";
import { createFormats, type Formats } from "./formats/createFormats";
import { readLanguageChoice, storeLanguageChoice } from "./languageChoice";
import { isFirstOnDevice, languageForDevice, localeFor, type Language } from "./languages";
import { createPokerWords, type PokerWords } from "./poker/createPokerWords";
import { loadTypeface, typefaceOf, type Typeface } from "./typefaces";

interface LanguageState {
  language: Language;
  /** The language with the device's region, such as es-MX. */
  locale: string;
  /** What was chosen on this device; null while the app follows the device's list. */
  choice: Language | null;
  isDeviceLanguage: boolean;
  setLanguage: (language: Language) => void;
  formats: Formats;
  pokerWords: PokerWords;
}

const LanguageContext = createContext<LanguageState | null>(null);

/** Draws nothing until the first language and its fonts are ready. Later changes keep the tree mounted. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  const deviceLocales = useLocales();
  const [translator] = useState(() => createTranslator("en"));
  const [choice, setChoice] = useState<Language | null | "unread">("unread");
  const [shown, setShown] = useState<Omit<LanguageState, "setLanguage"> | null>(null);

  useEffect(() => {
    void readLanguageChoice().then(setChoice);
  }, []);

  useEffect(() => {
    if (choice === "unread") return;
    const language = choice ?? languageForDevice(deviceLocales);
    const locale = localeFor(language, deviceLocales);
    let superseded = false;
    void loadTypeface(language).then(() => {
      if (superseded) return;
      void translator.changeLanguage(locale);
      if (Platform.OS === "web") {
        document.documentElement.lang = language;
        document.title = translator.t("language:appName");
      }
      const formats = createFormats(translator, language, locale);
      setShown({
        language,
        locale,
        choice,
        isDeviceLanguage: isFirstOnDevice(language, deviceLocales),
        formats,
        pokerWords: createPokerWords(translator, locale, formats)
      });
    });
    return () => {
      superseded = true;
    };
  }, [choice, deviceLocales, translator]);

  const setLanguage = useCallback((language: Language) => {
    setChoice(language);
    void storeLanguageChoice(language);
  }, []);

  const state = useMemo(() => shown && { ...shown, setLanguage }, [shown, setLanguage]);
  if (!state) return null;

  return (
    <LanguageContext.Provider value={state}>
      <I18nextProvider i18n={translator}>{children}</I18nextProvider>
    </LanguageContext.Provider>
  );
}

export function useLanguage(): LanguageState {
  const state = useContext(LanguageContext);
  if (!state) throw new Error("useLanguage needs a LanguageProvider above it");
  return state;
}

export function useTypeface(): Typeface {
  return typefaceOf(useLanguage().language);
}

export function useFormat(): Formats {
  return useLanguage().formats;
}

export function usePokerWords(): PokerWords {
  return useLanguage().pokerWords;
}
