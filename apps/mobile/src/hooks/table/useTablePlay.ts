import type { Move } from "@trainer/engine/betting";
import {
  handToReview,
  playHeroMove,
  reviewHand,
  standingOf,
  type HandReview,
  type Standing
} from "@trainer/engine/tournament";
import { useDeferredValue, useMemo } from "react";
import { z } from "zod";

import { secureRandom } from "@/services/secureRandom";
import { leaveHand } from "@/utilities/table/runProgress";
import type { Sitting } from "@/utilities/table/sitting";

import { useAccount } from "../account/useAccount";
import { useUserValue } from "../records/useUserValue";
import { useSlicedWork } from "../useSlicedWork";
import { dealNext, useDealer, type Dealer } from "./useDealer";
import { useHandKeeper, type HandKeeper } from "./useHandKeeper";
import { useHandPlayback, type HandPlayback } from "./useHandPlayback";
import { useLateReviews } from "./useLateReviews";
import { useRiskReading, type TableRisk } from "./useRiskReading";
import { useRunEnding, type RunEnding } from "./useRunEnding";
import { useSittingChange } from "./useSitting";

export type TablePhase = "announcing" | "dealing" | "watching" | "deciding" | "over";

export interface TablePlay {
  sitting: Sitting;
  standing: Standing;
  phase: TablePhase;
  playback: HandPlayback;
  risk: TableRisk;
  /** Ready shortly after the betting is over. No tap waits for it. */
  review: HandReview | undefined;
  dealer: Dealer;
  keeper: HandKeeper;
  ending: RunEnding;
  isFast: boolean;
  toggleFast: () => void;
  acknowledgeStage: () => void;
  act: (move: Move) => void;
  saveHand: () => void;
  nextHand: () => void;
}

const fastPlaySchema = z.boolean();

function phaseOf({ turn, isCaughtUp }: HandPlayback, isNewStage: boolean): TablePhase {
  if (turn === "deal") return isNewStage ? "announcing" : "dealing";
  if (!isCaughtUp || turn === "opponent") return "watching";
  return turn === "hero" ? "deciding" : "over";
}

/** Plays a run in progress. Opponents and the dealer wait while it is paused. */
export function useTablePlay(sitting: Sitting, isPaused: boolean): TablePlay {
  const { run } = sitting;
  const change = useSittingChange();
  const { allows } = useAccount();
  const fastPlay = useUserValue("fastPlay", fastPlaySchema);
  const isFast = fastPlay.value === true;
  const standing = useMemo(() => standingOf(run), [run]);
  const playback = useHandPlayback(run, isFast, isPaused);
  const phase = phaseOf(playback, standing.stage !== sitting.announcedStage);
  const isBettingOver = playback.turn === "finishHand";
  const review = useSlicedWork(
    useMemo(() => (isBettingOver ? () => reviewHand(run) : null), [isBettingOver, run])
  );
  const keeper = useHandKeeper(sitting);
  const ending = useRunEnding();
  // Counting one makes a new run, which would start the review above again.
  const owed = isBettingOver ? undefined : sitting.unreviewed[0];
  // Deferred, so that the new hand is drawn in full before the work begins.
  useLateReviews(useDeferredValue(owed));
  // The meter is drawn after the paint, and worked out then too. A sheet, which pauses play, needs it at once.
  const paintedLog = useDeferredValue(playback.log);
  const risk = useRiskReading(isPaused ? playback.log : paintedLog);

  function saveHand() {
    const hand = handToReview(run);
    void keeper.save({ ...hand, verdicts: review?.verdicts ?? [] }, review ? undefined : hand);
  }

  function nextHand() {
    const next = leaveHand(sitting, secureRandom, review);
    if (next.run.state !== "Active") return void ending.end(sitting, next);
    // With nobody to ask and nothing to announce, the table goes straight to the new cards.
    const dealsAtOnce = allows("offlineTraining") && standingOf(next.run).stage === sitting.announcedStage;
    change(run, () => (dealsAtOnce ? { ...next, ...dealNext(next.run) } : next));
  }

  return {
    sitting,
    standing,
    phase,
    playback,
    risk,
    review,
    dealer: useDealer(sitting, phase === "dealing" && !isPaused),
    keeper,
    ending,
    isFast,
    toggleFast: () => void fastPlay.set(!isFast),
    acknowledgeStage: () => change(run, () => ({ announcedStage: standing.stage })),
    act: (move) => change(run, (now) => ({ run: playHeroMove(now.run, move) })),
    saveHand,
    nextHand
  };
}
