import { countLeaks } from "@trainer/engine/coach";
import { totalsByCurrency } from "@trainer/shared/rules";
import type { RecordOf, ReportBody } from "@trainer/shared/schemas";

import type { CoachRecords } from "./coachRecords";

type Summary = ReportBody<"Summary">;
type Attempt = RecordOf<"drillAttempt">;

/** Fewer attempts or exits than this show no pattern. */
const LEAST_ATTEMPTS = 5;
const LEAST_EXITS = 3;
const LEAKS_SHOWN = 5;

function groupsOf<Item, Group>(items: Item[], groupOf: (item: Item) => Group): [Group, Item[]][] {
  return [...new Set(items.map(groupOf))].map((group) => [
    group,
    items.filter((item) => groupOf(item) === group)
  ]);
}

const accuracyOf = (attempts: Attempt[]): { attempts: number; correct: number } => ({
  attempts: attempts.length,
  correct: attempts.filter(({ correct }) => correct).length
});

/** The group with the lowest accuracy, if it has a miss and there are enough attempts to say. */
function weakestOf<Group>(attempts: Attempt[], groupOf: (attempt: Attempt) => Group) {
  const [weakest] = groupsOf(attempts, groupOf)
    .map(([group, members]) => ({ group, ...accuracyOf(members) }))
    .filter((each) => each.attempts >= LEAST_ATTEMPTS && each.correct < each.attempts)
    .sort((first, second) => first.correct / first.attempts - second.correct / second.attempts);
  return weakest ?? null;
}

/** A run that began at a later stage, or was given up, would flatter or spoil the rates. */
function runFigures(runs: RecordOf<"run">[]): Summary["runs"] {
  const finished = runs.filter(({ state, startedFrom }) => state !== "Abandoned" && startedFrom === null);
  const busted = finished.filter(({ state }) => state === "Busted");
  const [usual] = groupsOf(busted, ({ stage }) => stage)
    .filter(([, exits]) => exits.length >= LEAST_EXITS)
    .sort(([, first], [, second]) => second.length - first.length);
  return {
    played: runs.length,
    finished: finished.length,
    paid: finished.filter(({ payout }) => payout > 0).length,
    won: finished.length - busted.length,
    usualExit: usual?.[0] ?? null
  };
}

export async function careerSummary(records: CoachRecords): Promise<Summary> {
  const attempts = await records.all("drillAttempt");
  const marks = (await records.leakHands()).flatMap(({ decisions }) => decisions);
  return {
    hands: await records.handCounts(),
    sessions: totalsByCurrency(await records.all("session")),
    runs: runFigures(await records.all("run")),
    drills: {
      ...accuracyOf(attempts),
      weakestPosition: weakestOf(attempts, ({ position }) => position),
      weakestStage: weakestOf(attempts, ({ stage }) => stage)
    },
    leaks: countLeaks(marks.map(({ leak }) => leak)).slice(0, LEAKS_SHOWN)
  };
}
