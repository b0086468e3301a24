import { useTranslation } from "react-i18next";

import { Choices } from "@/components/kit";
import { LANGUAGE_NAME_FAMILY, LANGUAGE_NAMES, LANGUAGES, useLanguage } from "@/i18n";

const OPTIONS = LANGUAGES.map((language) => ({
  value: language,
  label: LANGUAGE_NAMES[language],
  fontFamily: LANGUAGE_NAME_FAMILY
}));

export function LanguagePicker() {
  const { t } = useTranslation("language");
  const { language, setLanguage } = useLanguage();
  return <Choices label={t("label")} options={OPTIONS} value={language} onChange={setLanguage} />;
}
