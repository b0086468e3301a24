import { useTranslation } from "react-i18next";

import { AppText, Column, ProgressLine } from "@/components/kit";
import { useAccount } from "@/hooks/account/useAccount";
import { useFormat } from "@/i18n";

export function DailyCounter() {
  const { t } = useTranslation("train");
  const format = useFormat();
  const { used, limit } = useAccount().usage;
  if (limit === null)
    return (
      <AppText variant="small" tone="muted">
        {t("counter.unlimited")}
      </AppText>
    );

  return (
    <Column gap="xs">
      <AppText bold tone={used >= limit ? "warning" : "text"}>
        {t("counter.used", { used, limit })}
      </AppText>
      <ProgressLine label={t("counter.label")} done={used} total={limit} />
      <AppText variant="small" tone="muted">
        {t("counter.resets", { time: format.resetTime() })}
      </AppText>
    </Column>
  );
}
