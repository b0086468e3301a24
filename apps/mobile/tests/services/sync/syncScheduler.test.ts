import assert from "node:assert/strict";
import { type TestContext, test } from "node:test";
import { setImmediate as settle } from "node:timers/promises";

import { RequestFailure } from "../../../src/api/requestFailure";
import { SyncScheduler } from "../../../src/services/sync/syncScheduler";

/** A started scheduler, and the second at which each of its rounds began. */
function watch(context: TestContext, round: () => Promise<void>) {
  context.mock.timers.enable({ apis: ["setTimeout"] });
  const starts: number[] = [];
  let second = 0;
  const scheduler = new SyncScheduler(() => (starts.push(second), round()));
  scheduler.start();

  async function pass(seconds: number) {
    for (await settle(); seconds-- > 0; await settle()) {
      second += 1;
      context.mock.timers.tick(1000);
    }
  }
  return { scheduler, starts, pass };
}

test("failed rounds are retried ever more rarely, up to once a minute, until it is stopped", async (context) => {
  const { scheduler, starts, pass } = watch(context, () => Promise.reject(new RequestFailure("unreachable")));
  await pass(190);
  scheduler.stop();
  await pass(120);
  assert.deepEqual(starts, [0, 2, 6, 14, 30, 62, 122, 182]);
});

test("edits made during a round share one more round, after it", async (context) => {
  const finishers: (() => void)[] = [];
  const { scheduler, starts, pass } = watch(context, () => new Promise((finish) => finishers.push(finish)));
  for (let edit = 0; edit < 3; edit++) {
    await pass(1);
    scheduler.soon();
  }
  await pass(2);
  finishers[0]();
  await pass(1);
  finishers[1]();
  await pass(30);
  assert.deepEqual(starts, [0, 5]);
});
