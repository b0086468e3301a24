import { useMutation } from "@tanstack/react-query";
import { accountDeletionSchema } from "@trainer/shared/schemas";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { failureCodeOf } from "@/api/requestFailure";
import { ConfirmSheet, Notice, TextField } from "@/components/kit";
import { useErrorText } from "@/i18n";
import { useSignInState } from "@/providers/SignInProvider";
import { useWorkspace } from "@/providers/WorkspaceProvider";

export function DeletionSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation("profile");
  const errorText = useErrorText();
  const signIn = useSignInState();
  const workspace = useWorkspace();
  const [confirmation, setConfirmation] = useState("");
  const deletion = useMutation({ mutationFn: () => signIn.deleteAccount(workspace, confirmation) });

  return (
    <ConfirmSheet
      visible
      destructive
      title={t("deletion.title")}
      message={t("deletion.message")}
      confirmLabel={t("deletion.confirm")}
      disabled={!accountDeletionSchema.safeParse({ confirmation }).success}
      busy={deletion.isPending}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    >
      <TextField
        label={t("deletion.field")}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {deletion.error && <Notice kind="error" message={errorText(failureCodeOf(deletion.error))} />}
    </ConfirmSheet>
  );
}
