import type { Scenario } from "@trainer/engine/scenarios";
import type { LeakDrills, ReportBody } from "@trainer/shared/schemas";
import { useTranslation } from "react-i18next";

import { AppText, Button, Column, Panel } from "@/components/kit";
import { SaveProblemSheet } from "@/components/records";
import { ScenarioSummary } from "@/components/study/ScenarioSummary";
import { useDrillStarter } from "@/hooks/coach/useDrillStarter";
import { usePokerWords } from "@/i18n";

interface WeaknessReportProps {
  body: ReportBody<"WeaknessPlan">;
  onDrill: (scenarioIds: string[]) => void;
}

const drillsOf = (spots: LeakDrills["spots"]): Scenario[] =>
  spots.flatMap(({ scenario, hands }) => hands.map((hand) => ({ ...scenario, hand })));

export function WeaknessReport({ body: { handCount, leaks }, onDrill }: WeaknessReportProps) {
  const { t } = useTranslation("coach");
  const poker = usePokerWords();
  const starter = useDrillStarter(onDrill);

  return (
    <>
      <AppText tone="muted">{t("weakness.basis", { count: handCount })}</AppText>
      {leaks.map(({ leak, count, spots }, rank) => (
        <Panel key={leak} title={poker.leak(leak)}>
          <AppText tone="muted">{t("weakness.marked", { count })}</AppText>
          {spots.map(({ scenario, leadsUpTo }, index) => (
            <Column key={index} gap="xs">
              <ScenarioSummary scenario={scenario} hideHand />
              {leadsUpTo && (
                <AppText variant="small" tone="muted">
                  {t("weakness.leadsUpTo")}
                </AppText>
              )}
            </Column>
          ))}
          {spots.length === 0 ? (
            <AppText>{t("weakness.noSpots")}</AppText>
          ) : (
            <Button
              kind={rank === 0 ? "primary" : "secondary"}
              label={t("weakness.start", { count: drillsOf(spots).length })}
              disabled={starter.isSaving}
              onPress={() => void starter.start(drillsOf(spots))}
            />
          )}
        </Panel>
      ))}
      <SaveProblemSheet stalled={starter.stalled} />
    </>
  );
}
