import type { RecordOf } from "@trainer/shared/schemas";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { CardRow } from "@/components/cards";
import { AppText, Badge, Column, Row, Tappable, toneOfResult, useSurfaces } from "@/components/kit";
import { RecordMarks } from "@/components/records";
import { useFormat, usePokerWords } from "@/i18n";
import { space } from "@/theme";
import { amountWriter } from "@/utilities/hands/handAmounts";

import { VERDICT_LOOKS } from "./verdictLooks";

const TAGS_SHOWN = 3;

interface HandRowProps {
  hand: RecordOf<"hand">;
  /** Keep it the same function between renders, or every row redraws. */
  onPress: (id: string) => void;
  isReadOnly?: boolean;
  /** Given, the row is a checkbox. */
  selected?: boolean;
  disabled?: boolean;
}

export const HandRow = memo(function HandRow({
  hand,
  onPress,
  isReadOnly = false,
  selected,
  disabled
}: HandRowProps) {
  const { t } = useTranslation(["hands", "editor"]);
  const format = useFormat();
  const words = usePokerWords();
  const surfaces = useSurfaces();
  const mistakes = hand.decisions.filter(({ verdict }) => verdict === "Mistake").length;

  return (
    <Tappable
      role={selected === undefined ? "button" : "checkbox"}
      aria-checked={selected}
      disabled={disabled}
      style={[surfaces.panel, ROW, selected && surfaces.chosen]}
      onPress={() => onPress(hand.id)}
    >
      <Row gap="md">
        <CardRow cards={hand.holeCards} cardWidth={36} />
        <Column gap="xs" fill>
          <Row justify="space-between" wrap>
            <AppText bold>{words.position(hand.heroPosition)}</AppText>
            <AppText bold tabular tone={toneOfResult(hand.resultChips)}>
              {amountWriter(format, hand, "chips").signed(hand.resultChips)}
            </AppText>
          </Row>
          <Row justify="space-between" wrap>
            {hand.board.length > 0 ? (
              <CardRow cards={hand.board} cardWidth={21} />
            ) : (
              <AppText variant="small" tone="muted">
                {t("row.noBoard")}
              </AppText>
            )}
            {hand.bigBlind > 0 && (
              <AppText variant="small" tabular tone="muted">
                {amountWriter(format, hand, "bb").signed(hand.resultChips)}
              </AppText>
            )}
          </Row>
        </Column>
      </Row>
      <Row gap="xs" wrap>
        <AppText variant="small" tone="muted" style={GROW}>
          {`${t(`editor:source.${hand.source}`)} · ${format.date(hand.playedAt)}`}
        </AppText>
        {hand.tags.slice(0, TAGS_SHOWN).map((tag, place) => (
          <Badge key={place} label={tag} />
        ))}
        {mistakes > 0 && <Badge {...VERDICT_LOOKS.Mistake} label={t("row.mistakes", { count: mistakes })} />}
        {hand.reviewed && <Badge icon="check" tone="positive" label={t("row.reviewed")} />}
      </Row>
      <RecordMarks kind="hand" id={hand.id} isReadOnly={isReadOnly} />
    </Tappable>
  );
});

const ROW = { padding: space.md, gap: space.sm };
const GROW = { flexGrow: 1 };
