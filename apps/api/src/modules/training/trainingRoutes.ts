import { ENDPOINTS } from "@trainer/shared/schemas";
import type { FastifyInstance } from "fastify";

import { serveEndpoint } from "../../http/serveEndpoint";
import type { ModuleContext } from "../moduleContext";
import { trainingRepository } from "./trainingRepository";
import { requestDeal } from "./trainingUseCases";

export function trainingRoutes(
  api: FastifyInstance,
  { database, accounts, clock, config }: ModuleContext
): void {
  const dependencies = {
    repository: trainingRepository(database),
    accounts,
    clock,
    plansRenew: config.localBilling
  };

  serveEndpoint(
    api,
    ENDPOINTS.deal,
    { summary: "Ask to be dealt a hand, and count it once" },
    ({ userId, body }) => requestDeal(dependencies, userId, body.dealId)
  );
}
