import type { RangeCell } from "@trainer/shared/schemas";
import { useState } from "react";

import { always, painted, type RangeCells } from "@/utilities/ranges/rangeCells";
import { BLANK_RANGE, rangeFormSchema, type RangeForm } from "@/utilities/ranges/rangeForm";

import type { Loading } from "../records/allLoaded";
import { useRecordSaver, type StalledWrite } from "../records/useRecordSaver";
import { useRecord } from "../records/useRecords";
import { useUserValue } from "../records/useUserValue";
import { useRangeWords } from "./useRangeWords";

interface RangeEditor extends Loading {
  isGone: boolean;
  range: RangeForm;
  change: (fields: Partial<RangeForm>) => void;
  brush: RangeCell;
  setBrush: (brush: RangeCell) => void;
  paint: (classes: readonly number[]) => void;
  undo: (() => void) | null;
  /** Set while the editor shows changes that were kept from an earlier visit. */
  discard: (() => void) | null;
  draftFailed: boolean;
  save: () => void;
  remove: () => void;
  isSaving: boolean;
  stalled: StalledWrite | null;
}

/** Every change is kept as a draft, so leaving the screen or closing the app loses nothing. */
export function useRangeEditor(id: string | undefined, onDone: () => void): RangeEditor {
  const { record, status, retry } = useRecord("range", id);
  const draft = useUserValue(`rangeDraft/${id ?? "new"}`, rangeFormSchema);
  const saver = useRecordSaver("range");
  const words = useRangeWords();
  const [brush, setBrush] = useState(always("raise"));
  const [earlierCells, setEarlierCells] = useState<RangeCells[]>([]);
  const [isTouched, setIsTouched] = useState(false);
  const range: RangeForm = draft.value ?? record ?? BLANK_RANGE;

  function change(fields: Partial<RangeForm>): void {
    setIsTouched(true);
    void draft.set({ ...range, ...fields });
  }

  function paint(classes: readonly number[]): void {
    setEarlierCells([range.cells, ...earlierCells]);
    change({ cells: painted(range.cells, classes, brush) });
  }

  function undo(): void {
    const [cells, ...older] = earlierCells;
    setEarlierCells(older);
    change({ cells });
  }

  function finishIf(succeeded: boolean): void {
    if (!succeeded) return;
    onDone();
    void draft.set(null);
  }

  return {
    status: draft.isLoading ? "loading" : status,
    retry,
    // Deleted on another device while it had unsaved changes here, it can still be saved again.
    isGone: id !== undefined && !record && !draft.value,
    range,
    change,
    brush,
    setBrush,
    paint,
    undo: earlierCells.length > 0 ? undo : null,
    discard: draft.value && !isTouched ? () => void draft.set(null) : null,
    draftFailed: draft.writeFailed,
    save: () =>
      void saver.save({ ...range, name: words.name(range) }, id).then((saved) => finishIf(saved !== null)),
    remove: () => id && void saver.remove(id).then(finishIf),
    isSaving: saver.isSaving,
    stalled: saver.stalled
  };
}
