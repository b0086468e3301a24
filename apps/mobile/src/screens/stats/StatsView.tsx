import { useTranslation } from "react-i18next";

import { AppText, Button, Panel, StatLine } from "@/components/kit";
import { RecordsPending } from "@/components/records";
import { TotalsPanel } from "@/components/sessions/TotalsPanel";
import { AccuracyPanel } from "@/components/stats/AccuracyPanel";
import { ResultsChart } from "@/components/stats/ResultsChart";
import { useStats } from "@/hooks/stats/useStats";
import { useFormat } from "@/i18n";
import { Screen } from "@/layout";

interface StatsViewProps {
  onBack: () => void;
  onDrill: () => void;
  onAddSession: () => void;
}

const HAND_COUNTS = ["simulated", "drilled", "recorded"] as const;

export function StatsView({ onBack, onDrill, onAddSession }: StatsViewProps) {
  const { t } = useTranslation(["stats", "sessions", "common"]);
  const format = useFormat();
  const { status, retry, handCounts, accuracy, sessions, totals } = useStats();

  return (
    <Screen title={t("title")} onBack={onBack}>
      {status !== "ready" ? (
        <RecordsPending status={status} retry={retry} />
      ) : (
        <>
          <Panel title={t("hands.title")}>
            {HAND_COUNTS.map((kind) => (
              <StatLine
                key={kind}
                label={t(`hands.${kind}`)}
                value={handCounts[kind] === null ? t("common:loading") : format.number(handCounts[kind])}
              />
            ))}
          </Panel>
          <AccuracyPanel {...accuracy} onDrill={onDrill} />
          {totals.length > 0 ? (
            <TotalsPanel
              totals={totals}
              renderMore={(total) => <ResultsChart sessions={sessions} total={total} />}
            />
          ) : (
            <Panel title={t("results.title")}>
              <AppText tone="muted">{t("results.empty")}</AppText>
              <Button kind="secondary" label={t("sessions:add")} onPress={onAddSession} />
            </Panel>
          )}
        </>
      )}
    </Screen>
  );
}
