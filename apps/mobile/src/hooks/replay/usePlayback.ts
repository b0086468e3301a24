import { useCallback, useEffect, useState } from "react";

import { decisionAt, type Timeline } from "@/utilities/replay/timeline";

const PAUSE_MS = { fold: 550, usual: 1200, decision: 2000 };

function pauseAt(timeline: Timeline, step: number): number {
  if (decisionAt(timeline, step)) return PAUSE_MS.decision;
  const { event } = timeline.steps[step];
  return event.kind === "action" && event.type === "fold" ? PAUSE_MS.fold : PAUSE_MS.usual;
}

export interface Playback {
  step: number;
  isAtEnd: boolean;
  isPlaying: boolean;
  /** Any move by hand stops the autoplay. */
  moveTo: (target: number | ((step: number) => number)) => void;
  togglePlay: () => void;
}

export function usePlayback(timeline: Timeline, firstStep: number): Playback {
  const [cursor, setCursor] = useState({ step: firstStep, isPlaying: false });
  const lastStep = timeline.steps.length - 1;
  // An edit may have shortened the hand under the cursor.
  const step = Math.min(cursor.step, lastStep);
  const { isPlaying } = cursor;

  useEffect(() => {
    if (!isPlaying) return;
    const advance = () => setCursor({ step: step + 1, isPlaying: step + 1 < lastStep });
    const timer = setTimeout(advance, pauseAt(timeline, step));
    return () => clearTimeout(timer);
  }, [isPlaying, step, lastStep, timeline]);

  const moveTo = useCallback<Playback["moveTo"]>(
    (target) =>
      setCursor((now) => {
        const wanted = typeof target === "number" ? target : target(Math.min(now.step, lastStep));
        return { step: Math.max(0, Math.min(wanted, lastStep)), isPlaying: false };
      }),
    [lastStep]
  );
  const togglePlay = useCallback(
    () => setCursor((now) => ({ step: now.step < lastStep ? now.step : 0, isPlaying: !now.isPlaying })),
    [lastStep]
  );

  return { step, isAtEnd: step === lastStep, isPlaying, moveTo, togglePlay };
}
