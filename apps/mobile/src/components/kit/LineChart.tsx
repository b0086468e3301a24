import Svg, { Line, Polygon, Polyline } from "react-native-svg";

import { usePalette } from "@/theme";

import { AppText } from "./AppText";
import { Column, Row } from "./Flex";

const HEIGHT = 120;
const WIDTH = 300;
const INSET = 2;

interface LineChartProps {
  /** What the chart shows, for those who cannot see it. */
  label: string;
  values: readonly number[];
  formatValue: (value: number) => string;
}

/** A series against zero, with its highest and lowest figures beside it. */
export function LineChart({ label, values, formatValue }: LineChartProps) {
  const palette = usePalette();
  const top = values.reduce((most, value) => Math.max(most, value), 0);
  const bottom = values.reduce((least, value) => Math.min(least, value), 0);
  const yOf = (value: number) => INSET + ((top - value) / (top - bottom || 1)) * (HEIGHT - 2 * INSET);
  const points = values
    .map((value, index) => `${(index / Math.max(1, values.length - 1)) * WIDTH},${yOf(value)}`)
    .join(" ");
  const zero = yOf(0);

  return (
    <Row accessible role="img" aria-label={label} align="stretch">
      <Column justify="space-between" align="flex-end">
        {[top, bottom].map((value, index) => (
          <AppText key={index} variant="tiny" tone="muted" tabular>
            {formatValue(value)}
          </AppText>
        ))}
      </Column>
      <Column fill>
        <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
          <Polygon points={`0,${zero} ${points} ${WIDTH},${zero}`} fill={palette.accentWash} />
          <Line x1={0} x2={WIDTH} y1={zero} y2={zero} stroke={palette.border} />
          <Polyline
            points={points}
            fill="none"
            stroke={palette.accentText}
            strokeWidth={2}
            strokeLinejoin="round"
            vectorEffect="non-scaling-stroke"
          />
        </Svg>
      </Column>
    </Row>
  );
}
