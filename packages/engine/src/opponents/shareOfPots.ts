import { potsOnCalling, type BettingState } from "../betting";
import type { Sliced } from "../slices";

/** A seat's expected share of all that it could win by calling. A short all-in contests only its own pots. */
export function* shareOfPots(
  state: BettingState,
  seat: number,
  equityAmong: (seats: number[]) => Sliced<number>
): Sliced<number> {
  let won = 0;
  let total = 0;
  for (const { amount, seats } of potsOnCalling(state, seat)) {
    won += amount * (yield* equityAmong(seats));
    total += amount;
  }
  return won / total;
}
