import { effectiveWager, legalMoves, rivalsOf, type LegalMoves, type Move } from "../betting";
import { randomUnit, seededRandom, type Card, type RandomSource } from "../cards";
import { runToEnd } from "../slices";
import type { BoardRead } from "./boardRead";
import { equityAgainstCombos } from "../equity";
import { hasPosition, type Line } from "./line";
import { boardOn, rangeOfSeat } from "./plausibleRange";
import { scaleOdds } from "./ranges";
import { neatWager } from "./sizing";
import type { Traits } from "./styles";

/** Enough for equity within about four points, which also blurs the edge of each decision as a person's is. */
const EQUITY_SAMPLES = 180;
/** A bet of this share of the effective stack becomes an all-in. */
const COMMITTED_SHARE = 0.55;

/** A decision after the flop, as the seat to act sizes it up. */
export interface PostflopSpot {
  line: Line;
  legal: LegalMoves;
  traits: Traits;
  cards: Card[];
  board: Card[];
  read: BoardRead;
  rivals: number[];
  /** Against the rivals' plausible ranges. */
  equity: number;
  /** Equity as if against a single rival, so that one threshold serves any number. */
  strength: number;
  outs: number;
  inPosition: boolean;
  chance: (share: number) => boolean;
}

export function sizeUpPostflop(
  line: Line,
  cards: Card[],
  board: Card[],
  traits: Traits,
  random: RandomSource
): PostflopSpot {
  const { state } = line;
  const rivals = rivalsOf(state, state.toAct);
  const ranges = rivals.map((rival) => rangeOfSeat(line, rival, board, cards));
  // The caller's source may be a slow, cryptographic one, which an estimate does not need.
  const equity = runToEnd(equityAgainstCombos(cards, ranges, board, seededRandom(random()), EQUITY_SAMPLES));
  const read = boardOn(line, board, state.street);
  return {
    line,
    legal: legalMoves(state),
    traits,
    cards,
    board,
    read,
    rivals,
    equity,
    strength: scaleOdds(equity, rivals.length),
    outs: read.outs(cards[0], cards[1]),
    inPosition: hasPosition(state, rivals),
    chance: (share) => randomUnit(random) < share
  };
}

/** A bet or raise to about `wanted`. Ask only where the seat may make one. */
export function wager({ line: { state }, legal, rivals }: PostflopSpot, wanted: number): Move {
  const isCommitted = wanted >= COMMITTED_SHARE * effectiveWager(state, rivals);
  return {
    type: legal.canCheck ? "bet" : "raise",
    to: isCommitted ? legal.maxTo : neatWager(wanted, state.bigBlind, legal)
  };
}
