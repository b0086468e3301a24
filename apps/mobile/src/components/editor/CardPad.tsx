import { RANKS, UNKNOWN_SUIT } from "@trainer/engine/cards";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { SUIT_LOOKS, SuitMark } from "@/components/cards";
import { AppText, Column, Icon, Row } from "@/components/kit";
import type { CardEntry } from "@/hooks/editor/useCardEntry";
import { useSlotName } from "@/hooks/editor/useSlotName";
import { usePokerWords } from "@/i18n";
import { controlHeight, themedStyles, usePalette, type Palette } from "@/theme";
import { roomFrom, type CardSlot } from "@/utilities/editor/cardSlots";

import { PadKey } from "./PadKey";
import { PadPrompt } from "./PadPrompt";
import { TypedCardsSheet } from "./TypedCardsSheet";

const HIGH_FIRST = [...RANKS].reverse();
const SUIT_KEYS = ["s", "h", "d", "c", UNKNOWN_SUIT] as const;

interface CardPadProps {
  entry: CardEntry;
  target: CardSlot;
  /** Beside the prompt, in place of how the keypad works. */
  note?: string;
}

/** A rank and then a suit. The keys never move, so a thumb learns them. */
export function CardPad({ entry, target, note }: CardPadProps) {
  const { t } = useTranslation("editor");
  const words = usePokerWords();
  const slotName = useSlotName()(target);
  const styles = useStyles();
  const palette = usePalette();
  const [isTyping, setIsTyping] = useState(false);
  const { rank } = entry;
  // The suits light up as card faces once a rank waits for one.
  const inkOf = (colour: keyof Palette): string => palette[rank === null ? "text" : colour];

  const rankKey = (key: string) => (
    <PadKey
      key={key}
      look={key === rank ? "chosen" : undefined}
      style={styles.key}
      onPress={() => entry.pressRank(key)}
    >
      <AppText variant="heading" tone={key === rank ? "accentText" : "text"}>
        {key}
      </AppText>
    </PadKey>
  );

  return (
    <Column gap="xs">
      <PadPrompt
        title={slotName}
        note={rank === null ? (note ?? t("cards.pickRank")) : t("cards.pickSuit")}
      />
      <Row gap="none" style={styles.row}>
        {HIGH_FIRST.slice(0, 7).map(rankKey)}
      </Row>
      <Row gap="none" style={styles.row}>
        {HIGH_FIRST.slice(7).map(rankKey)}
        <PadKey aria-label={t("cards.erase")} style={styles.key} onPress={entry.erase}>
          <Icon name="backspace" size={22} />
        </PadKey>
      </Row>
      <Row gap="none" style={styles.row}>
        {SUIT_KEYS.map((suit) => (
          <PadKey
            key={suit}
            aria-label={rank === null ? t(`suit.${suit}`) : words.cardName(rank + suit)}
            disabled={rank === null}
            style={[styles.key, rank !== null && styles.suit]}
            onPress={() => entry.place([rank + suit])}
          >
            {suit === UNKNOWN_SUIT ? (
              <AppText variant="title" style={{ color: inkOf("spades") }}>
                ?
              </AppText>
            ) : (
              <SuitMark suit={suit} size={24} colour={inkOf(SUIT_LOOKS[suit].colour)} />
            )}
          </PadKey>
        ))}
        <PadKey aria-label={t("typed.title")} style={styles.key} onPress={() => setIsTyping(true)}>
          <Icon name="keyboard" size={22} />
        </PadKey>
      </Row>
      {isTyping && (
        <TypedCardsSheet
          from={slotName}
          room={roomFrom(target)}
          onCards={entry.place}
          onClose={() => setIsTyping(false)}
        />
      )}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  // Seven keys of 44 fit a 360-wide phone only with this gap.
  row: { gap: 3, alignItems: "stretch" },
  key: { flex: 1, minHeight: controlHeight.secondary },
  suit: { backgroundColor: palette.cardFace }
}));
