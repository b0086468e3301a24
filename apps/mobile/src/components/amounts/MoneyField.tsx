import { moneyOfMinorUnits } from "@trainer/shared/rules";

import { AmountField, type AmountInputProps } from "./AmountField";

interface MoneyFieldProps extends AmountInputProps {
  currency: string;
  /** A record's two-decimal string: "" while the field is empty, and "NaN" while it cannot be read. */
  value: string;
  onChange: (value: string) => void;
}

export function MoneyField({ value, onChange, ...field }: MoneyFieldProps) {
  return (
    <AmountField
      {...field}
      kind="cents"
      value={value === "" ? null : Math.round(Number(value) * 100)}
      onChange={(cents) => onChange(cents === null ? "" : moneyOfMinorUnits(cents))}
    />
  );
}
