import { RECORD_SCHEMAS, type RecordEdit, type RecordKind, tombstoneSchema } from "@trainer/shared/schemas";
import { z } from "zod";

type Fields = Record<string, unknown>;

function outlineTest({ shape }: { shape: Record<string, z.ZodType> }): (record: Fields) => boolean {
  const names = Object.keys(shape);
  const lists = names.filter((name) => shape[name].type === "array");
  return (record) =>
    names.every((name) => name in record) && lists.every((name) => Array.isArray(record[name]));
}

/**
 * Tells a whole edit from a damaged one by its fields alone. Its values were checked when it arrived, and
 * checking thousands again would take a phone seconds.
 */
export function editOutlineOf(kind: RecordKind): z.ZodType<RecordEdit> {
  const isRecord = outlineTest(RECORD_SCHEMAS[kind]);
  const isTombstone = outlineTest(tombstoneSchema);
  return z.custom<RecordEdit>((value) => {
    const edit = value as { kind?: unknown; record?: Fields } | null;
    if (edit?.kind !== kind || typeof edit.record?.id !== "string") return false;
    return edit.record.deleted === true ? isTombstone(edit.record) : isRecord(edit.record);
  });
}
