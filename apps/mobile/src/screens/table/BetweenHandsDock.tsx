import type { Stage } from "@trainer/engine/betting";
import { useTranslation } from "react-i18next";

import { STAGE_TONES } from "@/components/icm/StageBadge";
import { AppText, Button, Column, Notice } from "@/components/kit";
import { SeePlansButton } from "@/components/plans";
import { useArmed } from "@/hooks/table/useArmed";
import type { Dealer } from "@/hooks/table/useDealer";
import { usePokerWords } from "@/i18n";

import { Dock } from "./Dock";

export function NewStageDock({ stage, onDeal }: { stage: Stage; onDeal: () => void }) {
  const { t } = useTranslation("table");
  const { title, meaning } = usePokerWords().explain(stage);
  const isArmed = useArmed();
  return (
    <Dock buttons={<Button fill label={t("news.deal")} disabled={!isArmed} onPress={onDeal} />}>
      <Column accessible role="alert" gap="xs" justify="center" style={GROW}>
        <AppText variant="heading" centered tone={STAGE_TONES[stage]}>
          {t("news.title", { stage: title })}
        </AppText>
        <AppText variant="small" centered>
          {meaning}
        </AppText>
      </Column>
    </Dock>
  );
}

export function DealingDock({ dealer: { refusal, retry } }: { dealer: Dealer }) {
  const { t } = useTranslation(["table", "common"]);
  const buttons = refusal && (
    <>
      <Button
        fill
        kind={refusal === "limit" ? "secondary" : "primary"}
        label={t("common:retry")}
        onPress={retry}
      />
      {refusal === "limit" && (
        <Column fill>
          <SeePlansButton />
        </Column>
      )}
    </>
  );
  return (
    <Dock buttons={buttons}>
      <Column justify="center" style={GROW}>
        {refusal ? (
          <Notice kind="warning" message={t(`blocked.${refusal}`)} />
        ) : (
          <AppText centered tone="muted">
            {t("dealing")}
          </AppText>
        )}
      </Column>
    </Dock>
  );
}

const GROW = { flexGrow: 1 };
