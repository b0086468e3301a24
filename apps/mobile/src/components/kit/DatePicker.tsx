import { useTranslation } from "react-i18next";
import DateTimePickerModal from "react-native-modal-datetime-picker";

import { useLanguage } from "@/i18n";
import { useAppearance, usePalette } from "@/theme";
import { calendarDateOf, noonOf } from "@/utilities/calendarDate";

export interface DatePickerProps {
  title: string;
  /** The day to start from, or null while it is closed. */
  openedOn: string | null;
  onPick: (date: string) => void;
  onClose: () => void;
}

export function DatePicker({ openedOn, onPick, onClose }: DatePickerProps) {
  const { t } = useTranslation("common");
  const { scheme } = useAppearance();
  const { accentText } = usePalette();
  return (
    <DateTimePickerModal
      isVisible={openedOn !== null}
      mode="date"
      date={openedOn === null ? undefined : noonOf(openedOn)}
      locale={useLanguage().locale}
      confirmTextIOS={t("done")}
      cancelTextIOS={t("cancel")}
      positiveButton={{ label: t("done") }}
      negativeButton={{ label: t("cancel") }}
      isDarkModeEnabled={scheme === "dark"}
      themeVariant={scheme}
      buttonTextColorIOS={accentText}
      onConfirm={(moment) => onPick(calendarDateOf(moment))}
      onCancel={onClose}
    />
  );
}
