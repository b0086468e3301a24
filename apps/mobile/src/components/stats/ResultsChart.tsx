import { runningNet, type CurrencyTotal } from "@trainer/shared/rules";
import type { RecordOf } from "@trainer/shared/schemas";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { FieldFrame, LineChart } from "@/components/kit";
import { useFormat } from "@/i18n";

interface ResultsChartProps {
  sessions: readonly RecordOf<"session">[];
  total: CurrencyTotal;
}

export function ResultsChart({ sessions, total: { currency, net } }: ResultsChartProps) {
  const { t } = useTranslation("stats");
  const format = useFormat();
  const values = useMemo(
    () => runningNet(sessions.filter((session) => session.currency === currency)),
    [sessions, currency]
  );
  return (
    <FieldFrame label={t("results.chart")}>
      <LineChart
        label={t("results.chartLabel", { net: format.signedMoney(net, currency) })}
        values={values}
        formatValue={(value) => format.signedNumber(value, 0)}
      />
    </FieldFrame>
  );
}
