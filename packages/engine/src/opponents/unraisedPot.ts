import { comboCount, rangeShare, type ClassWeights, type PreflopPolicy } from "../cards";
import { CLASSES_BY_SHOVE_VALUE, PUSH_FOLD_BB } from "../solver";
import { hasPosition } from "./line";
import type { PreflopSpot } from "./preflopSpot";
import {
  ALL_HANDS,
  bestOpeners,
  bestShoves,
  NO_HANDS,
  policyFrom,
  rangeFrom,
  resizeRange,
  scaleOdds
} from "./ranges";
import { neatWager } from "./sizing";
import { lossWeight } from "./tableRead";

const SHOVE_OVER_LIMPERS_BB = 20;
/** Below this depth an open is a minimum raise, and speculative hands lose their worth. */
const SHALLOW_BB = 25;

/** The share of hands opened, by how many players are yet to act: 0 for the big blind, 8 for under the gun. */
const OPEN_SHARES = [0.35, 0.5, 0.47, 0.33, 0.26, 0.22, 0.19, 0.165, 0.15];
const SHALLOW_OPEN_FACTOR = 0.88;
const NO_ANTE_OPEN_FACTOR = 0.8;
const HEADS_UP_OPEN_FACTOR = 1.6;
const OVER_LIMPERS_FACTOR = 0.55;
const SHOVE_FACTOR_PER_LIMPER = 0.75;
/** The most that a short stack shoves over limpers, or completes the small blind with. */
const LIMPED_POT_SHARE = 0.5;
/** The small blind, at half price, plays this much more widely by limping. */
const COMPLETE_FACTOR = 3;
const OFFSUIT_COMBOS = 12;

/**
 * Above 1 where this seat can lean on the players behind, and below 1 where it has more to lose than they do.
 * The two who matter most stand for them all: the big blind, and the biggest stack.
 */
function leverage({ table, state, seat, behind }: PreflopSpot): number {
  if (behind.length === 0) return 1;
  const largest = (sizeOf: number[]): number =>
    behind.reduce((best, rival) => (sizeOf[rival] > sizeOf[best] ? rival : best));
  const edgeOver = (rival: number): number =>
    lossWeight(table, rival, seat, Infinity) / lossWeight(table, seat, rival, Infinity);
  const edge = Math.sqrt(edgeOver(largest(state.wagers)) * edgeOver(largest(state.stacks)));
  return Math.min(3, Math.max(0.45, edge));
}

function openingShare(spot: PreflopSpot): number {
  const { table, state, behind, depth, traits } = spot;
  let factor = traits.openFactor * leverage(spot);
  if (depth < SHALLOW_BB) factor *= SHALLOW_OPEN_FACTOR;
  if (table.setup.anteType === "none") factor *= NO_ANTE_OPEN_FACTOR;
  if (state.seatCount === 2 && behind.length > 0) factor *= HEADS_UP_OPEN_FACTOR;
  return scaleOdds(OPEN_SHARES[behind.length], factor);
}

function shoveOrFold(spot: PreflopSpot): ClassWeights {
  const { table, seat, entrants, behind, traits } = spot;
  if (entrants.length === 0 && !table.setup.straddle) {
    return resizeRange(
      table.pushFold.shoveRange(table.order[seat]),
      traits.shoveFactor,
      CLASSES_BY_SHOVE_VALUE
    );
  }
  const firstIn =
    behind.length > 0 ? rangeShare(table.pushFold.shoveRange(table.order[seat])) : OPEN_SHARES[0];
  const share = scaleOdds(
    Math.min(firstIn, LIMPED_POT_SHARE),
    traits.shoveFactor * SHOVE_FACTOR_PER_LIMPER ** entrants.length
  );
  return bestShoves(share);
}

/** Only pairs and suited hands are worth a limp behind another. */
const speculative = (range: ClassWeights): ClassWeights =>
  rangeFrom((index) => (comboCount(index) < OFFSUIT_COMBOS ? range[index] : 0));

function raiseSize({ state, legal, entrants, behind, depth, traits }: PreflopSpot): number {
  const inPosition = hasPosition(state, [...entrants, ...behind]);
  const open = depth < SHALLOW_BB ? 2 : traits.openSize;
  const isBlind = state.wagers[legal.seat] > 0 && !inPosition;
  const blinds = open + (isBlind ? 0.8 : 0) + (entrants.length > 0 ? entrants.length + 0.3 : 0);
  return neatWager(blinds * state.currentBet, state.bigBlind, legal);
}

/** Play when nobody has raised: first in, or behind limpers. */
export function unraisedPolicy(spot: PreflopSpot): PreflopPolicy {
  const { state, seat, legal, entrants, depth, traits } = spot;
  const isLimped = entrants.length > 0;
  const isInBlind = state.wagers[seat] > 0;
  if (depth <= (isLimped ? SHOVE_OVER_LIMPERS_BB : PUSH_FOLD_BB)) {
    const completing =
      isLimped && isInBlind && depth > PUSH_FOLD_BB / 2 ? bestOpeners(LIMPED_POT_SHARE) : NO_HANDS;
    return policyFrom(shoveOrFold(spot), legal.canCheck ? ALL_HANDS : completing);
  }
  const share = openingShare(spot);
  const raising = bestOpeners(scaleOdds(share, isLimped ? OVER_LIMPERS_FACTOR : 1) * (1 - traits.limpShare));
  const limping =
    traits.limpShare > 0 ? bestOpeners(share) : isLimped ? speculative(bestOpeners(share)) : NO_HANDS;
  const playing = isInBlind ? bestOpeners(scaleOdds(share, COMPLETE_FACTOR)) : limping;
  return policyFrom(raising, legal.canCheck ? ALL_HANDS : playing, raiseSize(spot));
}
