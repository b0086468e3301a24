import { memo } from "react";
import { View } from "react-native";

import { themedStyles } from "@/theme";
import { PLATE } from "@/utilities/table/tableGeometry";

import { FeltText } from "./FeltText";

export type SeatMood = "waiting" | "acting" | "folded" | "winning";

export interface SeatPlateProps {
  scale: number;
  mood: SeatMood;
  isHero: boolean;
  position: string;
  name: string | undefined;
  stack: string;
  /** The stack again, in big blinds. */
  depth: string | undefined;
}

export const SeatPlate = memo(function SeatPlate({
  scale,
  mood,
  isHero,
  position,
  name,
  stack,
  depth
}: SeatPlateProps) {
  const styles = useStyles();
  const tone = mood === "folded" ? "muted" : "text";
  const shape = {
    width: PLATE.width * scale,
    height: PLATE.height * scale,
    borderRadius: 8 * scale,
    paddingHorizontal: 2 * scale
  };
  return (
    <View style={[styles.plate, styles[mood], shape]}>
      <View style={[styles.heading, { gap: 3 * scale }]}>
        <FeltText bold size={9.5 * scale} tone={isHero ? "accentText" : tone} style={styles.position}>
          {position}
        </FeltText>
        {name !== undefined && (
          <FeltText size={9.5 * scale} tone={isHero ? "accentText" : "muted"}>
            {name}
          </FeltText>
        )}
      </View>
      <FeltText bold size={12.5 * scale} tone={tone}>
        {stack}
      </FeltText>
      {depth !== undefined && (
        <FeltText size={10 * scale} tone="muted">
          {depth}
        </FeltText>
      )}
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  plate: { alignItems: "center", justifyContent: "center", borderWidth: 1, backgroundColor: palette.card },
  waiting: { borderColor: palette.border },
  acting: { borderColor: palette.accentText, backgroundColor: palette.accentWash, borderWidth: 2 },
  folded: { borderColor: palette.rail, backgroundColor: palette.page },
  winning: { borderColor: palette.positive, borderWidth: 2 },
  heading: { flexDirection: "row", maxWidth: "100%" },
  position: { flexShrink: 0 }
}));
