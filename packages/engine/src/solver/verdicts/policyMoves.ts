import { legalMoves, type BettingState, type HandAction, type Move } from "../../betting";
import type { ClassWeights, PreflopPolicy } from "../../cards";

/** How `seat` really plays after the log's first actions, followed by `instead`. */
export type PolicyAt = (actionCount: number, seat: number, instead?: HandAction[]) => PreflopPolicy;

export interface PolicyMove {
  move: Move;
  /** How often each class makes it. */
  weights: ClassWeights;
}

/** A policy's fold, call, raise and shove as legal moves of the seat to act. Some may be the same move. */
export function policyMoves(state: BettingState, policy: PreflopPolicy): PolicyMove[] {
  const { canCheck, callTo, raiseType, minTo, maxTo } = legalMoves(state);
  const call: Move = canCheck ? { type: "check", to: 0 } : { type: "call", to: callTo };
  const raise = (to: number): Move =>
    raiseType === null ? call : { type: raiseType, to: Math.min(maxTo, Math.max(minTo, Math.round(to))) };
  return [
    { move: canCheck ? call : { type: "fold", to: 0 }, weights: policy.fold },
    { move: call, weights: policy.call },
    { move: raise(policy.raiseTo), weights: policy.raise },
    { move: raise(maxTo), weights: policy.shove }
  ];
}
