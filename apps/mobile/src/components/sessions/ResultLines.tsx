import type { MoneyResult } from "@trainer/shared/rules";
import { useTranslation } from "react-i18next";

import { StatLine, toneOfResult } from "@/components/kit";
import { useFormat } from "@/i18n";

export function ResultLines({ result, currency }: { result: MoneyResult; currency: string }) {
  const { t } = useTranslation("sessions");
  const format = useFormat();
  const { cost, payout, net, roi } = result;
  return (
    <>
      <StatLine label={t("totals.cost")} value={format.money(cost, currency)} />
      <StatLine label={t("totals.payout")} value={format.money(payout, currency)} />
      <StatLine
        label={t("totals.net")}
        value={format.signedMoney(net, currency)}
        tone={toneOfResult(Number(net))}
      />
      {roi !== null && (
        <StatLine label={t("totals.roi")} value={format.signedPercent(roi, 1)} tone={toneOfResult(roi)} />
      )}
    </>
  );
}
