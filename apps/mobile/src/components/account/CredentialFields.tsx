import { LIMITS } from "@trainer/shared/schemas";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { FormTextField } from "@/components/forms/FormTextField";
import { IconButton } from "@/components/kit";
import type { CredentialsForm } from "@/hooks/account/useCredentialsForm";

export function CredentialFields({ form }: { form: CredentialsForm }) {
  const { t } = useTranslation("account");
  const [showsPassword, setShowsPassword] = useState(false);
  const isNew = form.mode === "signUp";

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label={t("email")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={form.focusPassword}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t("password")}
        hint={isNew ? t("passwordHint", { length: LIMITS.passwordMinLength }) : undefined}
        secureTextEntry={!showsPassword}
        autoComplete={isNew ? "new-password" : "current-password"}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={form.submit}
        trailing={
          <IconButton
            icon="eye"
            tone={showsPassword ? "accentText" : "muted"}
            label={showsPassword ? t("hidePassword") : t("showPassword")}
            onPress={() => setShowsPassword(!showsPassword)}
          />
        }
      />
    </>
  );
}
