import type { z } from "zod";

import { type Signal, createSignal } from "../utilities/signal";
import { type KeyValueStore, parseStored } from "./keyValueStore";

export interface ValueState<Value> {
  /** Null while loading, and when nothing readable is stored. */
  value: Value | null;
  isLoading: boolean;
  /** The latest value is in memory only, because the device refused it. */
  writeFailed: boolean;
}

export interface StoredValue<Value> {
  state: Signal<ValueState<Value>>;
  read: () => Promise<Value | null>;
  /** Changes the value at once, and resolves to whether the device kept it. Null removes it. */
  set: (value: Value | null) => Promise<boolean>;
}

function openValue<Value>(store: KeyValueStore, key: string, schema: z.ZodType<Value>): StoredValue<Value> {
  const state = createSignal<ValueState<Value>>({ value: null, isLoading: true, writeFailed: false });
  const loaded = store
    .read([key])
    .catch(() => [null])
    .then(([text]) => {
      if (!state.get().isLoading) return;
      state.set({ value: parseStored(text, schema), isLoading: false, writeFailed: false });
    });

  return {
    state,
    read: () => loaded.then(() => state.get().value),
    async set(value) {
      state.set({ ...state.get(), value, isLoading: false });
      const write = value === null ? store.remove([key]) : store.write([[key, JSON.stringify(value)]]);
      const writeFailed = await write.then(
        () => false,
        () => true
      );
      if (writeFailed !== state.get().writeFailed) state.set({ ...state.get(), writeFailed });
      return !writeFailed;
    }
  };
}

/** Finds a named value that stays on the device. All who ask for one name share one value. */
export type StoredValues = <Value>(name: string, schema: z.ZodType<Value>) => StoredValue<Value>;

export function storedValuesOf(store: KeyValueStore): StoredValues {
  const opened = new Map<string, unknown>();
  return <Value>(name: string, schema: z.ZodType<Value>) => {
    if (!opened.has(name)) opened.set(name, openValue(store, `value/${name}`, schema));
    return opened.get(name) as StoredValue<Value>;
  };
}
