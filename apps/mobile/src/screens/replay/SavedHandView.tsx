import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState } from "@/components/kit";
import { RecordsPending } from "@/components/records";
import { DeleteHandSheet } from "@/components/replay/DeleteHandSheet";
import type { ReplayExits } from "@/components/replay/ReplaySheets";
import type { SavedHand } from "@/hooks/replay/useSavedHand";
import { Screen } from "@/layout";

import { ReplayView } from "./ReplayView";

interface SavedHandViewProps extends ReplayExits {
  saved: SavedHand;
  firstAction?: number;
}

export function SavedHandView({ saved, ...rest }: SavedHandViewProps) {
  const { t } = useTranslation("replay");
  if (saved.status === "ready") return <ReplayView hand={saved.hand} {...rest} />;
  return (
    <Screen title={t("title")} onBack={rest.onBack}>
      {saved.status === "gone" ? (
        <EmptyState icon="hands" title={t("gone.title")} hint={t("gone.hint")} />
      ) : saved.status === "damaged" ? (
        <DamagedHand id={saved.id} onDeleted={rest.onBack} />
      ) : (
        <RecordsPending {...saved} />
      )}
    </Screen>
  );
}

function DamagedHand({ id, onDeleted }: { id: string; onDeleted: () => void }) {
  const { t } = useTranslation(["replay", "common"]);
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <EmptyState icon="warning" title={t("damaged.title")} hint={t("damaged.hint")}>
      <Button kind="danger" label={t("common:delete")} onPress={() => setIsDeleting(true)} />
      {isDeleting && <DeleteHandSheet id={id} onDeleted={onDeleted} onClose={() => setIsDeleting(false)} />}
    </EmptyState>
  );
}
