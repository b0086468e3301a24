import type { HandAction, HandLog } from "./handLog";
import { legalMoves } from "./legality";
import { bettingAfter, toHandAction, toMove, tryAction } from "./loggedActions";
import { isSameGroup } from "./potResults";
import { replayHand } from "./replayHand";
import type { BettingState } from "./state";

const isSameAction = (action: HandAction, other: HandAction): boolean =>
  action.street === other.street &&
  action.seat === other.seat &&
  action.type === other.type &&
  action.amount === other.amount;

/** The log writes an all-in call and a shove alike; only the hand as it stood tells them apart. */
function allInCallsOf(log: HandLog): HandAction[] {
  const state = bettingAfter(log, 0);
  const calls: HandAction[] = [];
  for (const action of log.actions) {
    if (action.type === "allin" && toMove(state, action).type === "call") calls.push(action);
    if (tryAction(state, action) !== null) break;
  }
  return calls;
}

/** The same decision at today's amounts: a call matches the bet, a shove is the stack, a size is kept. */
function refitAction(state: BettingState, action: HandAction, wasAllInCall: boolean): HandAction {
  if (action.seat !== state.toAct || action.street !== state.street) return action;
  const { callTo, maxTo } = legalMoves(state);
  // An all-in is the only record of an unknown stack, so it stands unless it would turn a call into a raise.
  if (action.type === "allin" && maxTo === Infinity && !(wasAllInCall && action.amount > callTo))
    return action;
  if (action.type === "call" || wasAllInCall) return toHandAction(state, { type: "call", to: callTo });
  if (action.type === "allin") return { ...action, amount: maxTo };
  return toHandAction(state, toMove(state, action));
}

/**
 * Carries the later actions over an edit to the setup or to an early action. None is added, dropped or
 * moved, so marks by index stay with their actions. From the first that is still illegal they are left as
 * they were, for `replayHand` to point at. A picked winner that no longer fits is cleared.
 */
export function refitHand<Log extends HandLog>(before: HandLog, edited: Log): Log {
  const allInCalls = allInCallsOf(before);
  const state = bettingAfter(edited, 0);
  const actions = edited.actions.slice();
  for (const [index, action] of edited.actions.entries()) {
    const wasAllInCall = allInCalls.some((call) => isSameAction(call, action));
    const refitted = refitAction(state, action, wasAllInCall);
    if (tryAction(state, refitted) !== null) break;
    actions[index] = refitted;
  }

  const { pots } = replayHand({ ...edited, actions });
  const pickedWinners = edited.pickedWinners.map((picked, potIndex) =>
    pots[potIndex]?.outcomes.length > 1 && isSameGroup(pots[potIndex].winners, picked) ? picked : []
  );
  return { ...edited, actions, pickedWinners };
}
