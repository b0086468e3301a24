import { sessionResult } from "@trainer/shared/rules";
import { useMemo } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AppText, Panel } from "@/components/kit";
import type { SessionControl } from "@/hooks/sessions/useSessionEditor";
import { useLanguage } from "@/i18n";
import { sessionReader } from "@/utilities/sessions/sessionForm";

import { ResultLines } from "./ResultLines";

/** The result of what has been typed, as soon as the form can be read. */
export function SessionResultPanel({ control }: { control: SessionControl }) {
  const { t } = useTranslation("sessions");
  const { locale } = useLanguage();
  const reader = useMemo(() => sessionReader(locale), [locale]);
  const session = reader.safeParse(useWatch({ control })).data;

  return (
    <Panel>
      {session && <ResultLines result={sessionResult(session)} currency={session.currency} />}
      <AppText variant="tiny" tone="muted">
        {t("recordOnly")}
      </AppText>
    </Panel>
  );
}
