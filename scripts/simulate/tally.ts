import { STAGES, type Stage } from "@trainer/engine/betting";

export const STACK_STEPS_PER_BB = 10;
const Z_95 = 1.96;

type Counts = Record<string, number>;

/** Nothing but sums, so that batches can be played apart and added up. Profit is in buy-ins. */
export interface Tally {
  totals: Record<
    "runs" | "hands" | "chipErrors" | "profit" | "squaredProfit" | "deepHands" | "deepEntered" | "deepRaised",
    number
  >;
  handsByStage: Counts;
  riskByStage: Counts;
  /** How often each stack, in steps, was held by anyone in the field at a hand on the bubble. */
  bubbleStacks: Counts;
}

/** A figure is null where the runs gave no sample of it. */
export interface Report {
  meanHands: number;
  stagesSeen: Stage[];
  chipErrors: number;
  medianBubbleStackBb: number | null;
  meanRiskByStage: Partial<Record<Stage, number>>;
  roi: number;
  roiMargin95: number | null;
  vpip: number | null;
  pfr: number | null;
}

export const emptyTally = (): Tally => ({
  totals: {
    runs: 0,
    hands: 0,
    chipErrors: 0,
    profit: 0,
    squaredProfit: 0,
    deepHands: 0,
    deepEntered: 0,
    deepRaised: 0
  },
  handsByStage: {},
  riskByStage: {},
  bubbleStacks: {}
});

export function countIn(counts: Counts, key: string | number, amount: number): void {
  counts[key] = (counts[key] ?? 0) + amount;
}

function addTallies(tallies: Tally[]): Tally {
  const sum = emptyTally();
  for (const tally of tallies) {
    for (const part of Object.keys(sum) as (keyof Tally)[]) {
      for (const [key, amount] of Object.entries(tally[part])) countIn(sum[part], key, amount);
    }
  }
  return sum;
}

function medianStack(counts: Counts): number | null {
  let toMiddle = Object.values(counts).reduce((sum, count) => sum + count, 0) / 2;
  // Whole-number keys come out in rising order.
  for (const [steps, count] of Object.entries(counts)) {
    toMiddle -= count;
    if (toMiddle <= 0) return Number(steps) / STACK_STEPS_PER_BB;
  }
  return null;
}

export function reportOf(tallies: Tally[]): Report {
  const { totals, handsByStage, riskByStage, bubbleStacks } = addTallies(tallies);
  const { runs, deepHands } = totals;
  const roi = totals.profit / runs;
  const variance = Math.max(0, totals.squaredProfit - runs * roi * roi) / (runs - 1);
  const stagesSeen = STAGES.filter((stage) => stage in handsByStage);
  return {
    meanHands: totals.hands / runs,
    stagesSeen,
    chipErrors: totals.chipErrors,
    medianBubbleStackBb: medianStack(bubbleStacks),
    meanRiskByStage: Object.fromEntries(
      stagesSeen.map((stage) => [stage, riskByStage[stage] / handsByStage[stage]])
    ),
    roi,
    roiMargin95: runs > 1 ? Z_95 * Math.sqrt(variance / runs) : null,
    vpip: deepHands > 0 ? totals.deepEntered / deepHands : null,
    pfr: deepHands > 0 ? totals.deepRaised / deepHands : null
  };
}
