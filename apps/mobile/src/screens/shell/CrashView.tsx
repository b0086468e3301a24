import { useTranslation } from "react-i18next";

import { Button, EmptyState } from "@/components/kit";
import { Screen } from "@/layout";

export function CrashView({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation("common");
  return (
    <Screen footer={<Button label={t("retry")} onPress={onRetry} />}>
      <EmptyState icon="warning" title={t("crash.title")} hint={t("crash.hint")} />
    </Screen>
  );
}
