import { useTranslation } from "react-i18next";

import { AppText, Button, Notice, Sheet } from "@/components/kit";
import { useExport } from "@/hooks/profile/useExport";

const CHOICES = ["json", "hand", "session"] as const;
const OUTCOME_KINDS = { complete: "success", deviceOnly: "warning", failed: "error" } as const;

export function ExportSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation("profile");
  const { start, running, outcome } = useExport();
  const buttons = CHOICES.map((choice) => (
    <Button
      key={choice}
      kind={choice === "json" ? "primary" : "secondary"}
      label={t(`export.file.${choice}`)}
      busy={running === choice}
      disabled={running !== null}
      onPress={() => start(choice)}
    />
  ));

  return (
    <Sheet visible title={t("export.title")} onClose={onClose} footer={buttons}>
      <AppText tone="muted">{t("export.message")}</AppText>
      {outcome && <Notice kind={OUTCOME_KINDS[outcome]} message={t(`export.outcome.${outcome}`)} />}
    </Sheet>
  );
}
