import { bettingAfter, legalMoves, type HandLog, type LegalMoves, type Move } from "../betting";
import { classOf, parseCard } from "../cards";
import { isSolverSpot, preflopPolicyAt } from "../opponents";

/** "call" includes a check. */
export const PREFLOP_ACTIONS = ["fold", "call", "raise", "shove"] as const;
export type PreflopAction = (typeof PREFLOP_ACTIONS)[number];
export type ActionShares = Record<PreflopAction, number>;

/** In a mixed cell, an action played at least this often is right. */
const RIGHT_FROM = 0.25;

export interface Reference {
  /** A guideline is how the solid opponent plays, where the solver does not reach. */
  source: "range" | "solver" | "guideline";
  /** From 0 to 1, summing to 1. */
  shares: ActionShares;
  /** The commonest action. */
  action: PreflopAction;
  /** Every action that counts as right. */
  right: PreflopAction[];
  /** The size of the reference's raise, where it has one. */
  raiseTo: number | null;
}

/** What an action comes to where the rules do not offer it: nobody folds for free or raises a covering all-in. */
function playableAs(action: PreflopAction, { canCheck, raiseType, minTo, maxTo }: LegalMoves): PreflopAction {
  if (action === "fold") return canCheck ? "call" : "fold";
  if (action === "call" || raiseType === null) return "call";
  return minTo === maxTo ? "shove" : action;
}

/** How the hero's hand is played after this many preflop actions. `cell` is its shares in the user's own range. */
export function referenceFor(log: HandLog, actionCount: number, cell?: ActionShares): Reference {
  const state = bettingAfter(log, actionCount);
  const legal = legalMoves(state);
  const handClass = classOf(parseCard(log.holeCards[0]), parseCard(log.holeCards[1]));
  const policy = cell ? null : preflopPolicyAt(log, () => "solid")(actionCount, log.heroSeat);
  const weightOf = (action: PreflopAction): number => cell?.[action] ?? policy?.[action][handClass] ?? 0;
  const total = PREFLOP_ACTIONS.reduce((sum, action) => sum + weightOf(action), 0);

  const shares: ActionShares = { fold: 0, call: 0, raise: 0, shove: 0 };
  for (const action of PREFLOP_ACTIONS) shares[playableAs(action, legal)] += weightOf(action) / total;
  const source = cell ? "range" : isSolverSpot(log, actionCount) ? "solver" : "guideline";
  // Against a shove the solver only decides whether to go on, so calling and moving in over it are one answer.
  const goesOnEitherWay = source === "solver" && state.raiseCount > 0;
  const shareOf = (action: PreflopAction): number =>
    goesOnEitherWay && (action === "call" || action === "shove") ? 1 - shares.fold : shares[action];
  return {
    source,
    shares,
    right: PREFLOP_ACTIONS.filter((action) => shareOf(action) >= RIGHT_FROM),
    action: PREFLOP_ACTIONS.reduce((most, action) => (shares[action] > shares[most] ? action : most)),
    raiseTo: policy && shares.raise > 0 ? policy.raiseTo : null
  };
}

export function preflopActionOf({ type, to }: Move, { maxTo }: LegalMoves): PreflopAction {
  if (type === "fold") return "fold";
  if (type === "check" || type === "call") return "call";
  return to === maxTo ? "shove" : "raise";
}
