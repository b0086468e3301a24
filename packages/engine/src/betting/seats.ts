export const MIN_SEATS = 2;
export const MAX_SEATS = 9;

export const POSITIONS = ["UTG", "UTG1", "UTG2", "LJ", "HJ", "CO", "BTN", "SB", "BB"] as const;
export type Position = (typeof POSITIONS)[number];

/** The order in which positions disappear as a table empties. Heads-up, the button is called SB. */
const DROPPED_FIRST: Position[] = ["UTG2", "UTG1", "LJ", "UTG", "HJ", "CO", "BTN"];

/** The positions of a table, in preflop order. */
export function positionsFor(seatCount: number): Position[] {
  const dropped = DROPPED_FIRST.slice(0, MAX_SEATS - seatCount);
  return POSITIONS.filter((position) => !dropped.includes(position));
}

export function smallBlindSeat(button: number, seatCount: number): number {
  return seatCount === 2 ? button : (button + 1) % seatCount;
}

export function bigBlindSeat(button: number, seatCount: number): number {
  return (smallBlindSeat(button, seatCount) + 1) % seatCount;
}

/** The seat's place in preflop order: 0 for the seat after the big blind. */
export function preflopIndexOf(seat: number, button: number, seatCount: number): number {
  return (seat - bigBlindSeat(button, seatCount) - 1 + seatCount) % seatCount;
}

export function positionOfSeat(seat: number, button: number, seatCount: number): Position {
  return positionsFor(seatCount)[preflopIndexOf(seat, button, seatCount)];
}

/** -1 where a table of this size has no such position. */
export function seatOfPosition(position: Position, button: number, seatCount: number): number {
  const index = positionsFor(seatCount).indexOf(position);
  return index < 0 ? -1 : (bigBlindSeat(button, seatCount) + 1 + index) % seatCount;
}
