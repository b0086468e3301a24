import type { CurrencyTotal } from "@trainer/shared/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText, Choices, Panel } from "@/components/kit";
import { space } from "@/theme";

import { ResultLines } from "./ResultLines";

/** One currency's totals at a time, since amounts in different currencies are never added. */
export function TotalsPanel({ totals }: { totals: CurrencyTotal[] }) {
  const { t } = useTranslation("sessions");
  const [chosen, setChosen] = useState<string | null>(null);
  const { currency, sessions, ...result } = totals.find((total) => total.currency === chosen) ?? totals[0];
  const options = totals.map((total) => ({ value: total.currency, label: total.currency }));

  return (
    <Panel title={t("totals.title", { count: sessions, currency })} style={{ marginBottom: space.md }}>
      {totals.length > 1 && (
        <Choices label={t("field.currency")} options={options} value={currency} onChange={setChosen} />
      )}
      <ResultLines result={result} currency={currency} />
      <AppText variant="tiny" tone="muted">
        {t("recordOnly")}
      </AppText>
    </Panel>
  );
}
