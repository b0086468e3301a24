import type { CardText } from "../cards";
import type { ActionType, AnteType, Stage, Street } from "./vocabulary";

/** Blinds, antes and the straddle follow from the setup and are not listed. */
export interface HandAction {
  street: Street;
  seat: number;
  type: ActionType;
  /** The seat's total on that street; 0 for a fold or check. */
  amount: number;
}

export interface TournamentContext {
  stage: Stage | null;
  playersLeft: number | null;
  /** First place first. */
  payouts: number[];
  averageStack: number | null;
  /** Everyone who is not at this table, when known. */
  otherStacks: number[] | null;
}

/** A hand as plain JSON, finished or not. Only players who were dealt in have a seat. */
export interface HandLog {
  /** Before posting, in seat order. An unknown stack is null, and is taken to cover the action. */
  stacks: { seat: number; chips: number | null }[];
  button: number;
  heroSeat: number;
  smallBlind: number;
  bigBlind: number;
  ante: number;
  anteType: AnteType;
  /** 0 for none. */
  straddle: number;
  rake: number;
  holeCards: CardText[];
  opponentCards: { seat: number; cards: CardText[] }[];
  board: CardText[];
  actions: HandAction[];
  /** By pot, main pot first: the winning seats where the cards leave it open, else []. */
  pickedWinners: number[][];
  tournament: TournamentContext | null;
}

/** The rest of a hand that has a table and blinds, but no straddle, rake, card or action yet. */
export const unplayedHand = (): Pick<
  HandLog,
  "straddle" | "rake" | "holeCards" | "opponentCards" | "board" | "actions" | "pickedWinners"
> => ({
  straddle: 0,
  rake: 0,
  holeCards: [],
  opponentCards: [],
  board: [],
  actions: [],
  pickedWinners: []
});

/** By seat: both hole cards, or null where they are not known. */
export function handsBySeat({ stacks, heroSeat, holeCards, opponentCards }: HandLog): (CardText[] | null)[] {
  return stacks.map((_, seat) => {
    const cards = seat === heroSeat ? holeCards : opponentCards.find((held) => held.seat === seat)?.cards;
    return cards?.length === 2 ? cards : null;
  });
}

/** Every card that the hand names. */
export function namedCards({ holeCards, board, opponentCards }: HandLog): CardText[] {
  return [...holeCards, ...board, ...opponentCards.flatMap(({ cards }) => cards)];
}
