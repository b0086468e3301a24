import type { CardText } from "@trainer/engine/cards";
import { memo } from "react";
import { View } from "react-native";

import { PlayingCard } from "./PlayingCard";

interface CardRowProps {
  /** A null card is face down. */
  cards: readonly (CardText | null)[];
  cardWidth?: number;
  cardHeight?: number;
  /** For a hand that has been folded. */
  dimmed?: boolean;
}

export const CardRow = memo(function CardRow({ cards, cardWidth = 28, cardHeight, dimmed }: CardRowProps) {
  return (
    <View style={{ flexDirection: "row", gap: cardWidth * 0.08 }}>
      {cards.map((card, index) => (
        <PlayingCard key={index} card={card} width={cardWidth} height={cardHeight} dimmed={dimmed} />
      ))}
    </View>
  );
});
