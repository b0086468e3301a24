import { useTranslation } from "react-i18next";

import { AppText, Button, Sheet } from "@/components/kit";
import { SeePlansButton } from "@/components/plans";
import type { StalledWrite } from "@/hooks/records/useRecordSaver";
import { useErrorText } from "@/i18n";

import { KeptLimitSheet } from "./KeptLimitSheet";

/** Says why a save or a delete did not go through, and offers the way on. The caller's draft is untouched. */
export function SaveProblemSheet({ stalled }: { stalled: StalledWrite | null }) {
  const { t } = useTranslation(["sync", "common"]);
  const errorText = useErrorText();
  if (!stalled) return null;

  const { kind, problem, retry, giveUp } = stalled;
  if (problem === "limit_reached" && (kind === "hand" || kind === "session")) {
    return <KeptLimitSheet kind={kind} onRoomMade={retry} onClose={giveUp} />;
  }
  const footer = (
    <>
      {problem === "storage_failed" && <Button label={t("common:retry")} onPress={retry} />}
      {(problem === "plan_required" || problem === "read_only") && <SeePlansButton onLeave={giveUp} />}
      <Button kind="secondary" label={t("common:back")} onPress={giveUp} />
    </>
  );
  return (
    <Sheet visible title={t("notSaved")} onClose={giveUp} footer={footer}>
      <AppText tone="muted">{problem === "invalid_record" ? t("invalid") : errorText(problem)}</AppText>
    </Sheet>
  );
}
