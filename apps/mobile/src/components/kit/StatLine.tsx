import type { Tone } from "@/theme";

import { AppText } from "./AppText";
import { Row } from "./Flex";

interface StatLineProps {
  label: string;
  value: string;
  tone?: Tone;
}

export function StatLine({ label, value, tone }: StatLineProps) {
  return (
    <Row accessible justify="space-between" align="baseline" gap="md">
      <AppText tone="muted">{label}</AppText>
      <AppText bold tabular tone={tone} style={{ textAlign: "right", flexShrink: 0, maxWidth: "62%" }}>
        {value}
      </AppText>
    </Row>
  );
}

/** The colour of a gain, a loss or neither. The figure's sign must still say which. */
export function toneOfResult(amount: number): Tone {
  if (amount === 0) return "text";
  return amount > 0 ? "positive" : "danger";
}
