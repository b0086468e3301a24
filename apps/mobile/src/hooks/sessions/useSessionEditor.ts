import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useMemo, useState } from "react";
import { type Control, useForm } from "react-hook-form";

import { useLanguage } from "@/i18n";
import { type SessionDraft, type SessionForm, sessionReader } from "@/utilities/sessions/sessionForm";

import { type StalledWrite, useRecordSaver } from "../records/useRecordSaver";
import type { EditableSession } from "./useSessionStart";

export type SessionControl = Control<SessionForm, unknown, SessionDraft>;

interface SessionEditor {
  control: SessionControl;
  /** The form opened on changes that were kept from an earlier visit. */
  isRestored: boolean;
  discard: () => void;
  save: () => void;
  remove: () => void;
  isSaving: boolean;
  stalled: StalledWrite | null;
}

/** Every change is kept as a draft, so leaving the screen or closing the app loses nothing. */
export function useSessionEditor(
  { id, saved, draft, keepDraft }: EditableSession,
  onDone: () => void
): SessionEditor {
  const { locale } = useLanguage();
  const saver = useRecordSaver("session");
  const [isRestored, setIsRestored] = useState(draft !== null);
  const resolver = useMemo(() => zodResolver(sessionReader(locale)), [locale]);
  const { control, handleSubmit, reset, subscribe } = useForm({ defaultValues: draft ?? saved, resolver });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => type === "change" && void keepDraft({ ...values })
      }),
    [subscribe, keepDraft]
  );

  async function finishIf(succeeded: boolean) {
    if (!succeeded) return;
    await keepDraft(null);
    onDone();
  }

  function discard() {
    reset(saved);
    setIsRestored(false);
    void keepDraft(null);
  }

  const save = handleSubmit(async (session) => finishIf((await saver.save(session, id)) !== null));
  return {
    control,
    isRestored,
    discard,
    save: () => void save(),
    remove: () => id && void saver.remove(id).then(finishIf),
    isSaving: saver.isSaving,
    stalled: saver.stalled
  };
}
