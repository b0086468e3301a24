// In a browser AsyncStorage is localStorage, whose 5 MB would hold about 2,000 hands.
import { createStore, delMany, promisifyRequest, setMany } from "idb-keyval";

import type { KeyValueStore } from "./keyValueStore";

const table = createStore("poker-trainer", "entries");

export const deviceStore: KeyValueStore = {
  keys: (prefix) =>
    table("readonly", async (entries) => {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      return (await promisifyRequest(entries.getAllKeys(range))).map(String);
    }),
  read: (keys) =>
    table("readonly", async (entries) => {
      if (keys.length === 0) return [];
      // Keys are read in neighbouring runs, and one range costs far less than a request for each key.
      const sorted = [...keys].sort();
      const range = IDBKeyRange.bound(sorted[0], sorted.at(-1));
      const [found, texts] = await Promise.all([
        promisifyRequest(entries.getAllKeys(range)),
        promisifyRequest<string[]>(entries.getAll(range))
      ]);
      return keys.map((key) => texts[found.indexOf(key)] ?? null);
    }),
  write: (entries) => setMany(entries, table),
  remove: (keys) => delMany(keys, table)
};
