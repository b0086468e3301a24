// Runs the tests in the given folders against a throwaway PostgreSQL server.
import { spawnSync } from "node:child_process";

import { startLocalPostgres } from "../tests/support/localPostgres";

const postgres = await startLocalPostgres();
const run = spawnSync(
  process.execPath,
  ["--import", "tsx", "scripts/runTests.ts", ...process.argv.slice(2)],
  {
    stdio: "inherit",
    env: { ...process.env, TEST_DATABASE_URL: postgres.url }
  }
);
await postgres.remove();
process.exitCode = run.status ?? 1;
