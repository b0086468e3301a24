import { useTranslation } from "react-i18next";
import { Image } from "react-native";

import { CredentialFields } from "@/components/account/CredentialFields";
import { AppText, Button, Column, Notice, Row } from "@/components/kit";
import { LanguagePicker } from "@/components/language/LanguagePicker";
import type { Entry } from "@/hooks/account/useEntry";
import { useErrorText } from "@/i18n";
import { Screen } from "@/layout";
import { corner, space } from "@/theme";

export function EntryView({ form, hosted, ending }: Entry) {
  const { t } = useTranslation(["account", "language"]);
  const errorText = useErrorText();
  const isNew = form.mode === "signUp";

  return (
    <Screen>
      <Row gap="md" style={{ paddingTop: space.lg }}>
        <Image aria-hidden source={require("../../../assets/images/icon.png")} style={MARK} />
        <Column gap="xs" fill>
          <AppText variant="heading" role="heading">
            {t("language:appName")}
          </AppText>
          <AppText variant="small" tone="muted">
            {t("tagline")}
          </AppText>
        </Column>
      </Row>
      <LanguagePicker />
      <Column justify="center" style={{ flexGrow: 1 }}>
        {ending !== null && ending !== "signed_out" && <Notice kind="warning" message={errorText(ending)} />}
        <CredentialFields form={form} />
        {form.failure && <Notice kind="error" message={errorText(form.failure)} />}
        <Button
          testID="submit-credentials"
          label={isNew ? t("signUp.submit") : t("signIn.submit")}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
        {hosted.status === "failed" && <Notice kind="error" message={t("hostedFailed")} />}
        <Button
          kind="secondary"
          icon="globe"
          label={t("hosted")}
          busy={hosted.status === "open"}
          onPress={hosted.start}
        />
        <Button
          kind="quiet"
          label={isNew ? t("signUp.switch") : t("signIn.switch")}
          onPress={form.switchMode}
        />
      </Column>
      <AppText variant="tiny" tone="muted" centered>
        {t("studyOnly")}
      </AppText>
    </Screen>
  );
}

const MARK = { width: 56, height: 56, borderRadius: corner.lg };
