import { Stack, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { KeptPlanGate } from "@/components/plans";
import { RangeEditorView } from "@/screens/ranges/RangeEditorView";
import { goBack } from "@/utilities/goBack";

const leave = () => goBack("/ranges");

export default function RangeEditorRoute() {
  const { t } = useTranslation("ranges");
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <KeptPlanGate kind="range" feature="ranges" title={t("editor.title")} onBack={leave}>
      {/* On iOS a stroke to the right would otherwise swipe the screen away. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <RangeEditorView key={id} id={id || undefined} onClose={leave} />
    </KeptPlanGate>
  );
}
