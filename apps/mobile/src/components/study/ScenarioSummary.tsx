import type { Scenario } from "@trainer/engine/scenarios";

import { StageBadge } from "@/components/icm";
import { AppText, Badge, Column, Row } from "@/components/kit";
import { useScenarioWords } from "@/hooks/study/useScenarioWords";

export function ScenarioSummary({ scenario, hideHand }: { scenario: Scenario; hideHand?: boolean }) {
  const words = useScenarioWords();
  return (
    <Column gap="xs">
      <AppText bold>{words.hero(scenario)}</AppText>
      <Row gap="xs" wrap>
        <Badge label={words.seats(scenario.tableMax)} />
        <StageBadge stage={scenario.stage} />
      </Row>
      {words.line(scenario).map((sentence, index) => (
        <AppText key={index} variant="small">
          {sentence}
        </AppText>
      ))}
      {[words.opponents(scenario), ...(hideHand ? [] : [words.hand(scenario)])].map((sentence) => (
        <AppText key={sentence} variant="small" tone="muted">
          {sentence}
        </AppText>
      ))}
    </Column>
  );
}
