import { LIMITS } from "@trainer/shared/schemas";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { MoneyField } from "@/components/amounts/MoneyField";
import { TextField } from "@/components/kit";
import type { SessionControl } from "@/hooks/sessions/useSessionEditor";
import { useErrorText } from "@/i18n";

interface NumberFieldProps<Name> {
  control: SessionControl;
  name: Name;
  label: string;
}

export function SessionMoneyField({ control, name, label }: NumberFieldProps<"buyIn" | "payout">) {
  const errorText = useErrorText();
  const currency = useWatch({ control, name: "currency" });
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error && errorText(field.value === "" ? "required" : "invalid");
  return <MoneyField {...field} label={label} currency={currency} error={error} />;
}

export function SessionCountField({
  control,
  name,
  label
}: NumberFieldProps<"entries" | "finishPlace" | "fieldSize">) {
  const { t } = useTranslation("sessions");
  const errorText = useErrorText();
  const {
    field: { onChange, ...field },
    fieldState: { error }
  } = useController({ control, name });
  const fault =
    error?.message === "place_beyond_field"
      ? errorText(error.message)
      : t("field.countRange", { most: name === "entries" ? LIMITS.entries : LIMITS.players });
  return (
    <TextField
      {...field}
      label={label}
      inputMode="numeric"
      selectTextOnFocus
      onChangeText={onChange}
      error={error && fault}
    />
  );
}
