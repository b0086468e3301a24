import { classOf, hasKnownSuit, parseCard, rangeShare, type CardText } from "@trainer/engine/cards";
import type { AllInVerdict } from "@trainer/engine/solver";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { CardRow } from "@/components/cards";
import { AppText, Badge, Choices, Column, Row, StatLine } from "@/components/kit";
import { RangeGrid, type RangeLayer } from "@/components/ranges/RangeGrid";
import { useFormat } from "@/i18n";
import type { Tone } from "@/theme";

export const JUDGEMENT_TONES: Record<AllInVerdict["judgement"], Tone> = {
  right: "positive",
  close: "warning",
  mistake: "danger"
};

interface VerdictCardProps {
  verdict: AllInVerdict;
  holeCards: CardText[];
  seatName: (seat: number) => string;
}

/** What each choice was worth at an all-in, and the ranges that it was judged against. */
export function VerdictCard({ verdict, holeCards, seatName }: VerdictCardProps) {
  const { t } = useTranslation("icm");
  const format = useFormat();
  const [rangeIndex, setRangeIndex] = useState(0);
  const { kind, chose, judgement, foldValue, allInValue, ranges } = verdict;
  const { seat, weights } = ranges[rangeIndex] ?? ranges[0];
  const layers = useMemo(
    (): RangeLayer[] => [{ weights: weights.map((percent) => percent / 100), tone: "accentText" }],
    [weights]
  );
  const rangeWords = t(`verdict.range.${kind}`, {
    name: seatName(seat),
    share: format.percent(rangeShare(layers[0].weights))
  });
  const heroClass = holeCards.every(hasKnownSuit)
    ? classOf(parseCard(holeCards[0]), parseCard(holeCards[1]))
    : null;

  return (
    <Column gap="sm">
      <Row gap="md">
        <CardRow cards={holeCards} cardWidth={32} />
        <Column gap="xs" align="flex-start" fill>
          <AppText bold>{t(`verdict.played.${kind}.${chose}`)}</AppText>
          <Badge label={t(`verdict.judgement.${judgement}`)} tone={JUDGEMENT_TONES[judgement]} />
        </Column>
      </Row>
      <AppText>
        {t(`verdict.meaning.${judgement}`, { gap: format.number(Math.abs(allInValue - foldValue), 2) })}
      </AppText>
      <StatLine
        label={t("verdict.worth.fold")}
        value={format.number(foldValue, 2)}
        tone={foldValue >= allInValue ? "positive" : "text"}
      />
      <StatLine
        label={t(`verdict.worth.${kind}`)}
        value={format.number(allInValue, 2)}
        tone={allInValue > foldValue ? "positive" : "text"}
      />
      {ranges.length > 1 && (
        <Choices
          label={t("verdict.whose")}
          options={ranges.map((range, value) => ({ value, label: seatName(range.seat) }))}
          value={rangeIndex}
          onChange={setRangeIndex}
        />
      )}
      <AppText variant="small" bold>
        {rangeWords}
      </AppText>
      <RangeGrid label={rangeWords} layers={layers} marked={heroClass} />
      <AppText variant="small" tone="muted">
        {t("verdict.basis")}
      </AppText>
    </Column>
  );
}
