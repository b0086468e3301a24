import type { CardText } from "../cards";
import type { MadeHand } from "../evaluator";
import type { Position } from "./seats";
import type { Move, Street } from "./vocabulary";

export interface Pot {
  amount: number;
  /** Those who can win it, from the button's left. */
  seats: number[];
}

export type PostKind = "small" | "big" | "straddle" | "ante";

export interface SeatAction {
  type: Move["type"];
  /** The seat's total on the street; 0 for a fold or check. */
  amount: number;
  allIn: boolean;
}

export type HandEvent =
  | { kind: "start" }
  | { kind: "post"; seat: number; blind: PostKind; amount: number }
  | ({ kind: "action"; actionIndex: number; seat: number; added: number } & SeatAction)
  | { kind: "return"; seat: number; amount: number }
  | { kind: "deal"; street: Street; cards: CardText[] }
  | { kind: "show"; seat: number; cards: CardText[]; made: MadeHand | null }
  | {
      kind: "win";
      potIndex: number;
      potCount: number;
      seats: number[];
      amounts: number[];
      made: MadeHand | null;
    };

export interface SeatFrame {
  seat: number;
  position: Position;
  /** Behind; null while the stack is unknown. */
  chips: number | null;
  wager: number;
  folded: boolean;
  allIn: boolean;
  /** Whatever the log knows, face up or not. */
  cards: CardText[] | null;
  /** Face up to all. */
  shown: boolean;
  /** On this street; a fold stays for the rest of the hand. */
  lastAction: SeatAction | null;
  won: number;
}

/** The table just after one event. */
export interface TableFrame {
  event: HandEvent;
  /** How many of the log's actions have been played. */
  actionCount: number;
  street: Street;
  board: CardText[];
  /** Everything put in so far, this street's wagers included. It stays as it is while pots are awarded. */
  pot: number;
  /** What has been gathered in the middle, main pot first; wagers still in front of seats are not in it. */
  pots: Pot[];
  button: number;
  bigBlind: number;
  toAct: number | null;
  seats: SeatFrame[];
}
