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

/** Writes the draft after every change. Merely looking at a hand leaves none behind. */
export function useKeptDraft(
  { keptDraft }: EditableHand,
  opening: Opening,
  draft: EditorDraft
): { hasChanges: boolean; writeFailed: boolean } {
  const [writeFailed, setWriteFailed] = useState(false);
  const hasChanges = opening.isResumed || contentText(draft) !== contentText(opening.draft);
  useEffect(() => {
    if (!hasChanges && keptDraft.state.get().value === null) return;
    void keptDraft.set(hasChanges ? draft : null).then((isKept) => setWriteFailed(!isKept));
  }, [keptDraft, hasChanges, draft]);
  return { hasChanges, writeFailed };
}
