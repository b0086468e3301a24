import { BOARD_SIZES } from "@trainer/engine/betting";
import type { CardText } from "@trainer/engine/cards";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PlayingCard } from "@/components/cards";
import { themedStyles } from "@/theme";
import type { Box } from "@/utilities/table/tableGeometry";

const PLACES = Array.from({ length: BOARD_SIZES.river }, (_, place) => place);

export function Board({ box, cards }: { box: Box; cards: CardText[] }) {
  const { t } = useTranslation("table");
  const styles = useStyles();
  const size = { width: box.width * 0.187, height: box.height };
  return (
    <View role="group" aria-label={t("felt.board")} style={[styles.board, box]}>
      {PLACES.map((place) =>
        place < cards.length ? (
          <PlayingCard key={place} card={cards[place]} {...size} />
        ) : (
          <View key={place} style={[styles.place, size, { borderRadius: size.width * 0.14 }]} />
        )
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  board: { position: "absolute", flexDirection: "row", justifyContent: "space-between" },
  place: { borderWidth: 1, borderColor: palette.feltLine }
}));
