import { randomUUID } from "node:crypto";

import rateLimit from "@fastify/rate-limit";
import Fastify, { type FastifyInstance } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";

import { guardRoutes } from "./http/bearerGuard";
import { applyBrowserPolicy } from "./http/browserPolicy";
import { sendFailure } from "./http/errorEnvelope";
import { healthRoutes } from "./http/healthRoutes";
import { loggerOptions } from "./http/logging";
import { serveWebApp } from "./http/webApp";
import type { ServerContext } from "./lib/context";
import { accountsRepository } from "./modules/accounts/accountsRepository";
import { accountsRoutes } from "./modules/accounts/accountsRoutes";
import { accountsUseCases } from "./modules/accounts/accountsUseCases";
import { billingRoutes } from "./modules/billing/billingRoutes";
import { coachRoutes } from "./modules/coach/coachRoutes";
import { exportsRoutes } from "./modules/exports/exportsRoutes";
import type { ModuleContext } from "./modules/moduleContext";
import { recordsRoutes } from "./modules/records/recordsRoutes";
import { signInRoutes } from "./modules/signIn/signInRoutes";
import { trainingRoutes } from "./modules/training/trainingRoutes";

type Module = (api: FastifyInstance, context: ModuleContext) => void;

const MODULES: Module[] = [
  healthRoutes,
  signInRoutes,
  accountsRoutes,
  billingRoutes,
  trainingRoutes,
  recordsRoutes,
  coachRoutes,
  exportsRoutes
];

/** Only a push carries more, and it sets its own limit. */
const BODY_LIMIT_BYTES = 64_000;

/** `beforeRoutes` is for whatever must see every route as it is added, such as the OpenAPI description. */
export function buildApi(
  context: ServerContext,
  beforeRoutes?: (app: FastifyInstance, context: ServerContext) => void
): FastifyInstance {
  const { config, database, signer, clock } = context;
  const app = Fastify({
    logger: loggerOptions(config.logLevel),
    genReqId: () => randomUUID(),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 120_000,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    frameworkErrors: sendFailure
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendFailure);
  beforeRoutes?.(app, context);

  const accounts = accountsUseCases(accountsRepository(database), clock, config.localBilling);
  void app.register(async (site) => {
    await applyBrowserPolicy(site, config);
    await site.register(rateLimit, { global: false });
    await site.register(async (api) => {
      guardRoutes(api, signer);
      for (const addRoutes of MODULES) addRoutes(api, { ...context, accounts });
    });
    await serveWebApp(site, config.webDir);
  });
  return app;
}
