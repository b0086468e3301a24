import type { CardText } from "../cards";
import { describeStrength, type MadeHand } from "../evaluator";
import { namedCards, type HandLog } from "./handLog";
import { possibleStrengths, type Strengths } from "./possibleHands";

export interface Showdown {
  /** Every group of these seats that could have had the best hand among them. */
  outcomesAmong(seats: number[]): number[][];
  /** Null where unknown cards or suits leave the name of the hand open. */
  madeBy(seat: number): MadeHand | null;
}

const groupsOf = (seats: number[]): number[][] =>
  seats.reduce<number[][]>(
    (groups, seat) => [...groups, [seat], ...groups.map((group) => [...group, seat])],
    []
  );

/** Whether the winners could share one strength that beats the least that each loser could have. */
function couldWinTogether(bySeat: Strengths[], winners: number[], losers: number[]): boolean {
  const toBeat = Math.max(...losers.map((seat) => bySeat[seat]?.[0] ?? -Infinity));
  const [first, ...rest] = winners.map((seat) => bySeat[seat]).filter((strengths) => strengths !== null);
  if (first === undefined) return true;
  return first.some((strength) => strength > toBeat && rest.every((other) => other.includes(strength)));
}

const nameOf = ({ category, ranks }: MadeHand): string => `${category} ${ranks}`;

/** What the cards say about the `live` seats of a hand whose board is complete. `hands` is by seat. */
export function readShowdown(log: HandLog, hands: (CardText[] | null)[], live: number[]): Showdown {
  const liveHands = live.map((seat) => hands[seat]);
  const boards = possibleStrengths(liveHands, log.board.slice(0, 5), namedCards(log)).map((strengths) =>
    hands.map((_, seat) => strengths[live.indexOf(seat)] ?? null)
  );

  return {
    outcomesAmong: (seats) =>
      groupsOf(seats).filter((winners) => {
        const losers = seats.filter((seat) => !winners.includes(seat));
        return boards.some((bySeat) => couldWinTogether(bySeat, winners, losers));
      }),
    madeBy: (seat) => {
      const strengths = new Set(boards.flatMap((bySeat) => bySeat[seat] ?? []));
      const [made, ...others] = [...strengths].map(describeStrength);
      return made && others.every((other) => nameOf(other) === nameOf(made)) ? made : null;
    }
  };
}
