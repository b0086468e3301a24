import type { TableFrame } from "@trainer/engine/betting";
import type { CardText } from "@trainer/engine/cards";

export interface OpenHands {
  seats: number[];
  hands: CardText[][];
  board: CardText[];
}

/**
 * The hands that contest the pot, if every one is face up. An equity worked out from a hidden hand would give
 * it away, and one that left out an unknown hand would be wrong.
 */
export function openHandsAt(frame: TableFrame, heroSeat: number, revealAll: boolean): OpenHands | null {
  const live = frame.seats.filter(({ folded }) => !folded);
  const hands = live.flatMap(({ seat, shown, cards }) =>
    cards && (revealAll || shown || seat === heroSeat) ? [cards] : []
  );
  if (frame.event.kind === "win" || live.length < 2 || hands.length < live.length) return null;
  return { seats: live.map(({ seat }) => seat), hands, board: frame.board };
}
