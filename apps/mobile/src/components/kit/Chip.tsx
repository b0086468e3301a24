import { controlHeight, space, type Tone } from "@/theme";

import { AppText } from "./AppText";
import { Row } from "./Flex";
import { Icon } from "./Icon";
import type { IconName } from "./iconPaths";
import { useSurfaces } from "./surfaces";
import { Tappable, type TappableProps } from "./Tappable";

interface ChipProps extends TappableProps {
  label: string;
  /** For a label in a script that the language's own font lacks. */
  fontFamily?: string;
  icon?: IconName;
  tone?: Tone;
  /** Given, the chip is a switch; left out, it is a small button. */
  selected?: boolean;
}

export function Chip({
  label,
  fontFamily,
  icon,
  tone: ownTone = "text",
  selected,
  style,
  ...rest
}: ChipProps) {
  const surfaces = useSurfaces();
  const tone = selected ? "accentText" : ownTone;
  return (
    <Tappable
      role={selected === undefined ? "button" : "checkbox"}
      aria-checked={selected}
      {...rest}
      style={[surfaces.control, CHIP, selected && surfaces.chosen, style]}
    >
      <Row gap="xs" justify="center">
        {icon && <Icon name={icon} tone={tone} size={16} />}
        <AppText variant="small" bold centered tone={tone} style={fontFamily ? { fontFamily } : undefined}>
          {label}
        </AppText>
      </Row>
    </Tappable>
  );
}

const CHIP = { minHeight: controlHeight.least, paddingHorizontal: space.sm, maxWidth: "100%" } as const;
