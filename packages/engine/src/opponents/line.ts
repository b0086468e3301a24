import {
  applyMove,
  effectiveWager,
  startBetting,
  toMove,
  type BettingState,
  type HandAction,
  type Move,
  type Street
} from "../betting";
import type { TableRead } from "./tableRead";

const OVERBET_SHOVE_POTS = 1.5;

/** An action, with what an onlooker notes about it. */
export interface Step extends Move {
  street: Street;
  seat: number;
  allIn: boolean;
  /** An all-in bet that puts far more than the pot at stake. */
  isOverbetShove: boolean;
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
    const allIn = action.type === "allin";
    const isOverbetShove = allIn && type === "bet" && effectiveWager(state) > OVERBET_SHOVE_POTS * pot;
    applyMove(state, { type, to });
    return { type, to, street, seat: action.seat, allIn, isOverbetShove, pot, currentBet, raiseCount, key };
  });
  return { table, actions, steps, state, key };
}

/** Whether the seat to act comes after all of `rivals` once there is a flop. */
export function hasPosition({ toAct, button, seatCount }: BettingState, rivals: number[]): boolean {
  const seatsToButton = (seat: number): number => (button - seat + seatCount) % seatCount;
  return rivals.every((rival) => seatsToButton(toAct) < seatsToButton(rival));
}
