import type { SendRequest } from "../api/sendRequest";
import { RecordStore } from "../storage/recordStore";
import type { StoredValues } from "../storage/storedValues";
import type { UserStore } from "../storage/userStore";
import { type Signal, createSignal } from "../utilities/signal";
import { AccountState, type KnownAccount, knownAccountIn } from "./account/accountState";
import { type RecordWriter, recordWriter } from "./recordWriter";
import { SyncPosition } from "./sync/syncPosition";
import { syncRound } from "./sync/syncRound";
import { SyncScheduler } from "./sync/syncScheduler";

/** All that belongs to the signed-in user. Another user gets another one, so nothing carries over. */
export interface Workspace {
  userId: string;
  store: UserStore;
  request: SendRequest;
  account: AccountState;
  records: RecordStore;
  writer: RecordWriter;
  values: StoredValues;
  sync: SyncScheduler;
  /** True from the first sign-in on this device until its first sync ends, while lists only look empty. */
  isFilling: Signal<boolean>;
}

interface WorkspaceParts {
  known: KnownAccount;
  isNewHere: boolean;
  store: UserStore;
  values: StoredValues;
  request: SendRequest;
  deviceNow: () => number;
  newId: () => string;
}

export function openWorkspace(parts: WorkspaceParts): Workspace {
  const { known, isNewHere, store, values, request, deviceNow, newId } = parts;
  const account = new AccountState(known, knownAccountIn(values), deviceNow);
  const isFilling = createSignal(isNewHere);
  const position = new SyncPosition(values);
  // Pulling from the beginning replaces a damaged copy with the server's.
  const records = new RecordStore(store, () => {
    const syncSoon = (): void => sync.soon();
    position.move({ cursor: 0 }).then(syncSoon, syncSoon);
  });
  const sync: SyncScheduler = new SyncScheduler(() =>
    syncRound({ request, records, account, position }).finally(() => {
      isFilling.set(false);
      // A plan runs out and the day turns even while the server is out of reach.
      account.current();
    })
  );
  const writer = recordWriter({ records, account, newId, onEdited: () => sync.soon() });
  return { userId: known.account.id, store, request, account, records, writer, values, sync, isFilling };
}
