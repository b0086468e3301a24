import type { ReportHeading } from "@trainer/shared/schemas";
import { useTranslation } from "react-i18next";

import { AppText, Badge, ListRow, Panel, Spinner } from "@/components/kit";
import { useRecentReports } from "@/hooks/coach/useRecentReports";
import { useFormat } from "@/i18n";

import { CallFailure } from "./CallFailure";

export function RecentReports({ onOpen }: { onOpen: (report: ReportHeading) => void }) {
  const { t } = useTranslation("coach");
  const format = useFormat();
  const { data: reports, error, isPending, isFetching, refetch } = useRecentReports();

  return (
    <Panel title={t("recent.title")}>
      {isPending && <Spinner />}
      {error && <CallFailure error={error} isRetrying={isFetching} onRetry={() => void refetch()} />}
      {reports?.length === 0 && <AppText tone="muted">{t("recent.empty")}</AppText>}
      {reports?.map((report) => {
        const { id, kind, handIds, status, createdAt } = report;
        return (
          <ListRow
            key={id}
            title={
              kind === "HandAnalysis" ? t("recent.analysis", { count: handIds.length }) : t(`title.${kind}`)
            }
            detail={format.dateTime(createdAt)}
            trailing={
              status === "Done" ? undefined : (
                <Badge label={t(`status.${status}`)} tone={status === "Failed" ? "danger" : "muted"} />
              )
            }
            onPress={() => onOpen(report)}
          />
        );
      })}
    </Panel>
  );
}
