import { abandonRun, turnOf } from "@trainer/engine/tournament";
import { useRef } from "react";

import { secureRandom } from "@/services/secureRandom";
import { leaveHand, type RunProgress } from "@/utilities/table/runProgress";
import { endedRunDraft } from "@/utilities/table/runRecords";
import type { Sitting } from "@/utilities/table/sitting";

import { useRecordSaver, type StalledWrite } from "../records/useRecordSaver";
import { useSittingStore } from "./useSitting";

export interface RunEnding {
  end: (sitting: Sitting, ended: RunProgress) => Promise<void>;
  abandon: (sitting: Sitting) => Promise<void>;
  stalled: StalledWrite | null;
}

/** Records a run before marking it ended, so that closing the app in between loses no result. */
export function useRunEnding(): RunEnding {
  const store = useSittingStore();
  const { save, stalled } = useRecordSaver("run");
  const lastEnded = useRef<string>(null);

  async function end(sitting: Sitting, { run, unreviewed }: RunProgress) {
    if (lastEnded.current === sitting.id) return;
    lastEnded.current = sitting.id;
    if (run.handsPlayed > 0)
      await save(endedRunDraft(run, sitting.startedAt, new Date().toISOString()), sitting.id);
    await store.set({ ...(store.state.get().value ?? sitting), run, unreviewed });
  }

  function abandon(sitting: Sitting) {
    // A hand whose betting is over stands, and may itself have ended the run.
    const { run, unreviewed } =
      turnOf(sitting.run) === "finishHand" ? leaveHand(sitting, secureRandom) : sitting;
    return end(sitting, { run: abandonRun(run), unreviewed });
  }
  return { end, abandon, stalled };
}
