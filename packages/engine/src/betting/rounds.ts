import { addWager, highestOfOthers, NOBODY, NOT_ACTED, type BettingState } from "./state";
import type { Move, Street } from "./vocabulary";

export const NEXT_STREET: Record<Street, Street | null> = {
  preflop: "flop",
  flop: "turn",
  turn: "river",
  river: null
};

/** Gives the turn to the next seat after `from` that has something to decide, or to nobody. */
export function passTurn(state: BettingState, from: number): void {
  const { seatCount, folded, stacks, wagers, activeCount } = state;
  state.toAct = NOBODY;
  if (state.liveCount < 2 || activeCount === 0) return;

  let seat = from;
  do seat = (seat + 1) % seatCount;
  while (folded[seat] || stacks[seat] === 0);

  if (state.actedAt[seat] === state.currentBet) return;
  if (activeCount === 1 && wagers[seat] >= highestOfOthers(wagers, seat)) return;
  state.toAct = seat;
}

/** Plays a move that is known to be legal, and passes the turn within the street. */
export function placeMove(state: BettingState, { type, to }: Move): void {
  const seat = state.toAct;
  if (type === "fold") {
    state.folded[seat] = true;
    state.liveCount--;
    state.activeCount--;
  } else if (type !== "check") {
    addWager(state, seat, to - state.wagers[seat]);
    const increment = to - state.currentBet;
    if (increment > 0) {
      if (increment > state.minRaise) state.minRaise = increment;
      state.currentBet = to;
      state.raiseCount++;
      state.lastAggressor = seat;
    }
  }
  state.actedAt[seat] = state.currentBet;
  passTurn(state, seat);
}

/** Gives back the part of the largest contribution that nobody matched. That can include an ante. */
export function returnUncalled(state: BettingState): { seat: number; amount: number } | null {
  const { contributions, wagers } = state;
  let seat = 0;
  for (let other = 1; other < state.seatCount; other++) {
    if (contributions[other] > contributions[seat]) seat = other;
  }
  const amount = contributions[seat] - highestOfOthers(contributions, seat);
  if (amount === 0) return null;

  if (state.stacks[seat] === 0) state.activeCount++;
  state.stacks[seat] += amount;
  contributions[seat] -= amount;
  wagers[seat] = Math.max(0, wagers[seat] - amount);
  state.pot -= amount;
  return { seat, amount };
}

/** Sweeps the wagers in, and opens the next street if two players can still bet on it. */
export function openNextStreet(state: BettingState): void {
  state.wagers.fill(0);
  const street = NEXT_STREET[state.street];
  if (street === null || state.activeCount < 2) return;

  state.street = street;
  state.actedAt.fill(NOT_ACTED);
  state.currentBet = 0;
  state.minRaise = state.bigBlind;
  state.raiseCount = 0;
  passTurn(state, state.button);
}
