import type { FastifyInstance } from "fastify";

import { RequestFailure } from "../lib/failures";
import type { Signer } from "../lib/signer";

declare module "fastify" {
  interface FastifyContextConfig {
    /** Needs no bearer token. */
    open?: boolean;
  }
  interface FastifyRequest {
    /** From the token. The account may have been deleted since: see `Accounts.require`. */
    userId: string;
  }
}

/** Closes every route of `api` that does not declare itself open, before its body is read. */
export function guardRoutes(api: FastifyInstance, signer: Signer): void {
  api.decorateRequest("userId", "");
  api.addHook("onRequest", async (request, reply) => {
    reply.header("cache-control", "no-store");
    if (request.routeOptions.config.open) return;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    const userId = token && signer.userIdOf(token);
    if (!userId) throw new RequestFailure("unauthorized");
    request.userId = userId;
  });
}
