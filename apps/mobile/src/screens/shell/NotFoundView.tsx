import { useTranslation } from "react-i18next";

import { Button, EmptyState } from "@/components/kit";
import { Screen } from "@/layout";

export function NotFoundView({ onLeave }: { onLeave: () => void }) {
  const { t } = useTranslation("common");
  return (
    <Screen footer={<Button label={t("notFound.leave")} onPress={onLeave} />}>
      <EmptyState icon="search" title={t("notFound.title")} hint={t("notFound.hint")} />
    </Screen>
  );
}
