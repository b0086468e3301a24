import type { FastifyError, FastifyRequest, FastifyServerOptions } from "fastify";

/** A stack begins with the message that its error was made with. If that has changed since, its end is unknown. */
function framesOf(stack: string, message: string): string {
  const frames = stack.slice(stack.indexOf(`${message}\n`) + message.length + 1);
  return stack.includes(`${message}\n`) && /^( +at .*\n?)+$/.test(frames) ? frames.trim() : "";
}

/** Logs name the route and where an error arose. Addresses, queries and messages can all hold user content. */
export function loggerOptions(level: string): FastifyServerOptions["logger"] {
  return {
    level,
    serializers: {
      req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
      err: ({ name, code, message = "", stack = "" }: FastifyError) => ({
        type: name,
        message: code ?? "",
        stack: framesOf(stack, message)
      })
    }
  };
}
