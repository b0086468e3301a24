import { BOARD_SIZES } from "@trainer/engine/betting";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PlayingCard } from "@/components/cards";
import { themedStyles } from "@/theme";
import type { Box } from "@/utilities/table/tableGeometry";

const PLACES = Array.from({ length: BOARD_SIZES.river }, (_, place) => place);

interface BoardProps {
  box: Box;
  /** As in "Ah Kd 7c": a plain value, so that the board redraws only when a card comes. */
  cards: string;
}

export const Board = memo(function Board({ box, cards }: BoardProps) {
  const { t } = useTranslation("table");
  const styles = useStyles();
  const faces = cards.split(" ");
  const size = { width: box.width * 0.187, height: box.height };
  return (
    <View role="group" aria-label={t("felt.board")} style={[styles.board, box]}>
      {PLACES.map((place) =>
        faces[place] ? (
          <PlayingCard key={place} card={faces[place]} {...size} />
        ) : (
          <View key={place} style={[styles.place, size, { borderRadius: size.width * 0.14 }]} />
        )
      )}
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  board: { position: "absolute", flexDirection: "row", justifyContent: "space-between" },
  place: { borderWidth: 1, borderColor: palette.feltLine }
}));
