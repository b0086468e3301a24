import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText, Panel, Row, StatLine, toneOfResult } from "@/components/kit";
import type { LiveHand } from "@/hooks/editor/useHandEditor";
import type { HandWords } from "@/hooks/editor/useHandWords";
import { useFormat, usePokerWords } from "@/i18n";

interface ResultPanelProps {
  hand: LiveHand;
  words: HandWords;
  children?: ReactNode;
}

/** The pots, who won them and the hero's net, as far as each is known. */
export function ResultPanel({ hand: { play, replay }, words, children }: ResultPanelProps) {
  const { t } = useTranslation("editor");
  const poker = usePokerWords();
  const format = useFormat();
  const { pots, frames, resultChips } = replay;
  const wins = frames.filter(({ event }) => event.kind === "win");

  return (
    <Panel>
      {resultChips !== null && (
        <Row accessible justify="space-between" align="baseline" wrap>
          <AppText bold>{t("result.yours")}</AppText>
          <Row align="baseline" wrap>
            <AppText variant="small" tone="muted" tabular>
              {format.signedBigBlinds(resultChips / play.bigBlind)}
            </AppText>
            <AppText variant="title" tabular tone={toneOfResult(resultChips)}>
              {words.signedAmount(resultChips)}
            </AppText>
          </Row>
        </Row>
      )}
      {pots.map(({ amount }, potIndex) => (
        <StatLine key={potIndex} label={words.potName(potIndex, pots.length)} value={words.amount(amount)} />
      ))}
      {wins.map((frame, potIndex) => (
        <AppText key={potIndex} variant="small">
          {poker.narrate(frame, { heroSeat: play.heroSeat, formatAmount: words.amount })}
        </AppText>
      ))}
      {children}
    </Panel>
  );
}
