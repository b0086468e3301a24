import type { Preset } from "@trainer/engine/tournament";
import { useTranslation } from "react-i18next";
import Svg, { Circle, Rect } from "react-native-svg";

import { AppText, Tappable, useSurfaces } from "@/components/kit";
import { space, usePalette } from "@/theme";

/** A table from above with its chairs, the hero's at the bottom. */
function TableSketch({ chairCount }: { chairCount: number }) {
  const palette = usePalette();
  return (
    <Svg width={84} height={52} viewBox="0 0 84 52">
      <Rect
        x={7}
        y={7}
        width={70}
        height={38}
        rx={19}
        fill={palette.felt}
        stroke={palette.rail}
        strokeWidth={4}
      />
      {Array.from({ length: chairCount }, (_, chair) => {
        const angle = (2 * Math.PI * chair) / chairCount;
        const [across, down] = [Math.sin(angle), Math.cos(angle)];
        // Pushed out from an ellipse, so that the chairs follow the table's straight sides.
        const y = 26 + 20 * Math.sign(down) * Math.abs(down) ** 0.7;
        return (
          <Circle
            key={chair}
            cx={42 + 36 * across}
            cy={y}
            r={5}
            fill={palette[chair === 0 ? "accentText" : "muted"]}
            stroke={palette.card}
            strokeWidth={1.5}
          />
        );
      })}
    </Svg>
  );
}

export function PresetCard({ preset, onPress }: { preset: Preset; onPress: () => void }) {
  const { t } = useTranslation("train");
  const surfaces = useSurfaces();
  return (
    <Tappable onPress={onPress} style={[surfaces.panel, CARD]}>
      <TableSketch chairCount={preset.tableMax} />
      <AppText bold centered>
        {t("preset.name", { seats: preset.tableMax })}
      </AppText>
      <AppText variant="small" tone="muted" centered>
        {t("preset.field", { players: preset.fieldSize, paid: preset.paidPlaces })}
      </AppText>
    </Tappable>
  );
}

const CARD = {
  flexBasis: "40%",
  flexGrow: 1,
  alignItems: "center",
  justifyContent: "flex-start",
  gap: 2,
  padding: space.sm,
  paddingVertical: space.md
} as const;
