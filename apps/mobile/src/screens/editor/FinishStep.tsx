import { useTranslation } from "react-i18next";

import { CardRow } from "@/components/cards";
import { FormAmountField } from "@/components/editor/FormAmountField";
import { NotesField, TagsField } from "@/components/editor/NoteFields";
import { ResultPanel } from "@/components/editor/ResultPanel";
import { StreetPots } from "@/components/editor/StreetPots";
import { Notice, Row } from "@/components/kit";
import type { LiveHand } from "@/hooks/editor/useHandEditor";
import { useHandWords } from "@/hooks/editor/useHandWords";
import { playedPart } from "@/utilities/editor/checkDraft";

import { StepFrame, type StepProps } from "./StepFrame";

export function FinishStep({ hand, ...props }: StepProps & { hand: LiveHand }) {
  const { t } = useTranslation("editor");
  const { draft, control, stored } = props.editor;
  const { play, replay } = hand;
  const words = useHandWords(draft.fields, play);
  const { board } = playedPart(play, replay);

  return (
    <StepFrame {...props}>
      <Row justify="space-between">
        <CardRow cards={play.holeCards} cardWidth={36} />
        <CardRow cards={board} cardWidth={36} />
      </Row>
      {board.length < play.board.length && <Notice kind="warning" message={t("finish.boardTrimmed")} />}
      <ResultPanel hand={hand} words={words}>
        <StreetPots pots={replay.potByStreet} words={words} />
      </ResultPanel>
      {draft.fields.source === "Cash" && (
        <Row>
          <FormAmountField
            control={control}
            name="rake"
            unit={words.unit}
            label={t("finish.rake")}
            hint={t("finish.rakeHint")}
          />
        </Row>
      )}
      <NotesField control={control} savedNotes={stored?.notes ?? ""} />
      <TagsField control={control} />
    </StepFrame>
  );
}
