import { presetById } from "./presets";
import type { HandReview, KeptHand, RunHistory, RunState } from "./runState";

const HANDS_KEPT = 3;

export const startHistory = (chips: number): RunHistory => ({
  stacks: [chips],
  biggestHands: [],
  costliestDecisions: [],
  judgements: { right: 0, close: 0, mistake: 0 },
  mistakeCost: 0,
  luck: { allIns: 0, chips: 0, prize: 0 }
});

function keepLargest(kept: KeptHand[], hand: KeptHand, sizeOf: (hand: KeptHand) => number): KeptHand[] {
  if (sizeOf(hand) <= 0) return kept;
  return [...kept, hand].sort((first, second) => sizeOf(second) - sizeOf(first)).slice(0, HANDS_KEPT);
}

/** In big blinds, or a run's last hands would always be its biggest. */
const swingOf = ({ resultChips, log }: KeptHand): number => Math.abs(resultChips) / log.bigBlind;

/** What a hand's mistakes cost, in payout units. Close choices cost nothing. */
export const mistakeCostOf = ({ verdicts }: KeptHand): number =>
  verdicts.reduce((sum, { judgement, cost }) => sum + (judgement === "mistake" ? cost : 0), 0);

export function recordHand(history: RunHistory, hand: KeptHand): RunHistory {
  const { stacks, biggestHands } = history;
  return {
    ...history,
    stacks: [...stacks, stacks[stacks.length - 1] + hand.resultChips],
    biggestHands: keepLargest(biggestHands, hand, swingOf)
  };
}

/** Counts the review of a hand that is already recorded, however many hands ago. */
export function recordReview(
  run: RunState,
  { handNumber, log }: Pick<KeptHand, "handNumber" | "log">,
  { verdicts, luck: handLuck }: HandReview
): RunState {
  const { stacks, biggestHands, costliestDecisions, mistakeCost, luck } = run.history;
  const after = stacks.length - 1 - (run.handsPlayed - handNumber);
  const hand = { handNumber, log, resultChips: stacks[after] - stacks[after - 1], verdicts };
  const judgements = { ...run.history.judgements };
  for (const { judgement } of verdicts) judgements[judgement]++;
  const history = {
    stacks,
    biggestHands: biggestHands.map((kept) => (kept.handNumber === handNumber ? hand : kept)),
    costliestDecisions: keepLargest(costliestDecisions, hand, mistakeCostOf),
    judgements,
    mistakeCost: mistakeCost + mistakeCostOf(hand),
    luck: handLuck
      ? { allIns: luck.allIns + 1, chips: luck.chips + handLuck.chips, prize: luck.prize + handLuck.prize }
      : luck
  };
  return { ...run, history };
}

export interface RunSummary extends RunHistory, Pick<RunState, "finish" | "handsPlayed"> {
  fieldSize: number;
}

export const summarizeRun = ({ presetId, finish, handsPlayed, history }: RunState): RunSummary => ({
  ...history,
  finish,
  handsPlayed,
  fieldSize: presetById(presetId).fieldSize
});
