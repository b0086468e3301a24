import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText, Button, Sheet } from "@/components/kit";
import { LockedControl } from "@/components/plans";
import { SaveProblemSheet } from "@/components/records";
import type { Replay } from "@/hooks/replay/useReplay";
import { useReviewSaver } from "@/hooks/replay/useReviewSaver";

import { DecisionList } from "./DecisionList";
import { NotesSheet } from "./NotesSheet";

interface ReviewSheetProps {
  replay: Replay;
  onAskCoach: () => void;
  onClose: () => void;
}

export function ReviewSheet({ replay, onAskCoach, onClose }: ReviewSheetProps) {
  const { t } = useTranslation("replay");
  const { hand } = replay;
  const { save, isSaving, stalled } = useReviewSaver(hand);
  const [isWriting, setIsWriting] = useState(false);
  const notesLabel = hand.notes === "" ? t("notes.add") : t("notes.edit");

  function jumpTo(step: number) {
    replay.moveTo(step);
    onClose();
  }
  const footer = (
    <>
      <LockedControl feature="coach" label={t("review.askCoach")} onLeave={onClose}>
        <Button kind="secondary" icon="coach" label={t("review.askCoach")} onPress={onAskCoach} />
      </LockedControl>
      <LockedControl feature="reviewedState" label={t("review.markReviewed")} onLeave={onClose}>
        <Button
          kind={hand.reviewed ? "secondary" : "primary"}
          icon={hand.reviewed ? "undo" : "check"}
          label={hand.reviewed ? t("review.markNotReviewed") : t("review.markReviewed")}
          busy={isSaving}
          onPress={async () => (await save({ reviewed: !hand.reviewed })) && onClose()}
        />
      </LockedControl>
    </>
  );

  return (
    <Sheet
      visible
      title={hand.reviewed ? t("review.done") : t("review.title")}
      onClose={onClose}
      footer={footer}
    >
      <DecisionList replay={replay} onPick={jumpTo} />
      {hand.notes !== "" && <AppText selectable>{hand.notes}</AppText>}
      <LockedControl feature="handNotes" label={notesLabel} onLeave={onClose}>
        <Button kind="secondary" icon="edit" label={notesLabel} onPress={() => setIsWriting(true)} />
      </LockedControl>
      {isWriting && <NotesSheet hand={hand} onClose={() => setIsWriting(false)} />}
      <SaveProblemSheet stalled={stalled} />
    </Sheet>
  );
}
