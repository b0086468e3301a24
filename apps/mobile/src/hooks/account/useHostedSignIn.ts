import {
  APP_REDIRECT_URI,
  ENDPOINTS,
  HOSTED_SIGN_IN_PATH,
  type SignedIn,
  WEB_REDIRECT_PATH
} from "@trainer/shared/schemas";
import { AuthRequest, makeRedirectUri } from "expo-auth-session";
import { useState } from "react";

import { SERVER_URL } from "@/api/serverUrl";
import { useLanguage } from "@/i18n";
import { thisDevice } from "@/services/account/thisDevice";

export interface HostedSignIn {
  start: () => void;
  status: "idle" | "open" | "failed";
}

/** Resolves to null if the user closed the browser. Each attempt has its own PKCE secret and state. */
async function signInInBrowser(language: string): Promise<SignedIn | null> {
  // Expo Go cannot open the app's own scheme, so there this is an exp:// address, which `npm run dev` allows.
  const redirectUri = makeRedirectUri({ native: APP_REDIRECT_URI, path: WEB_REDIRECT_PATH });
  const request = new AuthRequest({ clientId: "app", redirectUri, extraParams: { ui_locales: language } });
  const result = await request.promptAsync(
    { authorizationEndpoint: SERVER_URL + HOSTED_SIGN_IN_PATH },
    // The page keeps no cookie, and without this iOS first asks whether to share Safari's.
    { preferEphemeralSession: true }
  );
  if (result.type === "error") throw result.error;
  if (result.type !== "success") return null;
  const { codeVerifier = "" } = request;
  return thisDevice.send(ENDPOINTS.exchangeCode, { code: result.params.code, codeVerifier, redirectUri });
}

export function useHostedSignIn(onSignedIn: (reply: SignedIn) => Promise<void>): HostedSignIn {
  const { language } = useLanguage();
  const [status, setStatus] = useState<HostedSignIn["status"]>("idle");

  function start() {
    setStatus("open");
    signInInBrowser(language)
      .then((reply) => reply && onSignedIn(reply))
      .then(
        () => setStatus("idle"),
        () => setStatus("failed")
      );
  }
  return { start, status };
}
