import { legalMoves, potOdds, type LegalMoves, type Move, type Street } from "../betting";
import { randomUnit, seededRandom, type Card, type RandomSource } from "../cards";
import { equityAgainstCombos } from "./comboRange";
import { runToEnd } from "../slices";
import { STRONG_DRAW_OUTS } from "./boardRead";
import { effectiveWager, hasPosition, rivalsOf, type Line, type Step } from "./line";
import { boardOn, rangeOfSeat } from "./plausibleRange";
import { scaleOdds } from "./ranges";
import { neatWager } from "./sizing";
import type { Traits } from "./styles";
import { lossWeight } from "./tableRead";

/** Enough for equity within about three points, which also blurs the edges of each decision as a person's are. */
const EQUITY_SAMPLES = 180;
const CHECK_TO_RAISER = 0.88;
const VALUE_BET_EQUITY: Record<Street, number> = { preflop: 0, flop: 0.62, turn: 0.66, river: 0.7 };
const VALUE_RAISE_EQUITY = 0.8;
/** A bet of this share of the effective stack becomes an all-in. */
const COMMITTED_SHARE = 0.55;

const CHECK: Move = { type: "check", to: 0 };

interface PostflopSpot {
  line: Line;
  legal: LegalMoves;
  traits: Traits;
  rivals: number[];
  equity: number;
  /** Equity as if against a single rival, so that one threshold serves any number. */
  strength: number;
  outs: number;
  isWet: boolean;
  inPosition: boolean;
  chance: (share: number) => boolean;
}

const lastStepOf = (steps: Step[], seat: number): Step | undefined =>
  steps.filter((step) => step.seat === seat).pop();

function wager({ line: { state }, legal, rivals }: PostflopSpot, wanted: number): Move {
  const isCommitted = wanted >= COMMITTED_SHARE * effectiveWager(state, rivals);
  return {
    type: legal.raiseType ?? "bet",
    to: isCommitted ? legal.maxTo : neatWager(wanted, state.bigBlind, legal)
  };
}

/** Value bets and bluffs share their sizes, so that the size gives nothing away. */
function potShareToBet({ line: { state }, isWet, chance }: PostflopSpot): number {
  if (state.street === "flop") return isWet ? (chance(0.5) ? 0.5 : 0.66) : 0.33;
  if (state.street === "turn") return isWet ? 0.66 : 0.5;
  return chance(0.5) ? 0.5 : 0.75;
}

function bluffChance({ line: { state, steps }, legal, rivals, strength, outs }: PostflopSpot): number {
  const hasLead = state.lastAggressor === legal.seat;
  const rivalsChecked = rivals.every((rival) => lastStepOf(steps, rival)?.type === "check");
  const crowding = 0.45 ** (rivals.length - 1);
  if (outs >= STRONG_DRAW_OUTS) return 0.6 * Math.sqrt(crowding);
  if (state.street === "river") return strength < 0.2 ? 0.35 * crowding : 0;
  const hasShowdownValue = strength > 0.45;
  if (state.street === "flop" && hasLead) return (hasShowdownValue ? 0.5 : 0.65) * crowding;
  if (hasShowdownValue) return 0.12 * crowding;
  return (hasLead || rivalsChecked ? 0.3 : 0.15) * (outs > 0 ? 1.5 : 1) * crowding;
}

function betOrCheck(spot: PostflopSpot): Move {
  const { line, traits, rivals, strength, chance } = spot;
  const { state } = line;

  const isValue = strength >= VALUE_BET_EQUITY[state.street] + traits.valueMargin;
  const valueChance = spot.inPosition && state.street === "river" ? 1 : 0.85;
  // A bluff cannot win a pot that an all-in player contests.
  const canBluff = rivals.every((rival) => state.stacks[rival] > 0);
  const betChance = isValue ? valueChance : canBluff ? scaleOdds(bluffChance(spot), traits.bluffFactor) : 0;
  return chance(betChance) ? wager(spot, state.pot * potShareToBet(spot)) : CHECK;
}

/** The share of its equity that a hand keeps when more bets may come: draws keep most, and weak pairs least. */
function equityKept({ line: { state }, legal, rivals, inPosition, outs, strength }: PostflopSpot): number {
  const chipsLeft = effectiveWager(state, rivals) - legal.callTo;
  if (state.street === "river" || chipsLeft <= 0 || outs >= STRONG_DRAW_OUTS || strength > 0.6) return 1;
  return 1 - (inPosition ? 0.2 : 0.3) * Math.min(1, chipsLeft / state.pot);
}

function answerBet(spot: PostflopSpot): Move {
  const { line, legal, traits, rivals, equity, strength, outs, chance } = spot;
  const { table, state } = line;
  const { pot, toCall } = potOdds(state);
  const raiseTo = state.currentBet + Math.max(2 * state.currentBet, 0.5 * (pot + toCall));
  if (legal.raiseType !== null) {
    const isShallow = effectiveWager(state, rivals) < 1.5 * pot && state.street !== "river";
    const raiseFrom = VALUE_RAISE_EQUITY + traits.valueMargin - (isShallow ? 0.17 : 0);
    if (strength >= raiseFrom && chance(state.street === "river" ? 1 : 0.7)) return wager(spot, raiseTo);
    const canFoldThemOut = state.raiseCount === 1 && effectiveWager(state, [state.lastAggressor]) >= raiseTo;
    const semiBluff = outs >= STRONG_DRAW_OUTS ? 0.3 : outs > 0 && state.street === "flop" ? 0.08 : 0;
    if (canFoldThemOut && chance(scaleOdds(semiBluff, traits.bluffFactor) / rivals.length)) {
      return wager(spot, raiseTo);
    }
  }
  const cost =
    toCall * lossWeight(table, legal.seat, state.lastAggressor, state.contributions[legal.seat] + toCall);
  const price = cost / (cost + pot);
  const needed = price + traits.callMargin * Math.min(1, 4 * price);
  return equity * equityKept(spot) >= needed ? { type: "call", to: legal.callTo } : { type: "fold", to: 0 };
}

/** Whether the last player to bet or raise is still to act on this street, and so can be checked to. */
function isRaiserToAct({ state, steps }: Line, rivals: number[]): boolean {
  const raiser = state.lastAggressor;
  return rivals.includes(raiser) && state.stacks[raiser] > 0 && lastStepOf(steps, raiser)?.type !== "check";
}

/** A move after the flop, from the hand's equity against what each rival's actions stand for. */
export function postflopMove(
  line: Line,
  cards: Card[],
  board: Card[],
  traits: Traits,
  random: RandomSource
): Move {
  const { state } = line;
  const legal = legalMoves(state);
  const rivals = rivalsOf(state, legal.seat);
  const chance = (share: number): boolean => randomUnit(random) < share;
  if (legal.canCheck && isRaiserToAct(line, rivals) && chance(CHECK_TO_RAISER)) return CHECK;

  const ranges = rivals.map((rival) => rangeOfSeat(line, rival, board, cards));
  // The caller's source may be a slow, cryptographic one, which an estimate does not need.
  const equity = runToEnd(equityAgainstCombos(cards, ranges, board, seededRandom(random()), EQUITY_SAMPLES));
  const { outs, isWet } = boardOn(line, board, state.street);
  const spot: PostflopSpot = {
    line,
    legal,
    traits,
    rivals,
    equity,
    strength: scaleOdds(equity, rivals.length),
    outs: outs(cards[0], cards[1]),
    isWet,
    inPosition: hasPosition(state, rivals),
    chance
  };
  return legal.canCheck ? betOrCheck(spot) : answerBet(spot);
}
