import type { AnalyzedHand, DecisionReview } from "@trainer/shared/schemas";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CardRow } from "@/components/cards";
import { AppText, Chip, Panel, Row } from "@/components/kit";
import { useAnalysisWords } from "@/hooks/coach/useAnalysisWords";
import { usePokerWords } from "@/i18n";

import { AssessmentBadge } from "./AssessmentBadge";
import { DecisionFigures } from "./DecisionFigures";
import { RangesSheet } from "./RangesSheet";

interface DecisionCardProps {
  hand: AnalyzedHand;
  decision: DecisionReview;
  onReplay: () => void;
}

export function DecisionCard({ hand, decision, onReplay }: DecisionCardProps) {
  const { t } = useTranslation("coach");
  const poker = usePokerWords();
  const words = useAnalysisWords(hand);
  const [showsRanges, setShowsRanges] = useState(false);
  const { street, board, played, assessment, betterLine, ranges, verdict } = decision;

  return (
    <Panel>
      <Row justify="space-between" wrap>
        <AppText bold>
          {t("decision.played", { street: poker.street(street), play: words.play(played) })}
        </AppText>
        <AssessmentBadge assessment={assessment} />
      </Row>
      {board.length > 0 && <CardRow cards={board} cardWidth={28} />}
      <AppText>{words.reason(decision)}</AppText>
      {betterLine && (
        <AppText bold tone="accentText">
          {t("decision.better", { play: words.play(betterLine) })}
        </AppText>
      )}
      <DecisionFigures hand={hand} decision={decision} />
      <Row wrap>
        <Chip icon="play" label={t("decision.replay")} onPress={onReplay} />
        {(verdict ?? { ranges }).ranges.length > 0 && (
          <Chip icon="grid" label={t("ranges.title")} onPress={() => setShowsRanges(true)} />
        )}
      </Row>
      {showsRanges && <RangesSheet hand={hand} decision={decision} onClose={() => setShowsRanges(false)} />}
    </Panel>
  );
}
