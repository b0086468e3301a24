import type { Score } from "@trainer/shared/rules";
import type { ReportBody } from "@trainer/shared/schemas";
import { useTranslation } from "react-i18next";

import { AppText, Panel, StatLine } from "@/components/kit";
import { TotalsPanel } from "@/components/sessions/TotalsPanel";
import { useFormat, usePokerWords } from "@/i18n";

import { LeakLines } from "./LeakLines";

export function CareerReport({ body }: { body: ReportBody<"Summary"> }) {
  const { t } = useTranslation("coach");
  const format = useFormat();
  const poker = usePokerWords();
  const { hands, sessions, runs, drills, leaks } = body;
  const { weakestPosition, weakestStage } = drills;
  const share = (part: number, whole: number): string => t("career.share", { part, whole });
  const scored = (name: string, { right, total }: Score) => ({ name, right, total });

  return (
    <>
      {sessions.length > 0 ? (
        <TotalsPanel totals={sessions} />
      ) : (
        <Panel title={t("career.sessions")}>
          <AppText tone="muted">{t("career.noSessions")}</AppText>
        </Panel>
      )}
      <Panel title={t("career.runs")}>
        <StatLine label={t("career.played")} value={format.number(runs.played)} />
        {runs.finished > 0 ? (
          <>
            <StatLine label={t("career.paid")} value={share(runs.paid, runs.finished)} />
            <StatLine label={t("career.won")} value={share(runs.won, runs.finished)} />
            {runs.usualExit && <StatLine label={t("career.usualExit")} value={poker.stage(runs.usualExit)} />}
            <AppText variant="small" tone="muted">
              {t("career.wholeRuns")}
            </AppText>
          </>
        ) : (
          <AppText tone="muted">{t("career.noRuns")}</AppText>
        )}
      </Panel>
      <Panel title={t("career.drills")}>
        {drills.total > 0 ? (
          <StatLine label={t("career.right")} value={share(drills.right, drills.total)} />
        ) : (
          <AppText tone="muted">{t("career.noDrills")}</AppText>
        )}
        {weakestPosition && (
          <AppText>
            {t("career.weakestPosition", scored(poker.position(weakestPosition.group), weakestPosition))}
          </AppText>
        )}
        {weakestStage && (
          <AppText>{t("career.weakestStage", scored(poker.stage(weakestStage.group), weakestStage))}</AppText>
        )}
      </Panel>
      <Panel title={t("leaks.title")}>
        <StatLine label={t("career.reviewed")} value={share(hands.reviewed, hands.saved)} />
        <LeakLines leaks={leaks} />
        {leaks.length === 0 && <AppText tone="muted">{t("weakness.howToTag")}</AppText>}
      </Panel>
    </>
  );
}
