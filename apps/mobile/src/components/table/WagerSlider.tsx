import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { AppText, IconButton, Row } from "@/components/kit";
import { useFormat } from "@/i18n";
import { controlHeight, corner, themedStyles } from "@/theme";
import { shareOfWager, stepWager, wagerAt, type WagerBounds } from "@/utilities/table/wagerScale";

const THUMB = 26;
const STEPS: Record<string, number> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1
};

interface WagerSliderProps {
  wager: number;
  bounds: WagerBounds;
  onChange: (wager: number) => void;
}

export function WagerSlider({ wager, bounds, onChange }: WagerSliderProps) {
  const { t } = useTranslation("table");
  const format = useFormat();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const step = (name: string) => name in STEPS && onChange(stepWager(wager, STEPS[name], bounds));
  const follow = ({ x }: { x: number }) => onChange(wagerAt((x - THUMB / 2) / (width - THUMB), bounds));
  const drag = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(follow).onUpdate(follow);
  const reach = `${100 * shareOfWager(wager, bounds)}%` as const;
  // In a browser, screen readers adjust a slider with the arrow keys.
  const keyboard = { tabIndex: 0 as const, onKeyDown: ({ key }: { key: string }) => step(key) };

  return (
    <Row gap="xs">
      <IconButton bordered icon="minus" label={t("act.less")} onPress={() => step("decrement")} />
      <GestureDetector gesture={drag}>
        <View
          accessible
          role="slider"
          aria-label={t("act.size")}
          aria-valuemin={bounds.minTo}
          aria-valuemax={bounds.maxTo}
          aria-valuenow={wager}
          aria-valuetext={format.chips(wager)}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
          {...keyboard}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.slider}
        >
          <View style={styles.track}>
            <View style={[styles.filled, { width: reach }]} />
            <View style={[styles.thumb, { left: reach }]} />
          </View>
        </View>
      </GestureDetector>
      <AppText variant="small" bold centered tabular style={styles.depth}>
        {format.bigBlinds(wager / bounds.bigBlind)}
      </AppText>
      <IconButton bordered icon="plus" label={t("act.more")} onPress={() => step("increment")} />
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  slider: { flex: 1, height: controlHeight.least, justifyContent: "center", paddingHorizontal: THUMB / 2 },
  depth: { minWidth: 62, flexShrink: 0 },
  track: { height: 6, justifyContent: "center", borderRadius: corner.round, backgroundColor: palette.border },
  filled: { height: 6, borderRadius: corner.round, backgroundColor: palette.accentText },
  thumb: {
    position: "absolute",
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderRadius: corner.round,
    borderWidth: 3,
    borderColor: palette.accentText,
    backgroundColor: palette.page
  }
}));
