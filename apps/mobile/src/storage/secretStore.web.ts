import type { SecretStore } from "./tokenVault";

/** A browser has no keychain. */
export const secretStore: SecretStore = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, text) => localStorage.setItem(key, text),
  remove: async (key) => localStorage.removeItem(key)
};
