import { potsOf, settle, type BettingState, type Pot } from "../../betting";
import { CLASS_COUNT } from "../../cards";
import { withStakesIn } from "../showdowns";
import type { RangeTally } from "./rangeTally";

/** A seat's value, or else the seats that contest the next pot and what follows from each one's winning it. */
type Showdown = number | { contenders: number[]; next: Showdown[] };

function showdownOf(state: BettingState, valueOf: (finalStacks: number[]) => number): Showdown {
  function after(winners: number[], pots: Pot[]): Showdown {
    const openPots = pots.filter(({ seats }) => !seats.some((seat) => winners.includes(seat)));
    if (openPots.length === 0) {
      const strengths = state.stacks.map((_, seat) =>
        winners.includes(seat) ? -winners.indexOf(seat) : -Infinity
      );
      return valueOf(settle(state, strengths).finalStacks);
    }
    const contenders = openPots[0].seats;
    return { contenders, next: contenders.map((winner) => after([...winners, winner], openPots)) };
  }
  return after([], potsOf(state));
}

/** Each contender takes a pot in proportion to its odds. */
function expectedValue(showdown: Showdown, odds: number[]): number {
  if (typeof showdown === "number") return showdown;
  const { contenders, next } = showdown;
  let value = 0;
  let totalOdds = 0;
  for (let index = 0; index < contenders.length; index++) {
    value += odds[contenders[index]] * expectedValue(next[index], odds);
    totalOdds += odds[contenders[index]];
  }
  return value / totalOdds;
}

export interface OvercallQuestion {
  posted: BettingState;
  stakes: number[];
  seat: number;
  rivals: { seat: number; range: RangeTally }[];
  /** What the seat is worth with these final stacks. */
  valueOf: (finalStacks: number[]) => number;
}

/** The classes worth a call behind a shove and its callers. Chances among three or more come from those of pairs. */
export function overcallRange({ posted, stakes, seat, rivals, valueOf }: OvercallQuestion): number[] {
  const rivalSeats = rivals.map((rival) => rival.seat);
  const ifFold = showdownOf(withStakesIn(posted, stakes, rivalSeats), valueOf);
  const ifCall = showdownOf(withStakesIn(posted, stakes, [...rivalSeats, seat]), valueOf);
  const odds = stakes.map(() => 1);
  const range: number[] = [];
  for (let handClass = 0; handClass < CLASS_COUNT; handClass++) {
    for (let index = 0; index < rivals.length; index++) {
      const { met, won } = rivals[index].range;
      odds[rivalSeats[index]] = met[handClass] / won[handClass] - 1;
    }
    range.push(expectedValue(ifCall, odds) > expectedValue(ifFold, odds) ? 1 : 0);
  }
  return range;
}
