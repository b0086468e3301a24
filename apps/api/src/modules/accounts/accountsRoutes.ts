import { ENDPOINTS } from "@trainer/shared/schemas";
import type { FastifyInstance } from "fastify";

import { serveEndpoint } from "../../http/serveEndpoint";
import type { ModuleContext } from "../moduleContext";

export function accountsRoutes(api: FastifyInstance, { accounts }: ModuleContext): void {
  serveEndpoint(
    api,
    ENDPOINTS.account,
    { summary: "The account, its plan and today's usage" },
    ({ userId }) => accounts.status(userId)
  );

  serveEndpoint(api, ENDPOINTS.changeAccount, { summary: "Set the account's language" }, ({ userId, body }) =>
    accounts.change(userId, { locale: body.locale })
  );

  serveEndpoint(
    api,
    ENDPOINTS.deleteAccount,
    { summary: "Delete the account and all its data" },
    async ({ userId }) => {
      await accounts.remove(userId);
      return { done: true as const };
    }
  );
}
