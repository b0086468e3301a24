import type { RecordOf } from "@trainer/shared/schemas";
import { useSyncExternalStore } from "react";

import { useLanguage } from "@/i18n";
import { useWorkspace } from "@/providers/WorkspaceProvider";
import type { StoredValue } from "@/storage/storedValues";
import { currencyOfLocale } from "@/utilities/currencies";
import { editorDraftSchema, type EditorDraft } from "@/utilities/editor/handDraft";
import { draftOfHand, lastRecordedHand, newDraft } from "@/utilities/editor/openDraft";

import { useRecord, useRecords } from "../records/useRecords";
import { useUsualStackUnit } from "./useUsualStackUnit";

export interface EditableHand {
  /** Null for a new hand. */
  stored: RecordOf<"hand"> | null;
  /** The session that a new hand was started from. */
  sessionId: string | null;
  /** Each saved hand has a draft of its own, and the new hand has one more. */
  keptDraft: StoredValue<EditorDraft>;
  /** The draft without unsaved changes. */
  openFresh: () => EditorDraft;
}

export type EditorStart =
  | { status: "loading" | "failed"; retry: () => void }
  | { status: "gone" | "readOnly" }
  | ({ status: "ready" } & EditableHand);

export function useEditorStart(id: string | undefined, sessionId: string | undefined): EditorStart {
  const currency = currencyOfLocale(useLanguage().locale);
  const hands = useRecords("hand");
  const { record: stored, isReadOnly } = useRecord("hand", id);
  const { record: session, status: sessionStatus } = useRecord("session", sessionId);
  const usualUnit = useUsualStackUnit();
  const keptDraft = useWorkspace().values(`handDraft/${id ?? "new"}`, editorDraftSchema);
  // The draft is written after every tap, so only its loading is watched here.
  const isDraftLoading = useSyncExternalStore(
    keptDraft.state.subscribe,
    () => keptDraft.state.get().isLoading
  );

  const lastHand = lastRecordedHand(hands.latest);
  const startingHand = id ? stored : lastHand;
  if (!startingHand && hands.status !== "ready") return { status: hands.status, retry: hands.retry };
  if (isDraftLoading || usualUnit.isLoading || sessionStatus === "loading")
    return { status: "loading", retry: hands.retry };
  if (id && !stored) return { status: "gone" };
  if (isReadOnly) return { status: "readOnly" };

  function openFresh(): EditorDraft {
    if (stored) return draftOfHand(stored, currency);
    const draft = newDraft({ lastHand, session, now: new Date(), currency });
    return { ...draft, fields: { ...draft.fields, stackUnit: usualUnit.value ?? "chips" } };
  }
  return { status: "ready", stored, sessionId: session?.id ?? null, keptDraft, openFresh };
}
