import { legalMoves, toHandAction, type BettingState, type HandAction } from "@trainer/engine/betting";

/** The action that a typed total stands for, legal or not. Only an all-in can tell us an unknown stack. */
export function actionOfSize(state: BettingState, amount: number, isAllIn: boolean): HandAction {
  if (isAllIn) return { street: state.street, seat: state.toAct, type: "allin", amount };
  return toHandAction(state, { type: legalMoves(state).raiseType ?? "raise", to: amount });
}

/**
 * The least raise that puts everyone else all-in, where their stacks are known. It records a shove by
 * a bigger stack without inventing that stack's size.
 */
export function coveringSize(state: BettingState): number | null {
  const { raiseType, minTo, maxTo } = legalMoves(state);
  const others = state.stacks.map((behind, seat) =>
    seat === state.toAct || state.folded[seat] ? 0 : behind + state.wagers[seat]
  );
  const size = Math.max(minTo, ...others);
  return raiseType !== null && size < maxTo ? size : null;
}
