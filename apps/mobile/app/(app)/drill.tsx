import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { PlanGate } from "@/components/plans";
import { DrillView } from "@/screens/study/DrillView";
import { goBack } from "@/utilities/goBack";

const leave = () => goBack("/");

export default function DrillRoute() {
  const { t } = useTranslation("study");
  // A parameter that is given twice arrives as a list.
  const linked = String(useLocalSearchParams().scenarios ?? "");
  return (
    <PlanGate feature="drills" title={t("drill.title")} onBack={leave}>
      <DrillView
        key={linked}
        linked={linked}
        onBack={leave}
        onOpenHand={(id) => router.push(`/hand/${id}`)}
      />
    </PlanGate>
  );
}
