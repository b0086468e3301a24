import type { Assessment } from "@trainer/engine/coach";
import { useTranslation } from "react-i18next";

import { VERDICT_LOOKS } from "@/components/hands/verdictLooks";
import { Badge, type IconName } from "@/components/kit";
import type { Tone } from "@/theme";

const LOOKS: Record<Assessment, { tone: Tone; icon: IconName }> = {
  good: VERDICT_LOOKS.Good,
  close: VERDICT_LOOKS.Unsure,
  mistake: VERDICT_LOOKS.Mistake,
  unjudged: { tone: "muted", icon: "info" }
};

/** Given a count, it is the summary's tally of that assessment. */
export function AssessmentBadge({ assessment, count }: { assessment: Assessment; count?: number }) {
  const { t } = useTranslation(["coach", "common"]);
  const label = t(`assessment.${assessment}`);
  return (
    <Badge
      {...LOOKS[assessment]}
      label={count === undefined ? label : t("common:labelledValue", { label, value: count })}
    />
  );
}
