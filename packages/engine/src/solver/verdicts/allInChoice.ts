import { effectiveWager, legalMoves, type BettingState, type Move } from "../../betting";
import { PUSH_FOLD_BB } from "../pushFold/spot";

/** A decision between folding and playing for stacks. */
export interface AllInChoice {
  kind: "call" | "shove";
  chose: "fold" | "allIn";
  /** The move that was made, or the one that the fold turned down. */
  allInMove: Move;
  /** The chips that the move can lose. */
  stake: number;
}

/** Whether the seat to act owes chips to an all-in bet or raise, or to one that covers it. */
export function facesAllIn(state: BettingState): boolean {
  const { callAmount, callTo, maxTo } = legalMoves(state);
  const isBetAllIn = state.stacks[state.lastAggressor] === 0;
  return state.raiseCount > 0 && callAmount > 0 && (isBetAllIn || callTo === maxTo);
}

/** The choice that the seat to act made with this move, or null if it was not one of folding or playing for stacks. */
export function allInChoiceOf(state: BettingState, move: Move, isFirstIn: boolean): AllInChoice | null {
  const { canFold, callTo, maxTo, raiseType } = legalMoves(state);
  const effectiveStack = effectiveWager(state);
  const isShortFirstIn = isFirstIn && canFold && effectiveStack <= PUSH_FOLD_BB * state.bigBlind;
  if (!isShortFirstIn && !facesAllIn(state)) return null;

  const kind = isShortFirstIn ? "shove" : "call";
  const usualMove: Move =
    kind === "shove" && raiseType !== null ? { type: raiseType, to: maxTo } : { type: "call", to: callTo };
  const chose = move.type === "fold" ? "fold" : "allIn";
  const allInMove = chose === "fold" ? usualMove : move;
  const isCallOfAllIn = kind === "call" && allInMove.type === "call";
  if (!isCallOfAllIn && allInMove.to < effectiveStack) return null;
  return { kind, chose, allInMove, stake: Math.min(allInMove.to, effectiveStack) };
}
