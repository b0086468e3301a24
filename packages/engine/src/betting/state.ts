import type { Street, TableSetup } from "./vocabulary";

export const NOBODY = -1;
export const NOT_ACTED = -1;

/** A hand's chips and turn, changed in place so that millions of hands are cheap. Lists are by seat. */
export interface BettingState {
  readonly seatCount: number;
  readonly button: number;
  readonly bigBlind: number;
  /** Once betting is over, the last street that was bet on; a run-out does not move it. */
  street: Street;
  /** `NOBODY` once betting is over. */
  toAct: number;
  /** Chips behind. An unknown stack is Infinity until it goes all-in. */
  readonly stacks: number[];
  /** On this street. */
  readonly wagers: number[];
  /** In the whole hand, wagers included. A big-blind ante is in `deadMoney` instead. */
  readonly contributions: number[];
  readonly folded: boolean[];
  /** The `currentBet` that the seat left behind when it last acted on this street, or `NOT_ACTED`. */
  readonly actedAt: number[];
  deadMoney: number;
  /** Everything put in so far, wagers included. */
  pot: number;
  /** The wager that a call must match. */
  currentBet: number;
  /** The last full increment. */
  minRaise: number;
  /** Bets and raises on this street, blinds left out. */
  raiseCount: number;
  /** The last seat to bet or raise in the whole hand, or `NOBODY`. */
  lastAggressor: number;
  /** Seats that have not folded. More than one once betting is over means a showdown. */
  liveCount: number;
  /** Seats that have not folded and still have chips. */
  activeCount: number;
}

/** The table before anything is posted. */
export function emptyTable({ stacks, button, bigBlind, straddle = 0 }: TableSetup): BettingState {
  const seatCount = stacks.length;
  const openingBet = straddle > bigBlind ? straddle : bigBlind;
  return {
    seatCount,
    button,
    bigBlind,
    street: "preflop",
    toAct: NOBODY,
    stacks: stacks.slice(),
    wagers: new Array<number>(seatCount).fill(0),
    contributions: new Array<number>(seatCount).fill(0),
    folded: new Array<boolean>(seatCount).fill(false),
    actedAt: new Array<number>(seatCount).fill(NOT_ACTED),
    deadMoney: 0,
    pot: 0,
    currentBet: openingBet,
    minRaise: openingBet,
    raiseCount: 0,
    lastAggressor: NOBODY,
    liveCount: seatCount,
    activeCount: seatCount
  };
}

/** Moves chips from a stack to the pot, as many of `wanted` as the seat has, and says how many. */
export function takeChips(state: BettingState, seat: number, wanted: number): number {
  const stack = state.stacks[seat];
  const taken = wanted < stack ? wanted : stack;
  if (taken === stack && stack > 0) state.activeCount--;
  state.stacks[seat] = stack - taken;
  state.pot += taken;
  return taken;
}

export function addWager(state: BettingState, seat: number, wanted: number): number {
  const added = takeChips(state, seat, wanted);
  state.wagers[seat] += added;
  state.contributions[seat] += added;
  return added;
}

/** The largest of a by-seat list, one seat left out. */
export function highestOfOthers(amounts: number[], seat: number): number {
  let highest = 0;
  for (let other = 0; other < amounts.length; other++) {
    if (other !== seat && amounts[other] > highest) highest = amounts[other];
  }
  return highest;
}
