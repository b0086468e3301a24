import { useTranslation } from "react-i18next";

import { UpgradePanel } from "@/components/plans";
import { Screen } from "@/layout";

/** Stands in for every coach screen below the AI plan. With no way back, it is the tab itself. */
export function CoachLockedView({ onBack }: { onBack?: () => void }) {
  const { t } = useTranslation("common");
  return (
    <Screen inTabs={!onBack} title={t("tabs.coach")} onBack={onBack}>
      <UpgradePanel feature="coach" />
    </Screen>
  );
}
