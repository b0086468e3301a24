import type { Sliced } from "@trainer/engine/slices";
import { useEffect, useState } from "react";

import { runInSlices } from "@/utilities/runInSlices";

/**
 * The result of long engine work, or undefined until it is ready. Memoize `start`: a new one drops the
 * old work and its result.
 */
export function useSlicedWork<Result>(start: (() => Sliced<Result>) | null): Result | undefined {
  const [finished, setFinished] = useState<{ start: typeof start; result: Result }>();
  useEffect(() => {
    if (start) return runInSlices(start(), (result) => setFinished({ start, result }));
  }, [start]);
  return finished?.start === start ? finished.result : undefined;
}
