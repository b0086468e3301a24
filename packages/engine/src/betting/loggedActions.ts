import type { HandAction, HandLog } from "./handLog";
import { moveFault, type ActionFault } from "./legality";
import { applyMove, startBetting } from "./play";
import { NOBODY, type BettingState } from "./state";
import type { Move, TableSetup } from "./vocabulary";

export function setupOf(log: HandLog): TableSetup {
  const { button, smallBlind, bigBlind, ante, anteType, straddle } = log;
  const stacks = log.stacks.map(({ chips }) => chips ?? Infinity);
  return { stacks, button, smallBlind, bigBlind, ante, anteType, straddle };
}

/** How the log writes a move of the seat to act. Ask before the move is applied. */
export function toHandAction(state: BettingState, { type, to }: Move): HandAction {
  const { street, toAct: seat } = state;
  if (type === "fold" || type === "check") return { street, seat, type, amount: 0 };
  const isAllIn = to === state.wagers[seat] + state.stacks[seat];
  return { street, seat, type: isAllIn ? "allin" : type, amount: to };
}

/** The move that an action stands for: an all-in is a call, a bet or a raise. */
export function toMove({ currentBet }: BettingState, { type, amount }: HandAction): Move {
  if (type === "fold" || type === "check") return { type, to: 0 };
  if (type !== "allin") return { type, to: amount };
  return { type: amount <= currentBet ? "call" : currentBet === 0 ? "bet" : "raise", to: amount };
}

/** An all-in tells us an unknown stack. Any other action leaves the stacks as they are. */
export function learnStack(stacks: number[], wagers: number[], { seat, type, amount }: HandAction): void {
  if (type === "allin" && stacks[seat] === Infinity) stacks[seat] = amount - wagers[seat];
}

/** Why this action cannot come next, or null if it can. */
export function actionFault(state: BettingState, action: HandAction): ActionFault | null {
  if (state.toAct === NOBODY) return "handOver";
  const { seat, street, type, amount } = action;
  if (seat !== state.toAct || street !== state.street) return "outOfTurn";
  if (type !== "allin") return moveFault(state, toMove(state, action));

  const stacks = state.stacks.slice();
  learnStack(stacks, state.wagers, action);
  const added = amount - state.wagers[seat];
  if (added > stacks[seat]) return "overStack";
  if (!Number.isSafeInteger(added) || added < 1 || added < stacks[seat]) return "wrongAmount";
  return moveFault({ ...state, stacks }, toMove(state, action));
}

/** Plays an action if it is legal. Otherwise it changes nothing and says why. */
export function tryAction(state: BettingState, action: HandAction): ActionFault | null {
  const fault = actionFault(state, action);
  if (fault !== null) return fault;
  learnStack(state.stacks, state.wagers, action);
  applyMove(state, toMove(state, action));
  return null;
}

/** The betting after the log's first actions, or before the first illegal one among them. */
export function bettingAfter(log: HandLog, actionCount: number): BettingState {
  const state = startBetting(setupOf(log));
  for (const action of log.actions.slice(0, actionCount)) {
    if (tryAction(state, action) !== null) break;
  }
  return state;
}
