import { memo } from "react";
import { Platform, StyleSheet, Text, type TextProps } from "react-native";

import { useTextStyle, type TextVariant, type Tone } from "@/theme";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  bold?: boolean;
  centered?: boolean;
  /** Figures of equal width, for numbers that change in place or stand in a column. */
  tabular?: boolean;
}

export const AppText = memo(function AppText({
  variant = "body",
  tone = "text",
  bold,
  centered,
  tabular,
  style,
  ...rest
}: AppTextProps) {
  const textStyle = useTextStyle(variant, tone, bold);
  // A browser reads out both by itself, but a phone's Text knows neither.
  const isLive = Platform.OS !== "web" && (rest.role === "alert" || rest["aria-live"] === "polite");
  return (
    <Text
      accessibilityLiveRegion={isLive ? "polite" : undefined}
      {...rest}
      style={[styles.base, textStyle, centered && styles.centered, tabular && styles.tabular, style]}
    />
  );
});

const styles = StyleSheet.create({
  base: { flexShrink: 1, includeFontPadding: false },
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] }
});
