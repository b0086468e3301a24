import { positionsFor } from "@trainer/engine/betting";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FieldFrame, Row } from "@/components/kit";
import type { DraftState } from "@/hooks/editor/useEditorDraft";
import { useFieldFaultText } from "@/hooks/editor/useFaultText";
import { usePokerWords } from "@/i18n";

import { PadKey, seatKeyShare } from "./PadKey";

export function PositionPicker({ state: { draft, control } }: { state: DraftState }) {
  const { t } = useTranslation("editor");
  const words = usePokerWords();
  const faultText = useFieldFaultText();
  const { field, fieldState } = useController({ control, name: "heroPosition" });
  const { seatCount } = draft.fields;

  return (
    <FieldFrame label={t("cards.position")} error={faultText(fieldState.error)}>
      <Row role="radiogroup" aria-label={t("cards.position")} gap="xs" align="stretch" wrap>
        {positionsFor(seatCount).map((position) => {
          const isChosen = position === field.value;
          return (
            <PadKey
              key={position}
              role="radio"
              aria-checked={isChosen}
              accessibilityHint={words.positionName(position)}
              label={words.position(position)}
              tone={isChosen ? "accentText" : "text"}
              look={isChosen ? "chosen" : undefined}
              style={seatKeyShare(seatCount)}
              onPress={() => field.onChange(position)}
            />
          );
        })}
      </Row>
    </FieldFrame>
  );
}
