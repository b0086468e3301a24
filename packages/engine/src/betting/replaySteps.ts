import { postForcedBets } from "./forcedBets";
import type { HandEvent, TableFrame } from "./frames";
import { handsBySeat, type HandLog } from "./handLog";
import { legalMoves, type ActionFault, type LegalMoves } from "./legality";
import { actionFault, learnStack, setupOf, toMove } from "./loggedActions";
import { decidePots, type PotResult } from "./potResults";
import { potsOf } from "./pots";
import { NEXT_STREET, openNextStreet, passTurn, placeMove, returnUncalled } from "./rounds";
import { readShowdown, UNSEEN_SHOWDOWN, type Showdown } from "./showdown";
import { NOBODY, type BettingState } from "./state";
import { BOARD_SIZES, type Street } from "./vocabulary";

/** What a hand needs before it can go on. */
export type HandNeed =
  | { kind: "action"; legal: LegalMoves }
  | { kind: "board"; street: Street }
  /** `outcomes` are the picks that the cards allow, ties included; `candidates` is every seat in them. */
  | { kind: "winner"; potIndex: number; candidates: number[]; outcomes: number[][] }
  | { kind: "illegal"; actionIndex: number; code: ActionFault }
  | { kind: "done" };

/** A replay under way. Each step adds its frames, and gives what the log lacks or null to go on. */
export interface Playback {
  log: HandLog;
  state: BettingState;
  frames: TableFrame[];
  record(event: HandEvent): void;
}

const lastFrameOf = ({ frames }: Playback): TableFrame => frames[frames.length - 1];

export function playPosts(playback: Playback): void {
  const { log, state, record } = playback;
  record({ kind: "start" });
  const lastBlind = postForcedBets(state, setupOf(log), (seat, blind, amount) => {
    if (amount > 0) record({ kind: "post", seat, blind, amount });
  });
  passTurn(state, lastBlind);
  if (state.toAct !== NOBODY) lastFrameOf(playback).toAct = state.toAct;
}

/** The fault of the log's next action, if there is one and it cannot be played. */
function illegalNext(playback: Playback): HandNeed | null {
  const actionIndex = lastFrameOf(playback).actionCount;
  const action = playback.log.actions[actionIndex];
  const code = action ? actionFault(playback.state, action) : null;
  return code && { kind: "illegal", actionIndex, code };
}

function playRound(playback: Playback): HandNeed | null {
  const { log, state, record } = playback;
  while (state.toAct !== NOBODY) {
    const actionIndex = lastFrameOf(playback).actionCount;
    const action = log.actions[actionIndex];
    if (action === undefined) return { kind: "action", legal: legalMoves(state) };
    const illegal = illegalNext(playback);
    if (illegal) return illegal;

    const { seat } = action;
    const move = toMove(state, action);
    const potBefore = state.pot;
    learnStack(state.stacks, state.wagers, action);
    placeMove(state, move);
    const [added, allIn] = [state.pot - potBefore, state.stacks[seat] === 0];
    record({ kind: "action", actionIndex, seat, type: move.type, amount: move.to, added, allIn });
  }
  const returned = returnUncalled(state);
  if (returned) record({ kind: "return", ...returned });
  return null;
}

function dealStreet(playback: Playback, street: Street): HandNeed | null {
  const { board } = playback.log;
  if (board.length < BOARD_SIZES[street]) return { kind: "board", street };
  playback.record({
    kind: "deal",
    street,
    cards: board.slice(lastFrameOf(playback).board.length, BOARD_SIZES[street])
  });
  return null;
}

export function playBetting(playback: Playback): HandNeed | null {
  const { state } = playback;
  for (;;) {
    const need = playRound(playback);
    if (need) return need;
    openNextStreet(state);
    if (state.toAct === NOBODY) return illegalNext(playback);
    const missingCards = dealStreet(playback, state.street);
    if (missingCards) return illegalNext(playback) ?? missingCards;
  }
}

/** Known hands turn up from the last aggressor of the final street, or else from the button's left. */
function showHands({ log, state, record }: Playback, showdown: Showdown | null): void {
  const hands = handsBySeat(log);
  const first = state.raiseCount > 0 ? state.lastAggressor : state.button + 1;
  for (let step = 0; step < state.seatCount; step++) {
    const seat = (first + step) % state.seatCount;
    const cards = hands[seat];
    if (cards && !state.folded[seat])
      record({ kind: "show", seat, cards, made: showdown?.madeBy(seat) ?? null });
  }
}

/**
 * With no betting left before the river, hands turn up first and the rest of the board follows. A log that
 * names the winner may stop short of the river.
 */
export function playRunOut(playback: Playback): HandNeed | null {
  const { log, state } = playback;
  if (state.liveCount < 2 || state.street === "river") return null;
  showHands(playback, null);
  for (let street = NEXT_STREET[state.street]; street !== null; street = NEXT_STREET[street]) {
    const missingCards = dealStreet(playback, street);
    if (missingCards) return log.pickedWinners[0]?.length ? null : missingCards;
  }
  return null;
}

const showdownOf = (log: HandLog, live: number[]): Showdown =>
  log.board.length < BOARD_SIZES.river ? UNSEEN_SHOWDOWN : readShowdown(log, live);

/** Awards the pots from the main pot on, as far as their winners are known. */
export function playAwards(playback: Playback): { next: HandNeed; pots: PotResult[] } {
  const { log, state, record } = playback;
  const openPots = potsOf(state);
  const showdown = state.liveCount > 1 ? showdownOf(log, openPots[0].seats) : null;
  if (showdown && state.street === "river") showHands(playback, showdown);

  const pots = decidePots(log, openPots, showdown);
  for (const [potIndex, { seats, outcomes, winners, amounts }] of pots.entries()) {
    if (winners.length === 0) {
      const candidates = seats.filter((seat) => outcomes.some((group) => group.includes(seat)));
      return { next: { kind: "winner", potIndex, candidates, outcomes }, pots };
    }
    const made = winners.map((seat) => showdown?.madeBy(seat)).find(Boolean) ?? null;
    record({ kind: "win", potIndex, potCount: pots.length, seats: winners, amounts, made });
  }
  return { next: { kind: "done" }, pots };
}
