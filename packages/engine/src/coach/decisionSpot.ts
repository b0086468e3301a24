import {
  bettingAfter,
  effectiveWager,
  legalMoves,
  potOdds,
  rivalsOf,
  toHandAction,
  toMove,
  type BettingState,
  type HandLog,
  type LegalMoves,
  type Move,
  type PotOdds
} from "../betting";
import { readTable } from "../opponents";
import type { Play } from "./findings";

/** One of the hero's turns, and what the hero did with it. */
export interface DecisionSpot extends PotOdds {
  log: HandLog;
  actionIndex: number;
  /** Unknown stacks are replaced by their estimates. */
  state: BettingState;
  legal: LegalMoves;
  move: Move;
  rivals: number[];
  /** The largest wager that the hero can make and a rival can match. */
  reach: number;
}

export function spotAt(log: HandLog, actionIndex: number): DecisionSpot {
  const stacks = readTable(log).setup.stacks.map((chips, seat) => ({ seat, chips }));
  const state = bettingAfter({ ...log, stacks }, actionIndex);
  return {
    ...potOdds(state),
    log,
    actionIndex,
    state,
    legal: legalMoves(state),
    move: toMove(state, log.actions[actionIndex]),
    rivals: rivalsOf(state, log.heroSeat),
    reach: effectiveWager(state)
  };
}

function playOf({ state }: DecisionSpot, move: Move): Play {
  const { type, amount } = toHandAction(state, move);
  return { type, amount };
}

export const givingUp = ({ legal }: DecisionSpot): Play => ({
  type: legal.canCheck ? "check" : "fold",
  amount: 0
});

export const calling = (spot: DecisionSpot): Play =>
  spot.legal.canCheck ? givingUp(spot) : playOf(spot, { type: "call", to: spot.legal.callTo });

/** The legal bet or raise nearest to `wanted`, or a call where there is none. */
export function raising(spot: DecisionSpot, wanted: number): Play {
  const { raiseType, minTo, maxTo } = spot.legal;
  if (raiseType === null) return calling(spot);
  return playOf(spot, { type: raiseType, to: Math.min(maxTo, Math.max(minTo, Math.round(wanted))) });
}
