import type { AnalyzedHand, DecisionReview } from "@trainer/shared/schemas";
import { useTranslation } from "react-i18next";

import { useFormat, usePokerWords } from "@/i18n";
import { amountWriter } from "@/utilities/hands/handAmounts";

interface AnalysisWords {
  amount: (amount: number) => string;
  seatName: (seat: number) => string;
  play: (play: DecisionReview["played"]) => string;
  reason: (decision: DecisionReview) => string;
}

export function useAnalysisWords(hand: AnalyzedHand): AnalysisWords {
  const { t } = useTranslation("coach");
  const format = useFormat();
  const poker = usePokerWords();
  const amount = amountWriter(format, hand, "chips").plain;
  return {
    amount,
    seatName: (seat) => poker.position(hand.positions[seat]),
    // A call's amount is the street's total, which would read as its price.
    play: ({ type, amount: total }) => poker.actionLabel(type, type === "call" ? undefined : amount(total)),
    reason: ({ reason, equity, equityNeeded, neededUnderIcm, foldsNeeded, verdict }) =>
      t(`reason.${reason}`, {
        equity: format.percent(equity ?? 0),
        needed: format.percent(neededUnderIcm ?? equityNeeded),
        folds: format.percent(foldsNeeded ?? 0),
        gap: format.number(verdict ? Math.abs(verdict.allInValue - verdict.foldValue) : 0, 2)
      })
  };
}
