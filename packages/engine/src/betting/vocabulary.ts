export const STREETS = ["preflop", "flop", "turn", "river"] as const;
export type Street = (typeof STREETS)[number];

/** How many board cards are face up on each street. */
export const BOARD_SIZES: Record<Street, number> = { preflop: 0, flop: 3, turn: 4, river: 5 };

export const ANTE_TYPES = ["none", "each", "bigBlind"] as const;
export type AnteType = (typeof ANTE_TYPES)[number];

export const STAGES = ["LateReg", "Middle", "Bubble", "HandForHand", "ITM", "FinalTable", "HeadsUp"] as const;
export type Stage = (typeof STAGES)[number];

/** "allin" is any move that takes the seat's last chip, and so tells us an unknown stack. */
export const ACTION_TYPES = ["fold", "check", "call", "bet", "raise", "allin"] as const;
export type ActionType = (typeof ACTION_TYPES)[number];

export interface Move {
  type: Exclude<ActionType, "allin">;
  /** The seat's whole wager on this street after the move, antes left out; 0 for a fold or check. */
  to: number;
}

export interface TableSetup {
  /** Before posting, by seat. Seats count from 0, clockwise. */
  stacks: number[];
  button: number;
  smallBlind: number;
  bigBlind: number;
  ante: number;
  anteType: AnteType;
  /** A live third blind from the seat after the big blind; 0 or absent for none. */
  straddle?: number;
}

export const isAggressive = ({ type }: Move): boolean => type === "bet" || type === "raise";
