import { memo } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { usePalette, type Tone } from "@/theme";

import { ICON_PATHS, type IconName } from "./iconPaths";

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Decoration only: the control or text beside it carries the name. */
export const Icon = memo(function Icon({ name, tone = "text", size = 22 }: IconProps) {
  const stroke = usePalette()[tone];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
        <Path
          d={ICON_PATHS[name]}
          stroke={stroke}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});
