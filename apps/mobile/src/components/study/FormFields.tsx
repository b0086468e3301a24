import type { ComponentProps } from "react";
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type PathValue
} from "react-hook-form";

import { AmountField, type AmountInputProps } from "@/components/amounts/AmountField";
import { Column, SelectField } from "@/components/kit";
import type { ScenarioForm } from "@/utilities/study/scenarioForm";

interface Bound<Name> {
  control: Control<ScenarioForm>;
  name: Name;
}
type SelectProps<Value> = Omit<ComponentProps<typeof SelectField<Value>>, "value" | "onChange">;

/** Two of these fields share a wrapping row, and one alone takes all of it. */
const HALF = { flexBasis: "40%", flexGrow: 1 } as const;

export function ScenarioSelect<Name extends FieldPath<ScenarioForm>>({
  control,
  name,
  ...rest
}: Bound<Name> & SelectProps<PathValue<ScenarioForm, Name>>) {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <Column style={HALF}>
      <SelectField {...rest} value={value} onChange={onChange} />
    </Column>
  );
}

export function ScenarioAmount({
  control,
  name,
  ...rest
}: Bound<FieldPathByValue<ScenarioForm, number | null>> & AmountInputProps) {
  const { field } = useController({ control, name });
  return (
    <Column style={HALF}>
      <AmountField {...rest} {...field} kind="bb" />
    </Column>
  );
}
