import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet, Sheet } from "@/components/kit";
import { SaveProblemSheet } from "@/components/records";
import type { StalledWrite } from "@/hooks/records/useRecordSaver";

interface DraftSheetProps {
  title: string;
  hasUnsavedText: boolean;
  stalled: StalledWrite | null;
  onClose: () => void;
  footer: ReactNode;
  children: ReactNode;
}

/** A sheet with typing in it: it asks before closing over the text, and stays open when a save fails. */
export function DraftSheet({ hasUnsavedText, stalled, onClose, children, ...sheet }: DraftSheetProps) {
  const { t } = useTranslation("replay");
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Sheet {...sheet} visible onClose={hasUnsavedText ? () => setIsAsking(true) : onClose}>
      {children}
      <ConfirmSheet
        visible={isAsking}
        destructive
        title={t("discard.title")}
        message={t("discard.message")}
        confirmLabel={t("discard.confirm")}
        onConfirm={onClose}
        onClose={() => setIsAsking(false)}
      />
      <SaveProblemSheet stalled={stalled} />
    </Sheet>
  );
}
