import type { Sliced } from "@trainer/engine/slices";

/** Half a frame, which leaves the other half for drawing and taps. */
const BUDGET_MS = 8;

/** Runs long engine work between frames. Returns a function that stops it. */
export function runInSlices<Result>(work: Sliced<Result>, onDone: (result: Result) => void): () => void {
  let timer = setTimeout(function runSlice() {
    const deadline = performance.now() + BUDGET_MS;
    let step = work.next();
    while (!step.done && performance.now() < deadline) step = work.next();
    if (step.done) onDone(step.value);
    else timer = setTimeout(runSlice, 0);
  }, 0);
  return () => clearTimeout(timer);
}

/** For work that nothing will stop. */
export const finishInSlices = <Result>(work: Sliced<Result>): Promise<Result> =>
  new Promise((resolve) => runInSlices(work, resolve));
