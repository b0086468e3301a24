import type { CurrencyTotal } from "@trainer/shared/rules";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText, Choices, Panel } from "@/components/kit";
import { space } from "@/theme";

import { ResultLines } from "./ResultLines";

interface TotalsPanelProps {
  totals: CurrencyTotal[];
  /** Draws more about the chosen currency, under its figures. */
  renderMore?: (total: CurrencyTotal) => ReactNode;
}

/** One currency's totals at a time, since amounts in different currencies are never added. */
export function TotalsPanel({ totals, renderMore }: TotalsPanelProps) {
  const { t } = useTranslation("sessions");
  const [chosen, setChosen] = useState<string | null>(null);
  const result = totals.find((total) => total.currency === chosen) ?? totals[0];
  const { currency, sessions } = result;
  const options = totals.map((total) => ({ value: total.currency, label: total.currency }));

  return (
    <Panel title={t("totals.title", { count: sessions, currency })} style={{ marginBottom: space.md }}>
      {totals.length > 1 && (
        <Choices label={t("field.currency")} options={options} value={currency} onChange={setChosen} />
      )}
      <ResultLines result={result} currency={currency} />
      {renderMore?.(result)}
      <AppText variant="tiny" tone="muted">
        {t("recordOnly")}
      </AppText>
    </Panel>
  );
}
