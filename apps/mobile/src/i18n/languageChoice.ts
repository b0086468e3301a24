import AsyncStorage from "@react-native-async-storage/async-storage";

import { LANGUAGES, type Language } from "./languages";

const STORAGE_KEY = "language";

/** The language last chosen on this device, or null while it follows the device's own list. */
export async function readLanguageChoice(): Promise<Language | null> {
  const stored = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  return LANGUAGES.find((language) => language === stored) ?? null;
}

/** Never rejects: a choice that cannot be stored still holds until the app closes. */
export async function storeLanguageChoice(language: Language): Promise<void> {
  await AsyncStorage.setItem(STORAGE_KEY, language).catch(() => undefined);
}
