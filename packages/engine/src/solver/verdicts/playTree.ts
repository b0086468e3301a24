import {
  bettingAfter,
  NOBODY,
  toHandAction,
  type BettingState,
  type HandAction,
  type Move
} from "../../betting";
import { liveSeats, showdownValues } from "../showdowns";
import { policyMoves, type PolicyAt, type PolicyMove } from "./policyMoves";
import type { PricedHand } from "./pricedHand";

/** A point in the rest of the preflop betting. What follows it is built when a deal first gets there. */
export type PlayNode = Decision | Ending;

export interface Decision {
  seat: number;
  /** Fold, call, raise and shove. */
  options: PolicyMove[];
  next: (PlayNode | undefined)[];
  grow: (option: number) => PlayNode;
}

/** Whoever is left goes to a showdown with no more betting. */
export interface Ending {
  seat: null;
  showdownSeats: number[];
  /** The hero sees a flop with betting still to come, which the model leaves out. */
  isUnfinished: boolean;
  prizeOf: (strengths: number[]) => number;
}

function endingOf(state: BettingState, { log, prizeOf }: PricedHand): Ending {
  const { heroSeat } = log;
  return {
    seat: null,
    showdownSeats: liveSeats(state),
    isUnfinished: state.toAct !== NOBODY && !state.folded[heroSeat] && state.stacks[heroSeat] > 0,
    prizeOf: showdownValues(state, prizeOf)
  };
}

/** How the hand goes on if the seat to act after `actionCount` actions makes this move. */
export function playTree(hand: PricedHand, policyAt: PolicyAt, actionCount: number, move: Move): PlayNode {
  const played = hand.log.actions.slice(0, actionCount);

  function nodeAfter(instead: HandAction[]): PlayNode {
    const actions = [...played, ...instead];
    const state = bettingAfter({ ...hand.log, actions }, actions.length);
    if (state.toAct === NOBODY || state.street !== "preflop") return endingOf(state, hand);
    const options = policyMoves(state, policyAt(actionCount, state.toAct, instead));
    const grow = (option: number): PlayNode =>
      nodeAfter([...instead, toHandAction(state, options[option].move)]);
    return { seat: state.toAct, options, next: [], grow };
  }

  return nodeAfter([toHandAction(bettingAfter(hand.log, actionCount), move)]);
}

/** The decisions met along the way when everyone folds. */
export function decisionsIfAllFold(node: PlayNode): Decision[] {
  return node.seat === null ? [] : [node, ...decisionsIfAllFold((node.next[0] ??= node.grow(0)))];
}
