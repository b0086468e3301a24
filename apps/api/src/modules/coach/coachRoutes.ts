import { ENDPOINTS } from "@trainer/shared/schemas";
import type { FastifyInstance } from "fastify";

import { serveEndpoint } from "../../http/serveEndpoint";
import type { ModuleContext } from "../moduleContext";
import { recordsRepository } from "../records/recordsRepository";
import { type CoachRecords, coachRecords } from "./coachRecords";
import { coachRepository } from "./coachRepository";
import { coachUseCases } from "./coachUseCases";
import { coachWorker } from "./coachWorker";
import { writeReportBody } from "./reportBodies";

export function coachRoutes(api: FastifyInstance, { database, accounts, clock }: ModuleContext): void {
  const repository = coachRepository(database);
  const recordsOf = (userId: string): CoachRecords => coachRecords(recordsRepository(database), userId);
  const worker = coachWorker({
    repository,
    clock,
    writeBody: (job, run) => writeReportBody(recordsOf(job.userId), job, run),
    onFault: (err) => api.log.error({ err }, "A coach report failed")
  });
  const coach = coachUseCases({ repository, recordsOf, worker, accounts, clock });
  api.addHook("onClose", worker.stop);

  serveEndpoint(
    api,
    ENDPOINTS.askCoach,
    { summary: "Ask for a report, or retry one that failed" },
    ({ userId, body }) => coach.ask(userId, body)
  );
  serveEndpoint(
    api,
    ENDPOINTS.coachReport,
    { summary: "A report, to poll while it is Pending" },
    ({ userId, body }) => coach.report(userId, body.reportId)
  );
  serveEndpoint(
    api,
    ENDPOINTS.recentReports,
    { summary: "The latest reports, without their bodies" },
    async ({ userId }) => ({
      reports: await coach.recent(userId)
    })
  );
  serveEndpoint(
    api,
    ENDPOINTS.readScenario,
    { summary: "Read a scenario from text, and validate it" },
    ({ userId, body }) => coach.readScenario(userId, body.text, body.language)
  );
}
