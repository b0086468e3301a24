import { type ReactNode, createContext, useContext, useEffect, useState } from "react";

import { useSignal } from "@/hooks/useSignal";
import { SignInState } from "@/services/account/signInState";
import { thisDevice } from "@/services/account/thisDevice";
import { removeSharedFiles } from "@/services/export/shareFile";

const SignInContext = createContext<SignInState | null>(null);

/** Holds rendering until the device has said who is signed in, so that a link opens where it points. */
export function SignInProvider({ children }: { children: ReactNode }) {
  const [signIn] = useState(() => new SignInState(thisDevice));
  const { kind } = useSignal(signIn.status);
  useEffect(() => void signIn.resume(), [signIn]);
  useEffect(() => {
    if (kind === "signedOut") removeSharedFiles();
  }, [kind]);
  return kind === "starting" ? null : <SignInContext value={signIn}>{children}</SignInContext>;
}

export function useSignInState(): SignInState {
  const signIn = useContext(SignInContext);
  if (!signIn) throw new Error("useSignInState needs a SignInProvider above it");
  return signIn;
}
