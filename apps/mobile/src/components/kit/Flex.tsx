import { View, type FlexStyle, type ViewProps } from "react-native";

import { space } from "@/theme";

interface FlexProps extends ViewProps {
  gap?: keyof typeof space | "none";
  align?: FlexStyle["alignItems"];
  justify?: FlexStyle["justifyContent"];
  /** Takes an equal share of the room that its parent has left. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({ gap = "md", align, justify, fill, wrap, style, ...rest }: FlexProps) {
  const layout: FlexStyle = {
    gap: gap === "none" ? 0 : space[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
    flexWrap: wrap ? "wrap" : undefined
  };
  return <View {...rest} style={[layout, style]} />;
}

export function Row({ gap = "sm", align = "center", style, ...rest }: FlexProps) {
  return <Column {...rest} gap={gap} align={align} style={[{ flexDirection: "row" }, style]} />;
}
