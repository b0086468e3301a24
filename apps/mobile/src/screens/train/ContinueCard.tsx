import { presetById, standingOf, type RunState } from "@trainer/engine/tournament";
import { useTranslation } from "react-i18next";

import { StageBadge } from "@/components/icm";
import { AppText, Button, Panel, Row } from "@/components/kit";
import { useFormat } from "@/i18n";

export function ContinueCard({ run, onContinue }: { run: RunState; onContinue: () => void }) {
  const { t } = useTranslation("train");
  const format = useFormat();
  const { stage, heroRank, playersLeft, heroStack, bigBlind } = standingOf(run);
  return (
    <Panel>
      <Row wrap justify="space-between">
        <AppText bold>{t("preset.name", { seats: presetById(run.presetId).tableMax })}</AppText>
        <StageBadge stage={stage} />
      </Row>
      <AppText variant="small" tone="muted">
        {t("resume.standing", {
          rank: format.place(heroRank),
          players: playersLeft,
          depth: format.bigBlinds(heroStack / bigBlind)
        })}
      </AppText>
      <Button icon="play" label={t("resume.action")} onPress={onContinue} />
    </Panel>
  );
}
