import { simulatedHandDraft, type PlayedHand } from "@/utilities/table/runRecords";
import type { Sitting } from "@/utilities/table/sitting";

import { useRecordSaver, type StalledWrite } from "../records/useRecordSaver";
import { useSittingStore } from "./useSitting";

export interface HandKeeper {
  isSaved: (handNumber: number) => boolean;
  save: (hand: PlayedHand) => Promise<void>;
  isSaving: boolean;
  stalled: StalledWrite | null;
}

/** Saves a run's hands, each of them once, from the table and the summary alike. */
export function useHandKeeper({ id, run, savedHands }: Sitting): HandKeeper {
  const store = useSittingStore();
  const saver = useRecordSaver("hand");

  async function save(hand: PlayedHand) {
    // The screen may be a render behind the store.
    if (store.state.get().value?.savedHands.includes(hand.handNumber)) return;
    if (!(await saver.save(simulatedHandDraft(run, hand, new Date().toISOString())))) return;
    const latest = store.state.get().value;
    if (latest?.id === id)
      await store.set({ ...latest, savedHands: [...latest.savedHands, hand.handNumber] });
  }
  return {
    isSaved: (handNumber) => savedHands.includes(handNumber),
    save,
    isSaving: saver.isSaving,
    stalled: saver.stalled
  };
}
