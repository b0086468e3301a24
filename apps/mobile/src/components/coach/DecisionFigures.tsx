import { rangeShare } from "@trainer/engine/cards";
import type { AnalyzedHand, DecisionReview } from "@trainer/shared/schemas";
import { useTranslation } from "react-i18next";

import { AppText, Column, StatLine } from "@/components/kit";
import { useAnalysisWords } from "@/hooks/coach/useAnalysisWords";
import { useFormat } from "@/i18n";

/** The numbers behind an assessment. A figure that does not apply is left out. */
export function DecisionFigures({ hand, decision }: { hand: AnalyzedHand; decision: DecisionReview }) {
  const { t } = useTranslation(["coach", "icm"]);
  const format = useFormat();
  const words = useAnalysisWords(hand);
  const { pot, toCall, equityNeeded, equity, ranges, neededUnderIcm, foldsNeeded, risk, reference } =
    decision;
  const percent = (share: number | null) => share !== null && format.percent(share);
  const hasPrice = toCall > 0 && equity !== null;
  const figures = [
    { label: t("figure.pot"), value: words.amount(pot) },
    { label: t("figure.toCall"), value: hasPrice && words.amount(toCall) },
    { label: t("figure.needed"), value: hasPrice && percent(equityNeeded) },
    { label: t("figure.neededUnderIcm"), value: percent(neededUnderIcm) },
    { label: t("figure.equity"), value: percent(equity) },
    { label: t("figure.foldsNeeded"), value: percent(foldsNeeded) },
    { label: t("icm:meter.name"), value: risk !== null && t(`icm:meter.band.${risk}`) },
    { label: t("figure.reference"), value: reference !== null && words.play(reference.play) }
  ];
  const against = ranges.map(({ seat, weights }) =>
    t("figure.rangeOf", { name: words.seatName(seat), share: format.percent(rangeShare(weights) / 100) })
  );

  return (
    <Column gap="xs">
      {figures.map(({ label, value }) => value && <StatLine key={label} label={label} value={value} />)}
      {against.length > 0 && (
        <AppText variant="small" tone="muted">
          {t("figure.against", { ranges: format.list(against) })}
        </AppText>
      )}
      {reference && (
        <AppText variant="small" tone="muted">
          {reference.source === "solver" ? t("figure.solver") : t("figure.guideline")}
        </AppText>
      )}
    </Column>
  );
}
