import { legalMoves, type HandAction, type Move } from "../betting";
import { classOf, randomUnit, type Card, type RandomSource } from "../cards";
import { answerBet } from "./answerBet";
import { betOrCheck, CHECK, isRaiserToAct } from "./betOrCheck";
import { followLine, type Line } from "./line";
import { sizeUpPostflop } from "./postflopSpot";
import { policyOf } from "./preflopPolicy";
import { TRAITS, type PlayStyle } from "./styles";
import type { TableRead } from "./tableRead";

const CHECK_TO_RAISER = 0.88;

/** All that the seat to act can see. */
export interface SeatView {
  table: TableRead;
  actions: HandAction[];
  /** The seat's own two cards. */
  cards: Card[];
  /** Only as far as it is dealt. */
  board: Card[];
}

function preflopMove(line: Line, [first, second]: Card[], style: PlayStyle, random: RandomSource): Move {
  const { shove, raise, fold, raiseTo } = policyOf(line, style);
  const { canCheck, callTo, maxTo } = legalMoves(line.state);
  const hand = classOf(first, second);
  const draw = randomUnit(random);
  if (draw < shove[hand]) return { type: "raise", to: maxTo };
  if (draw < shove[hand] + raise[hand]) return { type: "raise", to: raiseTo };
  if (canCheck) return CHECK;
  return draw < 1 - fold[hand] ? { type: "call", to: callTo } : { type: "fold", to: 0 };
}

export function chooseMove(
  { table, actions, cards, board }: SeatView,
  style: PlayStyle,
  random: RandomSource
): Move {
  const line = followLine(table, actions);
  if (line.state.street === "preflop") return preflopMove(line, cards, style, random);
  const { canCheck } = legalMoves(line.state);
  if (canCheck && isRaiserToAct(line) && randomUnit(random) < CHECK_TO_RAISER) return CHECK;
  const spot = sizeUpPostflop(line, cards, board, TRAITS[style], random);
  return canCheck ? betOrCheck(spot) : answerBet(spot);
}
