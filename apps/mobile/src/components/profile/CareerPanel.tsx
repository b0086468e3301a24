import { totalsByCurrency } from "@trainer/shared/rules";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { Panel, StatLine, toneOfResult } from "@/components/kit";
import { RecordsPending } from "@/components/records";
import { useRecords } from "@/hooks/records/useRecords";
import { useFormat } from "@/i18n";

export function CareerPanel() {
  const { t } = useTranslation("profile");
  const format = useFormat();
  const { records: runs, status, retry } = useRecords("run");
  const sessions = useRecords("session").records;
  const totals = useMemo(() => totalsByCurrency(sessions), [sessions]);
  const counts = [
    [t("career.runs"), runs.length],
    [t("career.paid"), runs.filter(({ payout }) => payout > 0).length],
    [t("career.wins"), runs.filter(({ state }) => state === "Won").length],
    [t("career.handsPlayed"), runs.reduce((sum, { handsPlayed }) => sum + handsPlayed, 0)]
  ] as const;

  return (
    <Panel title={t("career.title")}>
      {status === "ready" ? (
        counts.map(([label, count]) => <StatLine key={label} label={label} value={format.number(count)} />)
      ) : (
        <RecordsPending status={status} retry={retry} />
      )}
      {totals.map(({ currency, net }) => (
        <StatLine
          key={currency}
          label={t("career.net", { currency })}
          value={format.signedMoney(net, currency)}
          tone={toneOfResult(Number(net))}
        />
      ))}
    </Panel>
  );
}
