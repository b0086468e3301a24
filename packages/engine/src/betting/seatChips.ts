import type { HandLog } from "./handLog";
import { bettingAfter } from "./loggedActions";
import { bigBlindSeat } from "./seats";

/** What is known of a seat's stack: all of it, or only that it covered what the seat put in. */
export interface SeatChips {
  chips: number;
  isKnown: boolean;
}

/** What each seat began with, as far as the setup or an all-in tells. */
export function seatChipsOf(log: HandLog): SeatChips[] {
  const hasUnknown = log.stacks.some(({ chips }) => chips === null);
  if (!hasUnknown) return log.stacks.map(({ chips }) => ({ chips: chips ?? 0, isKnown: true }));
  const { stacks, contributions, deadMoney, seatCount } = bettingAfter(log, log.actions.length);
  return stacks.map((behind, seat) => {
    const putIn = contributions[seat] + (seat === bigBlindSeat(log.button, seatCount) ? deadMoney : 0);
    return behind === Infinity ? { chips: putIn, isKnown: false } : { chips: putIn + behind, isKnown: true };
  });
}
