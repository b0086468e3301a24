import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { controlHeight } from "@/theme";

export interface TappableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, room for a thumb, and pressed and disabled looks. */
export function Tappable({ role = "button", style, disabled, ...rest }: TappableProps) {
  return (
    <Pressable
      {...rest}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: controlHeight.least, minWidth: controlHeight.least, justifyContent: "center" },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 }
});
