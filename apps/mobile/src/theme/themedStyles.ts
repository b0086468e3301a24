import { StyleSheet } from "react-native";

import { useAppearance } from "./AppearanceProvider";
import { PALETTES, type Palette, type Scheme } from "./palettes";

/** Makes a hook that gives these styles in the current theme, building them once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles
): () => Styles {
  const built: Partial<Record<Scheme, Styles>> = {};
  const stylesFor = (scheme: Scheme) => (built[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  return function useStyles() {
    return stylesFor(useAppearance().scheme);
  };
}
