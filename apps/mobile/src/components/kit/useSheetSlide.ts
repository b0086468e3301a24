import { useEffect } from "react";
import type { ViewStyle } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming, type AnimatedStyle } from "react-native-reanimated";

const RISE = 120;
const RISE_MS = 160;
const DISMISS_DRAG = 80;

interface SheetSlide {
  drag: PanGesture;
  slide: AnimatedStyle<ViewStyle>;
}

/** A sheet rises as it opens and follows a downward drag. Reanimated skips the motion where the device asks. */
export function useSheetSlide(onClose: () => void): SheetSlide {
  const drop = useSharedValue(RISE);
  useEffect(() => drop.set(withTiming(0, { duration: RISE_MS })), [drop]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(10)
    .onUpdate((event) => drop.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      drop.set(withTiming(0, { duration: RISE_MS }));
      if (event.translationY > DISMISS_DRAG) onClose();
    });
  const slide = useAnimatedStyle<ViewStyle>(() => ({ transform: [{ translateY: drop.get() }] }));
  return { drag, slide };
}
