export { APPEARANCES, AppearanceProvider, useAppearance, usePalette } from "./AppearanceProvider";
export { columnWidth, controlHeight, corner, space, type TextVariant } from "./metrics";
export type { Palette, Tone } from "./palettes";
export { themedStyles } from "./themedStyles";
export { useTextStyle } from "./useTextStyle";
