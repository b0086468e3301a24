import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { PlanGate } from "@/components/plans";
import { HandPickerView } from "@/screens/coach/HandPickerView";
import { reportLink } from "@/utilities/coach/reportLinks";
import { goBack } from "@/utilities/goBack";

const leave = () => goBack("/coach");

export default function CoachHandsRoute() {
  const { t } = useTranslation("coach");
  return (
    <PlanGate feature="coach" title={t("picker.title")} onBack={leave}>
      <HandPickerView
        onBack={leave}
        onRecord={() => router.navigate("/hand-editor")}
        onAsk={(ids) => router.replace(reportLink("HandAnalysis", { hands: ids.join(",") }))}
      />
    </PlanGate>
  );
}
