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

interface Group {
  seats: number[];
  /** By board: the strengths that all of them could hold at once, weakest first; null where any is possible. */
  shared: (number[] | null)[];
}

/** Two players cannot hold the same card, so they share a flush only by playing the board. */
const isSharable = (strength: number, { boardStrength }: BoardReading): boolean =>
  strength === boardStrength || !FLUSHES.includes(categoryOf(strength));

function joinGroup({ seats, shared }: Group, seat: number, boards: BoardReading[]): Group {
  return {
    seats: [...seats, seat],
    shared: boards.map((board, index) => {
      const theirs = shared[index];
      const own = board.bySeat[seat];
      if (theirs?.length === 0) return theirs;
      const both = theirs && own ? theirs.filter((strength) => own.includes(strength)) : (theirs ?? own);
      return both && both.filter((strength) => isSharable(strength, board));
    })
  };
}

/** Whether the group could share one strength that beats the least that each loser could have. */
function couldWin({ shared }: Group, losers: number[], boards: BoardReading[]): boolean {
  return shared.some((strengths, index) => {
    if (strengths === null) return true;
    const best = strengths[strengths.length - 1];
    const { bySeat } = boards[index];
    return strengths.length > 0 && losers.every((seat) => best > (bySeat[seat]?.[0] ?? -Infinity));
  });
}

function outcomesAmong(boards: BoardReading[], seats: number[]): number[][] {
  // Only a group that can tie is grown further, which leaves few of the 511 groups of nine seats.
  const groups: Group[] = [];
  for (const seat of seats) {
    const grown = groups
      .map((group) => joinGroup(group, seat, boards))
      .filter((group) => couldWin(group, [], boards));
    groups.push({ seats: [seat], shared: boards.map(({ bySeat }) => bySeat[seat]) }, ...grown);
  }
  return groups
    .filter((group) =>
      couldWin(
        group,
        seats.filter((seat) => !group.seats.includes(seat)),
        boards
      )
    )
    .map((group) => group.seats);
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
