import { CLASS_COUNT, className, RANKS, type ClassWeights } from "@trainer/engine/cards";
import { memo, useId } from "react";
import { View } from "react-native";
import Svg, { ClipPath, Defs, G, Path, Rect, Text } from "react-native-svg";

import { useTypeface } from "@/i18n";
import { usePalette, type Tone } from "@/theme";

const CELL = 26;
const GAP = 1;
const FACE = CELL - GAP;
const SIDE = RANKS.length * CELL - GAP;
const CLASSES = Array.from({ length: CLASS_COUNT }, (_, index) => index);

export interface RangeLayer {
  weights: ClassWeights;
  tone: Tone;
}

interface RangeGridProps {
  /** What the grid shows, for those who cannot see it. */
  label: string;
  /** Each fills its share of a cell, from the left and in this order. What remains is a fold. */
  layers: readonly RangeLayer[];
  /** A class to outline, such as the hero's hand. */
  marked?: number | null;
}

const leftOf = (index: number) => (index % RANKS.length) * CELL;
const topOf = (index: number) => Math.floor(index / RANKS.length) * CELL;
const shareOf = (layers: readonly RangeLayer[], index: number) =>
  layers.reduce((share, { weights }) => share + weights[index], 0);

/** One path for all the cells, each filled between two shares of its width. */
function cellsPath(from: (index: number) => number, to: (index: number) => number): string {
  return CLASSES.filter((index) => to(index) > from(index))
    .map((index) => {
      const [start, end] = [from(index), to(index)].map((share) => leftOf(index) + share * FACE);
      return `M${start} ${topOf(index)}H${end}v${FACE}H${start}Z`;
    })
    .join("");
}

const EVERY_CELL = cellsPath(
  () => 0,
  () => 1
);

/** The 169 starting hands on the usual square, as wide as its parent. */
export const RangeGrid = memo(function RangeGrid({ label, layers, marked }: RangeGridProps) {
  const palette = usePalette();
  const typeface = useTypeface();
  const clipId = useId().replace(/\W/g, "");
  const filled = (layerCount: number) => (index: number) => shareOf(layers.slice(0, layerCount), index);
  const played = filled(layers.length);
  const names = (classes: number[], fill: string, fontFamily: string) =>
    classes.map((index) => (
      <Text
        key={index}
        x={leftOf(index) + FACE / 2}
        y={topOf(index) + FACE / 2 + 3.4}
        textAnchor="middle"
        fontSize={9.5}
        {...{ fill, fontFamily }}
      >
        {className(index)}
      </Text>
    ));

  return (
    <View accessible role="img" aria-label={label} style={GRID_SQUARE}>
      <Svg width="100%" height="100%" viewBox={`-1 -1 ${SIDE + 2} ${SIDE + 2}`}>
        <Defs>
          <ClipPath id={clipId}>
            <Path d={cellsPath(filled(0), played)} />
          </ClipPath>
        </Defs>
        <Path d={EVERY_CELL} fill={palette.gridCell} />
        {names(
          CLASSES.filter((index) => played(index) < 1),
          palette.muted,
          typeface.regular
        )}
        {layers.map(({ tone }, layer) => (
          <Path key={layer} d={cellsPath(filled(layer), filled(layer + 1))} fill={palette[tone]} />
        ))}
        {/* A name changes colour where the fill ends, so that it reads on both grounds. */}
        <G clipPath={`url(#${clipId})`}>
          {names(
            CLASSES.filter((index) => played(index) > 0),
            palette.page,
            typeface.regular
          )}
        </G>
        {marked != null &&
          [palette.page, palette.text].map((stroke, ring) => (
            <Rect
              key={ring}
              x={leftOf(marked)}
              y={topOf(marked)}
              width={FACE}
              height={FACE}
              rx={2}
              fill="none"
              stroke={stroke}
              strokeWidth={4 - 2 * ring}
            />
          ))}
      </Svg>
    </View>
  );
});

export const GRID_SQUARE = { width: "100%", maxWidth: 480, aspectRatio: 1, alignSelf: "center" } as const;
