import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Chip, ConfirmSheet, EmptyState, IconButton, Notice, Row } from "@/components/kit";
import { LockedControl } from "@/components/plans";
import { BrushPicker } from "@/components/ranges/BrushPicker";
import { ClassListSheet } from "@/components/ranges/ClassListSheet";
import { MixSheet } from "@/components/ranges/MixSheet";
import { PaintGrid } from "@/components/ranges/PaintGrid";
import { RangeDetailsSheet } from "@/components/ranges/RangeDetailsSheet";
import { RecordsPending, SaveProblemSheet } from "@/components/records";
import { useRangeEditor } from "@/hooks/ranges/useRangeEditor";
import { useRangeWords } from "@/hooks/ranges/useRangeWords";
import { useErrorText } from "@/i18n";
import { Screen } from "@/layout";
import { WHOLE } from "@/utilities/ranges/rangeCells";

export function RangeEditorView({ id, onClose }: { id: string | undefined; onClose: () => void }) {
  const { t } = useTranslation(["ranges", "common"]);
  const errorText = useErrorText();
  const words = useRangeWords();
  const { status, range, brush, undo, discard, ...editor } = useRangeEditor(id, onClose);
  const [sheet, setSheet] = useState<"details" | "mix" | "list" | "removal" | null>(null);
  const closeSheet = () => setSheet(null);

  if (status !== "ready" || editor.isGone) {
    return (
      <Screen title={t("editor.title")} onBack={onClose}>
        {status === "ready" ? (
          <EmptyState icon="grid" title={t("editor.gone")} hint={t("editor.goneHint")} />
        ) : (
          <RecordsPending status={status} retry={editor.retry} />
        )}
      </Screen>
    );
  }

  const paint = { cells: range.cells, brush, onPaint: editor.paint };
  const isMixed = !Object.values(brush).includes(WHOLE);
  const actions = (
    <>
      <IconButton icon="undo" label={t("editor.undo")} disabled={!undo} onPress={undo} />
      {id && <IconButton icon="trash" label={t("removal.action")} onPress={() => setSheet("removal")} />}
    </>
  );
  return (
    <Screen
      title={words.name(range)}
      subtitle={isMixed ? words.shares(brush) : t("editor.hint")}
      onBack={onClose}
      actions={actions}
      footer={
        <LockedControl feature="ranges" label={t("common:save")}>
          <Button label={t("common:save")} busy={editor.isSaving} onPress={editor.save} />
        </LockedControl>
      }
    >
      <PaintGrid {...paint} />
      <BrushPicker cells={range.cells} brush={brush} onChange={editor.setBrush} />
      <Row gap="xs" align="stretch" wrap>
        <Chip label={t("brush.mix")} selected={isMixed} style={GROW} onPress={() => setSheet("mix")} />
        <Chip label={t("list.action")} style={GROW} onPress={() => setSheet("list")} />
        <Chip
          icon="edit"
          label={words.spot(range)}
          aria-label={t("common:labelledValue", { label: t("details.title"), value: words.spot(range) })}
          style={GROW}
          onPress={() => setSheet("details")}
        />
      </Row>
      {editor.draftFailed && <Notice kind="error" message={errorText("storage_failed")} />}
      {discard && (
        <Notice message={t("editor.draftRestored")}>
          <Button kind="quiet" label={t("editor.discard")} onPress={discard} />
        </Notice>
      )}
      {sheet === "details" && (
        <RangeDetailsSheet range={range} onChange={editor.change} onClose={closeSheet} />
      )}
      {sheet === "mix" && <MixSheet brush={brush} onChange={editor.setBrush} onClose={closeSheet} />}
      {sheet === "list" && <ClassListSheet {...paint} onClose={closeSheet} />}
      <ConfirmSheet
        visible={sheet === "removal"}
        destructive
        title={t("removal.title")}
        message={t("removal.message")}
        confirmLabel={t("common:delete")}
        onConfirm={() => {
          closeSheet();
          editor.remove();
        }}
        onClose={closeSheet}
      />
      <SaveProblemSheet stalled={editor.stalled} />
    </Screen>
  );
}

const GROW = { flexGrow: 1 };
