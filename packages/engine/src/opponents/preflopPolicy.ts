import { NOBODY, toHandAction, type HandLog } from "../betting";
import { rangeShare, type ClassWeights, type PreflopPolicy } from "../cards";
import { PUSH_FOLD_BB, type PolicyAt } from "../solver";
import { followLine, type Line, type Step } from "./line";
import { sizeUp, type PreflopSpot } from "./preflopSpot";
import { isSolved, raisedPolicy, solvedCallPolicy } from "./raisedPot";
import { ALL_HANDS, bestOpeners, NO_HANDS, policyFrom, rangeFrom, scaleOdds, strongestHands } from "./ranges";
import { TRAITS, type PlayStyle } from "./styles";
import { readTable, remembered, type TableRead } from "./tableRead";
import { unraisedPolicy } from "./unraisedPot";

/** Solid play is taken never to make a move that it makes with less than this share of hands. */
const NEVER = 0.004;

/** Where the seat may not raise, the hands that would have raised call. */
function withoutRaises({ fold }: PreflopPolicy, { legal }: PreflopSpot): PreflopPolicy {
  return policyFrom(NO_HANDS, legal.canCheck ? ALL_HANDS : rangeFrom((index) => 1 - fold[index]));
}

function policyInSpot(spot: PreflopSpot): PreflopPolicy {
  if (isSolved(spot)) return solvedCallPolicy(spot);
  return spot.state.raiseCount === 0 ? unraisedPolicy(spot) : raisedPolicy(spot);
}

/** How the seat to act plays each class of hand. */
export function policyOf(line: Line, style: PlayStyle): PreflopPolicy {
  return remembered(line.table.policies, line.key + style, () => {
    const spot = sizeUp(line, TRAITS[style], (seat) => preflopRangeOf(line, seat));
    const policy = policyInSpot(spot);
    return spot.legal.raiseType === null ? withoutRaises(policy, spot) : policy;
  });
}

/**
 * The hands with which solid play takes a step. Where it never does, a small raise is read as the hands that it
 * shoves, an outsized all-in as the better half of those that it plays, and a call as more than it plays.
 */
function handsTaking({ type, allIn }: Step, { fold, call, raise, shove }: PreflopPolicy): ClassWeights {
  const readings = type !== "raise" ? [call] : allIn ? [shove] : [raise, shove];
  const usual = readings.find((range) => rangeShare(range) > NEVER);
  if (usual) return usual;
  const playedShare = 1 - rangeShare(fold);
  return type === "raise" ? strongestHands(playedShare / 2) : bestOpeners(scaleOdds(playedShare, 2));
}

/** The hands that a seat's preflop actions stand for. Nobody is told another's style, so all are read as solid. */
export function preflopRangeOf({ table, actions, steps }: Line, seat: number): ClassWeights {
  if (table.wildSeats.includes(seat)) return ALL_HANDS;
  let range = ALL_HANDS;
  steps.forEach((step, index) => {
    if (step.seat !== seat || step.street !== "preflop" || step.type === "fold") return;
    const before = range;
    range = remembered(table.ranges, step.key, () => {
      const taking = handsTaking(step, policyOf(followLine(table, actions.slice(0, index)), "solid"));
      if (before === ALL_HANDS) return taking;
      const both = rangeFrom((hand) => before[hand] * taking[hand]);
      return rangeShare(both) > NEVER ? both : taking;
    });
  });
  return range;
}

/** The policies that the opponents sample, for any point of a hand. Seats before the one asked about fold. */
export function preflopPolicyAt(
  log: HandLog,
  styleOf: (seat: number) => PlayStyle,
  table: TableRead = readTable(log)
): PolicyAt {
  return (actionCount, seat, instead = []) => {
    let line = followLine(table, [...log.actions.slice(0, actionCount), ...instead]);
    while (line.state.toAct !== seat && line.state.toAct !== NOBODY) {
      line = followLine(table, [...line.actions, toHandAction(line.state, { type: "fold", to: 0 })]);
    }
    // A seat with nothing left to decide stays in with whatever it holds.
    const hasTurn = line.state.toAct === seat && line.state.street === "preflop";
    return hasTurn ? policyOf(line, styleOf(seat)) : policyFrom(NO_HANDS, ALL_HANDS);
  };
}

/** Whether solid play after these actions is the push/fold solver's own. */
export function isSolverSpot(log: HandLog, actionCount: number): boolean {
  const line = followLine(readTable(log), log.actions.slice(0, actionCount));
  const spot = sizeUp(line, TRAITS.solid, () => ALL_HANDS);
  return isSolved(spot) || (spot.entrants.length === 0 && !log.straddle && spot.depth <= PUSH_FOLD_BB);
}
