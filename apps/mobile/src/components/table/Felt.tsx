import { memo } from "react";
import { View } from "react-native";

import { themedStyles } from "@/theme";
import type { Box } from "@/utilities/table/tableGeometry";

const RAIL = 9;
const BETTING_LINE = 12;

export const Felt = memo(function Felt({ box, scale }: { box: Box; scale: number }) {
  const styles = useStyles();
  const radius = Math.min(box.width, box.height) * 0.44;
  const inset = (units: number) => ({ margin: units * scale, borderRadius: radius });
  return (
    <View style={[styles.rail, box, { borderRadius: radius + RAIL * scale }]}>
      <View style={[styles.cloth, inset(RAIL)]}>
        <View style={[styles.line, inset(BETTING_LINE), { borderRadius: radius - BETTING_LINE * scale }]} />
      </View>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  rail: { position: "absolute", backgroundColor: palette.rail },
  cloth: { flex: 1, backgroundColor: palette.felt, borderWidth: 2, borderColor: palette.feltLine },
  line: { flex: 1, borderWidth: 1, borderColor: palette.feltLine }
}));
