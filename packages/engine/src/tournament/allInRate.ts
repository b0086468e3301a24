import { MAX_SEATS, MIN_SEATS, type Stage } from "../betting";

/** In big blinds. Between two depths a rate is a straight line. */
const DEPTHS = [1, 2, 4, 8, 14, 17, 30, 60];

export interface AllInRates {
  /** The shortest stack's rate in the middle stage, at each of `DEPTHS`. */
  fullTable: number[];
  twoSeats: number[];
  /** At a smaller table each player pays the blinds, and meets a wide range, more often. */
  seatCountPower: number;
  /** Pay jumps make players avoid all-ins. From the final table on, there is no other table. */
  stageFactors: Partial<Record<Stage, number>>;
}

/** Fitted to the busts at tables where the opponents really play: see `npm run simulate:fit`. */
export const ALL_IN_RATES: AllInRates = {
  fullTable: [2.2, 0.96, 0.315, 0.145, 0.074, 0.045, 0.026, 0.009],
  twoSeats: [1.9, 1.4, 0.83, 0.445, 0.25, 0.08, 0.029, 0.007],
  seatCountPower: 0.65,
  stageFactors: { LateReg: 1.21, Bubble: 0.68, HandForHand: 0.42, ITM: 0.76 }
};

function rateAtDepth(rates: number[], depthBb: number): number {
  const deeper = DEPTHS.findIndex((depth) => depth >= depthBb);
  if (deeper <= 0) return rates[deeper === 0 ? 0 : rates.length - 1];
  const along = (depthBb - DEPTHS[deeper - 1]) / (DEPTHS[deeper] - DEPTHS[deeper - 1]);
  return rates[deeper - 1] + along * (rates[deeper] - rates[deeper - 1]);
}

/** The chance that a stack is all-in this hand against one of the `coveredBy` stacks at its table that can bust it. */
export function allInChance(
  depthBb: number,
  seatCount: number,
  coveredBy: number,
  stage: Stage,
  rates = ALL_IN_RATES
): number {
  const rate =
    seatCount === MIN_SEATS
      ? rateAtDepth(rates.twoSeats, depthBb)
      : rateAtDepth(rates.fullTable, depthBb) * (MAX_SEATS / seatCount) ** rates.seatCountPower;
  return Math.min(1, (rate * coveredBy * (rates.stageFactors[stage] ?? 1)) / (seatCount - 1));
}
