import type { FastifyError, FastifyRequest, FastifyServerOptions } from "fastify";

/** Logs name the route and where an error arose. Addresses, queries and messages can all hold user content. */
export function loggerOptions(level: string): FastifyServerOptions["logger"] {
  return {
    level,
    serializers: {
      req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
      err: ({ name, code, message, stack = "" }: FastifyError) => ({
        type: name,
        message: code ?? "",
        stack: stack.slice(stack.indexOf(message) + message.length).trim()
      })
    }
  };
}
