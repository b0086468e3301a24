import { ASSESSMENTS } from "@trainer/engine/coach";
import type { ReportBody } from "@trainer/shared/schemas";
import { useTranslation } from "react-i18next";

import { CardRow } from "@/components/cards";
import { AppText, Column, Notice, Panel, Row } from "@/components/kit";
import { useFormat, usePokerWords } from "@/i18n";

import { AssessmentBadge } from "./AssessmentBadge";
import { DecisionCard } from "./DecisionCard";
import { LeakLines } from "./LeakLines";

interface AnalysisReportProps {
  body: ReportBody<"HandAnalysis">;
  onReplay: (handId: string, actionIndex: number) => void;
}

export function AnalysisReport({ body: { summary, hands, leaks }, onReplay }: AnalysisReportProps) {
  const { t } = useTranslation("coach");
  const format = useFormat();
  const poker = usePokerWords();

  return (
    <>
      <Panel title={t("analysis.summary")}>
        <Row gap="xs" wrap>
          {ASSESSMENTS.filter((assessment) => summary[assessment] > 0).map((assessment) => (
            <AssessmentBadge key={assessment} assessment={assessment} count={summary[assessment]} />
          ))}
        </Row>
        <AppText variant="small" tone="muted">
          {t("analysis.notResults")}
        </AppText>
        <AppText bold>{leaks.length > 0 ? t("leaks.title") : t("analysis.noLeaks")}</AppText>
        <LeakLines leaks={leaks} />
      </Panel>
      {hands.map((hand) => (
        <Column key={hand.id} gap="sm">
          <Row gap="md">
            <CardRow cards={hand.holeCards} cardWidth={36} />
            <Column gap="none" fill>
              <AppText variant="heading">{poker.positionName(hand.heroPosition)}</AppText>
              <AppText variant="small" tone="muted">
                {format.date(hand.playedAt)}
              </AppText>
            </Column>
          </Row>
          {hand.assumed.map((assumption) => (
            <AppText key={assumption} variant="small" tone="muted">
              {t(`analysis.assumed.${assumption}`)}
            </AppText>
          ))}
          {hand.decisions.length === 0 && <Notice message={t("analysis.noDecisions")} />}
          {hand.decisions.map((decision) => (
            <DecisionCard
              key={decision.actionIndex}
              hand={hand}
              decision={decision}
              onReplay={() => onReplay(hand.id, decision.actionIndex)}
            />
          ))}
        </Column>
      ))}
    </>
  );
}
