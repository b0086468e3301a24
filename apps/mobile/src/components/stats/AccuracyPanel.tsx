import type { Score } from "@trainer/shared/rules";
import { useTranslation } from "react-i18next";

import { AppText, Button, Column, Panel, ProgressLine, StatLine } from "@/components/kit";
import type { Accuracy } from "@/hooks/stats/useStats";
import { useFormat, usePokerWords } from "@/i18n";
import { space } from "@/theme";

function ScoreLine({ label, right, total }: Score & { label: string }) {
  const { t } = useTranslation("stats");
  const share = useFormat().percent(right / total);
  return (
    <Column gap="xs">
      <StatLine label={label} value={t("accuracy.value", { share, right, total })} />
      <ProgressLine label={label} done={right} total={total} />
    </Column>
  );
}

function Subheading({ title }: { title: string }) {
  return (
    <AppText bold role="heading" style={{ paddingTop: space.sm }}>
      {title}
    </AppText>
  );
}

export function AccuracyPanel({ overall, byPosition, byStage, onDrill }: Accuracy & { onDrill: () => void }) {
  const { t } = useTranslation("stats");
  const poker = usePokerWords();
  if (overall.total === 0) {
    return (
      <Panel title={t("accuracy.title")}>
        <AppText tone="muted">{t("accuracy.empty")}</AppText>
        <Button kind="secondary" label={t("accuracy.start")} onPress={onDrill} />
      </Panel>
    );
  }
  return (
    <Panel title={t("accuracy.title")}>
      <ScoreLine label={t("accuracy.overall")} {...overall} />
      <Subheading title={t("accuracy.byPosition")} />
      {byPosition.map(({ group, ...score }) => (
        <ScoreLine key={group} label={poker.position(group)} {...score} />
      ))}
      <Subheading title={t("accuracy.byStage")} />
      {byStage.map(({ group, ...score }) => (
        <ScoreLine key={group} label={poker.stage(group)} {...score} />
      ))}
    </Panel>
  );
}
