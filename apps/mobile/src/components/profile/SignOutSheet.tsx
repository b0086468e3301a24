import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/kit";
import { useQueueCounts } from "@/hooks/sync/useQueue";
import { useSignInState } from "@/providers/SignInProvider";
import { useWorkspace } from "@/providers/WorkspaceProvider";

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation("profile");
  const signIn = useSignInState();
  const workspace = useWorkspace();
  const { unsynced } = useQueueCounts();

  return (
    <ConfirmSheet
      visible
      title={t("signOut.title")}
      message={unsynced > 0 ? t("signOut.unsynced", { count: unsynced }) : t("signOut.message")}
      confirmLabel={t("signOut.action")}
      onConfirm={() => void signIn.signOut(workspace)}
      onClose={onClose}
    />
  );
}
