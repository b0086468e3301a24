import type { DecisionVerdict } from "@trainer/shared/schemas";

import type { IconName } from "@/components/kit";
import type { Tone } from "@/theme";

export const VERDICT_LOOKS: Record<DecisionVerdict, { tone: Tone; icon: IconName }> = {
  Good: { tone: "positive", icon: "check" },
  Mistake: { tone: "danger", icon: "close" },
  Unsure: { tone: "warning", icon: "flag" }
};
