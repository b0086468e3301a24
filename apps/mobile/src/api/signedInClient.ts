import { ENDPOINTS } from "@trainer/shared/schemas";

import { type TokenVault, type Tokens, tokensOf } from "../storage/tokenVault";
import { RequestFailure, failureCodeOf } from "./requestFailure";
import type { SendRequest } from "./sendRequest";

export type SignInEnding = "signed_out" | "refresh_refused" | "account_deleted";

interface ClientParts {
  userId: string;
  send: SendRequest;
  vault: TokenVault;
  onEnded: (ending: SignInEnding) => Promise<void>;
}

/** Calls the API as one user and never as another, whoever signs in on this device later. */
export function signedInClient({ userId, send, vault, onEnded }: ClientParts): SendRequest {
  let refreshing: Promise<Tokens> | null = null;

  async function ownTokens(): Promise<Tokens> {
    const tokens = await vault.read();
    if (tokens?.userId !== userId) throw new RequestFailure("refresh_refused");
    return tokens;
  }

  async function replace(expired: Tokens, timeoutMs: number | undefined): Promise<Tokens> {
    const held = await ownTokens();
    if (held.refreshToken !== expired.refreshToken) return held;
    const reply = await send(ENDPOINTS.refresh, { refreshToken: held.refreshToken }, { timeoutMs });
    // A sign-out while the reply was on its way must stand.
    await ownTokens();
    await vault.write(tokensOf(reply));
    return tokensOf(reply);
  }

  const sendWithToken: SendRequest = async (endpoint, body, { timeoutMs } = {}) => {
    const tokens = await ownTokens();
    try {
      return await send(endpoint, body, { timeoutMs, accessToken: tokens.accessToken });
    } catch (error) {
      if (failureCodeOf(error) !== "unauthorized") throw error;
      refreshing ??= replace(tokens, timeoutMs).finally(() => (refreshing = null));
      return send(endpoint, body, { timeoutMs, accessToken: (await refreshing).accessToken });
    }
  };

  return (endpoint, body, options) =>
    sendWithToken(endpoint, body, options).catch(async (error) => {
      const code = failureCodeOf(error);
      if (code === "refresh_refused" || code === "account_deleted") await onEnded(code);
      throw error;
    });
}
