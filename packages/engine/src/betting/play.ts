import { postForcedBets } from "./forcedBets";
import { moveFault } from "./legality";
import { openNextStreet, passTurn, placeMove, returnUncalled } from "./rounds";
import { emptyTable, NOBODY, type BettingState } from "./state";
import type { Move, TableSetup } from "./vocabulary";

function closeRound(state: BettingState): void {
  returnUncalled(state);
  openNextStreet(state);
}

/** A hand with its forced bets posted. Where they leave nothing to decide, betting is already over. */
export function startBetting(setup: TableSetup): BettingState {
  const state = emptyTable(setup);
  passTurn(state, postForcedBets(state, setup));
  if (state.toAct === NOBODY) closeRound(state);
  return state;
}

/** Plays a move for the seat to act, and goes on to the next street when it closes the round. */
export function applyMove(state: BettingState, move: Move): void {
  const fault = moveFault(state, move);
  if (fault !== null) throw new RangeError(`Illegal ${move.type} to ${move.to}: ${fault}`);
  placeMove(state, move);
  if (state.toAct === NOBODY) closeRound(state);
}
