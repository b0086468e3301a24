import { abandonRun, finishHand, turnOf, type RunState } from "@trainer/engine/tournament";
import { useRef } from "react";

import { secureRandom } from "@/services/secureRandom";
import { endedRunDraft } from "@/utilities/table/runRecords";
import type { Sitting } from "@/utilities/table/sitting";

import { useRecordSaver, type StalledWrite } from "../records/useRecordSaver";
import { useSittingStore } from "./useSitting";

export interface RunEnding {
  end: (sitting: Sitting, ended: RunState) => Promise<void>;
  abandon: (sitting: Sitting) => Promise<void>;
  stalled: StalledWrite | null;
}

/** Records a run before marking it ended, so that closing the app in between loses no result. */
export function useRunEnding(): RunEnding {
  const store = useSittingStore();
  const { save, stalled } = useRecordSaver("run");
  const lastEnded = useRef<string>(null);

  async function end(sitting: Sitting, ended: RunState) {
    if (lastEnded.current === sitting.id) return;
    lastEnded.current = sitting.id;
    if (ended.handsPlayed > 0)
      await save(endedRunDraft(ended, sitting.startedAt, new Date().toISOString()), sitting.id);
    await store.set({ ...(store.state.get().value ?? sitting), run: ended });
  }

  function abandon(sitting: Sitting) {
    const { run } = sitting;
    // A hand whose betting is over stands, and may itself have ended the run.
    return end(sitting, abandonRun(turnOf(run) === "finishHand" ? finishHand(run, secureRandom) : run));
  }
  return { end, abandon, stalled };
}
