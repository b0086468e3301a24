import type { Stage } from "@trainer/engine/betting";

import { Badge, Tappable } from "@/components/kit";
import { usePokerWords } from "@/i18n";
import type { Tone } from "@/theme";

export const STAGE_TONES: Record<Stage, Tone> = {
  LateReg: "text",
  Middle: "muted",
  Bubble: "warning",
  HandForHand: "danger",
  ITM: "positive",
  FinalTable: "accentText",
  HeadsUp: "accentText"
};

export function StageBadge({ stage, onPress }: { stage: Stage; onPress?: () => void }) {
  const badge = <Badge label={usePokerWords().stage(stage)} tone={STAGE_TONES[stage]} />;
  if (!onPress) return badge;
  return (
    <Tappable onPress={onPress} style={{ flexShrink: 1 }}>
      {badge}
    </Tappable>
  );
}
