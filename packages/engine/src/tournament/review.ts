import type { HandLog } from "../betting";
import { preflopPolicyAt, type PlayStyle, type TableRead } from "../opponents";
import type { Sliced } from "../slices";
import { allInLuck, judgeAllIns, type AllInVerdict } from "../solver";
import { seatedPlayers } from "./field";
import { handLogOf } from "./handInPlay";
import { tableReadOf } from "./opponentTurn";
import type { HandReview, RunState } from "./runState";

/** All that a review needs, as plain JSON, so that it can be made after the run has moved on. */
export interface HandToReview {
  handNumber: number;
  log: HandLog;
  /** By seat. */
  styles: PlayStyle[];
}

export const handToReview = (run: RunState): HandToReview => ({
  handNumber: run.handsPlayed + 1,
  log: handLogOf(run),
  styles: seatedPlayers(run).map(({ style }) => style)
});

/** Judges against the styles that really sat at the table. `table` only saves solving the hand again. */
export const judgeAgainst = (styles: PlayStyle[], log: HandLog, table?: TableRead): Sliced<AllInVerdict[]> =>
  judgeAllIns(
    log,
    preflopPolicyAt(log, (seat) => styles[seat], table)
  );

/** Pass the result to `recordReview`, for a hand that was finished without one. */
export function* reviewLater({ log, styles }: HandToReview, table?: TableRead): Sliced<HandReview> {
  const verdicts = yield* judgeAgainst(styles, log, table);
  return { verdicts, luck: yield* allInLuck(log) };
}

/** Reviews a hand whose betting is over. Pass the result to `finishHand`. */
export function* reviewHand(run: RunState): Sliced<HandReview> {
  return yield* reviewLater(handToReview(run), tableReadOf(run));
}
