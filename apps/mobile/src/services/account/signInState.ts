import { ENDPOINTS, type Locale, type SignedIn } from "@trainer/shared/schemas";

import type { SendRequest } from "../../api/sendRequest";
import { type SignInEnding, signedInClient } from "../../api/signedInClient";
import type { KeyValueStore } from "../../storage/keyValueStore";
import { storedValuesOf } from "../../storage/storedValues";
import { type TokenVault, tokensOf } from "../../storage/tokenVault";
import { userStoreOf } from "../../storage/userStore";
import { type Signal, createSignal } from "../../utilities/signal";
import { type Workspace, openWorkspace } from "../workspace";
import { type KnownAccount, knownAccountIn, knownAccountOf } from "./accountState";

/** What the app takes from the phone, and a test replaces. */
export interface Device {
  store: KeyValueStore;
  vault: TokenVault;
  send: SendRequest;
  now: () => number;
  newId: () => string;
}

type SignInStatus =
  | { kind: "starting" }
  | { kind: "signedOut"; ending: SignInEnding | null }
  | { kind: "signedIn"; workspace: Workspace };

/** Who is signed in on this device. */
export class SignInState {
  readonly status: Signal<SignInStatus> = createSignal<SignInStatus>({ kind: "starting" });

  constructor(private readonly device: Device) {}

  /** Opens the last user's workspace from the device alone, so that no network is needed to start. */
  async resume(): Promise<void> {
    const tokens = await this.device.vault.read().catch(() => null);
    const workspace = tokens && (await this.open(tokens.userId, (stored) => stored));
    this.status.set(workspace ? { kind: "signedIn", workspace } : { kind: "signedOut", ending: null });
  }

  /** `chosenLocale` is a language picked on the way in, which then replaces the account's. */
  async accept(reply: SignedIn, chosenLocale: Locale | null): Promise<void> {
    const known = knownAccountOf(reply, this.device.now());
    await this.device.vault.write(tokensOf(reply));
    const workspace = await this.open(reply.account.id, (stored) => ({
      ...known,
      unsentLocale: chosenLocale ?? stored?.unsentLocale ?? null
    }));
    if (workspace) this.status.set({ kind: "signedIn", workspace });
  }

  /** The user's records stay on the device, so that edits which have not synced are not lost. */
  async signOut(workspace: Workspace): Promise<void> {
    const tokens = await this.device.vault.read();
    await this.end(workspace, "signed_out");
    if (tokens?.userId !== workspace.userId) return;
    // Offline this fails, and the token, which nobody holds any more, lapses by itself.
    this.device.send(ENDPOINTS.signOut, { refreshToken: tokens.refreshToken }).catch(() => undefined);
  }

  async deleteAccount(workspace: Workspace, confirmation: string): Promise<void> {
    await workspace.request(ENDPOINTS.deleteAccount, { confirmation });
    await this.end(workspace, "account_deleted");
  }

  private async open(
    userId: string,
    update: (stored: KnownAccount | null) => KnownAccount | null
  ): Promise<Workspace | null> {
    const { send, vault, now: deviceNow, newId } = this.device;
    const store = userStoreOf(this.device.store, userId);
    const values = storedValuesOf(store);
    const stored = await knownAccountIn(values).read();
    const known = update(stored);
    if (!known) return null;
    if (known !== stored) await knownAccountIn(values).set(known);

    const request = signedInClient({ userId, send, vault, onEnded: (ending) => this.end(workspace, ending) });
    const workspace = openWorkspace({
      known,
      isNewHere: stored === null,
      store,
      values,
      request,
      deviceNow,
      newId
    });
    return workspace;
  }

  private async end(workspace: Workspace, ending: SignInEnding): Promise<void> {
    if (ending === "account_deleted") await workspace.store.wipe();
    const status = this.status.get();
    if (status.kind !== "signedIn" || status.workspace !== workspace) return;
    if ((await this.device.vault.read())?.userId === workspace.userId) await this.device.vault.clear();
    workspace.sync.stop();
    workspace.store.close();
    // A call that was on its way finds the tokens gone, which must not replace the real reason.
    if (this.status.get() === status) this.status.set({ kind: "signedOut", ending });
  }
}
