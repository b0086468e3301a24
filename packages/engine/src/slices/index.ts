/** Long work that yields every few milliseconds of a phone's time, so that its caller can draw between slices. */
export type Sliced<Result> = Generator<void, Result, void>;

/** Runs sliced work to its end, for callers with no screen to keep alive. */
export function runToEnd<Result>(work: Sliced<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}
