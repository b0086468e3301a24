import type { Stage } from "../betting";

const CAUTION: Record<Stage, number> = {
  LateReg: 1,
  Middle: 1,
  Bubble: 0.8,
  HandForHand: 0.6,
  ITM: 0.9,
  FinalTable: 0.8,
  HeadsUp: 1
};

/** The chance that a stack is all-in and called this hand by one of the `coveredBy` stacks that can bust it. */
export function allInChance(depthBb: number, seatCount: number, coveredBy: number, stage: Stage): number {
  const perRival = 6 / (seatCount * seatCount * (1 + depthBb / 2));
  return CAUTION[stage] * coveredBy * perRival;
}
