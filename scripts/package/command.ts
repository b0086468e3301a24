#!/usr/bin/env node
// The installed command. It runs bundled, from apps/api/dist/bin in the package.
import path from "node:path";
import { fileURLToPath } from "node:url";

import envPaths from "env-paths";

import { StartupFailure } from "../../apps/api/src/lib/failures";
import { name, version } from "../../package.json";
import { stopWithShell } from "../stopWithShell";

const PACKAGE_DIR = fileURLToPath(new URL("../../../..", import.meta.url));
const WEB_DIR = path.join(PACKAGE_DIR, "apps/mobile/dist/web");
const USER_DATA_DIR = envPaths(name, { suffix: "" }).data;

const HELP = `Usage: ${name} [--help | --version]

Serves the Poker Tournament Trainer's web app and API until you press Ctrl+C.

Settings are environment variables:
  HOST          Address to listen on (127.0.0.1)
  PORT          Port to listen on (3000)
  DATA_DIR      Folder of the embedded database (${USER_DATA_DIR})
  DATABASE_URL  A postgresql:// address to use in its place; needs SIGNING_KEY
  SIGNING_KEY   A secret of 32 characters or more
  BILLING       "local" lets any user take a paid plan for nothing; "off" does not
  TRUST_PROXY   Proxies whose X-Forwarded-* headers count
  LOG_LEVEL     silent, error, warn or info (warn)

The project's docs/operations.md has the rest.`;

async function serve(): Promise<void> {
  // Started any other way, it may be meant to outlive its shell.
  if (process.env.npm_command === "exec") stopWithShell();
  console.log("Starting…");
  const { startServer } = await import("../../apps/api/src/startServer");
  const DATA_DIR = process.env.DATA_DIR?.trim() ? process.env.DATA_DIR : USER_DATA_DIR;
  await startServer(
    { ...process.env, DATA_DIR, WEB_DIR },
    {
      prepare({ dataDir, databaseUrl }) {
        if (databaseUrl) return console.log("Connecting to the database…");
        if (path.join(dataDir, path.sep).startsWith(PACKAGE_DIR)) {
          throw new StartupFailure(
            `${dataDir} is inside the installed package, where an upgrade would delete it. Set DATA_DIR to another folder.`
          );
        }
        console.log(`Opening the database in ${dataDir} (slower the first time)…`);
      }
    }
  );
}

const [option] = process.argv.slice(2);
if (option === undefined) await serve();
else if (option === "--help" || option === "-h") console.log(HELP);
else if (option === "--version" || option === "-v") console.log(version);
else {
  console.error(`Unknown argument ${option}\n\n${HELP}`);
  process.exitCode = 2;
}
