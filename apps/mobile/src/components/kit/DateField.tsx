import { useState } from "react";

import { useFormat } from "@/i18n";
import { calendarDateOf } from "@/utilities/calendarDate";

import { DatePicker } from "./DatePicker";
import { FieldFrame, type FieldWords } from "./FieldFrame";
import { PickerButton } from "./PickerButton";

interface DateFieldProps extends FieldWords {
  /** YYYY-MM-DD. */
  value: string | null;
  onChange: (date: string) => void;
}

export function DateField({ label, hint, error, value, onChange }: DateFieldProps) {
  const format = useFormat();
  const [openedOn, setOpenedOn] = useState<string | null>(null);
  const close = () => setOpenedOn(null);

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <PickerButton
        label={label}
        chosen={value ? format.date(value) : undefined}
        icon="calendar"
        invalid={error !== undefined}
        onPress={() => setOpenedOn(value ?? calendarDateOf(new Date()))}
      />
      <DatePicker
        title={label}
        openedOn={openedOn}
        onPick={(date) => {
          close();
          onChange(date);
        }}
        onClose={close}
      />
    </FieldFrame>
  );
}
