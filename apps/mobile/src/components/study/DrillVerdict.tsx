import { bettingAfter, legalMoves } from "@trainer/engine/betting";
import { PREFLOP_ACTIONS, type PreflopAction } from "@trainer/engine/scenarios";
import { useTranslation } from "react-i18next";

import { AppText, Badge, Column, Icon, Row, useSurfaces } from "@/components/kit";
import { ACTION_TONES } from "@/components/ranges/actionTones";
import type { DrillAnswer } from "@/hooks/study/useDrill";
import { useFormat, usePokerWords } from "@/i18n";
import { space } from "@/theme";
import type { DrillHand } from "@/utilities/study/drillHand";

/** A smaller share would read as 0%. */
const LEAST_SHARE = 0.005;

export function DrillVerdict({ hand: { log, range }, answer }: { hand: DrillHand; answer: DrillAnswer }) {
  const { t } = useTranslation(["study", "ranges"]);
  const format = useFormat();
  const poker = usePokerWords();
  const { move, reference, attempt } = answer;
  const { canCheck } = legalMoves(bettingAfter(log, log.actions.length));
  const tone = attempt.correct ? "positive" : "danger";

  function nameOf(action: PreflopAction, raiseTo: number | null = null): string {
    if (action === "raise" && raiseTo !== null)
      return poker.actionLabel(action, format.bigBlinds(raiseTo / log.bigBlind, 2));
    return poker.actionLabel(action === "call" && canCheck ? "check" : action);
  }

  return (
    <Column gap="xs" role="alert" style={[useSurfaces().panel, { padding: space.md }]}>
      <Row>
        <Icon name={attempt.correct ? "check" : "close"} tone={tone} size={20} />
        <AppText variant="heading" tone={tone}>
          {t(`drill.${attempt.correct ? "right" : "wrong"}`, { action: nameOf(attempt.chosen, move.to) })}
        </AppText>
      </Row>
      <AppText bold>{t("drill.reference", { action: nameOf(reference.action, reference.raiseTo) })}</AppText>
      <Row gap="xs" wrap>
        {PREFLOP_ACTIONS.filter((action) => reference.shares[action] >= LEAST_SHARE).map((action) => (
          <Badge
            key={action}
            tone={ACTION_TONES[action]}
            label={t("ranges:share", {
              action: nameOf(action),
              share: format.percent(reference.shares[action])
            })}
          />
        ))}
      </Row>
      <AppText variant="small" tone="muted">
        {t(`drill.source.${reference.source}`, { name: range?.name })}
      </AppText>
    </Column>
  );
}
