import { type Feature, PLANS } from "@trainer/shared/rules";
import { useTranslation } from "react-i18next";

import { AppText, Button, Sheet } from "@/components/kit";
import { useFeatureWords } from "@/hooks/plans/useFeatureWords";
import { useFormat } from "@/i18n";

import { SeePlansButton } from "./SeePlansButton";

export type UpgradeReason = Feature | "dailyHands";

interface UpgradeSheetProps {
  /** Null keeps the sheet closed. */
  reason: UpgradeReason | null;
  onClose: () => void;
  /** Called on the way to the paywall, so that a sheet around this one can close too. */
  onLeave?: () => void;
}

export function UpgradeSheet({ reason, ...rest }: UpgradeSheetProps) {
  return reason && <OpenUpgradeSheet reason={reason} {...rest} />;
}

function OpenUpgradeSheet({ reason, onClose, onLeave }: UpgradeSheetProps & { reason: UpgradeReason }) {
  const { t } = useTranslation("plans");
  const format = useFormat();
  const isDaily = reason === "dailyHands";
  const words = useFeatureWords(isDaily ? "offlineTraining" : reason);

  function leave() {
    onClose();
    onLeave?.();
  }
  return (
    <Sheet
      visible
      title={isDaily ? t("dailyHands.title", { limit: PLANS.Free.dailyHands }) : words.title}
      onClose={onClose}
      footer={
        <>
          <SeePlansButton onLeave={leave} />
          <Button kind="secondary" label={t("notNow")} onPress={onClose} />
        </>
      }
    >
      <AppText tone="muted">
        {isDaily ? t("dailyHands.message", { time: format.resetTime() }) : words.benefit}
      </AppText>
    </Sheet>
  );
}
