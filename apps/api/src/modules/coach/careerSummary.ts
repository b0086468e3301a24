import { POSITIONS, type Stage, STAGES } from "@trainer/engine/betting";
import { countLeaks } from "@trainer/engine/coach";
import { type Score, scoreOf, scoresBy, totalsByCurrency } from "@trainer/shared/rules";
import type { RecordOf, ReportBody } from "@trainer/shared/schemas";

import type { CoachRecords } from "./coachRecords";

type Summary = ReportBody<"Summary">;

/** Fewer attempts or exits than this show no pattern. */
const LEAST_ATTEMPTS = 5;
const LEAST_EXITS = 3;
const LEAKS_SHOWN = 5;

/** The group with the lowest accuracy, if it has a miss and there are enough attempts to say. */
function weakestOf<Scored extends Score>(scores: Scored[]): Scored | null {
  const [weakest] = scores
    .filter(({ right, total }) => total >= LEAST_ATTEMPTS && right < total)
    .sort((first, second) => first.right / first.total - second.right / second.total);
  return weakest ?? null;
}

/** A run that began at a later stage, or was given up, would flatter or spoil the rates. */
function runFigures(runs: RecordOf<"run">[]): Summary["runs"] {
  const finished = runs.filter(({ state, startedFrom }) => state !== "Abandoned" && startedFrom === null);
  const busted = finished.filter(({ state }) => state === "Busted");
  const exitsAt = (stage: Stage): number => busted.filter((run) => run.stage === stage).length;
  const usualExit = STAGES.reduce((most, stage) => (exitsAt(stage) > exitsAt(most) ? stage : most));
  return {
    played: runs.length,
    finished: finished.length,
    paid: finished.filter(({ payout }) => payout > 0).length,
    won: finished.length - busted.length,
    usualExit: exitsAt(usualExit) >= LEAST_EXITS ? usualExit : null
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
      ...scoreOf(attempts),
      weakestPosition: weakestOf(scoresBy(attempts, POSITIONS, ({ position }) => position)),
      weakestStage: weakestOf(scoresBy(attempts, STAGES, ({ stage }) => stage))
    },
    leaks: countLeaks(marks.map(({ leak }) => leak)).slice(0, LEAKS_SHOWN)
  };
}
