import type { CardText } from "@trainer/engine/cards";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewStyle } from "react-native";

import { AppText } from "@/components/kit";
import { usePokerWords } from "@/i18n";
import { themedStyles, usePalette } from "@/theme";

import { SUIT_LOOKS, SuitMark, type SuitLetter } from "./SuitMark";

/** Height over width. */
const CARD_SHAPE = 1.36;

interface PlayingCardProps {
  /** Null is face down. */
  card: CardText | null;
  width: number;
  height?: number;
  dimmed?: boolean;
}

function CardBack({ shape }: { shape: ViewStyle }) {
  const { t } = useTranslation("table");
  const styles = useStyles();
  return <View accessible role="img" aria-label={t("felt.faceDown")} style={[styles.back, shape]} />;
}

export const PlayingCard = memo(function PlayingCard({
  card,
  width,
  height = width * CARD_SHAPE,
  dimmed
}: PlayingCardProps) {
  const words = usePokerWords();
  const styles = useStyles();
  const palette = usePalette();
  const shape = { width, height, borderRadius: width * 0.14 };
  if (card === null) return <CardBack shape={shape} />;

  const suit = card[1] as SuitLetter;
  const colour = palette[dimmed ? "muted" : SUIT_LOOKS[suit].colour];
  const rankSize = height * 0.48;
  const margin = width * 0.08;
  return (
    <View
      accessible
      role="img"
      aria-label={words.cardName(card)}
      style={[styles.face, dimmed && styles.dimmed, shape]}
    >
      <AppText
        bold
        allowFontScaling={false}
        style={{ color: colour, fontSize: rankSize, lineHeight: rankSize * 1.1, marginLeft: margin }}
      >
        {card[0]}
      </AppText>
      <View style={[styles.suit, { right: margin * 0.7, bottom: margin * 0.7 }]}>
        <SuitMark suit={suit} size={height * 0.42} colour={colour} />
      </View>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  face: { backgroundColor: palette.cardFace, borderWidth: 1, borderColor: palette.cardEdge },
  back: { backgroundColor: palette.cardBack, borderWidth: 1.5, borderColor: palette.cardEdge },
  dimmed: { backgroundColor: palette.card, borderColor: palette.border },
  suit: { position: "absolute" }
}));
