import { cardOf, RANKS, type Card } from "@trainer/engine/cards";

const BOARD_SIZE = 5;
const SUIT_COUNT = 4;
const SUIT_ORDERS = 24;

const ranksIn = (mask: number): number[] =>
  [...RANKS].map((_, rank) => rank).filter((rank) => mask & (1 << rank));

/** The boards that differ from this one only by a swap of suits, itself included. Equal masks are adjacent. */
function twinCount(masks: number[]): number {
  let twins = SUIT_ORDERS;
  for (let suit = 1, equalRun = 1; suit < SUIT_COUNT; suit++) {
    equalRun = masks[suit] === masks[suit - 1] ? equalRun + 1 : 1;
    twins /= equalRun;
  }
  return twins;
}

/** Visits one of each kind of five-card board, suits aside, with the number of boards that it stands for. */
export function forEachDistinctBoard(visit: (board: Card[], weight: number) => void): void {
  // Each suit holds a mask of ranks. Taking the masks in one fixed order picks one board of each kind.
  const holdings = Array.from({ length: 1 << RANKS.length }, (_, mask) => ranksIn(mask))
    .filter((ranks) => ranks.length <= BOARD_SIZE)
    .sort((first, second) => first.length - second.length);

  function fillSuit(chosen: number[], board: Card[]): void {
    const suit = chosen.length;
    if (suit === SUIT_COUNT) return visit(board, twinCount(chosen));
    const missing = BOARD_SIZE - board.length;
    const last = chosen.at(-1) ?? holdings.length - 1;
    for (let holding = 0; holding <= last && holdings[holding].length <= missing; holding++) {
      const ranks = holdings[holding];
      if (ranks.length * (SUIT_COUNT - suit) < missing) continue;
      fillSuit([...chosen, holding], [...board, ...ranks.map((rank) => cardOf(rank, suit))]);
    }
  }
  fillSuit([], []);
}
