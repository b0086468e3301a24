import { ENDPOINTS, LIMITS } from "@trainer/shared/schemas";
import type { FastifyInstance } from "fastify";

import { serveEndpoint } from "../../http/serveEndpoint";
import type { ModuleContext } from "../moduleContext";
import { recordsRepository } from "./recordsRepository";
import { pullEdits, pushEdits } from "./recordsUseCases";

export function recordsRoutes(api: FastifyInstance, { database, accounts, clock }: ModuleContext): void {
  const dependencies = { repository: recordsRepository(database), accounts, clock };

  serveEndpoint(
    api,
    ENDPOINTS.push,
    { summary: "Store edits, each a RecordEdit, and answer for each", bodyLimit: LIMITS.pushBytes },
    ({ userId, body }) => pushEdits(dependencies, userId, body)
  );

  serveEndpoint(
    api,
    ENDPOINTS.pull,
    { summary: "A page of what has changed since the cursor" },
    ({ userId, body }) => pullEdits(dependencies, userId, body)
  );
}
