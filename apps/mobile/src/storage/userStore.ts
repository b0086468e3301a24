import type { KeyValueStore } from "./keyValueStore";

/** Part of every key, so that a later format can be written beside this one before it is dropped. */
const STORE_FORMAT_VERSION = 1;

export interface UserStore extends KeyValueStore {
  /** Refuses every later change, so that a reply which comes after sign-out cannot undo newer work. */
  close(): void;
  /** Closes the store, and removes all that the user has on this device. */
  wipe(): Promise<void>;
}

/** One user's part of the device's storage. */
export function userStoreOf(device: KeyValueStore, userId: string): UserStore {
  const userPrefix = `user/${userId}/`;
  const prefix = `${userPrefix}v${STORE_FORMAT_VERSION}/`;
  let isOpen = true;
  const ifOpen = (change: () => Promise<void>): Promise<void> =>
    isOpen ? change() : Promise.reject(new Error("The user's store is closed"));

  return {
    keys: async (start) => (await device.keys(prefix + start)).map((key) => key.slice(prefix.length)),
    read: (keys) => device.read(keys.map((key) => prefix + key)),
    write: (entries) => ifOpen(() => device.write(entries.map(([key, text]) => [prefix + key, text]))),
    remove: (keys) => ifOpen(() => device.remove(keys.map((key) => prefix + key))),
    close() {
      isOpen = false;
    },
    async wipe() {
      isOpen = false;
      await device.remove(await device.keys(userPrefix));
    }
  };
}
