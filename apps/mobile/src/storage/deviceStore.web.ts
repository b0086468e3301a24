// In a browser AsyncStorage is localStorage, whose 5 MB would hold about 2,000 hands.
import { createStore, delMany, getMany, promisifyRequest, setMany } from "idb-keyval";

import type { KeyValueStore } from "./keyValueStore";

const table = createStore("poker-trainer", "entries");

export const deviceStore: KeyValueStore = {
  keys: (prefix) =>
    table("readonly", async (entries) => {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      return (await promisifyRequest(entries.getAllKeys(range))).map(String);
    }),
  read: async (keys) => (await getMany<string | undefined>(keys, table)).map((text) => text ?? null),
  write: (entries) => setMany(entries, table),
  remove: (keys) => delMany(keys, table)
};
