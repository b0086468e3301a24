import { applyMove, bettingAfter, legalMoves, NOBODY, settle, toHandAction } from "../../src/betting";
import type { BettingState, HandAction, HandLog, Move } from "../../src/betting";
import { classOf, deckWithout, parseCard, randomUnit, seededRandom, shuffleFront } from "../../src/cards";
import type { PreflopPolicy } from "../../src/cards";
import { evaluate7 } from "../../src/evaluator";
import { tableEquities } from "../../src/icm";
import type { PolicyAt } from "../../src/solver";

function sampleMove(state: BettingState, policy: PreflopPolicy, handClass: number, roll: number): Move {
  const { canCheck, callTo, raiseType, maxTo } = legalMoves(state);
  const call: Move = canCheck ? { type: "check", to: 0 } : { type: "call", to: callTo };
  if ((roll -= policy.fold[handClass]) < 0) return canCheck ? call : { type: "fold", to: 0 };
  if ((roll -= policy.call[handClass]) < 0 || raiseType === null) return call;
  return { type: raiseType, to: roll < policy.raise[handClass] ? policy.raiseTo : maxTo };
}

/**
 * The hero's prize equity after `move`, the slow way: shuffle, keep only the decks with which the opponents do what
 * the log says, bet the hand out, show it down and run ICM over the whole field.
 */
export function playOut(log: HandLog, policyAt: PolicyAt, actionIndex: number, move: Move, deals: number) {
  const random = seededRandom(7);
  const heroCards = log.holeCards.map(parseCard);
  const deck = deckWithout(heroCards);
  const { otherStacks, payouts } = log.tournament!;
  const startStacks = [...log.stacks.map(({ chips }) => chips!), ...otherStacks!];
  const cardsOf = (seat: number) =>
    seat === log.heroSeat ? heroCards : deck.slice(5 + 2 * seat, 7 + 2 * seat);
  const policies = new Map<string, PreflopPolicy>();
  const prizes = new Map<string, number>();

  function moveOf(state: BettingState, actionCount: number, instead: HandAction[]): Move {
    const key = `${actionCount} ${instead.map(({ amount }) => amount)}`;
    if (!policies.has(key)) policies.set(key, policyAt(actionCount, state.toAct, instead));
    const [first, second] = cardsOf(state.toAct);
    return sampleMove(state, policies.get(key)!, classOf(first, second), randomUnit(random));
  }

  const earlier = log.actions
    .slice(0, actionIndex)
    .map((action, index) => ({ action, state: bettingAfter(log, index) }));
  const fitsLog = () =>
    earlier.every(
      ({ action, state }, index) =>
        action.seat === log.heroSeat || toHandAction(state, moveOf(state, index, [])).type === action.type
    );

  function prizeOfDeal(): number {
    const state = bettingAfter(log, actionIndex);
    const instead: HandAction[] = [];
    for (let next = move; ;) {
      instead.push(toHandAction(state, next));
      applyMove(state, next);
      if (state.toAct === NOBODY) break;
      next = state.street === "preflop" ? moveOf(state, actionIndex, instead) : { type: "check", to: 0 };
    }
    const strengths = log.stacks.map(({ seat }) => evaluate7([...cardsOf(seat), ...deck.slice(0, 5)]));
    const { finalStacks } = settle(state, strengths);
    const key = finalStacks.join();
    if (!prizes.has(key))
      prizes.set(
        key,
        tableEquities([], payouts)([...finalStacks, ...otherStacks!], startStacks)[log.heroSeat]
      );
    return prizes.get(key)!;
  }

  let sum = 0;
  let squares = 0;
  for (let deal = 0; deal < deals; deal++) {
    do shuffleFront(random, deck, 5 + 2 * log.stacks.length);
    while (!fitsLog());
    const prize = prizeOfDeal();
    sum += prize;
    squares += prize * prize;
  }
  return { value: sum / deals, error: Math.sqrt(Math.max(0, squares - (sum * sum) / deals)) / deals };
}
