import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { PlanGate } from "@/components/plans";
import { StatsView } from "@/screens/stats/StatsView";
import { goBack } from "@/utilities/goBack";

const leave = () => goBack("/profile");

export default function StatsRoute() {
  const { t } = useTranslation("stats");
  return (
    <PlanGate feature="stats" title={t("title")} onBack={leave}>
      <StatsView
        onBack={leave}
        onDrill={() => router.navigate("/drill")}
        onAddSession={() => router.navigate("/session-editor")}
      />
    </PlanGate>
  );
}
