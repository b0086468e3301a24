import { render, screen } from "@testing-library/react-native";
import { View } from "react-native";

import { LanguageProvider } from "@/i18n";
import { AppearanceProvider } from "@/theme";

/** Renders under the app's language and theme, and waits until both have loaded. */
export async function renderInApp(element) {
  render(
    <LanguageProvider>
      <AppearanceProvider>
        <View testID="loaded">{element}</View>
      </AppearanceProvider>
    </LanguageProvider>
  );
  await screen.findByTestId("loaded", {}, { timeout: 30_000 });
}
