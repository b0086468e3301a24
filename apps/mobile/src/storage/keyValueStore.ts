import type { z } from "zod";

/** What the app needs of a device's storage. Calls take effect in the order that they were made. */
export interface KeyValueStore {
  keys(prefix: string): Promise<string[]>;
  read(keys: string[]): Promise<(string | null)[]>;
  write(entries: [key: string, text: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

/** The value that `text` holds, or null if it is missing or damaged. */
export function parseStored<Value>(text: string | null, schema: z.ZodType<Value>): Value | null {
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
