import { corner, space, usePalette, type Tone } from "@/theme";

import { AppText } from "./AppText";
import { Row } from "./Flex";
import { Icon } from "./Icon";
import type { IconName } from "./iconPaths";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = "muted", icon }: BadgeProps) {
  return (
    <Row gap="xs" style={[BADGE, { borderColor: usePalette()[tone] }]}>
      {icon && <Icon name={icon} tone={tone} size={12} />}
      <AppText variant="tiny" bold tone={tone}>
        {label}
      </AppText>
    </Row>
  );
}

const BADGE = {
  flexShrink: 1,
  borderWidth: 1,
  borderRadius: corner.sm,
  paddingHorizontal: space.sm,
  paddingVertical: 2
};
