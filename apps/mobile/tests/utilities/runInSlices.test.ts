import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as pause } from "node:timers/promises";

import { runInSlices } from "../../src/utilities/runInSlices";

test("work that goes on until a timer fires lets that timer fire", async () => {
  let timerFired = false;
  function* waitForTimer() {
    setTimeout(() => (timerFired = true), 0);
    while (!timerFired) yield;
    return "finished";
  }
  assert.equal(await new Promise((resolve) => runInSlices(waitForTimer(), resolve)), "finished");
});

test("stopped work takes no further step", async () => {
  let steps = 0;
  function* endless() {
    for (;;) yield void steps++;
  }
  const stop = runInSlices(endless(), () => assert.fail("endless work cannot finish"));
  while (steps === 0) await pause(1);
  stop();
  const stepsWhenStopped = steps;
  await pause(20);
  assert.equal(steps, stepsWhenStopped);
});
