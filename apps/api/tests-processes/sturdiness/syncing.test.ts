import assert from "node:assert/strict";
import fs from "node:fs";
import { syncBuiltinESMExports } from "node:module";
import path from "node:path";
import { test } from "node:test";

import { openEmbedded } from "../../src/lib/embedded";
import { scratchFolder } from "../../tests/support/serverProcess";

// A killed process keeps what the system has cached, so the kill tests cannot show this.
test("the embedded database writes its log synchronously and syncs its checkpoints", async ({ mock }) => {
  const [opens, syncs] = [mock.method(fs, "openSync"), mock.method(fs, "fsyncSync")];
  syncBuiltinESMExports();
  const { database, close } = await openEmbedded(path.join(scratchFolder(), "database"));

  const isSynchronousLog = ([file, flags]: unknown[]) =>
    String(file).includes("pg_wal") && Number(flags) & fs.constants.O_DSYNC;
  assert.ok(opens.mock.calls.some((call) => isSynchronousLog(call.arguments)));
  const before = syncs.mock.callCount();
  await database.$executeRaw`CHECKPOINT`;
  assert.ok(syncs.mock.callCount() > before);
  await close();
});
