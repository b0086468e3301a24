import { Chip, FieldFrame, Row, type Choice } from "@/components/kit";

interface FilterChipsProps<Value> {
  label: string;
  hint?: string;
  options: readonly Choice<Value>[];
  values: Value[];
  onChange: (values: Value[]) => void;
}

export function FilterChips<Value>({ label, hint, options, values, onChange }: FilterChipsProps<Value>) {
  const toggle = (value: Value) =>
    onChange(values.includes(value) ? values.filter((other) => other !== value) : [...values, value]);
  return (
    <FieldFrame label={label} hint={hint}>
      <Row role="group" aria-label={label} gap="xs" wrap>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            selected={values.includes(option.value)}
            onPress={() => toggle(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
