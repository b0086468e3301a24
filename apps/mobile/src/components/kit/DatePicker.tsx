import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import DateTimePickerModal from "react-native-modal-datetime-picker";

import { useLanguage } from "@/i18n";
import { useAppearance, usePalette } from "@/theme";
import { calendarDateOf, noonOf } from "@/utilities/calendarDate";

import { CalendarSheet, type DatePickerProps } from "./CalendarSheet";

/** iOS draws its wheels in the locale that it is given. Android's dialog speaks only the phone's language. */
export function DatePicker(props: DatePickerProps) {
  const { isDeviceLanguage } = useLanguage();
  return Platform.OS === "ios" || isDeviceLanguage ? (
    <SystemPicker {...props} />
  ) : (
    <CalendarSheet {...props} />
  );
}

function SystemPicker({ openedOn, onPick, onClose }: DatePickerProps) {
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
