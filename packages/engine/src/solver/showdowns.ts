import { settle, type BettingState } from "../betting";

export const liveSeats = ({ folded }: BettingState): number[] =>
  folded.flatMap((hasFolded, seat) => (hasFolded ? [] : [seat]));

/** The table once these seats have brought their contributions up to `stakes` and all others have folded. */
export function withStakesIn(state: BettingState, stakes: number[], seats: number[]): BettingState {
  const folded = stakes.map((_, seat) => !seats.includes(seat));
  const contributions = state.contributions.map((chips, seat) => (folded[seat] ? chips : stakes[seat]));
  const stacks = state.stacks.map((behind, seat) => behind + state.contributions[seat] - contributions[seat]);
  return { ...state, folded, contributions, stacks };
}

/** Values a showdown from the hands' strengths, by seat. Each order of finishing is settled and valued only once. */
export function showdownValues<Value>(
  state: BettingState,
  valueOf: (finalStacks: number[]) => Value
): (strengths: number[]) => Value {
  const seats = liveSeats(state);
  const valuesByOrder = new Map<number, Value>();
  return (strengths) => {
    let order = 0;
    for (let place = 0; place < seats.length; place++) {
      order *= seats.length;
      const strength = strengths[seats[place]];
      for (let rival = 0; rival < seats.length; rival++) if (strengths[seats[rival]] > strength) order++;
    }
    let value = valuesByOrder.get(order);
    if (value === undefined)
      valuesByOrder.set(order, (value = valueOf(settle(state, strengths).finalStacks)));
    return value;
  };
}
