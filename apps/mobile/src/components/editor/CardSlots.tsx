import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PlayingCard } from "@/components/cards";
import { AppText, Row, Tappable } from "@/components/kit";
import type { CardEntry } from "@/hooks/editor/useCardEntry";
import { useSlotName } from "@/hooks/editor/useSlotName";
import { usePokerWords } from "@/i18n";
import { corner, themedStyles } from "@/theme";
import { cardIn, isSameSlot, slotsOf, type CardHolder } from "@/utilities/editor/cardSlots";

const CARD = { width: 36, height: 48 };

export interface CardSlotsProps {
  holder: CardHolder;
  entry: CardEntry;
  /** The card that one deck could not hold twice. */
  duplicate: string | null;
}

export function CardSlots({ holder, entry, duplicate }: CardSlotsProps) {
  const { t } = useTranslation(["editor", "common"]);
  const words = usePokerWords();
  const slotName = useSlotName();
  const styles = useStyles();

  return (
    <Row gap="none">
      {slotsOf(holder).map((slot) => {
        const card = cardIn(entry.cards, slot);
        const isTarget = isSameSlot(slot, entry.target);
        const rank = isTarget ? entry.rank : null;
        const value = card === null ? t("cards.empty") : words.cardName(card);
        return (
          <Tappable
            key={slot.index}
            aria-label={t("common:labelledValue", { label: slotName(slot), value })}
            style={[
              styles.slot,
              card !== null && card === duplicate && styles.duplicate,
              isTarget && styles.target
            ]}
            onPress={() => entry.choose(slot)}
          >
            {card !== null && rank === null ? (
              <PlayingCard card={card} {...CARD} />
            ) : (
              <View style={styles.empty}>
                <AppText variant="title" tone="accentText" allowFontScaling={false}>
                  {rank}
                </AppText>
              </View>
            )}
          </Tappable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  slot: { padding: 2, borderWidth: 2, borderRadius: corner.md, borderColor: "transparent" },
  target: { borderColor: palette.accentText },
  duplicate: { borderColor: palette.danger },
  empty: {
    ...CARD,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: palette.muted,
    borderRadius: corner.sm
  }
}));
