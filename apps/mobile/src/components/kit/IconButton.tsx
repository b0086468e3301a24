import { corner, themedStyles, type Tone } from "@/theme";

import { Icon } from "./Icon";
import type { IconName } from "./iconPaths";
import { Tappable, type TappableProps } from "./Tappable";

interface IconButtonProps extends TappableProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  bordered?: boolean;
}

export function IconButton({ icon, label, tone, bordered, style, ...rest }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Tappable {...rest} aria-label={label} style={[styles.button, bordered && styles.bordered, style]}>
      <Icon name={icon} tone={tone} />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: { alignItems: "center", borderRadius: corner.md },
  bordered: { borderWidth: 1, borderColor: palette.border, backgroundColor: palette.card }
}));
