import { useTranslation } from "react-i18next";

import { CardPad } from "@/components/editor/CardPad";
import { CardStrip } from "@/components/editor/CardStrip";
import { GameSummary } from "@/components/editor/GameSummary";
import { PositionPicker } from "@/components/editor/PositionPicker";
import { useCardEntry } from "@/hooks/editor/useCardEntry";
import { firstEmptySlot } from "@/utilities/editor/cardSlots";

import { StepFrame, type StepProps } from "./StepFrame";

export function CardsStep(props: StepProps) {
  const { t } = useTranslation("editor");
  const { editor } = props;
  const { fields, cards } = editor.draft;
  const entry = useCardEntry(cards, firstEmptySlot(cards, "hero"), (edited) =>
    editor.enter({ cards: edited })
  );
  const { target } = entry;
  const note = target?.holder === "board" ? t("cards.boardLater") : undefined;
  const pad = (
    <>
      <CardStrip entry={entry} duplicate={editor.duplicate} />
      {target && <CardPad entry={entry} target={target} note={note} />}
    </>
  );

  return (
    <StepFrame {...props} pad={pad}>
      <GameSummary fields={fields} onPress={editor.back} />
      <PositionPicker state={editor} />
    </StepFrame>
  );
}
