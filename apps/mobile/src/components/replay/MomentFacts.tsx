import { useTranslation } from "react-i18next";

import { VERDICT_LOOKS } from "@/components/hands/verdictLooks";
import { AppText, Chip, toneOfResult } from "@/components/kit";
import { useAccount } from "@/hooks/account/useAccount";
import type { Replay } from "@/hooks/replay/useReplay";
import { useFormat } from "@/i18n";
import { equityText } from "@/utilities/replay/equityText";
import { markOf } from "@/utilities/replay/marks";

import { DecisionPrice } from "./DecisionPrice";
import type { OpenSheet } from "./ReplaySheets";

/** The line under the narration: the price of a decision, else the result, else the hero's equity. */
export function MomentFacts({ replay, onOpen }: { replay: Replay; onOpen: (sheet: OpenSheet) => void }) {
  const { t } = useTranslation("replay");
  const format = useFormat();
  const canMark = useAccount().allows("decisionMarks");
  const { hand, decision, price, amounts, equities } = replay;

  if (decision) {
    const { actionIndex } = decision;
    const mark = markOf(hand.decisions, actionIndex);
    const verdict = mark && t(`mark.verdict.${mark.verdict}`);
    return (
      <>
        <DecisionPrice decision={decision} price={price} amounts={amounts} />
        <Chip
          icon={canMark ? "flag" : "lock"}
          {...(mark && VERDICT_LOOKS[mark.verdict])}
          label={verdict ?? t("mark.open")}
          aria-label={verdict && t("mark.change", { verdict })}
          onPress={() =>
            onOpen(canMark ? { name: "mark", decision } : { name: "upgrade", feature: "decisionMarks" })
          }
        />
      </>
    );
  }
  if (replay.isAtEnd) {
    return (
      <AppText bold tabular tone={toneOfResult(hand.resultChips)}>
        {t("result", { amount: amounts.signed(hand.resultChips) })}
      </AppText>
    );
  }
  if (replay.isEquityLocked) {
    return (
      <Chip
        icon="lock"
        label={t("equity.show")}
        onPress={() => onOpen({ name: "upgrade", feature: "replayEquity" })}
      />
    );
  }
  const heroEquity = equities?.bySeat.get(hand.heroSeat);
  if (!equities || heroEquity === undefined) return null;
  return (
    <AppText variant="small" tone="muted">
      {t(equities.approximate ? "equity.approximate" : "equity.exact", {
        equity: equityText(format, heroEquity, equities.approximate)
      })}
    </AppText>
  );
}
