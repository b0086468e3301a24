import { randomInt } from "node:crypto";

import { weaknessDrills } from "@trainer/engine/coach";
import type { CoachReport } from "@trainer/shared/schemas";

import { careerSummary } from "./careerSummary";
import type { CoachRecords } from "./coachRecords";
import type { ReportJob } from "./coachRepository";
import type { RunSliced } from "./coachWorker";
import { handAnalysis } from "./handAnalysis";

/** Null where a hand was deleted while the job waited. */
export async function writeReportBody(
  records: CoachRecords,
  { kind, handIds }: ReportJob,
  run: RunSliced
): Promise<CoachReport["body"]> {
  if (kind === "Summary") return careerSummary(records);
  if (kind === "WeaknessPlan") {
    const hands = await records.leakHands();
    return { handCount: hands.length, leaks: await run(weaknessDrills(hands, () => randomInt(2 ** 32))) };
  }
  const hands = await records.hands(handIds);
  return hands && run(handAnalysis(hands));
}
