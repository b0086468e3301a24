import {
  REFUSAL_CODES,
  type RecordEdit,
  type RecordKind,
  type RefusalCode,
  recordEditSchema
} from "@trainer/shared/schemas";
import { z } from "zod";

import { type KeyValueStore, parseStored } from "./keyValueStore";

/** An edit that the server has not stored yet, with the reason if it has refused to. */
export interface QueuedEdit {
  edit: RecordEdit;
  refusal: RefusalCode | null;
}

export const queuedEditSchema: z.ZodType<QueuedEdit> = z.object({
  edit: recordEditSchema,
  refusal: z.enum(REFUSAL_CODES).nullable()
});

export const QUEUED = "queued/";
export const SYNCED = "synced/";

export const pathOf = (kind: RecordKind, id: string): string => `${kind}/${id}`;
export const pathOfEdit = ({ kind, record }: RecordEdit): string => pathOf(kind, record.id);

/** Few enough that parsing them fits between two frames on a phone. */
const ENTRIES_PER_READ = 200;

/**
 * Reads every entry under a prefix, a few at a time from the highest key down. `onFirst` gets the first few
 * when more are to come. A damaged entry is counted and left where it is.
 */
export async function readEntries<Value>(
  store: KeyValueStore,
  prefix: string,
  schema: z.ZodType<Value>,
  onFirst?: (values: Value[], lowestKey: string) => void
): Promise<{ values: Value[]; damaged: number }> {
  const keys = (await store.keys(prefix)).sort().reverse();
  const values: Value[] = [];
  let damaged = 0;
  const readFrom = (start: number) => store.read(keys.slice(start, start + ENTRIES_PER_READ));
  let texts = await readFrom(0);
  for (let start = ENTRIES_PER_READ; texts.length > 0; start += ENTRIES_PER_READ) {
    // The device fetches the next entries while these are checked.
    const next = readFrom(start);
    for (const text of texts) {
      const value = parseStored(text, schema);
      if (value !== null) values.push(value);
      else if (text !== null) damaged += 1;
    }
    if (start === ENTRIES_PER_READ && start < keys.length) onFirst?.(values, keys[start - 1]);
    texts = await next;
  }
  return { values, damaged };
}
