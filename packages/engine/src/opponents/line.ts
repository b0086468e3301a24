import {
  applyMove,
  startBetting,
  toMove,
  type BettingState,
  type HandAction,
  type Move,
  type Street
} from "../betting";
import type { TableRead } from "./tableRead";

/** An action, with what an onlooker notes about it. */
export interface Step extends Move {
  street: Street;
  seat: number;
  allIn: boolean;
  /** The pot, the wager to match and the street's bets and raises, all before the move. */
  pot: number;
  currentBet: number;
  raiseCount: number;
  /** Names the line up to and including this step. */
  key: string;
}

/** A hand's public betting up to some point. */
export interface Line {
  table: TableRead;
  actions: HandAction[];
  steps: Step[];
  state: BettingState;
  key: string;
}

export function followLine(table: TableRead, actions: HandAction[]): Line {
  const state = startBetting(table.setup);
  let key = "";
  const steps = actions.map((action): Step => {
    const { type, to } = toMove(state, action);
    const { street, pot, currentBet, raiseCount } = state;
    key += `${type}${to} `;
    applyMove(state, { type, to });
    const allIn = action.type === "allin";
    return { type, to, street, seat: action.seat, allIn, pot, currentBet, raiseCount, key };
  });
  return { table, actions, steps, state, key };
}

/** The other seats that have not folded. */
export function rivalsOf({ folded }: BettingState, seat: number): number[] {
  const rivals: number[] = [];
  for (let other = 0; other < folded.length; other++)
    if (other !== seat && !folded[other]) rivals.push(other);
  return rivals;
}

/** The largest wager on this street that the seat to act could make and one of `rivals` could match. */
export function effectiveWager({ toAct, stacks, wagers }: BettingState, rivals: number[]): number {
  let deepest = 0;
  for (const rival of rivals) deepest = Math.max(deepest, stacks[rival] + wagers[rival]);
  return Math.min(stacks[toAct] + wagers[toAct], deepest);
}

/** Whether the seat to act comes after all of `rivals` once there is a flop. */
export function hasPosition({ toAct, button, seatCount }: BettingState, rivals: number[]): boolean {
  const seatsToButton = (seat: number): number => (button - seat + seatCount) % seatCount;
  return rivals.every((rival) => seatsToButton(toAct) < seatsToButton(rival));
}
