import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { KeptPlanGate } from "@/components/plans";
import { RangeListView } from "@/screens/ranges/RangeListView";
import { goBack } from "@/utilities/goBack";

const leave = () => goBack("/profile");

export default function RangesRoute() {
  const { t } = useTranslation("ranges");
  return (
    <KeptPlanGate kind="range" feature="ranges" title={t("title")} onBack={leave}>
      <RangeListView
        onBack={leave}
        onAdd={() => router.navigate("/range-editor")}
        onOpen={(id) => router.navigate({ pathname: "/range-editor", params: { id } })}
      />
    </KeptPlanGate>
  );
}
