import { Redirect } from "expo-router";

import { useSignal } from "@/hooks/useSignal";
import { PageStack } from "@/layout";
import { useSignInState } from "@/providers/SignInProvider";
import { WorkspaceProvider } from "@/providers/WorkspaceProvider";

export default function SignedInLayout() {
  const status = useSignal(useSignInState().status);
  if (status.kind !== "signedIn") return <Redirect href="/sign-in" />;
  return (
    <WorkspaceProvider key={status.workspace.userId} workspace={status.workspace}>
      <PageStack />
    </WorkspaceProvider>
  );
}
