import { positionOfSeat } from "@trainer/engine/betting";
import { analyzeHand, countLeaks } from "@trainer/engine/coach";
import type { Sliced } from "@trainer/engine/slices";
import type { AnalyzedHand, RecordOf, ReportBody } from "@trainer/shared/schemas";

export function* handAnalysis(hands: RecordOf<"hand">[]): Sliced<ReportBody<"HandAnalysis">> {
  const analyzed: AnalyzedHand[] = [];
  for (const hand of hands) {
    const { id, playedAt, currency, bigBlind, holeCards, heroPosition, button, stacks } = hand;
    const positions = stacks.map(({ seat }) => positionOfSeat(seat, button, stacks.length));
    const options = { verdicts: hand.allInVerdicts, onlyFirstDecision: hand.source === "Drill" };
    const analysis = yield* analyzeHand(hand, options);
    analyzed.push({ id, playedAt, currency, bigBlind, holeCards, heroPosition, positions, ...analysis });
  }

  const decisions = analyzed.flatMap((hand) => hand.decisions);
  const summary = { good: 0, close: 0, mistake: 0, unjudged: 0 };
  for (const { assessment } of decisions) summary[assessment]++;
  return { summary, hands: analyzed, leaks: countLeaks(decisions.map(({ leak }) => leak)) };
}
