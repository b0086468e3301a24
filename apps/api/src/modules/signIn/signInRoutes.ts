import { ENDPOINTS } from "@trainer/shared/schemas";
import type { FastifyInstance } from "fastify";

import { serveEndpoint } from "../../http/serveEndpoint";
import { HOUR, MINUTE } from "../../lib/clock";
import type { ModuleContext } from "../moduleContext";
import { hostedRoutes } from "./hostedRoutes";
import { checkPassword, openAccount } from "./passwordUseCases";
import { signInRepository } from "./signInRepository";
import { forgetExpired, redeemCode, refreshDevice, signInDevice, signOutDevice } from "./tokenUseCases";

/** Per address. It stops a script, and is far above what a card room on one Wi-Fi network needs. */
const SIGN_UP_RATE = { max: 600, timeWindow: MINUTE };

export function signInRoutes(
  api: FastifyInstance,
  { database, accounts, signer, clock, config }: ModuleContext
): void {
  const dependencies = { repository: signInRepository(database), accounts, signer, clock };

  serveEndpoint(
    api,
    ENDPOINTS.signUp,
    { summary: "Create an account and sign in", config: { rateLimit: SIGN_UP_RATE } },
    async ({ body }) => signInDevice(dependencies, await openAccount(dependencies, body))
  );

  serveEndpoint(api, ENDPOINTS.signIn, { summary: "Sign in with email and password" }, async ({ body, ip }) =>
    signInDevice(dependencies, await checkPassword(dependencies, body, ip))
  );

  serveEndpoint(api, ENDPOINTS.exchangeCode, { summary: "Finish a hosted sign-in" }, ({ body }) =>
    redeemCode(dependencies, body)
  );

  serveEndpoint(api, ENDPOINTS.refresh, { summary: "Trade a refresh token for new tokens" }, ({ body }) =>
    refreshDevice(dependencies, body.refreshToken)
  );

  serveEndpoint(api, ENDPOINTS.signOut, { summary: "Revoke a refresh token" }, async ({ body }) => {
    await signOutDevice(dependencies, body.refreshToken);
    return { done: true as const };
  });

  void api.register(hostedRoutes, {
    dependencies,
    extraRedirects: config.signInRedirects,
    rateLimit: SIGN_UP_RATE
  });

  const sweep = (): void => {
    forgetExpired(dependencies).catch((error) => api.log.error({ err: error }, "sweep failed"));
  };
  const sweeping = setInterval(sweep, HOUR).unref();
  api.addHook("onClose", async () => clearInterval(sweeping));
}
