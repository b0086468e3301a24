import { useTranslation } from "react-i18next";

import { Notice } from "@/components/kit";

import { SeePlansButton } from "./SeePlansButton";

export function ReadOnlyNotice() {
  const { t } = useTranslation("plans");
  return (
    <Notice kind="warning" message={t("readOnlyNotice")}>
      <SeePlansButton kind="secondary" />
    </Notice>
  );
}
