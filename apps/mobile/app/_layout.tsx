import type { ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { LanguageProvider } from "@/i18n";
import { PageStack } from "@/layout";
import { SignInProvider } from "@/providers/SignInProvider";
import { CrashView } from "@/screens/shell/CrashView";
import { reportCrash } from "@/services/crashes/crashReports";
import { AppearanceProvider } from "@/theme";

export default function AppShell() {
  return (
    <GestureHandlerRootView>
      <LanguageProvider>
        <AppearanceProvider>
          <SignInProvider>
            <PageStack />
          </SignInProvider>
        </AppearanceProvider>
      </LanguageProvider>
    </GestureHandlerRootView>
  );
}

/** Drawn in place of the root layout, so it brings its own language and theme. */
export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => reportCrash(error), [error]);
  return (
    <LanguageProvider>
      <AppearanceProvider>
        <CrashView onRetry={retry} />
      </AppearanceProvider>
    </LanguageProvider>
  );
}
