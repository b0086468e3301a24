import { heroDecisions, type HandLog } from "../betting";
import { cardOf, cardText, hasKnownSuit, rankOf, suitOf, SUITS, type CardText } from "../cards";
import { preflopPolicyAt, withLikelySuits } from "../opponents";
import type { Sliced } from "../slices";
import { judgeAllIns, type AllInVerdict } from "../solver";
import { reviewDecision, type DecisionReview } from "./reviewDecision";

/** What the coach had to fill in for itself. */
export const COACH_ASSUMPTIONS = ["stacks", "suits", "chipsOnly"] as const;

export interface HandAnalysis {
  decisions: DecisionReview[];
  assumed: (typeof COACH_ASSUMPTIONS)[number][];
}

interface AnalysisOptions {
  /** Verdicts given at the table, which knew how each opponent plays. */
  verdicts?: AllInVerdict[];
  /** In a drill, the rest of the hand was played for the user. */
  onlyFirstDecision?: boolean;
}

/** The hole cards with their likeliest suits, and suited as well if a forgotten suit leaves that open. */
function readingsOf({ holeCards, board }: HandLog): CardText[][] {
  const [first, second] = withLikelySuits([...holeCards, ...board]);
  const likely = [first, second].map(cardText);
  if (holeCards.every(hasKnownSuit) || rankOf(first) === rankOf(second)) return [likely];
  const suited = SUITS.map((_, suit) =>
    [first, second].map((card) => cardText(cardOf(rankOf(card), suit)))
  ).find((cards) =>
    cards.every((card, index) =>
      hasKnownSuit(holeCards[index]) ? card === holeCards[index] : !board.includes(card)
    )
  );
  return suited && suitOf(first) !== suitOf(second) ? [likely, suited] : [likely];
}

function* reviewAll(log: HandLog, indexes: number[], given: AllInVerdict[]): Sliced<DecisionReview[]> {
  const policyAt = preflopPolicyAt(log, () => "solid");
  const verdicts = given.length > 0 ? given : yield* judgeAllIns(log, policyAt);
  const reviews: DecisionReview[] = [];
  for (const index of indexes) {
    const verdict = verdicts.find(({ actionIndex }) => actionIndex === index) ?? null;
    reviews.push(yield* reviewDecision(log, index, verdict));
  }
  return reviews;
}

/** Judges each of the hero's decisions in a legal hand on what was known at the time. */
export function* analyzeHand(
  log: HandLog,
  { verdicts = [], onlyFirstDecision = false }: AnalysisOptions = {}
): Sliced<HandAnalysis> {
  const all = heroDecisions(log).map(({ actionIndex }) => actionIndex);
  const indexes = onlyFirstDecision ? all.slice(0, 1) : all;
  const [likely, suited] = readingsOf(log);
  const decisions = yield* reviewAll({ ...log, holeCards: likely }, indexes, verdicts);

  const preflop = indexes.filter((index) => log.actions[index].street === "preflop");
  const ifSuited = suited ? yield* reviewAll({ ...log, holeCards: suited }, preflop, verdicts) : [];
  ifSuited.forEach(({ assessment }, index) => {
    if (assessment === decisions[index].assessment) return;
    const withheld = { betterLine: null, leak: null, reference: null, verdict: null };
    decisions[index] = { ...decisions[index], ...withheld, assessment: "unjudged", reason: "suitsMatter" };
  });

  const applies = {
    stacks: log.stacks.some(({ chips }) => chips === null),
    suits: ![...log.holeCards, ...log.board].every(hasKnownSuit),
    chipsOnly: decisions.some(({ risk }) => risk === null)
  };
  return { decisions, assumed: COACH_ASSUMPTIONS.filter((assumption) => applies[assumption]) };
}
