import { replayHand, type HandReplay } from "@trainer/engine/betting";
import { useMemo, useState } from "react";

import { useLanguage } from "@/i18n";
import { blocksStep, draftFault, type DraftFault } from "@/utilities/editor/checkDraft";
import { EDITOR_STEPS, type EditorDraft, type Play } from "@/utilities/editor/handDraft";
import { handOfDraft } from "@/utilities/editor/handOfDraft";
import { playOf } from "@/utilities/editor/playOfDraft";

import { useAccount } from "../account/useAccount";
import { useRecordSaver, type RecordSaver } from "../records/useRecordSaver";
import { useEditorDraft, type DraftState } from "./useEditorDraft";
import type { EditableHand } from "./useEditorStart";

/** The hand as the draft now has it, played as far as it goes. */
export interface LiveHand {
  play: Play;
  replay: HandReplay;
}

export interface HandEditor extends DraftState, Pick<RecordSaver<"hand">, "isSaving" | "stalled"> {
  stored: EditableHand["stored"];
  /** Null until the game, the position and the stacks are sound. */
  hand: LiveHand | null;
  /** A duplicate card shows at once; what is merely missing shows when Next is pressed. */
  shownFault: DraftFault | null;
  duplicate: string | null;
  canSave: boolean;
  /** Whether the step's cards and actions are complete. Its fields are judged by `next`. */
  isStepComplete: boolean;
  back: () => void;
  next: () => void;
  save: () => Promise<void>;
}

export function useHandEditor(start: EditableHand, onSaved: (id: string) => void): HandEditor {
  const { stored } = start;
  const { locale } = useLanguage();
  const { allows } = useAccount();
  const saver = useRecordSaver("hand");
  const state = useEditorDraft(start);
  const { draft, goTo, revealFaults } = state;
  const { step, fields, cards } = draft;
  const [heldDraft, setHeldDraft] = useState<EditorDraft | null>(null);

  const { hand, fault } = useMemo(() => {
    const play = playOf(draft);
    const replay = play && replayHand(play);
    return { hand: play && replay && { play, replay }, fault: draftFault(draft.cards, play, replay) };
  }, [draft]);
  const isStepComplete = fault === null || !blocksStep(fault, step, cards);
  const showsFault =
    fault?.code === "duplicateCard" || step === "finish" || (heldDraft === draft && !isStepComplete);

  function next(): void {
    const faultyStep = revealFaults(step);
    if (faultyStep !== null && faultyStep !== step) goTo(faultyStep);
    else if (faultyStep !== null || !isStepComplete) setHeldDraft(draft);
    else goTo(EDITOR_STEPS[EDITOR_STEPS.indexOf(step) + 1]);
  }

  async function save(): Promise<void> {
    const faultyStep = revealFaults("finish");
    if (faultyStep !== null) return goTo(faultyStep);
    if (hand === null || fault !== null) return;
    // Notes typed before a plan ran out would be refused, and their field is locked by then.
    const allowed = allows("handNotes") ? fields : { ...fields, notes: null };
    const id = await saver.save(
      handOfDraft(allowed, hand.play, { stored, locale, now: new Date() }),
      stored?.id
    );
    if (id === null) return;
    state.markSaved();
    onSaved(id);
  }

  return {
    ...state,
    stored,
    hand,
    shownFault: showsFault ? fault : null,
    duplicate: fault?.code === "duplicateCard" ? fault.card : null,
    canSave: hand !== null && fault === null,
    isStepComplete,
    isSaving: saver.isSaving || state.isSaved,
    stalled: saver.stalled,
    back: () => goTo(EDITOR_STEPS[EDITOR_STEPS.indexOf(step) - 1]),
    next,
    save
  };
}
