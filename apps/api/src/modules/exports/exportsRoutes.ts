import path from "node:path";
import { Readable } from "node:stream";

import { EXPORT_SECTIONS } from "@trainer/shared/export";
import { type Account, EXPORT_PATHS, RECORD_KINDS } from "@trainer/shared/schemas";
import type { FastifyInstance } from "fastify";
import { z } from "zod";

import { routeSchema } from "../../http/serveEndpoint";
import { isoTime } from "../../lib/clock";
import { coachRepository } from "../coach/coachRepository";
import type { ModuleContext } from "../moduleContext";
import { recordsRepository } from "../records/recordsRepository";
import { trainingRepository } from "../training/trainingRepository";
import { csvExport, jsonExport } from "./exportsUseCases";

export function exportsRoutes(api: FastifyInstance, { database, accounts, clock }: ModuleContext): void {
  const records = recordsRepository(database);
  const reports = coachRepository(database);
  const training = trainingRepository(database);

  function serveFile(
    url: string,
    summary: string,
    type: string,
    write: (account: Account) => Promise<AsyncIterable<string>>
  ): void {
    const schema = routeSchema(summary, false, { content: { [type]: { schema: z.string() } } });
    api.get(url, { schema }, async (request, reply) => {
      const text = await write(await accounts.require(request.userId));
      return reply
        .type(`${type}; charset=utf-8`)
        .header("content-disposition", `attachment; filename="poker-trainer-${path.posix.basename(url)}"`)
        .send(Readable.from(text, { objectMode: false }));
    });
  }

  serveFile(
    EXPORT_PATHS.json,
    "Everything that the server holds for the account",
    "application/json",
    async (account) =>
      jsonExport(account, isoTime(clock()), {
        ...Object.fromEntries(
          RECORD_KINDS.map((kind) => [EXPORT_SECTIONS[kind], records.livePages(account.id, kind)])
        ),
        coachReports: reports.pages(account.id),
        dailyUsage: [(await training.usageHistory(account.id)).map((day) => JSON.stringify(day))]
      })
  );

  for (const kind of ["hand", "session"] as const) {
    serveFile(EXPORT_PATHS[kind], `One row for each ${kind}`, "text/csv", async (account) =>
      csvExport(kind, records.livePages(account.id, kind))
    );
  }
}
