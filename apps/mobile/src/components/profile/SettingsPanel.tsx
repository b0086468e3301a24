import { useTranslation } from "react-i18next";

import { Choices, FieldFrame, Panel } from "@/components/kit";
import { LanguagePicker } from "@/components/language/LanguagePicker";
import { APPEARANCES, useAppearance } from "@/theme";

export function SettingsPanel() {
  const { t } = useTranslation(["profile", "language"]);
  const { appearance, setAppearance } = useAppearance();
  const themes = APPEARANCES.map((value) => ({ value, label: t(`theme.${value}`) }));

  return (
    <Panel title={t("settings.title")}>
      <FieldFrame label={t("language:label")}>
        <LanguagePicker />
      </FieldFrame>
      <FieldFrame label={t("settings.theme")}>
        <Choices label={t("settings.theme")} options={themes} value={appearance} onChange={setAppearance} />
      </FieldFrame>
    </Panel>
  );
}
