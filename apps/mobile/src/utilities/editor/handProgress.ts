import { bettingAfter, NOBODY, type HandReplay } from "@trainer/engine/betting";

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
