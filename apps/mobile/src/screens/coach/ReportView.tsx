import { useTranslation } from "react-i18next";

import { AnalysisReport } from "@/components/coach/AnalysisReport";
import { CallFailure } from "@/components/coach/CallFailure";
import { CareerReport } from "@/components/coach/CareerReport";
import { EngineNote } from "@/components/coach/EngineNote";
import { WeaknessReport } from "@/components/coach/WeaknessReport";
import { Button, Notice, Spinner } from "@/components/kit";
import { type ReportWanted, useCoachReport } from "@/hooks/coach/useCoachReport";
import { useFormat } from "@/i18n";
import { Screen } from "@/layout";

interface ReportViewProps extends ReportWanted {
  onBack: () => void;
  onReplay: (handId: string, actionIndex: number) => void;
  onDrill: (scenarioIds: string[]) => void;
}

export function ReportView({ onBack, onReplay, onDrill, ...wanted }: ReportViewProps) {
  const { t } = useTranslation(["coach", "common"]);
  const format = useFormat();
  const { report, error, isRetrying, retry } = useCoachReport(wanted);

  return (
    <Screen
      title={t(`title.${wanted.kind}`)}
      subtitle={report && format.dateTime(report.createdAt)}
      onBack={onBack}
    >
      {report?.body ? (
        <>
          {report.kind === "HandAnalysis" && <AnalysisReport body={report.body} onReplay={onReplay} />}
          {report.kind === "WeaknessPlan" && <WeaknessReport body={report.body} onDrill={onDrill} />}
          {report.kind === "Summary" && <CareerReport body={report.body} />}
          <EngineNote />
        </>
      ) : error ? (
        <CallFailure error={error} isRetrying={isRetrying} onRetry={retry} />
      ) : report?.status === "Failed" ? (
        <Notice kind="error" message={t("report.failed")}>
          <Button kind="secondary" label={t("common:retry")} busy={isRetrying} onPress={retry} />
        </Notice>
      ) : (
        <Spinner message={t("report.working")} />
      )}
    </Screen>
  );
}
