import type { BettingState } from "./state";

/** The other seats that have not folded. */
export function rivalsOf({ folded }: BettingState, seat: number): number[] {
  const rivals: number[] = [];
  for (let other = 0; other < folded.length; other++)
    if (other !== seat && !folded[other]) rivals.push(other);
  return rivals;
}

/** The largest wager on this street that the seat to act could make and one of `rivals` could match. */
export function effectiveWager(state: BettingState, rivals = rivalsOf(state, state.toAct)): number {
  const { toAct, stacks, wagers } = state;
  let deepest = 0;
  for (const rival of rivals) deepest = Math.max(deepest, stacks[rival] + wagers[rival]);
  return Math.min(stacks[toAct] + wagers[toAct], deepest);
}
