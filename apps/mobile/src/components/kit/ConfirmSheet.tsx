import { useTranslation } from "react-i18next";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Sheet, type SheetProps } from "./Sheet";

interface ConfirmSheetProps extends Omit<SheetProps, "footer"> {
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  destructive?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  destructive,
  busy,
  disabled,
  children,
  ...sheet
}: ConfirmSheetProps) {
  const { t } = useTranslation("common");
  const footer = (
    <>
      <Button
        kind={destructive ? "danger" : "primary"}
        label={confirmLabel}
        busy={busy}
        disabled={disabled}
        onPress={onConfirm}
      />
      <Button kind="secondary" label={t("cancel")} onPress={sheet.onClose} />
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      <AppText tone="muted">{message}</AppText>
      {children}
    </Sheet>
  );
}
