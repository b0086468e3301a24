import { categoryOf, describeStrength, type HandCategory, type MadeHand } from "../evaluator";
import type { HandLog } from "./handLog";
import { readBoards, type BoardReading } from "./possibleHands";

export interface Showdown {
  /** Every group of these seats that could have had the best hand among them. */
  outcomesAmong(seats: number[]): number[][];
  /** Null where unknown cards or suits leave the name of the hand open. */
  madeBy(seat: number): MadeHand | null;
}

const FLUSHES: HandCategory[] = ["flush", "straightFlush", "royalFlush"];

/** Whether the winners could share one strength that beats the least that each loser could have. */
function couldWinTogether(
  { boardStrength, bySeat }: BoardReading,
  winners: number[],
  losers: number[]
): boolean {
  const toBeat = Math.max(...losers.map((seat) => bySeat[seat]?.[0] ?? -Infinity));
  const [first, ...rest] = winners.map((seat) => bySeat[seat]).filter((strengths) => strengths !== null);
  if (first === undefined) return true;
  // Two players cannot hold the same card, so they share a flush only by playing the board.
  const isSharable = (strength: number): boolean =>
    strength === boardStrength || !FLUSHES.includes(categoryOf(strength));
  return first.some(
    (strength) =>
      strength > toBeat &&
      rest.every((other) => other.includes(strength)) &&
      (winners.length === 1 || isSharable(strength))
  );
}

function outcomesAmong(boards: BoardReading[], seats: number[]): number[][] {
  const isPossible = (winners: number[], losers: number[]): boolean =>
    boards.some((board) => couldWinTogether(board, winners, losers));
  // Only a group that can tie is grown further, which leaves few of the 511 groups of nine seats.
  const groups: number[][] = [];
  for (const seat of seats) {
    const grown = groups.map((group) => [...group, seat]).filter((group) => isPossible(group, []));
    groups.push([seat], ...grown);
  }
  return groups.filter((group) =>
    isPossible(
      group,
      seats.filter((seat) => !group.includes(seat))
    )
  );
}

const nameOf = ({ category, ranks }: MadeHand): string => `${category} ${ranks}`;

/** Every non-empty group of these seats. */
export const groupsOf = (seats: number[]): number[][] =>
  seats.reduce<number[][]>(
    (groups, seat) => [...groups, [seat], ...groups.map((group) => [...group, seat])],
    []
  );

/** For a run-out that the player has forgotten: their word decides, and no hand is named. */
export const UNSEEN_SHOWDOWN: Showdown = { outcomesAmong: groupsOf, madeBy: () => null };

/** What the cards say about the `live` seats of a hand whose board is complete. */
export function readShowdown(log: HandLog, live: number[]): Showdown {
  const boards = readBoards(log, live);
  return {
    outcomesAmong: (seats) => outcomesAmong(boards, seats),
    madeBy: (seat) => {
      const strengths = new Set(boards.flatMap(({ bySeat }) => bySeat[seat] ?? []));
      const [made, ...others] = [...strengths].map(describeStrength);
      return made && others.every((other) => nameOf(other) === nameOf(made)) ? made : null;
    }
  };
}
