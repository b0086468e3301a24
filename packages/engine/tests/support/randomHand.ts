import {
  ANTE_TYPES,
  applyMove,
  BOARD_SIZES,
  legalMoves,
  NOBODY,
  setupOf,
  startBetting,
  toHandAction,
  type BettingState,
  type HandLog,
  type Move
} from "../../src/betting";
import { cardText, drawCards, randomBelow, seededRandom, type RandomSource } from "../../src/cards";

const pickFrom = <Item>(random: RandomSource, items: readonly Item[]): Item =>
  items[randomBelow(random, items.length)];

/** Leans to checks and calls, so that many hands see a river, and to the edges of a raise's range. */
export function randomLegalMove(state: BettingState, random: RandomSource): Move {
  const { canFold, canCheck, callTo, raiseType, minTo, maxTo } = legalMoves(state);
  const roll = randomBelow(random, 100);
  if (roll < 30 && canFold) return { type: "fold", to: 0 };
  if (roll < 82 || raiseType === null)
    return canCheck ? { type: "check", to: 0 } : { type: "call", to: callTo };
  const modest = Math.min(maxTo, minTo + randomBelow(random, state.pot + 1));
  return { type: raiseType, to: pickFrom(random, [minTo, modest, modest, maxTo]) };
}

/**
 * A finished hand that `validateHand` accepts, the same for the same seed. Every stack and card is known.
 * Stacks run from under an ante to 120 big blinds. `given` fixes any part of the setup, or the tournament.
 */
export function randomHand(seed: number, given: Partial<HandLog> = {}): HandLog {
  const random = seededRandom(seed);
  const seatCount = given.stacks?.length ?? 2 + randomBelow(random, 8);
  const bigBlind = given.bigBlind ?? pickFrom(random, [2, 25, 100, 1000]);
  const anteType = given.anteType ?? pickFrom(random, ANTE_TYPES);
  const heroSeat = given.heroSeat ?? randomBelow(random, seatCount);
  const deck = drawCards(random, 2 * seatCount + 5).map(cardText);
  const hands = Array.from({ length: seatCount }, (_, seat) => ({ seat, cards: deck.splice(0, 2) }));
  const log: HandLog = {
    stacks: hands.map(({ seat }) => ({
      seat,
      chips: 1 + randomBelow(random, bigBlind * pickFrom(random, [3, 15, 40, 120, 120]))
    })),
    button: randomBelow(random, seatCount),
    heroSeat,
    smallBlind: Math.floor(bigBlind / 2),
    bigBlind,
    ante: { none: 0, each: Math.ceil(bigBlind / 8), bigBlind }[anteType],
    anteType,
    straddle: 0,
    rake: 0,
    holeCards: hands[heroSeat].cards,
    opponentCards: hands.filter(({ seat }) => seat !== heroSeat),
    board: [],
    actions: [],
    pickedWinners: [],
    tournament: null,
    ...given
  };

  const state = startBetting(setupOf(log));
  const actions = [];
  while (state.toAct !== NOBODY) {
    const move = randomLegalMove(state, random);
    actions.push(toHandAction(state, move));
    applyMove(state, move);
  }
  return { ...log, actions, board: deck.slice(0, BOARD_SIZES[state.liveCount > 1 ? "river" : state.street]) };
}
