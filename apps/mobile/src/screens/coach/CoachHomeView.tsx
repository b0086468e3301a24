import {
  HANDS_PER_ANALYSIS,
  LEAK_HANDS_NEEDED,
  type ReportHeading,
  type ReportKind
} from "@trainer/shared/schemas";
import { useTranslation } from "react-i18next";

import { EngineNote } from "@/components/coach/EngineNote";
import { RecentReports } from "@/components/coach/RecentReports";
import { Column, OptionCard } from "@/components/kit";
import { UpgradePanel } from "@/components/plans";
import { Screen } from "@/layout";

interface CoachHomeViewProps {
  isAllowed: boolean;
  onPickHands: () => void;
  onDescribeScenario: () => void;
  onAsk: (kind: Exclude<ReportKind, "HandAnalysis">) => void;
  onOpen: (report: ReportHeading) => void;
}

export function CoachHomeView({
  isAllowed,
  onPickHands,
  onDescribeScenario,
  onAsk,
  onOpen
}: CoachHomeViewProps) {
  const { t } = useTranslation(["coach", "common"]);

  return (
    <Screen inTabs title={t("common:tabs.coach")}>
      {isAllowed ? (
        <>
          <Column gap="sm">
            <OptionCard
              icon="hands"
              title={t("home.analyze")}
              detail={t("home.analyzeDetail", { most: HANDS_PER_ANALYSIS })}
              onPress={onPickHands}
            />
            <OptionCard
              icon="edit"
              title={t("home.scenario")}
              detail={t("home.scenarioDetail")}
              onPress={onDescribeScenario}
            />
            <OptionCard
              icon="target"
              title={t("title.WeaknessPlan")}
              detail={t("home.weaknessDetail", { needed: LEAK_HANDS_NEEDED })}
              onPress={() => onAsk("WeaknessPlan")}
            />
            <OptionCard
              icon="chart"
              title={t("title.Summary")}
              detail={t("home.careerDetail")}
              onPress={() => onAsk("Summary")}
            />
          </Column>
          <EngineNote />
          <RecentReports onOpen={onOpen} />
        </>
      ) : (
        <UpgradePanel feature="coach" />
      )}
    </Screen>
  );
}
