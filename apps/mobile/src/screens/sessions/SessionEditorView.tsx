import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ConfirmSheet, EmptyState, IconButton, Notice } from "@/components/kit";
import { ReadOnlyNotice } from "@/components/plans";
import { RecordsPending, SaveProblemSheet } from "@/components/records";
import { type HandLinks, LinkedHands } from "@/components/sessions/LinkedHands";
import { SessionFacts } from "@/components/sessions/SessionFacts";
import { SessionFields } from "@/components/sessions/SessionFields";
import { SessionResultPanel } from "@/components/sessions/SessionResultPanel";
import { useSessionEditor } from "@/hooks/sessions/useSessionEditor";
import type { EditableSession, SessionStart } from "@/hooks/sessions/useSessionStart";
import { useErrorText } from "@/i18n";
import { Screen } from "@/layout";

interface Exits extends HandLinks {
  onClose: () => void;
}

export function SessionEditorView({ start, ...exits }: Exits & { start: SessionStart }) {
  const { t } = useTranslation("sessions");
  if (start.status === "ready") return <OpenEditor session={start} {...exits} />;
  return (
    <Screen title={t("editor.title")} onBack={exits.onClose}>
      {start.status === "gone" ? (
        <EmptyState icon="calendar" title={t("editor.gone")} hint={t("editor.goneHint")} />
      ) : (
        <RecordsPending {...start} />
      )}
    </Screen>
  );
}

function OpenEditor({ session, onClose, ...links }: Exits & { session: EditableSession }) {
  const { t } = useTranslation(["sessions", "common"]);
  const errorText = useErrorText();
  const editor = useSessionEditor(session, onClose);
  const [isDeleting, setIsDeleting] = useState(false);
  const { id, isReadOnly } = session;

  function remove() {
    setIsDeleting(false);
    editor.remove();
  }

  return (
    <Screen
      title={id ? t("editor.title") : t("editor.newTitle")}
      onBack={onClose}
      actions={
        id && <IconButton icon="trash" label={t("removal.action")} onPress={() => setIsDeleting(true)} />
      }
      footer={!isReadOnly && <Button label={t("common:save")} busy={editor.isSaving} onPress={editor.save} />}
    >
      {isReadOnly && <ReadOnlyNotice />}
      {session.draftFailed && <Notice kind="error" message={errorText("storage_failed")} />}
      {editor.isRestored && (
        <Notice message={t("editor.draftRestored")}>
          <Button kind="quiet" label={t("editor.discard")} onPress={editor.discard} />
        </Notice>
      )}
      {isReadOnly ? <SessionFacts session={session.saved} /> : <SessionFields control={editor.control} />}
      <SessionResultPanel control={editor.control} />
      {id && <LinkedHands sessionId={id} {...links} />}
      <ConfirmSheet
        visible={isDeleting}
        destructive
        title={t("removal.title")}
        message={t("removal.message")}
        confirmLabel={t("common:delete")}
        onConfirm={remove}
        onClose={() => setIsDeleting(false)}
      />
      <SaveProblemSheet stalled={editor.stalled} />
    </Screen>
  );
}
