import { NOBODY, type BettingState, type Move } from "../betting";
import type { RandomSource } from "../cards";
import { chooseMove, isWild, readTable, type TableRead } from "../opponents";
import { seatedPlayers } from "./field";
import { bettingOf, faceUpBoard, handOf, withMove } from "./handInPlay";
import type { Deal, RunState } from "./runState";

/** Saves solving a hand again at each turn. It is only a cache: a resumed hand reads its table afresh. */
const tableReads = new WeakMap<Deal, TableRead>();

export function tableReadOf(run: RunState): TableRead {
  const { deal } = handOf(run);
  let table = tableReads.get(deal);
  if (!table) {
    const wildSeats = seatedPlayers(run).flatMap(({ stats }, seat) => (stats && isWild(stats) ? [seat] : []));
    tableReads.set(deal, (table = readTable(deal.opening, wildSeats)));
  }
  return table;
}

function moveInStyle(run: RunState, betting: BettingState, random: RandomSource): Move {
  const { deal, actions } = handOf(run);
  const view = {
    table: tableReadOf(run),
    actions,
    cards: deal.holeCards[betting.toAct],
    board: faceUpBoard(deal.board, betting)
  };
  return chooseMove(view, seatedPlayers(run)[betting.toAct].style, random);
}

/** What the seat to act would do as an opponent. A simulation uses it to play the hero's seat too. */
export const botMove = (run: RunState, random: RandomSource): Move =>
  moveInStyle(run, bettingOf(run), random);

export function playOpponentMove(run: RunState, random: RandomSource): RunState {
  const betting = bettingOf(run);
  if (betting.toAct === NOBODY || betting.toAct === handOf(run).deal.opening.heroSeat) {
    throw new Error("It is no opponent's turn");
  }
  return withMove(run, betting, moveInStyle(run, betting, random));
}
