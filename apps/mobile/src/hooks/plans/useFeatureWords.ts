import { type Feature, planAllows } from "@trainer/shared/rules";
import { useTranslation } from "react-i18next";

/** What a locked feature is, and which plan unlocks it. */
export function useFeatureWords(feature: Feature): { plan: string; title: string; benefit: string } {
  const { t } = useTranslation("plans");
  const plan = planAllows("Pro", feature) ? t("name.Pro") : t("name.AI");
  return { plan, title: t("unlockedBy", { plan }), benefit: t(`feature.${feature}`) };
}
