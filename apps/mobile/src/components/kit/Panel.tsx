import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { AppText } from "./AppText";
import { Column } from "./Flex";
import { useSurfaces } from "./surfaces";

interface PanelProps {
  title?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Panel({ title, children, style }: PanelProps) {
  const surfaces = useSurfaces();
  return (
    <Column gap="sm" style={[surfaces.panel, style]}>
      {title !== undefined && (
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </Column>
  );
}
