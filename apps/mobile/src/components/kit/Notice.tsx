import type { ReactNode } from "react";

import { space, usePalette, type Tone } from "@/theme";

import { AppText } from "./AppText";
import { Column, Row } from "./Flex";
import { Icon } from "./Icon";
import type { IconName } from "./iconPaths";
import { useSurfaces } from "./surfaces";

const LOOKS = {
  info: { tone: "muted", icon: "info" },
  success: { tone: "positive", icon: "check" },
  warning: { tone: "warning", icon: "warning" },
  error: { tone: "danger", icon: "warning" }
} satisfies Record<string, { tone: Tone; icon: IconName }>;

interface NoticeProps {
  message: string;
  kind?: keyof typeof LOOKS;
  /** What to do about it, such as a Retry button. */
  children?: ReactNode;
}

export function Notice({ message, kind = "info", children }: NoticeProps) {
  const { tone, icon } = LOOKS[kind];
  const palette = usePalette();
  const edge = { paddingVertical: space.md, borderColor: kind === "info" ? palette.border : palette[tone] };
  return (
    <Column gap="sm" justify="center" style={[useSurfaces().control, edge]}>
      <Row align="flex-start">
        <Icon name={icon} tone={tone} size={18} />
        <AppText variant="small" role={kind === "info" ? undefined : "alert"}>
          {message}
        </AppText>
      </Row>
      {children}
    </Column>
  );
}
