import { bettingAfter, positionsFor } from "@trainer/engine/betting";
import { useTranslation } from "react-i18next";

import { CardRow } from "@/components/cards";
import { StageBadge } from "@/components/icm";
import { AppText, Badge, Column, Row } from "@/components/kit";
import { useScenarioWords } from "@/hooks/study/useScenarioWords";
import { useFormat } from "@/i18n";
import type { DrillHand } from "@/utilities/study/drillHand";

import { SeatStrip } from "./SeatStrip";

export function DrillSpotCard({ hand: { scenario, log } }: { hand: DrillHand }) {
  const { t } = useTranslation("study");
  const format = useFormat();
  const words = useScenarioWords();
  const { pot, wagers } = bettingAfter(log, log.actions.length);
  const positions = positionsFor(scenario.tableMax);
  // A size that the scenario left open is shown as it was played.
  const actionLine = scenario.actionLine.map((action) => ({
    ...action,
    sizeBb: wagers[positions.indexOf(action.position)] / log.bigBlind
  }));
  const facts = [
    t("drill.pot", { pot: format.bigBlinds(pot / log.bigBlind, 2) }),
    t("drill.field", { left: log.tournament?.playersLeft, paid: log.tournament?.payouts.length })
  ];

  return (
    <Column gap="sm" align="center">
      <Column testID="drill-cards">
        <CardRow cards={log.holeCards} cardWidth={64} />
      </Column>
      <AppText variant="title" centered>
        {words.hero(scenario)}
      </AppText>
      <Row gap="xs" justify="center" wrap>
        <Badge label={words.seats(scenario.tableMax)} />
        <StageBadge stage={scenario.stage} />
      </Row>
      <Column gap="none">
        {words.line({ ...scenario, actionLine }).map((sentence) => (
          <AppText key={sentence} bold centered>
            {sentence}
          </AppText>
        ))}
      </Column>
      <SeatStrip log={log} />
      <Column gap="none">
        {facts.map((fact) => (
          <AppText key={fact} variant="small" tone="muted" centered>
            {fact}
          </AppText>
        ))}
      </Column>
    </Column>
  );
}
