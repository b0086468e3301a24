import { PLANS } from "@trainer/shared/rules";
import type { Plan } from "@trainer/shared/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText, Badge, Icon, Panel, Row, useSurfaces } from "@/components/kit";

interface PlanCardProps {
  plan: Plan;
  isCurrent: boolean;
  /** The plan's actions, which come before its long list of terms. */
  children: ReactNode;
}

export function PlanCard({ plan, isCurrent, children }: PlanCardProps) {
  const { t } = useTranslation("plans");
  const surfaces = useSurfaces();
  const { dailyHands, kept } = PLANS.Free;
  const [firstFeature, ...otherFeatures] = PLANS.Pro.features.map((feature) => t(`feature.${feature}`));
  const terms = {
    Free: [
      t("terms.dailyHands", { limit: dailyHands }),
      t("terms.kept", { hands: kept.hand, sessions: kept.session }),
      t("terms.basics")
    ],
    Pro: [firstFeature, t("terms.keptAll"), ...otherFeatures],
    AI: [t("terms.allOfPro"), t("feature.coach")]
  };

  return (
    <Panel style={isCurrent && surfaces.chosen}>
      <Row justify="space-between">
        <AppText variant="heading" role="heading">
          {t(`name.${plan}`)}
        </AppText>
        {isCurrent && <Badge tone="accentText" label={t("current")} />}
      </Row>
      {children}
      {terms[plan].map((term) => (
        <Row key={term} align="flex-start">
          <Icon name="check" tone="accentText" size={18} />
          <AppText variant="small">{term}</AppText>
        </Row>
      ))}
    </Panel>
  );
}
