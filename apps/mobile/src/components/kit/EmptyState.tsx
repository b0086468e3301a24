import type { ReactNode } from "react";

import { space } from "@/theme";

import { AppText } from "./AppText";
import { Column } from "./Flex";
import { Icon } from "./Icon";
import type { IconName } from "./iconPaths";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps) {
  return (
    <Column align="center" justify="center" gap="sm" style={{ flexGrow: 1, padding: space.xl }}>
      <Icon name={icon} tone="muted" size={40} />
      <AppText variant="heading" centered>
        {title}
      </AppText>
      <AppText tone="muted" centered>
        {hint}
      </AppText>
      {children}
    </Column>
  );
}
