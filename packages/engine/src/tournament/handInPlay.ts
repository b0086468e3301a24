import {
  bettingAfter,
  BOARD_SIZES,
  moveFault,
  NOBODY,
  rivalsOf,
  toHandAction,
  unplayedHand,
  type BettingState,
  type HandAction,
  type HandLog,
  type Move
} from "../betting";
import { cardText, drawCards, type Card, type RandomSource } from "../cards";
import { otherStacksOf, playersLeftIn, seatedPlayers, stageOfField } from "./field";
import { averageStackOf, blindsAt, payoutsOf, presetById } from "./presets";
import type { Deal, RunState } from "./runState";
import { nextButton, occupiedChairs } from "./seating";

type HandInPlay = NonNullable<RunState["hand"]>;

export function handOf(run: RunState): HandInPlay {
  if (run.hand === null) throw new Error("No hand is in play");
  return run.hand;
}

export function bettingOf(run: RunState): BettingState {
  const { deal, actions } = handOf(run);
  return bettingAfter({ ...deal.opening, actions }, actions.length);
}

/** What a run is waiting for, and so which step comes next. */
export type RunTurn = "deal" | "hero" | "opponent" | "finishHand" | "ended";

export function turnOf(run: RunState): RunTurn {
  if (run.state !== "Active") return "ended";
  if (run.hand === null) return "deal";
  const { toAct } = bettingOf(run);
  if (toAct === NOBODY) return "finishHand";
  return toAct === run.hand.deal.opening.heroSeat ? "hero" : "opponent";
}

export function dealHand(run: RunState, random: RandomSource): RunState {
  if (turnOf(run) !== "deal") throw new Error("This run is not waiting for a deal");
  const preset = presetById(run.presetId);
  const players = seatedPlayers(run);
  const chairs = occupiedChairs(run);
  const { button, bigBlindChair } = nextButton(chairs, run.lastBigBlindChair);
  const playersLeft = playersLeftIn(run);
  const opening: HandLog = {
    stacks: players.map(({ chips }, seat) => ({ seat, chips })),
    button,
    heroSeat: players.findIndex(({ id }) => id === run.heroId),
    ...blindsAt(preset, run.clock),
    anteType: "bigBlind",
    ...unplayedHand(),
    tournament: {
      stage: stageOfField(run),
      playersLeft,
      payouts: payoutsOf(preset),
      averageStack: averageStackOf(preset, playersLeft),
      otherStacks: otherStacksOf(run)
    }
  };
  const cards = drawCards(random, 2 * players.length + BOARD_SIZES.river);
  const holeCards = players.map(() => cards.splice(0, 2).sort((first, second) => second - first));
  const deal = { opening, chairs, holeCards, board: cards };
  return { ...run, lastBigBlindChair: bigBlindChair, hand: { deal, actions: [] } };
}

/** Plays a move for the seat to act in `betting`, which is the run's own. */
export function withMove(run: RunState, betting: BettingState, move: Move): RunState {
  const fault = moveFault(betting, move);
  if (fault !== null) throw new RangeError(`Illegal ${move.type} to ${move.to}: ${fault}`);
  const { deal, actions } = handOf(run);
  return { ...run, hand: { deal, actions: [...actions, toHandAction(betting, move)] } };
}

export function playHeroMove(run: RunState, move: Move): RunState {
  const betting = bettingOf(run);
  if (betting.toAct !== handOf(run).deal.opening.heroSeat) throw new Error("It is not the hero's turn");
  return withMove(run, betting, move);
}

const isShowdown = ({ toAct, liveCount }: BettingState): boolean => toAct === NOBODY && liveCount > 1;

export const faceUpBoard = (board: Card[], betting: BettingState): Card[] =>
  isShowdown(betting) ? board : board.slice(0, BOARD_SIZES[betting.street]);

/** A dealt hand as the hero sees it: the board so far, and opponents' cards only at a showdown. */
export function seenByHero(
  { opening, holeCards, board }: Omit<Deal, "chairs">,
  actions: HandAction[]
): HandLog {
  const betting = bettingAfter({ ...opening, actions }, actions.length);
  const shown = isShowdown(betting) ? rivalsOf(betting, opening.heroSeat) : [];
  return {
    ...opening,
    actions,
    holeCards: holeCards[opening.heroSeat].map(cardText),
    opponentCards: shown.map((seat) => ({ seat, cards: holeCards[seat].map(cardText) })),
    board: faceUpBoard(board, betting).map(cardText)
  };
}

export function handLogOf(run: RunState): HandLog {
  const { deal, actions } = handOf(run);
  return seenByHero(deal, actions);
}
