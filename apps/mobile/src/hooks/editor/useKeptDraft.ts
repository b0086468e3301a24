import { useEffect, useState } from "react";

import type { EditorDraft } from "@/utilities/editor/handDraft";

import type { EditableHand } from "./useEditorStart";

interface Opening {
  draft: EditorDraft;
  /** Whether it is a draft that was left unfinished. */
  isResumed: boolean;
}

export function openEditor({ keptDraft, openFresh, sessionId }: EditableHand): Opening {
  const kept = keptDraft.state.get().value;
  if (kept === null) return { draft: openFresh(), isResumed: false };
  const fields = { ...kept.fields, sessionId: kept.fields.sessionId ?? sessionId };
  return { draft: { ...kept, fields }, isResumed: true };
}

const contentText = ({ fields, cards, play }: EditorDraft): string => JSON.stringify([fields, cards, play]);

export interface KeptDraft {
  hasChanges: boolean;
  writeFailed: boolean;
  /** Once saved, no draft is kept: the screen lives on while it slides away, and a late blur would write one. */
  isSaved: boolean;
  markSaved: () => void;
}

/** Writes the draft after every change. Merely looking at a hand leaves none behind. */
export function useKeptDraft({ keptDraft }: EditableHand, opening: Opening, draft: EditorDraft): KeptDraft {
  const [writeFailed, setWriteFailed] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const hasChanges = opening.isResumed || contentText(draft) !== contentText(opening.draft);

  useEffect(() => {
    if (isSaved || (!hasChanges && keptDraft.state.get().value === null)) return;
    void keptDraft.set(hasChanges ? draft : null).then((isKept) => setWriteFailed(!isKept));
  }, [keptDraft, hasChanges, isSaved, draft]);

  function markSaved(): void {
    setIsSaved(true);
    void keptDraft.set(null);
  }
  return { hasChanges, writeFailed, isSaved, markSaved };
}
