import type { RunSummary } from "@trainer/engine/tournament";
import { useTranslation } from "react-i18next";

import { AppText, Panel, Spinner, StatLine, toneOfResult } from "@/components/kit";
import { useFormat } from "@/i18n";

interface LuckAndPlayCardProps {
  summary: RunSummary;
  /** Some hands are still being reviewed. */
  isPending: boolean;
}

export function LuckAndPlayCard({
  summary: { luck, judgements, mistakeCost },
  isPending
}: LuckAndPlayCardProps) {
  const { t } = useTranslation("train");
  const format = useFormat();
  const note = (text: string) => (
    <AppText variant="small" tone="muted">
      {text}
    </AppText>
  );
  if (isPending) {
    return (
      <Panel title={t("summary.luckAndPlay")}>
        <Spinner />
      </Panel>
    );
  }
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
