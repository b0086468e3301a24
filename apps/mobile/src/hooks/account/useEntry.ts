import type { SignedIn } from "@trainer/shared/schemas";
import { useState } from "react";

import type { SignInEnding } from "@/api/signedInClient";
import { useLanguage } from "@/i18n";
import { useSignInState } from "@/providers/SignInProvider";

import { useSignal } from "../useSignal";
import { type CredentialsForm, useCredentialsForm } from "./useCredentialsForm";
import { type HostedSignIn, useHostedSignIn } from "./useHostedSignIn";

export interface Entry {
  form: CredentialsForm;
  hosted: HostedSignIn;
  /** Why the last user was signed out, if that happened since the app opened. */
  ending: SignInEnding | null;
}

/** The two ways into the app. */
export function useEntry(): Entry {
  const signIn = useSignInState();
  const status = useSignal(signIn.status);
  const { choice } = useLanguage();
  const [choiceOnArrival] = useState(choice);

  const enter = (reply: SignedIn) => signIn.accept(reply, choice === choiceOnArrival ? null : choice);
  return {
    form: useCredentialsForm(enter),
    hosted: useHostedSignIn(enter),
    ending: status.kind === "signedOut" ? status.ending : null
  };
}
