import type { RunSummary } from "@trainer/engine/tournament";
import { useTranslation } from "react-i18next";

import { AppText, Panel, StatLine, toneOfResult } from "@/components/kit";
import { useFormat } from "@/i18n";

export function LuckAndPlayCard({ summary: { luck, judgements, mistakeCost } }: { summary: RunSummary }) {
  const { t } = useTranslation("train");
  const format = useFormat();
  const note = (text: string) => (
    <AppText variant="small" tone="muted">
      {text}
    </AppText>
  );
  return (
    <Panel title={t("summary.luckAndPlay")}>
      {note(t("summary.inUnits"))}
      <StatLine
        label={t("summary.luck")}
        value={format.signedNumber(luck.prize, 1)}
        tone={toneOfResult(luck.prize)}
      />
      {note(
        luck.allIns === 0
          ? t("summary.noAllIns")
          : t("summary.luckDetail", { count: luck.allIns, chips: format.signedChips(luck.chips) })
      )}
      <StatLine
        label={t("summary.play")}
        value={format.signedNumber(-mistakeCost, 1)}
        tone={toneOfResult(-mistakeCost)}
      />
      {note(t("summary.playDetail", judgements))}
    </Panel>
  );
}
