import type { RandomSource } from "@trainer/engine/cards";
import {
  finishHand,
  handToReview,
  recordReview,
  type HandReview,
  type RunState
} from "@trainer/engine/tournament";

import type { Sitting } from "./sitting";

/** Always stored together, so that each hand's review is counted exactly once. */
export type RunProgress = Pick<Sitting, "run" | "unreviewed">;

/** Finishes the hand in play without waiting for its review, which is owed if it is not ready. */
export function leaveHand(
  { run, unreviewed }: RunProgress,
  random: RandomSource,
  review?: HandReview
): RunProgress {
  return {
    run: finishHand(run, random, review),
    unreviewed: review ? unreviewed : [...unreviewed, handToReview(run)]
  };
}

/** Counts the review of the first hand that was owed one. */
export function settleReview(
  { run, unreviewed: [hand, ...others] }: RunProgress,
  review: HandReview
): RunProgress {
  return { run: recordReview(run, hand, review), unreviewed: others };
}

/** Whether no card has been dealt and no move made between the two. A review may have been counted. */
export const isSameMoment = (run: RunState, other: RunState): boolean =>
  run.chairs === other.chairs && run.hand === other.hand && run.state === other.state;
