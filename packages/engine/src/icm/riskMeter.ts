import { runToEnd, type Sliced } from "../slices";
import { openTable } from "./prizeEquities";

export const RISK_BANDS = ["Low", "Medium", "High"] as const;
export type RiskBand = (typeof RISK_BANDS)[number];

export const MEDIUM_RISK_FROM = 0.1;
export const HIGH_RISK_ABOVE = 0.25;
/** Risk is rounded, so that a spot exactly on a band's edge is not pushed over it by floating-point noise. */
const RISK_STEPS = 1e8;

export interface RiskQuestion {
  /** Everyone still in the tournament. */
  stacks: readonly number[];
  payouts: readonly number[];
  hero: number;
  opponent: number;
}

export interface RiskReading {
  /** (equity lost − equity gained) ÷ equity now. */
  risk: number;
  band: RiskBand;
  now: number;
  ifWin: number;
  ifLose: number;
  /** Equity lost ÷ equity gained; 1 when only chips matter. */
  bubbleFactor: number;
  /** The chips that change hands: the smaller of the two stacks. */
  stake: number;
}

export function riskBand(risk: number): RiskBand {
  if (risk < MEDIUM_RISK_FROM) return "Low";
  return risk > HIGH_RISK_ABOVE ? "High" : "Medium";
}

/** What an all-in against one opponent puts at risk for the hero. */
export function* riskMeterInSlices({ stacks, payouts, hero, opponent }: RiskQuestion): Sliced<RiskReading> {
  const bystanders = stacks.filter((_, player) => player !== hero && player !== opponent);
  const { equitiesOf, warmUp } = openTable(bystanders, payouts);
  yield;
  yield* warmUp([stacks[hero], stacks[opponent]]);
  yield;
  const stake = Math.min(stacks[hero], stacks[opponent]);
  const [now, ifWin, ifLose] = [0, stake, -stake].map(
    (won) => equitiesOf([stacks[hero] + won, stacks[opponent] - won])[0]
  );
  const lost = now - ifLose;
  const gained = ifWin - now;
  // With equal prizes all round, or none, both differences are only noise.
  const noise = now / RISK_STEPS;
  if (lost <= noise && gained <= noise)
    return { risk: 0, band: "Low", now, ifWin, ifLose, bubbleFactor: 1, stake };
  const risk = Math.round(((lost - gained) / now) * RISK_STEPS) / RISK_STEPS || 0;
  return {
    risk,
    band: riskBand(risk),
    now,
    ifWin,
    ifLose,
    bubbleFactor: lost / Math.max(gained, noise),
    stake
  };
}

export const riskMeter = (question: RiskQuestion): RiskReading => runToEnd(riskMeterInSlices(question));
