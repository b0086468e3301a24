import assert from "node:assert/strict";
import { after, describe, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";

import { randomBelow, seededRandom } from "@trainer/engine/cards";
import type { RecordEdit } from "@trainer/shared/schemas";

import { sampleEdits } from "../../../../packages/shared/tests/support/records";
import { type Device, deviceAt, outcomes, signUpAt } from "../../tests/support/client";
import { startLocalPostgres } from "../../tests/support/localPostgres";
import { postgresSettings, scratchFolder, spawnServer } from "../../tests/support/serverProcess";

const KILLS = 20;
const WRITERS = 3;
/** Far beyond what the slowest machine needs. It only ends a run that has hung. */
const HUNG_MS = 3_600_000;

const postgres = await startLocalPostgres();
after(postgres.remove);

/** Pushes from several connections until stopped, and notes what the server acknowledged. */
function keepPushing(device: Device, acknowledged: RecordEdit[]) {
  let running = true;
  let failures = 0;
  const writers = Array.from({ length: WRITERS }, async () => {
    while (running) {
      const edits = sampleEdits("hand", 5);
      const answers = await device.push(edits).catch(() => null);
      if (answers) acknowledged.push(...edits.filter((_, index) => outcomes(answers)[index] === "stored"));
      else await sleep(20, failures++);
    }
  });
  return {
    async failure() {
      const before = failures;
      while (failures === before) await sleep(10);
    },
    async progress() {
      const before = acknowledged.length;
      while (acknowledged.length === before) await sleep(10);
    },
    async stop() {
      running = false;
      await Promise.all(writers);
    }
  };
}

async function assertAllKept(device: Device, acknowledged: RecordEdit[]) {
  const kept = new Map((await device.pullAll()).edits.map((edit) => [edit.record.id, edit]));
  for (const edit of acknowledged) assert.deepEqual(kept.get(edit.record.id), edit);
}

describe(`kill -9 during sync, ${KILLS} times`, { concurrency: true, timeout: HUNG_MS }, () => {
  const databases = { PGlite: { DATA_DIR: scratchFolder() }, PostgreSQL: postgresSettings(postgres.url) };
  for (const [name, settings] of Object.entries(databases)) {
    test(`loses no acknowledged record on ${name}`, async (context) => {
      const random = seededRandom(1);
      const acknowledged: RecordEdit[] = [];
      let server = await spawnServer(settings);
      context.after(() => server.stop());
      let device = await signUpAt(server.url);
      await device.goPro();

      for (let kill = 0; kill < KILLS; kill++) {
        const load = keepPushing(device, acknowledged);
        await load.progress();
        await sleep(randomBelow(random, 400));
        await server.stop("SIGKILL");
        await load.stop();
        server = await spawnServer(settings);
        device = deviceAt(server.url, device.signedIn);
        await device.refresh();
      }
      await assertAllKept(device, acknowledged);
      context.diagnostic(`${acknowledged.length} records acknowledged and kept`);
    });
  }
});

test(
  "the API recovers by itself when PostgreSQL restarts under load",
  { timeout: HUNG_MS },
  async (context) => {
    const server = await spawnServer(postgresSettings(postgres.url));
    context.after(() => server.stop());
    const device = await signUpAt(server.url);
    await device.goPro();
    const statusOf = async (path: string) => (await fetch(server.url + path)).status;

    const acknowledged: RecordEdit[] = [];
    const load = keepPushing(device, acknowledged);
    context.after(load.stop);
    await load.progress();
    for (const mode of ["fast", "immediate", "fast", "immediate"] as const) {
      await postgres.halt(mode);
      assert.deepEqual([await statusOf("/health"), await statusOf("/ready")], [200, 503]);
      await load.failure();
      await postgres.start();
      await load.progress();
      await device.refresh();
    }
    await load.stop();
    assert.equal(await statusOf("/ready"), 200);
    await assertAllKept(device, acknowledged);
  }
);
