import { memo } from "react";
import Svg, { Circle } from "react-native-svg";

import { usePalette, type Tone } from "@/theme";

/** A poker chip seen from above. */
export const ChipMark = memo(function ChipMark({ size, tone }: { size: number; tone: Tone }) {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Circle cx={12} cy={12} r={12} fill={palette[tone]} />
      <Circle
        cx={12}
        cy={12}
        r={9.55}
        fill="none"
        stroke={palette.felt}
        strokeWidth={3.4}
        strokeDasharray="3.5 6.5"
      />
      <Circle cx={12} cy={12} r={5.2} fill="none" stroke={palette.felt} strokeWidth={1.2} />
    </Svg>
  );
});
