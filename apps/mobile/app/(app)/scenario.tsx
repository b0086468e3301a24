import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { KeptPlanGate } from "@/components/plans";
import { ScenarioView } from "@/screens/study/ScenarioView";
import { goBack } from "@/utilities/goBack";
import { drillLink } from "@/utilities/study/drillLink";

const leave = () => goBack("/");

export default function ScenarioRoute() {
  const { t } = useTranslation("study");
  return (
    <KeptPlanGate kind="scenario" feature="scenarios" title={t("builder.title")} onBack={leave}>
      <ScenarioView
        onBack={leave}
        onStart={(id) => router.navigate(drillLink([id]))}
        onOpenRanges={() => router.navigate("/ranges")}
      />
    </KeptPlanGate>
  );
}
