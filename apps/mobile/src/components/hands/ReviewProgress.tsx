import type { RecordOf } from "@trainer/shared/schemas";
import { useTranslation } from "react-i18next";

import { AppText, Column, ProgressLine } from "@/components/kit";
import { useAccount } from "@/hooks/account/useAccount";

/** How many of these hands are reviewed, or just how many there are on a plan that cannot mark them. */
export function ReviewProgress({ hands }: { hands: readonly RecordOf<"hand">[] }) {
  const { t } = useTranslation("hands");
  const { allows } = useAccount();
  if (hands.length === 0) return null;

  const progress = { done: hands.filter(({ reviewed }) => reviewed).length, total: hands.length };
  const showsProgress = allows("reviewedState") || progress.done > 0;
  const label = showsProgress ? t("reviewProgress", progress) : t("handCount", { count: hands.length });
  return (
    <Column gap="xs">
      <AppText variant="small" tone="muted">
        {label}
      </AppText>
      {showsProgress && <ProgressLine label={label} {...progress} />}
    </Column>
  );
}
