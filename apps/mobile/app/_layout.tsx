import { Stack, type ErrorBoundaryProps } from "expo-router";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { LanguageProvider } from "@/i18n";
import { CrashView } from "@/screens/shell/CrashView";
import { AppearanceProvider } from "@/theme";

export default function RootLayout() {
  return (
    <GestureHandlerRootView>
      <LanguageProvider>
        <AppearanceProvider>
          <Stack screenOptions={{ headerShown: false }} />
        </AppearanceProvider>
      </LanguageProvider>
    </GestureHandlerRootView>
  );
}

/** Drawn in place of the root layout, so it brings its own language and theme. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <LanguageProvider>
      <AppearanceProvider>
        <CrashView onRetry={retry} />
      </AppearanceProvider>
    </LanguageProvider>
  );
}
