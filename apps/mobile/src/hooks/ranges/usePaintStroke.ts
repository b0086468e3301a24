import { useState } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";

import { classesAlong, type Point } from "@/utilities/ranges/classesAlong";
import { createSignal } from "@/utilities/signal";

import { useSignal } from "../useSignal";

interface PaintStroke {
  gesture: PanGesture;
  /** The classes that the finger has crossed since it came down. */
  crossed: readonly number[];
}

/** A tap or a drag on a grid `side` wide. It takes the touch at once, so the page under it never scrolls. */
export function usePaintStroke(side: number, onPaint: (classes: readonly number[]) => void): PaintStroke {
  const [stroke] = useState(() => createSignal<readonly number[]>([]));

  function cross(from: Point, to: Point): void {
    const added = classesAlong(from, to, side).filter((handClass) => !stroke.get().includes(handClass));
    if (added.length > 0) stroke.set([...stroke.get(), ...added]);
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((point) => cross(point, point))
    .onChange(({ x, y, changeX, changeY }) => cross({ x: x - changeX, y: y - changeY }, { x, y }))
    .onFinalize(() => {
      if (stroke.get().length > 0) onPaint(stroke.get());
      stroke.set([]);
    });
  return { gesture, crossed: useSignal(stroke) };
}
