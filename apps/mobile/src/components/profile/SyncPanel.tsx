import { useTranslation } from "react-i18next";

import { AppText, Button, Notice, Panel } from "@/components/kit";
import { useQueueCounts } from "@/hooks/sync/useQueue";
import { useSignal } from "@/hooks/useSignal";
import { useErrorText } from "@/i18n";
import { useWorkspace } from "@/providers/WorkspaceProvider";

export function SyncPanel() {
  const { t } = useTranslation("sync");
  const errorText = useErrorText();
  const { sync } = useWorkspace();
  const { isRunning, failure, hasSynced } = useSignal(sync.state);
  const { unsynced, waiting, heldByPlan, rejected, damaged } = useQueueCounts();

  return (
    <Panel title={t("title")}>
      {unsynced === 0 && !failure && (
        <AppText tone="muted">{hasSynced ? t("upToDate") : t("running")}</AppText>
      )}
      {waiting > 0 && <AppText>{t("waiting", { count: waiting })}</AppText>}
      {failure && <AppText tone="muted">{errorText(failure)}</AppText>}
      {heldByPlan > 0 && <Notice kind="warning" message={t("heldByPlan", { count: heldByPlan })} />}
      {rejected > 0 && <Notice kind="error" message={t("rejected", { count: rejected })} />}
      {damaged > 0 && <Notice kind="error" message={t("damaged", { count: damaged })} />}
      <Button
        kind="secondary"
        icon="sync"
        label={t("now")}
        busy={isRunning}
        onPress={() => void sync.now()}
      />
    </Panel>
  );
}
