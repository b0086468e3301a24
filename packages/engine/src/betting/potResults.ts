import type { Pot } from "./frames";
import type { HandLog } from "./handLog";
import { splitPot } from "./pots";
import type { Showdown } from "./showdown";

export interface PotResult extends Pot {
  /** Every group of seats that could have won it. One where the cards decide; none before the hand ends. */
  outcomes: number[][];
  /** From the button's left; empty while the pot is open. */
  winners: number[];
  /** What each winner takes, after rake. */
  amounts: number[];
}

export const isSameGroup = (seats: number[], others: number[]): boolean =>
  seats.length === others.length && seats.every((seat) => others.includes(seat));

export const openPot = (pot: Pot): PotResult => ({ ...pot, outcomes: [], winners: [], amounts: [] });

/** Decides each pot by the cards, or else by the log's pick. `showdown` is null where all but one folded. */
export function decidePots(log: HandLog, pots: Pot[], showdown: Showdown | null): PotResult[] {
  let rakeLeft = log.rake;
  let earlierWinners: number[] = [];
  return pots.map((pot, potIndex) => {
    // Whoever beat everyone for the pot before has beaten the fewer players in this one too.
    const stillIn = earlierWinners.filter((seat) => pot.seats.includes(seat));
    const outcomes = stillIn.length > 0 ? [stillIn] : (showdown?.outcomesAmong(pot.seats) ?? [pot.seats]);
    const picked = log.pickedWinners[potIndex] ?? [];
    const winners =
      outcomes.length === 1 ? outcomes[0] : (outcomes.find((group) => isSameGroup(group, picked)) ?? []);
    earlierWinners = winners;

    const rake = Math.min(rakeLeft, pot.amount);
    rakeLeft -= rake;
    return { ...pot, outcomes, winners, amounts: splitPot(pot.amount - rake, winners.length) };
  });
}

/** What the seat takes from these pots, or null while one that it could win is open. */
export function winningsOf(pots: PotResult[], seat: number): number | null {
  let total = 0;
  for (const { outcomes, winners, amounts } of pots) {
    if (winners.length === 0 && outcomes.some((group) => group.includes(seat))) return null;
    total += amounts[winners.indexOf(seat)] ?? 0;
  }
  return total;
}
