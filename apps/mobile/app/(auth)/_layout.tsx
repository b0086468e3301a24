import { Redirect, Stack } from "expo-router";

import { useSignal } from "@/hooks/useSignal";
import { useSignInState } from "@/providers/SignInProvider";

export default function SignedOutLayout() {
  const { kind } = useSignal(useSignInState().status);
  if (kind === "signedIn") return <Redirect href="/" />;
  return <Stack screenOptions={{ headerShown: false, animation: "none" }} />;
}
