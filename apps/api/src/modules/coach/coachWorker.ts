import { setImmediate } from "node:timers/promises";

import type { Sliced } from "@trainer/engine/slices";
import type { CoachReport } from "@trainer/shared/schemas";

import { type Clock, MINUTE } from "../../lib/clock";
import type { CoachRepository, LeasedJob, ReportJob } from "./coachRepository";

/** How long a job may wait for a worker, and then how long its worker has. */
export const JOB_TIME_LIMIT = MINUTE / 2;
/** How long a job may hold the event loop before other requests get a turn. */
const TURN_MS = 2;

export type RunSliced = <Result>(work: Sliced<Result>) => Promise<Result>;

interface WorkerDependencies {
  repository: CoachRepository;
  clock: Clock;
  writeBody(job: ReportJob, run: RunSliced): Promise<CoachReport["body"]>;
  onFault(error: unknown): void;
}

export interface CoachWorker {
  /** Works through the queue, one job at a time. Polls wake it too, so a job outlives the process that queued it. */
  wake(): void;
  /** Fails the job in hand at its next slice, and takes no more. */
  stop(): Promise<void>;
}

export function coachWorker({ repository, clock, writeBody, onFault }: WorkerDependencies): CoachWorker {
  let isStopped = false;
  let isRoundWaiting = false;
  let rounds = Promise.resolve();

  async function runUntil<Result>(dueAt: number, work: Sliced<Result>): Promise<Result> {
    for (;;) {
      await setImmediate();
      if (isStopped || clock() >= dueAt) throw new Error("A coach report ran out of time");
      const turnEnd = performance.now() + TURN_MS;
      do {
        const step = work.next();
        if (step.done) return step.value;
      } while (performance.now() < turnEnd);
    }
  }

  async function perform(job: LeasedJob, dueAt: number): Promise<void> {
    const body = await writeBody(job, (work) => runUntil(dueAt, work)).catch((error) => {
      onFault(error);
      return null;
    });
    await repository.finish(job, body);
  }

  async function emptyQueue(): Promise<void> {
    isRoundWaiting = false;
    while (!isStopped) {
      const dueAt = clock() + JOB_TIME_LIMIT;
      const job = await repository.claim(clock(), dueAt);
      if (!job) return;
      await perform(job, dueAt);
    }
  }

  return {
    wake() {
      if (isRoundWaiting) return;
      isRoundWaiting = true;
      rounds = rounds.then(emptyQueue).catch(onFault);
    },
    stop() {
      isStopped = true;
      return rounds;
    }
  };
}
