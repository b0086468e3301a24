import {
  bettingAfter,
  bigBlindSeat,
  legalMoves,
  NOBODY,
  refitHand,
  STREETS,
  toHandAction,
  tryAction,
  type HandAction,
  type Street
} from "@trainer/engine/betting";

import type { Play } from "./handDraft";

function splice(play: Play, index: number, count: number, added: HandAction[], origin: number | null): Play {
  const actions = [...play.actions];
  const origins = [...play.origins];
  actions.splice(index, count, ...added);
  origins.splice(index, count, ...added.map(() => origin));
  return refitHand(play, { ...play, actions, origins });
}

/**
 * Writes actions at `index`, or at the end. One by the same player on the same street corrects the action
 * that stands there and keeps its mark; any other goes in before it.
 */
export function enterActions(play: Play, index: number, entered: HandAction[]): Play {
  const standing = play.actions.at(index);
  const corrects =
    entered.length === 1 && standing?.seat === entered[0].seat && standing.street === entered[0].street;
  return corrects
    ? splice(play, index, 1, entered, play.origins[index])
    : splice(play, index, 0, entered, null);
}

export const removeActions = (play: Play, index: number, count: number): Play =>
  splice(play, index, count, [], null);

export function pickWinners(play: Play, potIndex: number, seats: number[]): Play {
  const earlier = Array.from({ length: potIndex }, (_, index) => play.pickedWinners[index] ?? []);
  return { ...play, pickedWinners: [...earlier, seats] };
}

export const hasPickedWinner = (play: Play): boolean => play.pickedWinners.some((seats) => seats.length > 0);
export const clearWinners = (play: Play): Play => ({ ...play, pickedWinners: [] });

/** Undo for a hand that was reopened, where there is no history to step back through. */
export const takeBackLast = (play: Play): Play =>
  hasPickedWinner(play) ? clearWinners(play) : removeActions(play, play.actions.length - 1, 1);

/**
 * How the street would end if nobody put in another chip: each player checks if that is free, or else folds.
 * "Folds to" a seat is the part of it before that seat's turn.
 */
export function passesToEndOfStreet(play: Play): HandAction[] {
  const state = bettingAfter(play, play.actions.length);
  const { street } = state;
  const passes: HandAction[] = [];
  while (state.toAct !== NOBODY && state.street === street) {
    const pass = toHandAction(state, { type: legalMoves(state).canCheck ? "check" : "fold", to: 0 });
    passes.push(pass);
    tryAction(state, pass);
  }
  return passes;
}

/** The seats that had not folded when a street began, in the order in which they act on it. */
export function seatsOnStreet({ stacks, button, actions }: Play, street: Street): number[] {
  const first = (street === "preflop" ? bigBlindSeat(button, stacks.length) : button) + 1;
  const foldedBefore = (seat: number): boolean =>
    actions.some(
      (action) =>
        action.seat === seat &&
        action.type === "fold" &&
        STREETS.indexOf(action.street) < STREETS.indexOf(street)
    );
  return stacks.map((_, turn) => (first + turn) % stacks.length).filter((seat) => !foldedBefore(seat));
}
