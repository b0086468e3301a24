import { Chip } from "./Chip";
import { Row } from "./Flex";

export interface Choice<Value> {
  value: Value;
  label: string;
  fontFamily?: string;
}

export interface ChoicesProps<Value> {
  /** Spoken as the group's name. Wrap it in a FieldFrame to show one. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A few short choices side by side, wrapping when the words need the room. */
export function Choices<Value>({ label, options, value, onChange }: ChoicesProps<Value>) {
  return (
    <Row role="radiogroup" aria-label={label} gap="xs" align="stretch" wrap>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          fontFamily={option.fontFamily}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={{ flexGrow: 1 }}
        />
      ))}
    </Row>
  );
}
