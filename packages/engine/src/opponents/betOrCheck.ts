import { NOBODY, type Move, type Street } from "../betting";
import { STRONG_DRAW_OUTS } from "./boardRead";
import type { Line } from "./line";
import { wager, type PostflopSpot } from "./postflopSpot";
import { scaleOdds } from "./ranges";

const VALUE_BET_EQUITY: Record<Street, number> = { preflop: 0, flop: 0.62, turn: 0.66, river: 0.7 };

export const CHECK: Move = { type: "check", to: 0 };

const hasJustChecked = ({ steps }: Line, seat: number): boolean =>
  steps.filter((step) => step.seat === seat).pop()?.type === "check";

/** Whether the last player to bet or raise is still to act on this street, and so can be checked to. */
export function isRaiserToAct(line: Line): boolean {
  const { lastAggressor: raiser, toAct, folded, stacks } = line.state;
  return (
    raiser !== NOBODY &&
    raiser !== toAct &&
    stacks[raiser] > 0 &&
    !folded[raiser] &&
    !hasJustChecked(line, raiser)
  );
}

/** Value bets and bluffs share their sizes, so that the size gives nothing away. */
function potShareToBet({ line: { state }, read: { isWet }, chance }: PostflopSpot): number {
  if (state.street === "flop") return isWet ? (chance(0.5) ? 0.5 : 0.66) : 0.33;
  if (state.street === "turn") return isWet ? 0.66 : 0.5;
  return chance(0.5) ? 0.5 : 0.75;
}

function bluffChance({ line, legal, rivals, strength, outs }: PostflopSpot): number {
  const { state } = line;
  const hasLead = state.lastAggressor === legal.seat;
  const rivalsChecked = rivals.every((rival) => hasJustChecked(line, rival));
  const crowding = 0.45 ** (rivals.length - 1);
  if (outs >= STRONG_DRAW_OUTS) return 0.6 * Math.sqrt(crowding);
  if (state.street === "river") return strength < 0.2 ? 0.35 * crowding : 0;
  const hasShowdownValue = strength > 0.45;
  if (state.street === "flop" && hasLead) return (hasShowdownValue ? 0.5 : 0.65) * crowding;
  if (hasShowdownValue) return 0.12 * crowding;
  return (hasLead || rivalsChecked ? 0.3 : 0.15) * (outs > 0 ? 1.5 : 1) * crowding;
}

export function betOrCheck(spot: PostflopSpot): Move {
  const { line, traits, rivals, strength, chance } = spot;
  const { state } = line;

  const isValue = strength >= VALUE_BET_EQUITY[state.street] + traits.valueMargin;
  const valueChance = spot.inPosition && state.street === "river" ? 1 : 0.85;
  // A bluff cannot win a pot that an all-in player contests.
  const canBluff = rivals.every((rival) => state.stacks[rival] > 0);
  const betChance = isValue ? valueChance : canBluff ? scaleOdds(bluffChance(spot), traits.bluffFactor) : 0;
  return chance(betChance) ? wager(spot, state.pot * potShareToBet(spot)) : CHECK;
}
