import { effectiveWager } from "../betting";
import { COMBO_COUNT, comboCount, rangeShare, type ClassWeights, type PreflopPolicy } from "../cards";
import { CLASSES_BY_STRENGTH } from "../solver";
import { callValues } from "./callValue";
import { hasPosition } from "./line";
import { BLUFFING_CLASSES } from "./openingOrder";
import type { PreflopSpot } from "./preflopSpot";
import { equitiesAgainst, handsAbove, NO_HANDS, policyFrom, resizeRange } from "./ranges";
import { reshoveRange } from "./reshove";
import { neatWager } from "./sizing";

/** The deepest all-in that is answered from the solver. */
const SOLVED_BB = 20;
/** A player who would put in this share of the effective stack goes all-in instead. */
const COMMITTED_SHARE = 0.3;
/** The solver lets nobody raise a caller out of the pot. Where they could, each player behind narrows the call. */
const RAISE_RISK_FACTOR = 0.88;
/** With less than this, only the big blind just calls a raise. */
const COLD_CALL_BB = 18;
/** Equity against the raiser that is worth a re-raise, with nobody behind. */
const VALUE_EQUITY = 0.555;
const BLUFFS_PER_VALUE_HAND = 0.5;
const BLUFFING_COMBOS = BLUFFING_CLASSES.reduce((sum, index) => sum + comboCount(index), 0);

/** The solver covers a first turn behind a sane, short first-in shove that others have at most called. */
export function isSolved({ table, state, seat, legal, steps }: PreflopSpot): boolean {
  const shove = steps.find((step) => step.type !== "fold");
  if (!shove?.allIn || shove.type !== "raise" || state.raiseCount > 1 || table.setup.straddle) return false;
  if (table.wildSeats.includes(shove.seat)) return false;
  return legal.callTo <= SOLVED_BB * state.bigBlind && steps.every((step) => step.seat !== seat);
}

const isCommitted = ({ state, legal, depth }: PreflopSpot): boolean =>
  legal.callTo >= COMMITTED_SHARE * depth * state.bigBlind;

/** Calls, or moves all-in to shut out the players behind when a call would commit the stack anyway. */
const callOrIsolate = (spot: PreflopSpot, range: ClassWeights): PreflopPolicy =>
  isCommitted(spot) ? policyFrom(range, NO_HANDS) : policyFrom(NO_HANDS, range);

export function solvedCallPolicy(spot: PreflopSpot): PreflopPolicy {
  const { table, seat, entrants, behind, traits } = spot;
  const allIns = entrants.map((entrant) => table.order[entrant]).sort((first, second) => first - second);
  const range = table.pushFold.callRange(table.order[seat], allIns);
  const factor = traits.callFactor * (isCommitted(spot) ? 1 : RAISE_RISK_FACTOR ** behind.length);
  return callOrIsolate(spot, resizeRange(range, factor, CLASSES_BY_STRENGTH));
}

function reraiseRange({ state, behind, traits, rangeOf }: PreflopSpot): ClassWeights {
  const equities = equitiesAgainst(rangeOf(state.lastAggressor));
  const needed = VALUE_EQUITY + 0.004 * behind.length + traits.valueMargin;
  const range = handsAbove(equities, needed);
  const bluffCombos =
    (rangeShare(range) * COMBO_COUNT * BLUFFS_PER_VALUE_HAND * traits.bluffFactor) / state.raiseCount;
  for (const index of BLUFFING_CLASSES) range[index] ||= Math.min(1, bluffCombos / BLUFFING_COMBOS);
  return range;
}

function reraiseSize({ state, legal, entrants }: PreflopSpot): number {
  const inPosition = hasPosition(state, entrants);
  const times = state.raiseCount > 1 ? 2.3 : (inPosition ? 3 : 3.8) + (entrants.length - 1);
  return neatWager(times * state.currentBet, state.bigBlind, legal);
}

/** Play against a raise of any size, by weighing each class against the ranges already in the pot. */
export function raisedPolicy(spot: PreflopSpot): PreflopPolicy {
  const { state, legal } = spot;
  const values = callValues(spot);
  const call = handsAbove(values, 0);
  const stake = effectiveWager(state, [state.lastAggressor]);
  if (legal.raiseType === null || stake <= legal.callTo) return callOrIsolate(spot, call);

  const raiseTo = reraiseSize(spot);
  if (raiseTo < COMMITTED_SHARE * stake) return policyFrom(reraiseRange(spot), call, raiseTo);
  const isCold = state.wagers[spot.seat] < state.bigBlind;
  const mayCall = isCold
    ? stake >= COLD_CALL_BB * state.bigBlind && !isCommitted(spot)
    : 2 * legal.callTo < stake;
  return mayCall
    ? policyFrom(reshoveRange(spot, values), call)
    : policyFrom(reshoveRange(spot, NO_HANDS), NO_HANDS);
}
