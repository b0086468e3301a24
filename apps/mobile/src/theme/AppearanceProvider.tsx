import AsyncStorage from "@react-native-async-storage/async-storage";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from "react";
import { Appearance as SystemLook, Platform, useColorScheme } from "react-native";

import { PALETTES, type Palette, type Scheme } from "./palettes";

export const APPEARANCES = ["dark", "light", "system"] as const;
export type Appearance = (typeof APPEARANCES)[number];

interface AppearanceSetting {
  appearance: Appearance;
  scheme: Scheme;
  setAppearance: (appearance: Appearance) => void;
}

const STORAGE_KEY = "appearance";
const AppearanceContext = createContext<AppearanceSetting>({
  appearance: "dark",
  scheme: "dark",
  setAppearance: () => {}
});

/** Holds rendering until the stored choice is read, so that a light theme never starts dark. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  const [appearance, setChoice] = useState<Appearance | null>(null);
  const systemScheme = useColorScheme() === "light" ? "light" : "dark";
  const scheme = appearance === "system" ? systemScheme : (appearance ?? "dark");

  useEffect(() => {
    void AsyncStorage.getItem(STORAGE_KEY)
      .catch(() => null)
      .then((stored) => setChoice(APPEARANCES.find((choice) => choice === stored) ?? "dark"));
  }, []);

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[scheme].page);
  }, [scheme]);

  // The system draws the date dialog, the share sheet and the navigation bar, in its own theme unless told.
  useEffect(() => {
    if (appearance === null || Platform.OS === "web") return;
    SystemLook.setColorScheme(appearance === "system" ? "unspecified" : appearance);
  }, [appearance]);

  const setting = useMemo(() => {
    const setAppearance = (choice: Appearance) => {
      setChoice(choice);
      void AsyncStorage.setItem(STORAGE_KEY, choice);
    };
    return appearance && { appearance, scheme, setAppearance };
  }, [appearance, scheme]);

  if (!setting) return null;
  return (
    <AppearanceContext value={setting}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {children}
    </AppearanceContext>
  );
}

export function useAppearance(): AppearanceSetting {
  return useContext(AppearanceContext);
}

export function usePalette(): Palette {
  return PALETTES[useAppearance().scheme];
}
