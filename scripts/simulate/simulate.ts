import { fork } from "node:child_process";
import { once } from "node:events";
import { availableParallelism } from "node:os";

import { seededRandom } from "@trainer/engine/cards";

import type { Batch, RunSettings } from "./batch";
import { reportOf, type Report, type Tally } from "./tally";

const BATCH_RUNS = 20;

export interface Simulation extends RunSettings {
  runs: number;
  seed: number;
}

/** Every run has a seed of its own and batches have a fixed size, so the number of cores changes no figure. */
function batchesOf({ runs, seed, ...settings }: Simulation): Batch[] {
  const random = seededRandom(seed);
  const runSeeds = Array.from({ length: runs }, () => (random() >>> 12) * 2 ** 32 + random());
  const batches: Batch[] = [];
  while (runSeeds.length > 0) batches.push({ ...settings, seeds: runSeeds.splice(0, BATCH_RUNS) });
  return batches;
}

export async function simulate(simulation: Simulation): Promise<Report> {
  const batches = batchesOf(simulation);
  const tallies: Tally[] = [];
  let nextBatch = 0;

  async function keepOneCoreBusy(): Promise<void> {
    const worker = fork(new URL("./worker.ts", import.meta.url));
    worker.on("exit", (code) => {
      if (code !== 0) throw new Error("A simulation worker failed");
    });
    while (nextBatch < batches.length) {
      const index = nextBatch++;
      worker.send(batches[index]);
      [tallies[index]] = await once(worker, "message");
    }
    worker.disconnect();
  }

  await Promise.all(
    Array.from({ length: Math.min(availableParallelism(), batches.length) }, keepOneCoreBusy)
  );
  return reportOf(tallies);
}
