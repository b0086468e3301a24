import { LIMITS, type RecordOf } from "@trainer/shared/schemas";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, TextField } from "@/components/kit";
import { useReviewSaver } from "@/hooks/replay/useReviewSaver";

import { DraftSheet } from "./DraftSheet";

export function NotesSheet({ hand, onClose }: { hand: RecordOf<"hand">; onClose: () => void }) {
  const { t } = useTranslation(["replay", "editor", "common"]);
  const [typed, setTyped] = useState(hand.notes);
  const { save, isSaving, stalled } = useReviewSaver(hand);
  const notes = typed.trim();
  const isTooLong = notes.length > LIMITS.notesLength;

  async function keep() {
    if (await save({ notes })) onClose();
  }
  return (
    <DraftSheet
      title={t("notes.title")}
      hasUnsavedText={notes !== hand.notes.trim()}
      stalled={stalled}
      onClose={onClose}
      footer={<Button label={t("common:save")} busy={isSaving} disabled={isTooLong} onPress={keep} />}
    >
      <TextField
        multiline
        autoFocus
        label={t("notes.prompt")}
        value={typed}
        onChangeText={setTyped}
        error={isTooLong ? t("notes.tooLong", { most: LIMITS.notesLength }) : undefined}
        style={{ minHeight: 140 }}
      />
    </DraftSheet>
  );
}
