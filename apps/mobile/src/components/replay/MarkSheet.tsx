import {
  COMMON_LEAKS,
  DECISION_VERDICTS,
  LIMITS,
  type DecisionMark,
  type RecordOf
} from "@trainer/shared/schemas";
import { useTranslation } from "react-i18next";

import { Button, Chip, Choices, FieldFrame, Row, TextField } from "@/components/kit";
import { useMarkDraft } from "@/hooks/replay/useMarkDraft";
import { useReviewSaver } from "@/hooks/replay/useReviewSaver";
import { usePokerWords } from "@/i18n";
import { markOf, withMark, withoutMark } from "@/utilities/replay/marks";

import { DraftSheet } from "./DraftSheet";

interface MarkSheetProps {
  hand: RecordOf<"hand">;
  actionIndex: number;
  /** The decision, in words. */
  title: string;
  onClose: () => void;
}

export function MarkSheet({ hand, actionIndex, title, onClose }: MarkSheetProps) {
  const { t } = useTranslation(["replay", "common"]);
  const words = usePokerWords();
  const saved = markOf(hand.decisions, actionIndex);
  const { mark, ...draft } = useMarkDraft(actionIndex, saved);
  const { save, isSaving, stalled } = useReviewSaver(hand);

  async function keep(decisions: DecisionMark[]) {
    if (await save({ decisions })) onClose();
  }
  const footer = (
    <Row>
      {saved && (
        <Button
          kind="danger"
          label={t("mark.remove")}
          onPress={() => keep(withoutMark(hand.decisions, actionIndex))}
        />
      )}
      <Button
        fill
        label={t("common:save")}
        busy={isSaving}
        disabled={mark === null}
        onPress={() => mark && keep(withMark(hand.decisions, mark))}
      />
    </Row>
  );

  return (
    <DraftSheet hasUnsavedText={draft.hasUnsavedText} {...{ title, stalled, footer, onClose }}>
      <Choices
        label={t("mark.how")}
        options={DECISION_VERDICTS.map((value) => ({ value, label: t(`mark.verdict.${value}`) }))}
        value={draft.verdict}
        onChange={draft.onVerdict}
      />
      <FieldFrame label={t("mark.leak")}>
        <Row gap="xs" wrap>
          {COMMON_LEAKS.map((leak) => (
            <Chip
              key={leak}
              label={words.leak(leak)}
              selected={leak === draft.commonLeak}
              onPress={() => draft.onCommonLeak(leak)}
            />
          ))}
        </Row>
      </FieldFrame>
      <TextField
        label={t("mark.ownLeak")}
        maxLength={LIMITS.leakLength}
        value={draft.commonLeak ? "" : draft.typedLeak}
        onChangeText={draft.onTypedLeak}
      />
    </DraftSheet>
  );
}
