import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";

import { buildApi } from "./app";
import type { Clock } from "./lib/clock";
import { type ServerConfig, readConfig } from "./lib/config";
import { StartupFailure } from "./lib/failures";
import { createSigner } from "./lib/signer";
import { openStorage } from "./lib/storage";

/** How long the requests in progress may hold up a stop. */
const DRAIN_MS = 5_000;

/** Tried before the slow steps, so that a second `npm start` is told at once. */
async function checkPort({ host, port }: ServerConfig): Promise<void> {
  const probe = createServer().listen(port, host);
  await once(probe, "listening").catch(({ code }: NodeJS.ErrnoException) => {
    throw new StartupFailure(
      code === "EADDRINUSE"
        ? `Port ${port} is already in use. Stop what is using it, or set PORT to another.`
        : `Cannot listen on ${host}:${port} (${code}). Check HOST and PORT.`
    );
  });
  await once(probe.close(), "close");
}

interface StartOptions {
  clock?: Clock;
  /** Work to do once the settings and the port are known to be good. */
  prepare?: (config: ServerConfig) => void;
  beforeRoutes?: Parameters<typeof buildApi>[1];
}

async function serve(
  config: ServerConfig,
  { clock = Date.now, prepare, beforeRoutes }: StartOptions
): Promise<void> {
  await checkPort(config);
  prepare?.(config);
  const { database, signingKey, close } = await openStorage(config);
  const app = buildApi({ config, database, clock, signer: createSigner(signingKey, clock) }, beforeRoutes);
  await app.listen({ host: config.host, port: config.port });

  let stopping: Promise<void> | undefined;
  async function stop(): Promise<void> {
    setTimeout(() => app.server.closeAllConnections(), DRAIN_MS).unref();
    await app.close();
    await close();
    process.exit(0);
  }
  // Ctrl+C arrives twice under npm: from the terminal, and passed on.
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => (stopping ??= stop()));

  const { address, family, port } = app.server.address() as AddressInfo;
  console.log(
    `Poker Tournament Trainer is running at http://${family === "IPv6" ? `[${address}]` : address}:${port}`
  );
}

/** Serves until the process is told to stop, or ends it with a one-line reason. */
export async function startServer(environment: NodeJS.ProcessEnv, options: StartOptions = {}): Promise<void> {
  try {
    await serve(readConfig(environment), options);
  } catch (error) {
    if (!(error instanceof StartupFailure)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
