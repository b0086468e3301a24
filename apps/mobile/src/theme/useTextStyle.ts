import type { TextStyle } from "react-native";

import { useTypeface } from "@/i18n";

import { usePalette } from "./AppearanceProvider";
import { TYPE_SCALE, type TextVariant } from "./metrics";
import type { Tone } from "./palettes";

export function useTextStyle(variant: TextVariant, tone: Tone, bold?: boolean): TextStyle {
  const typeface = useTypeface();
  const step = TYPE_SCALE[variant];
  return {
    color: usePalette()[tone],
    fontFamily: (bold ?? step.bold) ? typeface.bold : typeface.regular,
    fontSize: step.size,
    lineHeight: Math.round(step.line * typeface.lineHeightScale)
  };
}
