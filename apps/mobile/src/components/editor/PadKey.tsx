import type { ReactNode } from "react";
import type { ViewStyle } from "react-native";

import { AppText, Tappable, useSurfaces } from "@/components/kit";
import type { TappableProps } from "@/components/kit/Tappable";
import { controlHeight, space, usePalette, type Tone } from "@/theme";

interface PadKeyProps extends TappableProps {
  label?: string;
  /** A second, smaller line. */
  detail?: string;
  tone?: Tone;
  detailTone?: Tone;
  /** A flat key is something already entered, and stands back from the pad. */
  look?: "chosen" | "invalid" | "flat";
  children?: ReactNode;
}

/** A key small enough for seven to share a phone's width. */
export function PadKey({
  label,
  detail,
  tone,
  detailTone = "muted",
  look,
  children,
  style,
  ...rest
}: PadKeyProps) {
  const surfaces = useSurfaces();
  const flat = { borderColor: "transparent", backgroundColor: usePalette().gridCell };
  return (
    <Tappable
      {...rest}
      style={[surfaces.control, KEY, look && (look === "flat" ? flat : surfaces[look]), style]}
    >
      {children}
      {label !== undefined && (
        <AppText variant="small" bold centered tone={tone}>
          {label}
        </AppText>
      )}
      {detail !== undefined && (
        <AppText variant="tiny" centered tabular tone={detailTone}>
          {detail}
        </AppText>
      )}
    </Tappable>
  );
}

const KEY = {
  alignItems: "center",
  minHeight: controlHeight.least,
  paddingHorizontal: space.xs,
  paddingVertical: 2
} as const;

/** Lays a key for each seat in one row of up to five, or in two even rows. */
export function seatKeyShare(keyCount: number): ViewStyle {
  const perRow = keyCount <= 5 ? keyCount : Math.ceil(keyCount / 2);
  return { flexGrow: 1, flexBasis: `${100 / (perRow + 1) + 1}%` };
}
