import { ActivityIndicator, View } from "react-native";

import { controlHeight, corner, space, themedStyles, usePalette, type Tone } from "@/theme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import type { IconName } from "./iconPaths";
import { Tappable, type TappableProps } from "./Tappable";

const LABEL_TONES = {
  primary: "onAccent",
  secondary: "text",
  danger: "danger",
  quiet: "accentText"
} satisfies Record<string, Tone>;

interface ButtonProps extends TappableProps {
  label: string;
  /** A second, smaller line, such as an amount. */
  detail?: string;
  kind?: keyof typeof LABEL_TONES;
  icon?: IconName;
  busy?: boolean;
  /** Shares a row equally with its siblings. */
  fill?: boolean;
}

export function Button({
  label,
  detail,
  kind = "primary",
  icon,
  busy,
  fill,
  disabled,
  style,
  ...rest
}: ButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const tone = LABEL_TONES[kind];
  return (
    <Tappable
      {...rest}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], fill && styles.fill, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={20} />
      )}
      <View style={styles.words}>
        <AppText bold centered tone={tone}>
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="small" centered tabular tone={tone}>
            {detail}
          </AppText>
        )}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: controlHeight.secondary,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.md
  },
  primary: { minHeight: controlHeight.primary, backgroundColor: palette.accent },
  secondary: { borderWidth: 1, borderColor: palette.border, backgroundColor: palette.card },
  danger: { borderWidth: 1, borderColor: palette.danger },
  quiet: { minHeight: controlHeight.least },
  fill: { flex: 1, alignSelf: "stretch", paddingHorizontal: space.sm },
  words: { flexShrink: 1 }
}));
