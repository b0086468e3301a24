import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/kit";
import { UpgradeSheet } from "@/components/plans";
import { SaveProblemSheet } from "@/components/records";
import type { RunStarter } from "@/hooks/table/useRunStarter";

export function StartSheets({ starter: { obstacle, replace, dismiss, stalled } }: { starter: RunStarter }) {
  const { t } = useTranslation("train");
  return (
    <>
      <ConfirmSheet
        destructive
        visible={obstacle === "runInProgress"}
        title={t("replace.title")}
        message={t("replace.message")}
        confirmLabel={t("replace.confirm")}
        onConfirm={replace}
        onClose={dismiss}
      />
      <UpgradeSheet reason={obstacle === "limit" ? "dailyHands" : null} onClose={dismiss} />
      <SaveProblemSheet stalled={stalled} />
    </>
  );
}
