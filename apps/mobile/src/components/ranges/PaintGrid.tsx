import type { RangeCell } from "@trainer/shared/schemas";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { usePaintStroke } from "@/hooks/ranges/usePaintStroke";
import { useFormat } from "@/i18n";
import { painted, playedShare, weightsOf, type RangeCells } from "@/utilities/ranges/rangeCells";

import { ACTION_TONES } from "./actionTones";
import { GRID_SQUARE, RangeGrid } from "./RangeGrid";

export interface PaintProps {
  cells: RangeCells;
  brush: RangeCell;
  onPaint: (classes: readonly number[]) => void;
}

const DRAWN_ACTIONS = ["shove", "raise", "call"] as const;

export function PaintGrid({ cells, brush, onPaint }: PaintProps) {
  const { t } = useTranslation("ranges");
  const format = useFormat();
  const [side, setSide] = useState<number>(GRID_SQUARE.maxWidth);
  const { gesture, crossed } = usePaintStroke(side, onPaint);
  const layers = useMemo(() => {
    const shown = painted(cells, crossed, brush);
    return DRAWN_ACTIONS.map((action) => ({ weights: weightsOf(shown, action), tone: ACTION_TONES[action] }));
  }, [cells, crossed, brush]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="range-grid"
        collapsable={false}
        style={GRID_SQUARE}
        onLayout={({ nativeEvent }) => setSide(nativeEvent.layout.width)}
      >
        <RangeGrid
          label={t("editor.grid", { share: format.percent(playedShare(cells), 1) })}
          layers={layers}
        />
      </View>
    </GestureDetector>
  );
}
