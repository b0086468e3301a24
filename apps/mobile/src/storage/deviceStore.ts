import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStore } from "./keyValueStore";

export const deviceStore: KeyValueStore = {
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  async read(keys) {
    if (keys.length === 0) return [];
    const found = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => found.get(key) ?? null);
  },
  // AsyncStorage refuses an empty list.
  write: async (entries) => (entries.length > 0 ? AsyncStorage.multiSet(entries) : undefined),
  remove: async (keys) => (keys.length > 0 ? AsyncStorage.multiRemove(keys) : undefined)
};
