import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

import { ENDPOINTS, type RecordKind } from "@trainer/shared/schemas";

import { PASSWORD } from "../../../api/tests/support/client";
import { requestSender } from "../../src/api/sendRequest";
import { SignInState } from "../../src/services/account/signInState";
import type { KeyValueStore } from "../../src/storage/keyValueStore";
import { tokenVaultOf } from "../../src/storage/tokenVault";

/** The app's data layer on storage in memory, with switches for all that can go wrong on a phone. */
export function testPhone(api: { url: string; time: { now: number } }, skewMs = 0) {
  const entries = new Map<string, string>();
  const secrets = new Map<string, string>();
  const calls: string[] = [];
  const faults = {
    skewMs,
    offline: false,
    /** How many more changes the storage takes. One change is one key, so a batch can be cut short. */
    changesLeft: Infinity,
    /** Runs after the server has answered, and loses the reply by throwing. */
    onReply: async (_path: string): Promise<void> => {}
  };

  function change(apply: () => unknown) {
    if (faults.changesLeft-- <= 0) throw new Error("The storage took no more");
    apply();
  }
  const store: KeyValueStore = {
    keys: async (prefix) => [...entries.keys()].filter((key) => key.startsWith(prefix)),
    read: async (keys) => keys.map((key) => entries.get(key) ?? null),
    write: async (pairs) => pairs.forEach(([key, text]) => change(() => entries.set(key, text))),
    remove: async (keys) => keys.forEach((key) => change(() => entries.delete(key)))
  };
  const vault = tokenVaultOf({
    read: async (key) => secrets.get(key) ?? null,
    write: async (key, text) => void secrets.set(key, text),
    remove: async (key) => void secrets.delete(key)
  });
  const send = requestSender("", async (path, init) => {
    if (faults.offline) throw new TypeError("Network request failed");
    calls.push(path);
    // Only the test decides that a call fails, and never a slow machine.
    const response = await fetch(api.url + path, { ...init, signal: null });
    await faults.onReply(path);
    return response;
  });

  const device = { store, vault, send, now: () => api.time.now + faults.skewMs, newId: randomUUID };
  const phone = {
    entries,
    store,
    vault,
    calls,
    faults,
    app: new SignInState(device),
    get status() {
      return phone.app.status.get();
    },
    get workspace() {
      const { status } = phone;
      assert.ok(status.kind === "signedIn", "the phone is signed out");
      return status.workspace;
    },
    async signIn(email: string) {
      await phone.app.accept(await send(ENDPOINTS.signIn, { email, password: PASSWORD }), null);
    },
    /** Forgets all that was only in memory. */
    async restart() {
      faults.changesLeft = Infinity;
      phone.app = new SignInState(device);
      await phone.app.resume();
    },
    sync: () => phone.workspace.sync.now(),
    queued: () => phone.workspace.records.queue.all(),
    async records<Kind extends RecordKind>(kind: Kind) {
      const list = phone.workspace.records.list(kind);
      await list.load();
      return list.state.get().records;
    },
    sessionNames: async () => (await phone.records("session")).map(({ name }) => name)
  };
  return phone;
}
export type TestPhone = ReturnType<typeof testPhone>;
