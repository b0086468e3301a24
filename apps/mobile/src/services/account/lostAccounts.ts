import { ENDPOINTS, type SignedIn } from "@trainer/shared/schemas";

import type { SendRequest } from "../../api/sendRequest";
import type { KeyValueStore } from "../../storage/keyValueStore";
import { storedValuesOf } from "../../storage/storedValues";
import { userIdsOn, userStoreOf } from "../../storage/userStore";
import { knownAccountIn } from "./accountState";

const ENTRIES_PER_COPY = 200;

async function copyEntries(from: KeyValueStore, to: KeyValueStore): Promise<void> {
  const unmoved = await from.keys("");
  while (unmoved.length > 0) {
    const keys = unmoved.splice(0, ENTRIES_PER_COPY);
    const texts = await from.read(keys);
    await to.write(keys.map((key, index) => [key, texts[index] ?? ""]));
  }
}

/**
 * An account made after a backup is gone once the server is restored, and signing up again gives the email a new id.
 * This hands the new account what the device kept for the lost one. The data of a deleted account is never handed on.
 */
export async function inheritLostAccount(
  device: KeyValueStore,
  send: SendRequest,
  { account, accessToken }: SignedIn
): Promise<void> {
  for (const userId of await userIdsOn(device)) {
    if (userId === account.id) continue;
    const former = userStoreOf(device, userId);
    const known = await knownAccountIn(storedValuesOf(former)).read();
    if (known?.account.email !== account.email) continue;
    const { isLost } = await send(ENDPOINTS.formerAccount, { userId }, { accessToken });
    if (!isLost) continue;
    await copyEntries(former, userStoreOf(device, account.id));
    await former.wipe();
  }
}
