import type { ReactNode } from "react";

import { Column, Row } from "@/components/kit";
import { controlHeight } from "@/theme";

/** Room for a line of narration, the size chips and the slider. */
export const DOCK_BODY_HEIGHT = 116;

/** The place under the table. Every phase fills the same two rows, so that the table never jumps. */
export function Dock({ children, buttons }: { children: ReactNode; buttons: ReactNode }) {
  return (
    <Column gap="sm">
      <Column gap="xs" justify="space-between" style={{ minHeight: DOCK_BODY_HEIGHT }}>
        {children}
      </Column>
      <Row align="stretch" style={{ minHeight: controlHeight.primary }}>
        {buttons}
      </Row>
    </Column>
  );
}
