import type { FastifyInstance } from "fastify";
import { z } from "zod";

import type { ServerContext } from "../lib/context";
import { RequestFailure } from "../lib/failures";
import { serveEndpoint } from "./serveEndpoint";

const probe = { method: "GET", open: true, reply: z.object({ status: z.literal("ok") }) } as const;

export function healthRoutes(api: FastifyInstance, { database }: ServerContext): void {
  serveEndpoint(api, { ...probe, path: "/health" }, { summary: "The process is alive" }, async () => ({
    status: "ok" as const
  }));

  serveEndpoint(api, { ...probe, path: "/ready" }, { summary: "The database answers" }, async () => {
    await database.$queryRaw`SELECT 1`.catch(() => Promise.reject(new RequestFailure("unavailable")));
    return { status: "ok" as const };
  });
}
