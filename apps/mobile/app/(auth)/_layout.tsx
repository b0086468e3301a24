import { Redirect } from "expo-router";

import { useSignal } from "@/hooks/useSignal";
import { PageStack } from "@/layout";
import { useSignInState } from "@/providers/SignInProvider";

export default function SignedOutLayout() {
  const { kind } = useSignal(useSignInState().status);
  if (kind === "signedIn") return <Redirect href="/" />;
  return <PageStack animation="none" />;
}
