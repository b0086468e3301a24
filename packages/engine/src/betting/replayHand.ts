import { frameRecorder } from "./frameRecorder";
import type { TableFrame } from "./frames";
import type { HandLog } from "./handLog";
import { setupOf } from "./loggedActions";
import { openPot, winningsOf, type PotResult } from "./potResults";
import { potsOf } from "./pots";
import { playAwards, playBetting, playPosts, playRunOut, type HandNeed, type Playback } from "./replaySteps";
import { bigBlindSeat } from "./seats";
import { emptyTable, type BettingState } from "./state";
import { STREETS } from "./vocabulary";

export interface HandReplay {
  /** Never empty. Until a winner is picked, more actions or board cards only add frames at the end. */
  frames: TableFrame[];
  next: HandNeed;
  /** For each street dealt, run-outs too, after any uncalled bet has gone back and before rake. */
  potByStreet: number[];
  /** Main pot first, wagers included. */
  pots: PotResult[];
  /** The hero's net. Known once the hero has folded, or every pot that the hero could win has a winner. */
  resultChips: number | null;
  /** By seat, once the hand is done; null for a stack that stayed unknown. */
  finalStacks: (number | null)[] | null;
}

function paidBy({ contributions, deadMoney, button, seatCount }: BettingState, seat: number): number {
  return contributions[seat] + (seat === bigBlindSeat(button, seatCount) ? deadMoney : 0);
}

/** Plays a log as far as it goes. Its setup must be free of `setupFaults`; all else may be missing or wrong. */
export function replayHand(log: HandLog): HandReplay {
  const state = emptyTable(setupOf(log));
  const frameOf = frameRecorder(log, state);
  const frames: TableFrame[] = [];
  const playback: Playback = { log, state, frames, record: (event) => frames.push(frameOf(event)) };

  playPosts(playback);
  const need = playBetting(playback) ?? playRunOut(playback);
  const { next, pots } = need ? { next: need, pots: potsOf(state).map(openPot) } : playAwards(playback);

  const potByStreet: number[] = [];
  for (const { street, pot } of frames) potByStreet[STREETS.indexOf(street)] = pot;

  const won = need && !state.folded[log.heroSeat] ? null : winningsOf(pots, log.heroSeat);
  const resultChips = won === null ? null : won - paidBy(state, log.heroSeat);
  const finalStacks = next.kind === "done" ? frames[frames.length - 1].seats.map(({ chips }) => chips) : null;
  return { frames, next, potByStreet, pots, resultChips, finalStacks };
}
