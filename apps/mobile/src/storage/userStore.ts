import type { KeyValueStore } from "./keyValueStore";

/** Part of every key, so that a later format can be written beside this one before it is dropped. */
const STORE_FORMAT_VERSION = 1;

export interface UserStore extends KeyValueStore {
  /** Removes all that the user has on this device, and refuses any write that comes later. */
  wipe(): Promise<void>;
}

/** One user's part of the device's storage. */
export function userStoreOf(device: KeyValueStore, userId: string): UserStore {
  const userPrefix = `user/${userId}/`;
  const prefix = `${userPrefix}v${STORE_FORMAT_VERSION}/`;
  let isWiped = false;

  return {
    keys: async (start) => (await device.keys(prefix + start)).map((key) => key.slice(prefix.length)),
    read: (keys) => device.read(keys.map((key) => prefix + key)),
    async write(entries) {
      if (isWiped) throw new Error("The user's store was wiped");
      await device.write(entries.map(([key, text]) => [prefix + key, text]));
    },
    remove: (keys) => device.remove(keys.map((key) => prefix + key)),
    async wipe() {
      isWiped = true;
      await device.remove(await device.keys(userPrefix));
    }
  };
}
