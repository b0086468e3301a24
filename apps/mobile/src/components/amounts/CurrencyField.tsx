import { SelectField } from "@/components/kit";
import { CURRENCIES } from "@/utilities/currencies";

interface CurrencyFieldProps {
  label: string;
  value: string;
  onChange: (currency: string) => void;
}

export function CurrencyField({ label, value, onChange }: CurrencyFieldProps) {
  const options = [...new Set([...CURRENCIES, value])].map((code) => ({ value: code, label: code }));
  return <SelectField label={label} options={options} value={value} onChange={onChange} />;
}
