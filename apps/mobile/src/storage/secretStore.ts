import * as SecureStore from "expo-secure-store";

import type { SecretStore } from "./tokenVault";

export const secretStore: SecretStore = {
  read: (key) => SecureStore.getItemAsync(key),
  write: (key, text) => SecureStore.setItemAsync(key, text),
  remove: (key) => SecureStore.deleteItemAsync(key)
};
