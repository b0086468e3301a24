import { after } from "node:test";

import type { Endpoint } from "@trainer/shared/schemas";
import type { RouteOptions } from "fastify";

import { buildApi } from "../../src/app";
import { readConfig } from "../../src/lib/config";
import { createSigner, randomSecret } from "../../src/lib/signer";
import { callApi, signUpAt } from "./client";
import { openTestDatabase } from "./testDatabase";

type Settings = Record<string, string>;

/**
 * Gives a test file the real app on a loopback port, with one database and a clock that only the test moves:
 * `const api = await openTestApi()`. Each test signs up its own users.
 */
export async function openTestApi(settings: Settings = {}, dump?: string) {
  const { database, close } = await openTestDatabase(dump);
  const time = { now: Date.parse("2026-03-04T12:00:00.000Z") };
  const clock = () => time.now;
  const signer = createSigner(randomSecret(), clock);
  const stops: (() => Promise<unknown>)[] = [];
  after(() => Promise.all(stops.map((stop) => stop())).then(close));

  /** A server on the same database and clock. */
  async function serve(ownSettings: Settings) {
    const routes: RouteOptions[] = [];
    const app = buildApi({ config: readConfig(ownSettings), database, signer, clock }, (unrouted) =>
      unrouted.addHook("onRoute", (route) => void routes.push(route))
    );
    stops.push(() => app.close());
    const url = await app.listen({ host: "127.0.0.1", port: 0 });
    return {
      url,
      routes,
      signUp: (email?: string) => signUpAt(url, email),
      call: (endpoint: Endpoint, body?: unknown, options?: Parameters<typeof callApi>[3]) =>
        callApi(url, endpoint, body, options)
    };
  }

  return { ...(await serve(settings)), serve, database, time };
}
