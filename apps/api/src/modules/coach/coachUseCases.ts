import { planAllows } from "@trainer/shared/rules";
import { readScenario, type ScenarioReading } from "@trainer/shared/scenarioText";
import {
  type CoachReport,
  LEAK_HANDS_NEEDED,
  type Locale,
  type ReportHeading,
  type ReportRequest,
  TOO_FEW_LEAK_HANDS
} from "@trainer/shared/schemas";

import type { Clock } from "../../lib/clock";
import { RequestFailure } from "../../lib/failures";
import type { Accounts } from "../accounts/accountsUseCases";
import type { CoachRecords } from "./coachRecords";
import type { CoachRepository, ReportJob } from "./coachRepository";
import { type CoachWorker, JOB_TIME_LIMIT } from "./coachWorker";

interface CoachDependencies {
  repository: CoachRepository;
  recordsOf(userId: string): CoachRecords;
  worker: CoachWorker;
  accounts: Accounts;
  clock: Clock;
}

/** Reading needs no plan, since a downgrade hides nothing. */
interface Coach {
  ask(userId: string, request: ReportRequest): Promise<CoachReport>;
  report(userId: string, id: string): Promise<CoachReport>;
  recent(userId: string): Promise<ReportHeading[]>;
  readScenario(userId: string, text: string, language: Locale): Promise<ScenarioReading>;
}

const RECENT_REPORTS = 20;
/** So that one user cannot fill the queue. */
const MOST_PENDING = 3;

export function coachUseCases({ repository, recordsOf, worker, accounts, clock }: CoachDependencies): Coach {
  async function requirePlan(userId: string): Promise<void> {
    const { plan } = await accounts.require(userId);
    if (!planAllows(plan, "coach")) throw new RequestFailure("plan_required");
  }

  async function checkJob({ userId, kind, handIds }: ReportJob): Promise<void> {
    if ((await repository.countPending(userId)) >= MOST_PENDING) throw new RequestFailure("rate_limited");
    const records = recordsOf(userId);
    if (kind === "HandAnalysis" && !(await records.hands(handIds))) throw new RequestFailure("not_found");
    if (kind !== "WeaknessPlan") return;
    const count = (await records.leakHands()).length;
    if (count < LEAK_HANDS_NEEDED)
      throw new RequestFailure("invalid_request", { reasons: [{ code: TOO_FEW_LEAK_HANDS, count }] });
  }

  async function find(userId: string, id: string): Promise<CoachReport | null> {
    await repository.failOverdue(userId, clock());
    return repository.find(userId, id);
  }

  async function report(userId: string, id: string): Promise<CoachReport> {
    await accounts.require(userId);
    const found = await find(userId, id);
    if (!found) throw new RequestFailure("not_found");
    if (found.status === "Pending") worker.wake();
    return found;
  }

  return {
    report,
    async ask(userId, request) {
      await requirePlan(userId);
      const id = request.reportId;
      const earlier = await find(userId, id);
      if (!earlier || earlier.status === "Failed") {
        const asked = {
          kind: request.kind,
          handIds: "handIds" in request ? [...new Set(request.handIds)] : []
        };
        const { kind, handIds } = earlier ?? asked;
        const job = { userId, id, kind, handIds };
        await checkJob(job);
        await repository.enqueue(job, clock(), clock() + JOB_TIME_LIMIT);
      }
      return report(userId, id);
    },
    async recent(userId) {
      await accounts.require(userId);
      await repository.failOverdue(userId, clock());
      return repository.recent(userId, RECENT_REPORTS);
    },
    async readScenario(userId, text, language) {
      await requirePlan(userId);
      return readScenario(text, language);
    }
  };
}
