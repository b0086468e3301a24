import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { PlanGate } from "@/components/plans";
import { ScenarioRequestView } from "@/screens/coach/ScenarioRequestView";
import { goBack } from "@/utilities/goBack";
import { drillLink } from "@/utilities/study/drillLink";

const leave = () => goBack("/coach");

export default function CoachScenarioRoute() {
  const { t } = useTranslation("coach");
  return (
    <PlanGate feature="coach" title={t("scenario.title")} onBack={leave}>
      <ScenarioRequestView onBack={leave} onDrill={(ids) => router.navigate(drillLink(ids))} />
    </PlanGate>
  );
}
