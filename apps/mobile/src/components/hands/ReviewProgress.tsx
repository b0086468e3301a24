import type { RecordOf } from "@trainer/shared/schemas";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { AppText, Column, ProgressLine } from "@/components/kit";
import { useAccount } from "@/hooks/account/useAccount";

interface ReviewProgressProps {
  /** Null while they are being read. */
  hands: readonly RecordOf<"hand">[] | null;
}

/** How many of these hands are reviewed, or just how many there are on a plan that cannot mark them. */
export const ReviewProgress = memo(function ReviewProgress({ hands }: ReviewProgressProps) {
  const { t } = useTranslation(["hands", "common"]);
  const { allows } = useAccount();
  const progress = { done: hands?.filter(({ reviewed }) => reviewed).length ?? 0, total: hands?.length ?? 0 };
  const showsProgress = allows("reviewedState") || progress.done > 0;
  const tally = showsProgress ? t("reviewProgress", progress) : t("handCount", { count: progress.total });
  const label = hands ? tally : t("common:loading");
  return (
    <Column gap="xs">
      <AppText variant="small" tone="muted">
        {label}
      </AppText>
      {showsProgress && <ProgressLine label={label} {...progress} />}
    </Column>
  );
});
