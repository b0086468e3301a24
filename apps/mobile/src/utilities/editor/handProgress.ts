import { bettingAfter, groupsOf, NOBODY, type HandNeed, type HandReplay } from "@trainer/engine/betting";

import { playedPart } from "./checkDraft";
import type { Play } from "./handDraft";

/** True during an all-in's run-out too, when the pots are already final. */
export const isBettingOver = (play: Play, { next }: HandReplay): boolean =>
  next.kind !== "illegal" && bettingAfter(play, play.actions.length).toAct === NOBODY;

/** Opponents whose cards are known and, once the hand could be saved or shown down, all who played it. */
export function seatsThatMayShow(play: Play, replay: HandReplay): number[] {
  const { seats } = replay.frames[replay.frames.length - 1];
  const isOver = replay.resultChips !== null || isBettingOver(play, replay);
  const played = (seat: number): boolean =>
    play.actions.some((action) => action.seat === seat && action.type !== "fold") ||
    (!seats[seat].folded && isBettingOver(play, replay));
  return seats
    .map(({ seat }) => seat)
    .filter((seat) => seat !== play.heroSeat)
    .filter((seat) => (isOver && played(seat)) || play.opponentCards.some((held) => held.seat === seat));
}

/** An all-in waits for its next street, and no card of that street has been entered. */
export const mayForgetRunOut = (play: Play, replay: HandReplay): boolean =>
  replay.next.kind === "board" &&
  isBettingOver(play, replay) &&
  playedPart(play, replay).board.length === play.board.length;

export type WinnerNeed = Extract<HandNeed, { kind: "winner" }>;

/** The pot that the cards leave open. Without the rest of the board, anyone could have won the main pot. */
export function winnerToPick(play: Play, replay: HandReplay): WinnerNeed | null {
  if (replay.next.kind === "winner") return replay.next;
  if (!mayForgetRunOut(play, replay)) return null;
  const { seats } = replay.pots[0];
  return { kind: "winner", potIndex: 0, candidates: seats, outcomes: groupsOf(seats) };
}
