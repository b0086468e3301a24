import type { RunSummary } from "@trainer/engine/tournament";
import { useTranslation } from "react-i18next";

import { AppText, Column, Icon, Panel, StatLine, toneOfResult } from "@/components/kit";
import { useFormat } from "@/i18n";

export function FinishCard({ summary: { finish, fieldSize, handsPlayed } }: { summary: RunSummary }) {
  const { t } = useTranslation("train");
  const format = useFormat();
  const payout = finish?.payout ?? 0;
  const outcome = finish === null ? "Abandoned" : finish.place === 1 ? "Won" : "Busted";
  return (
    <Panel>
      <Column accessible align="center" gap="xs">
        <Icon name={payout > 0 ? "trophy" : "flag"} tone={payout > 0 ? "accentText" : "muted"} size={32} />
        {finish && (
          <AppText variant="display" tone={payout > 0 ? "accentText" : "text"}>
            {format.place(finish.place)}
          </AppText>
        )}
        <AppText centered>{t(`summary.${outcome}`, { players: fieldSize })}</AppText>
      </Column>
      <StatLine label={t("summary.payout")} value={format.number(payout)} tone={toneOfResult(payout)} />
      <StatLine label={t("summary.hands")} value={format.number(handsPlayed)} />
      <AppText variant="small" tone="muted">
        {t("summary.noCash")}
      </AppText>
    </Panel>
  );
}
