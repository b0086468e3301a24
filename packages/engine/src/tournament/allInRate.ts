import type { Stage } from "../betting";

// The figures here are fitted to the busts at tables where the opponents really play. A test compares the two.

/** For the shortest stack of nine in the middle stage, by its depth in big blinds. Between rows it is a straight line. */
const CHANCE_BY_DEPTH = [
  [1, 2.2],
  [2, 1.05],
  [4, 0.32],
  [8, 0.15],
  [13, 0.089],
  [18, 0.034],
  [30, 0.016],
  [60, 0.008]
];
/** At a smaller table, each player pays the blinds and meets a wide range more often. */
const SEAT_COUNT_POWER = 0.67;
const COVERED_POWER = 0.9;

/** Pay jumps make players avoid all-ins. The final table and heads-up have no other table to simulate. */
const STAGE_FACTORS: Partial<Record<Stage, number>> = {
  LateReg: 1.15,
  Bubble: 0.6,
  HandForHand: 0.35,
  ITM: 0.64
};

function chanceAtDepth(depthBb: number): number {
  const next = CHANCE_BY_DEPTH.findIndex(([depth]) => depth >= depthBb);
  if (next <= 0) return CHANCE_BY_DEPTH[next === 0 ? 0 : CHANCE_BY_DEPTH.length - 1][1];
  const [shallower, chanceThere] = CHANCE_BY_DEPTH[next - 1];
  const [deeper, chanceDeeper] = CHANCE_BY_DEPTH[next];
  return chanceThere + ((chanceDeeper - chanceThere) * (depthBb - shallower)) / (deeper - shallower);
}

/** The chance that a stack is all-in this hand against one of the `coveredBy` stacks at its table that can bust it. */
export function allInChance(depthBb: number, seatCount: number, coveredBy: number, stage: Stage): number {
  const crowd = (9 / seatCount) ** SEAT_COUNT_POWER * (coveredBy / (seatCount - 1)) ** COVERED_POWER;
  return Math.min(1, chanceAtDepth(depthBb) * crowd * (STAGE_FACTORS[stage] ?? 1));
}
