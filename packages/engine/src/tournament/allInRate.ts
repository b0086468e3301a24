import { MAX_SEATS, MIN_SEATS, type Stage } from "../betting";

// These figures are fitted to the busts at tables where the opponents really play. A test compares the two.

/** The shortest stack's rate in the middle stage at each depth, in big blinds. Between depths it is a straight line. */
const DEPTHS = [1, 2, 4, 8, 14, 17, 30, 60];
const FULL_TABLE_RATES = [2, 0.97, 0.32, 0.132, 0.077, 0.036, 0.018, 0.005];
const TWO_SEAT_RATES = [1.9, 1.6, 0.8, 0.456, 0.227, 0.054, 0.018, 0.004];

/** At a smaller table each player pays the blinds, and meets a wide range, more often. */
const SEAT_COUNT_POWER = 0.76;

/** Pay jumps make players avoid all-ins. From the final table on, there is no other table. */
const STAGE_FACTORS: Partial<Record<Stage, number>> = {
  LateReg: 1.19,
  Bubble: 0.67,
  HandForHand: 0.39,
  ITM: 0.69
};

function rateAtDepth(rates: number[], depthBb: number): number {
  const deeper = DEPTHS.findIndex((depth) => depth >= depthBb);
  if (deeper <= 0) return rates[deeper === 0 ? 0 : rates.length - 1];
  const along = (depthBb - DEPTHS[deeper - 1]) / (DEPTHS[deeper] - DEPTHS[deeper - 1]);
  return rates[deeper - 1] + along * (rates[deeper] - rates[deeper - 1]);
}

/** The chance that a stack is all-in this hand against one of the `coveredBy` stacks at its table that can bust it. */
export function allInChance(depthBb: number, seatCount: number, coveredBy: number, stage: Stage): number {
  const rate =
    seatCount === MIN_SEATS
      ? rateAtDepth(TWO_SEAT_RATES, depthBb)
      : rateAtDepth(FULL_TABLE_RATES, depthBb) * (MAX_SEATS / seatCount) ** SEAT_COUNT_POWER;
  return Math.min(1, (rate * coveredBy * (STAGE_FACTORS[stage] ?? 1)) / (seatCount - 1));
}
