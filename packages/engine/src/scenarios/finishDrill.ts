import {
  applyMove,
  bettingAfter,
  BOARD_SIZES,
  NOBODY,
  toHandAction,
  type HandLog,
  type Move
} from "../betting";
import {
  classOf,
  deckWithout,
  parseCard,
  randomUnit,
  shuffleFront,
  type Card,
  type RandomSource
} from "../cards";
import { chooseMove, preflopPolicyAt, readTable } from "../opponents";
import { seenByHero } from "../tournament";

const MOST_REDEALS = 400;

/** Hole cards by seat and a board. A seat that has put chips in gets a hand with which it would have. */
function dealAround(log: HandLog, random: RandomSource): { holeCards: Card[][]; board: Card[] } {
  const heroCards = log.holeCards.map(parseCard);
  const deck = deckWithout(heroCards);
  const policyAt = preflopPolicyAt(log, () => "solid");

  const holeCards = log.stacks.map(({ seat }) => {
    if (seat === log.heroSeat) return heroCards;
    const index = log.actions.findIndex((action) => action.seat === seat && action.type !== "fold");
    const folds = index < 0 ? null : policyAt(index, seat).fold;
    for (let deals = 0; deals < MOST_REDEALS; deals++) {
      shuffleFront(random, deck, 2);
      if (folds === null || randomUnit(random) >= folds[classOf(deck[0], deck[1])]) break;
    }
    return deck.splice(0, 2);
  });
  shuffleFront(random, deck, BOARD_SIZES.river);
  return { holeCards, board: deck.slice(0, BOARD_SIZES.river) };
}

/** A whole hand that can be saved: the hero's move, and then solid play from every seat, the hero's too. */
export function finishDrill(log: HandLog, heroMove: Move, random: RandomSource): HandLog {
  const { holeCards, board } = dealAround(log, random);
  const table = readTable(log);
  const state = bettingAfter(log, log.actions.length);
  const actions = [...log.actions];
  for (let move = heroMove; ;) {
    actions.push(toHandAction(state, move));
    applyMove(state, move);
    if (state.toAct === NOBODY) break;
    const view = {
      table,
      actions,
      cards: holeCards[state.toAct],
      board: board.slice(0, BOARD_SIZES[state.street])
    };
    move = chooseMove(view, "solid", random);
  }
  return seenByHero({ opening: log, holeCards, board }, actions);
}
