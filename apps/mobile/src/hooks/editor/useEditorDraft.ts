import { useMemo, useState } from "react";

import type { DraftContent, EditorDraft, EditorStep } from "@/utilities/editor/handDraft";

import type { EditableHand } from "./useEditorStart";
import { useFieldsForm } from "./useFieldsForm";
import { openEditor, useKeptDraft, type KeptDraft } from "./useKeptDraft";

type Entries = Pick<EditorDraft, "cards" | "play">;

export interface DraftState
  extends KeptDraft, Pick<ReturnType<typeof useFieldsForm>, "control" | "revealFaults"> {
  draft: EditorDraft;
  /** The draft was left unfinished earlier, and has not moved on since. */
  isJustResumed: boolean;
  goTo: (step: EditorStep) => void;
  /** Changes cards or actions, as one step of Undo. */
  enter: (entries: Partial<Entries>) => void;
  /** Steps back through what was entered on this step; past that, it enters `otherwise`. */
  undo: (otherwise: Partial<Entries>) => void;
  hasHistory: boolean;
  /** For a choice that changes several fields at once. */
  rewrite: (content: DraftContent) => void;
  discard: () => void;
}

export function useEditorDraft(start: EditableHand): DraftState {
  const [opening, setOpening] = useState(() => openEditor(start));
  const { control, fields, replaceFields, revealFaults } = useFieldsForm(opening.draft.fields);
  const [step, setStep] = useState(opening.draft.step);
  // The last is the present, and those before it are what Undo returns to.
  const [history, setHistory] = useState<Entries[]>([opening.draft]);
  const { cards, play } = history[history.length - 1];
  const draft = useMemo(() => ({ step, fields, cards, play }), [step, fields, cards, play]);

  function rewrite(content: DraftContent): void {
    replaceFields(content.fields);
    setHistory([content]);
  }

  return {
    ...useKeptDraft(start, opening, draft),
    draft,
    control,
    revealFaults,
    rewrite,
    isJustResumed: opening.isResumed && history.at(-1) === opening.draft,
    hasHistory: history.length > 1,
    goTo(next) {
      setStep(next);
      setHistory([{ cards, play }]);
    },
    enter: (entries) => setHistory([...history, { cards, play, ...entries }]),
    undo: (otherwise) =>
      setHistory(history.length > 1 ? history.slice(0, -1) : [{ cards, play, ...otherwise }]),
    discard() {
      const fresh = start.openFresh();
      setOpening({ draft: fresh, isResumed: false });
      rewrite(fresh);
      setStep(fresh.step);
    }
  };
}
