import cors from "@fastify/cors";
import { APP_REDIRECT_URI } from "@trainer/shared/schemas";
import type { FastifyInstance } from "fastify";
import helmet from "helmet";

import type { ServerConfig } from "../lib/config";

/** A content policy names a web address by its origin, and an app by its scheme. */
function policySource(address: string): string {
  const { origin, protocol } = new URL(address);
  return protocol.startsWith("http") ? origin : protocol;
}

export async function applyBrowserPolicy(app: FastifyInstance, config: ServerConfig): Promise<void> {
  // Made once. Fastify's plugin for it makes the policy again for every request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", ...(config.sentryOrigin ? [config.sentryOrigin] : [])],
        fontSrc: ["'self'", "data:"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Browsers apply this to the redirect that follows the hosted sign-in's form.
        formAction: ["'self'", ...[APP_REDIRECT_URI, ...config.signInRedirects].map(policySource)],
        // It would break the app over plain http.
        upgradeInsecureRequests: null
      }
    }
  });
  app.addHook("onRequest", (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));
  if (config.corsOrigins.length > 0) {
    await app.register(cors, { origin: config.corsOrigins, methods: ["GET", "POST", "PATCH"] });
  }
}
