import { effectiveWager, legalMoves, rivalsOf, type LegalMoves } from "../betting";
import type { ClassWeights } from "../cards";
import type { Line } from "./line";
import type { Traits } from "./styles";

/** A preflop decision, as the seat to act sizes it up. */
export interface PreflopSpot extends Line {
  seat: number;
  legal: LegalMoves;
  traits: Traits;
  /** Rivals still in the hand who have put chips in by choice. */
  entrants: number[];
  /** Rivals who have chips and have not had a turn. */
  behind: number[];
  /** The most that this hand can cost, in big blinds. */
  depth: number;
  /** What a rival's actions so far say about its cards. */
  rangeOf: (seat: number) => ClassWeights;
}

export function sizeUp(line: Line, traits: Traits, rangeOf: PreflopSpot["rangeOf"]): PreflopSpot {
  const { table, actions, steps, state, key } = line;
  const seat = state.toAct;
  const rivals = rivalsOf(state, seat);
  const hasActed = (rival: number): boolean => steps.some((step) => step.seat === rival);
  return {
    table,
    actions,
    steps,
    state,
    key,
    seat,
    legal: legalMoves(state),
    traits,
    entrants: rivals.filter(hasActed),
    behind: rivals.filter((rival) => !hasActed(rival) && state.stacks[rival] > 0),
    depth: effectiveWager(state, rivals) / state.bigBlind,
    rangeOf
  };
}
