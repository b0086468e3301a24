import type { HandToReview } from "@trainer/engine/tournament";

import { useWorkspace } from "@/providers/WorkspaceProvider";
import { oweVerdicts, settleVerdicts } from "@/services/owedVerdicts";
import { savedHandId, simulatedHandDraft, type PlayedHand } from "@/utilities/table/runRecords";
import type { Sitting } from "@/utilities/table/sitting";

import { useRecordSaver, type StalledWrite } from "../records/useRecordSaver";
import { useSittingStore } from "./useSitting";

export interface HandKeeper {
  isSaved: (handNumber: number) => boolean;
  /** A hand whose review is not ready is saved at once too, and its record gets its verdicts afterwards. */
  save: (hand: PlayedHand, owed?: HandToReview) => Promise<void>;
  isSaving: boolean;
  stalled: StalledWrite | null;
}

/** Saves a run's hands, each of them once, from the table and the summary alike. */
export function useHandKeeper({ id: runId, run, savedHands, unreviewed }: Sitting): HandKeeper {
  const workspace = useWorkspace();
  const store = useSittingStore();
  const saver = useRecordSaver("hand");

  async function save(
    hand: PlayedHand,
    owed = unreviewed.find(({ handNumber }) => handNumber === hand.handNumber)
  ) {
    const id = savedHandId(runId, hand.handNumber);
    if (owed) await oweVerdicts(workspace, id, owed.styles);
    const isSaved = await saver.save(simulatedHandDraft(run, hand, new Date().toISOString()), id);
    const latest = store.state.get().value;
    if (isSaved && latest?.id === runId)
      await store.set({ ...latest, savedHands: [...latest.savedHands, hand.handNumber] });
    if (owed) await settleVerdicts(workspace, id);
  }
  return {
    isSaved: (handNumber) => savedHands.includes(handNumber),
    save,
    isSaving: saver.isSaving,
    stalled: saver.stalled
  };
}
