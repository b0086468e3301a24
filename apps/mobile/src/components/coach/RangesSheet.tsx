import type { AnalyzedHand, DecisionReview } from "@trainer/shared/schemas";
import { useTranslation } from "react-i18next";

import { VerdictCard } from "@/components/icm";
import { AppText, Column, Sheet } from "@/components/kit";
import { RangeGrid } from "@/components/ranges/RangeGrid";
import { useAnalysisWords } from "@/hooks/coach/useAnalysisWords";

interface RangesSheetProps {
  hand: AnalyzedHand;
  decision: DecisionReview;
  onClose: () => void;
}

export function RangesSheet({ hand, decision: { ranges, verdict }, onClose }: RangesSheetProps) {
  const { t } = useTranslation("coach");
  const { seatName } = useAnalysisWords(hand);

  return (
    <Sheet visible title={t("ranges.title")} onClose={onClose}>
      {verdict ? (
        <VerdictCard verdict={verdict} holeCards={hand.holeCards} seatName={seatName} />
      ) : (
        <>
          <AppText variant="small" tone="muted">
            {t("ranges.basis")}
          </AppText>
          {ranges.map(({ seat, weights }) => {
            const label = t("ranges.of", { name: seatName(seat) });
            // Each action thins a range, so it is drawn against its own likeliest class.
            const likeliest = Math.max(1, ...weights);
            const shares = weights.map((percent) => percent / likeliest);
            return (
              <Column key={seat} gap="sm">
                <AppText bold>{label}</AppText>
                <RangeGrid label={label} layers={[{ weights: shares, tone: "accentText" }]} />
              </Column>
            );
          })}
        </>
      )}
    </Sheet>
  );
}
