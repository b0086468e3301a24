import { NOBODY, NOT_ACTED, type BettingState } from "./state";
import type { Move } from "./vocabulary";

export const ACTION_FAULTS = [
  "handOver",
  "outOfTurn",
  "checkFacingBet",
  "nothingToCall",
  "wrongAmount",
  "betOrRaiseMixedUp",
  "raiseClosed",
  "belowMinimum",
  "overStack"
] as const;
export type ActionFault = (typeof ACTION_FAULTS)[number];

export interface LegalMoves {
  seat: number;
  /** False only where a check is free. A fold is then pointless and not offered, though it would bind. */
  canFold: boolean;
  canCheck: boolean;
  /** The seat's whole wager after a call, and what that adds to it; the amount is 0 where it can check. */
  callTo: number;
  callAmount: number;
  /** Null where the seat may not bet or raise. */
  raiseType: "bet" | "raise" | null;
  /** Equal where the only raise is a short all-in. */
  minTo: number;
  /** The seat's all-in wager, whether or not it may raise; Infinity for an unknown stack. */
  maxTo: number;
}

/** What the seat to act may do. Ask only while betting is not over. */
export function legalMoves(state: BettingState): LegalMoves {
  const { toAct: seat, currentBet, minRaise } = state;
  const wager = state.wagers[seat];
  const maxTo = wager + state.stacks[seat];
  const callTo = currentBet < maxTo ? currentBet : maxTo;
  const actedAt = state.actedAt[seat];
  const isOpen = actedAt === NOT_ACTED || currentBet - actedAt >= minRaise;
  const mayRaise = isOpen && maxTo > currentBet && state.activeCount > 1;
  const fullRaiseTo = currentBet + minRaise;
  return {
    seat,
    canFold: callTo > wager,
    canCheck: callTo === wager,
    callTo,
    callAmount: callTo - wager,
    raiseType: mayRaise ? (currentBet === 0 ? "bet" : "raise") : null,
    minTo: fullRaiseTo < maxTo ? fullRaiseTo : maxTo,
    maxTo
  };
}

/** Why the seat to act may not make this move, or null if it may. */
export function moveFault(state: BettingState, { type, to }: Move): ActionFault | null {
  if (state.toAct === NOBODY) return "handOver";
  if (type === "fold") return null;
  const legal = legalMoves(state);
  if (type === "check") return legal.canCheck ? null : "checkFacingBet";
  if (type === "call") {
    if (legal.canCheck) return "nothingToCall";
    return to === legal.callTo ? null : "wrongAmount";
  }
  if (to > legal.maxTo) return "overStack";
  if (legal.raiseType === null) return "raiseClosed";
  if (type !== legal.raiseType) return "betOrRaiseMixedUp";
  if (to < legal.minTo) return "belowMinimum";
  return Number.isSafeInteger(to) ? null : "wrongAmount";
}
