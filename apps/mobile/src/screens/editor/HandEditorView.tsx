import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/kit";
import { ReadOnlyNotice } from "@/components/plans";
import { RecordsPending } from "@/components/records";
import type { EditableHand, EditorStart } from "@/hooks/editor/useEditorStart";
import { useHandEditor } from "@/hooks/editor/useHandEditor";
import { Screen } from "@/layout";

import { ActionStep } from "./ActionStep";
import { CardsStep } from "./CardsStep";
import { FinishStep } from "./FinishStep";
import { GameStep } from "./GameStep";
import { StacksStep } from "./StacksStep";

interface HandEditorViewProps<Start> {
  start: Start;
  onSaved: (id: string) => void;
  onClose: () => void;
}

function Steps({ start, onSaved, onClose }: HandEditorViewProps<EditableHand>) {
  const editor = useHandEditor(start, onSaved);
  const { hand, draft } = editor;
  const props = { editor, onClose };
  if (draft.step === "game") return <GameStep {...props} />;
  if (draft.step === "cards") return <CardsStep {...props} />;
  if (draft.step === "stacks" || hand === null) return <StacksStep {...props} />;
  return draft.step === "action" ? (
    <ActionStep {...props} hand={hand} />
  ) : (
    <FinishStep {...props} hand={hand} />
  );
}

export function HandEditorView({ start, ...exits }: HandEditorViewProps<EditorStart>) {
  const { t } = useTranslation("editor");
  if (start.status === "ready") return <Steps start={start} {...exits} />;
  return (
    <Screen title={t("title")} onBack={exits.onClose}>
      {"retry" in start && <RecordsPending {...start} />}
      {start.status === "readOnly" && <ReadOnlyNotice />}
      {start.status === "gone" && <EmptyState icon="hands" title={t("gone.title")} hint={t("gone.hint")} />}
    </Screen>
  );
}
