import { ENDPOINTS } from "@trainer/shared/schemas";
import type { FastifyInstance } from "fastify";

import { serveEndpoint } from "../../http/serveEndpoint";
import type { ModuleContext } from "../moduleContext";
import { billingUseCases } from "./billingUseCases";

export function billingRoutes(api: FastifyInstance, { accounts, clock, config }: ModuleContext): void {
  const billing = billingUseCases(accounts, clock, config.localBilling);

  serveEndpoint(api, ENDPOINTS.offers, { summary: "The plans that this server hands out" }, ({ userId }) =>
    billing.offers(userId)
  );

  serveEndpoint(
    api,
    ENDPOINTS.purchase,
    { summary: "Start a plan that renews until cancelled" },
    ({ userId, body }) => billing.purchase(userId, body.plan)
  );

  serveEndpoint(api, ENDPOINTS.cancelRenewal, { summary: "Let the plan end with its period" }, ({ userId }) =>
    billing.cancel(userId)
  );

  serveEndpoint(
    api,
    ENDPOINTS.grantPlan,
    { summary: "Set a plan with a fixed expiry, which may be past" },
    ({ userId, body }) => billing.grant(userId, body.plan, body.expiresAt)
  );
}
