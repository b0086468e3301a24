import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/kit";
import { SaveProblemSheet } from "@/components/records";
import { useRecordSaver } from "@/hooks/records/useRecordSaver";

interface DeleteHandSheetProps {
  id: string;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteHandSheet({ id, onDeleted, onClose }: DeleteHandSheetProps) {
  const { t } = useTranslation(["replay", "common"]);
  const { remove, isSaving, stalled } = useRecordSaver("hand");
  return (
    <ConfirmSheet
      visible
      destructive
      title={t("removal.title")}
      message={t("removal.message")}
      confirmLabel={t("common:delete")}
      busy={isSaving}
      onConfirm={async () => (await remove(id)) && onDeleted()}
      onClose={onClose}
    >
      <SaveProblemSheet stalled={stalled} />
    </ConfirmSheet>
  );
}
