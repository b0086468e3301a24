import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { themedStyles } from "@/theme";
import type { ChairGeometry } from "@/utilities/table/tableGeometry";

import { ChipMark } from "./ChipMark";
import { FeltText } from "./FeltText";

const FLOW = {
  left: { flexDirection: "row" },
  middle: { flexDirection: "row", justifyContent: "center" },
  right: { flexDirection: "row-reverse" }
} as const;

interface SeatFrontProps {
  chair: ChairGeometry;
  scale: number;
  position: string;
  hasButton: boolean;
  /** The wager, or the winnings once there are any. */
  amount: string | null;
  isWon: boolean;
}

export const SeatFront = memo(function SeatFront({
  chair,
  scale,
  position,
  hasButton,
  amount,
  isWon
}: SeatFrontProps) {
  const { t } = useTranslation("table");
  const styles = useStyles();
  const flow = [styles.row, FLOW[chair.side], { gap: 2.5 * scale }];
  const disc = { width: 16 * scale, height: 16 * scale, borderRadius: 8 * scale };
  return (
    <View style={[styles.front, chair.front, flow]}>
      {hasButton && (
        <View accessible role="img" aria-label={t("felt.button")} style={[styles.button, disc]}>
          <FeltText bold size={9.5 * scale} tone="onAccent">
            {t("felt.buttonMark")}
          </FeltText>
        </View>
      )}
      {amount !== null && (
        <View
          accessible
          role="img"
          aria-label={t(isWon ? "felt.won" : "felt.wager", { position, amount })}
          style={flow}
        >
          <ChipMark size={13 * scale} tone={isWon ? "positive" : "warning"} />
          <FeltText bold size={(amount.length > 7 ? 10 : 11.5) * scale} tone={isWon ? "positive" : "text"}>
            {amount}
          </FeltText>
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  front: { position: "absolute" },
  row: { alignItems: "center" },
  button: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.cardFace,
    borderWidth: 1,
    borderColor: palette.cardEdge
  }
}));
