import { useTranslation } from "react-i18next";

import { AppText } from "@/components/kit";

export function EngineNote() {
  const { t } = useTranslation("coach");
  return (
    <AppText variant="small" tone="muted">
      {t("engine")}
    </AppText>
  );
}
