import { replayHand, type HandLog, type TableFrame } from "@trainer/engine/betting";
import { playOpponentMove, turnOf, type RunState, type RunTurn } from "@trainer/engine/tournament";
import { startTransition, useEffect, useMemo, useState } from "react";

import { secureRandom } from "@/services/secureRandom";
import { runInSlices } from "@/utilities/runInSlices";
import { latestMoveIndex, pauseAfter, playOpponentsOut, visibleLogOf } from "@/utilities/table/handFlow";

import { useSittingChange } from "./useSitting";

export interface HandPlayback {
  log: HandLog;
  /** Those shown so far; the last is on the table. */
  frames: TableFrame[];
  turn: RunTurn;
  /** Whether the table has caught up with the run. */
  isCaughtUp: boolean;
  skipToEnd: () => void;
}

/** Shows a hand event by event, and has the opponents move when the table has caught up. */
export function useHandPlayback(run: RunState, isFast: boolean, isPaused: boolean): HandPlayback {
  const change = useSittingChange();
  const { log, turn, all } = useMemo(() => {
    const log = visibleLogOf(run);
    return { log, turn: turnOf(run), all: replayHand(log).frames };
  }, [run]);

  const hand = run.handsPlayed;
  const [cursor, setCursor] = useState({ hand, index: 0 });
  const wanted = cursor.hand === hand ? cursor.index : 0;
  const isSkipping = wanted === Infinity;
  const index = run.hand ? Math.min(all.length - 1, Math.max(wanted, latestMoveIndex(all))) : 0;
  const isCaughtUp = !run.hand || index === all.length - 1;

  useEffect(() => {
    if (isPaused || (isCaughtUp && turn !== "opponent")) return;
    if (isSkipping)
      return runInSlices(playOpponentsOut(run, secureRandom), ({ hand }) =>
        change(run, (now) => ({ run: { ...now.run, hand } }))
      );
    const timer = setTimeout(
      () => {
        if (isCaughtUp) change(run, (now) => ({ run: playOpponentMove(now.run, secureRandom) }));
        else setCursor({ hand, index: index + 1 });
      },
      pauseAfter(all[index].event, isFast)
    );
    return () => clearTimeout(timer);
  }, [all, change, hand, index, isCaughtUp, isFast, isPaused, isSkipping, run, turn]);

  const frames = useMemo(() => all.slice(0, index + 1), [all, index]);
  return {
    log,
    frames,
    turn,
    isCaughtUp,
    skipToEnd: () => startTransition(() => setCursor({ hand, index: Infinity }))
  };
}
