import { type Endpoint, errorEnvelopeSchema } from "@trainer/shared/schemas";
import type { FastifyInstance, FastifyRequest, FastifySchema, RouteShorthandOptions } from "fastify";
import type { z } from "zod";

type BodyOf<Call extends Endpoint> = Call["body"] extends z.ZodType ? z.output<Call["body"]> : undefined;

/** A reply that is JSON text already, and goes out untouched. */
type JsonText = string;

/** What the OpenAPI description says of any route, given what it answers with. */
export function routeSchema(summary: string, open: boolean, success: unknown): FastifySchema {
  return {
    summary,
    security: open ? [] : [{ bearer: [] }],
    response: { 200: success, default: errorEnvelopeSchema }
  };
}

/** Registers one of the shared `ENDPOINTS`, with its guard, validation and description. */
export function serveEndpoint<Call extends Endpoint>(
  api: FastifyInstance,
  endpoint: Call,
  { summary, ...options }: RouteShorthandOptions & { summary: string },
  handle: (request: FastifyRequest<{ Body: BodyOf<Call> }>) => Promise<z.output<Call["reply"]> | JsonText>
): void {
  const open = endpoint.open ?? false;
  api.route({
    ...options,
    method: endpoint.method,
    url: endpoint.path,
    config: { ...options.config, open },
    schema: { ...routeSchema(summary, open, endpoint.reply), ...(endpoint.body && { body: endpoint.body }) },
    handler(request, reply) {
      reply.type("application/json; charset=utf-8");
      return handle(request as FastifyRequest<{ Body: BodyOf<Call> }>);
    }
  });
}
