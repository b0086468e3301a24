import { BOARD_SIZES, type Street } from "../betting";
import type { Card } from "../cards";
import { comboRangeOf, type ComboRange } from "../equity";
import { readBoard, STRONG_DRAW_OUTS, type BoardRead } from "./boardRead";
import type { Line, Step } from "./line";
import { preflopRangeOf } from "./preflopPolicy";
import { remembered } from "./tableRead";

/** The standing from which a hand bets for value: about a good second pair on the flop and top pair later. */
const VALUE_STANDING = 0.81;
/** The standing from which a hand calls a half-pot bet. */
const CALL_STANDING = 0.55;
/** Bluffs for each value hand behind a pot-sized bet. Earlier streets have more, since bluffs can still improve. */
const BLUFF_RATIOS: Record<Street, number> = { preflop: 0, flop: 2.2, turn: 1.25, river: 0.6 };

export const boardOn = ({ table }: Line, board: Card[], street: Street): BoardRead => {
  const cards = board.slice(0, BOARD_SIZES[street]);
  return remembered(table.boards, cards.join(), () => readBoard(cards));
};

/** Keeps the value hands, and as many bluffs, draws first, as balance them at this size. */
function narrowByBet({ combos, weights }: ComboRange, step: Step, board: BoardRead): void {
  const size = Math.min(2, (step.to - step.currentBet) / (step.pot + step.currentBet));
  const valueFrom = 1 - (1 - VALUE_STANDING) / (0.7 + 0.6 * size) / (1 + step.raiseCount);
  let valueWeight = 0;
  let bluffWeight = 0;
  const bluffAppeal = combos.map(([first, second], index) => {
    const standing = board.standing(first, second);
    if (standing >= valueFrom) {
      valueWeight += weights[index];
      return 0;
    }
    const appeal = (standing < CALL_STANDING ? 1 : 0.6) + board.outs(first, second) / 4;
    bluffWeight += weights[index] * appeal;
    return appeal;
  });
  if (valueWeight === 0) return;
  // Bluffs are cheap early only while later bets can back them up.
  const bluffRatio =
    (BLUFF_RATIOS[step.isOverbetShove ? "river" : step.street] * (0.5 + 0.5 * Math.min(1, size))) /
    (1 + 2 * step.raiseCount);
  const bluffRate = (valueWeight * bluffRatio) / bluffWeight;
  bluffAppeal.forEach((appeal, index) => {
    if (appeal > 0) weights[index] *= Math.min(1, appeal * bluffRate);
  });
}

function narrowByCall({ combos, weights }: ComboRange, step: Step, board: BoardRead): void {
  const size = Math.min(1.5, step.to / Math.max(1, step.pot - step.to));
  const callFrom = CALL_STANDING + 0.15 * (size - 0.5) + 0.15 * (step.raiseCount - 1);
  combos.forEach(([first, second], index) => {
    if (board.standing(first, second) >= callFrom) return;
    weights[index] *= Math.min(1, 0.12 + board.outs(first, second) / STRONG_DRAW_OUTS);
  });
}

/** A check says least on the flop, where strong hands often check to the raiser. */
function narrowByCheck({ combos, weights }: ComboRange, step: Step, board: BoardRead): void {
  const slowPlayed = step.street === "flop" ? 0.65 : 0.45;
  combos.forEach(([first, second], index) => {
    if (board.standing(first, second) >= VALUE_STANDING) weights[index] *= slowPlayed;
  });
}

const NARROWERS = { bet: narrowByBet, raise: narrowByBet, call: narrowByCall, check: narrowByCheck };

/** What a seat may hold: its preflop range, less the cards in sight, reweighted by each action since. */
export function rangeOfSeat(line: Line, seat: number, board: Card[], ownCards: Card[]): ComboRange {
  const range = comboRangeOf(preflopRangeOf(line, seat), [...board, ...ownCards]);
  for (const step of line.steps) {
    if (step.seat !== seat || step.street === "preflop" || step.type === "fold") continue;
    NARROWERS[step.type](range, step, boardOn(line, board, step.street));
  }
  return range;
}
