import { useLanguage } from "@/i18n";
import { calendarDateOf } from "@/utilities/calendarDate";
import { currencyOfLocale } from "@/utilities/currencies";
import {
  type SessionForm,
  blankSessionForm,
  formOfSession,
  sessionFormSchema
} from "@/utilities/sessions/sessionForm";

import { useReadOnlyIds, useRecords } from "../records/useRecords";
import { useUserValue } from "../records/useUserValue";

export interface EditableSession {
  id: string | undefined;
  /** The form without unsaved changes. */
  saved: SessionForm;
  draft: SessionForm | null;
  keepDraft: (draft: SessionForm | null) => Promise<boolean>;
  draftFailed: boolean;
  isReadOnly: boolean;
}

export type SessionStart =
  | { status: "loading" | "failed"; retry: () => void }
  | { status: "gone" }
  | ({ status: "ready" } & EditableSession);

/** What the editor opens on. A new session starts with the type and currency of the last one. */
export function useSessionStart(id: string | undefined): SessionStart {
  const { locale } = useLanguage();
  const { records, byId, status, retry } = useRecords("session");
  const readOnly = useReadOnlyIds("session");
  const draft = useUserValue(`sessionDraft/${id ?? "new"}`, sessionFormSchema);
  if (status !== "ready") return { status, retry };
  if (draft.isLoading) return { status: "loading", retry };

  const session = id ? byId.get(id) : undefined;
  // Deleted on another device while it had unsaved changes here, it can still be saved again.
  if (id && !session && !draft.value) return { status: "gone" };
  const { type = "LiveMTT", currency = currencyOfLocale(locale) } = records.at(0) ?? {};
  return {
    status,
    id,
    saved: session
      ? formOfSession(session)
      : blankSessionForm({ type, currency, date: calendarDateOf(new Date()) }),
    draft: draft.value,
    keepDraft: draft.set,
    draftFailed: draft.writeFailed,
    isReadOnly: id !== undefined && readOnly.has(id)
  };
}
