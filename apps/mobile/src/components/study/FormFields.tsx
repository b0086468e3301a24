import type { ComponentProps } from "react";
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type PathValue
} from "react-hook-form";

import { AmountField, type AmountInputProps } from "@/components/amounts/AmountField";
import { HalfWidth, SelectField } from "@/components/kit";
import type { ScenarioForm } from "@/utilities/study/scenarioForm";

interface Bound<Name> {
  control: Control<ScenarioForm>;
  name: Name;
}
type SelectProps<Value> = Omit<ComponentProps<typeof SelectField<Value>>, "value" | "onChange">;

export function ScenarioSelect<Name extends FieldPath<ScenarioForm>>({
  control,
  name,
  ...rest
}: Bound<Name> & SelectProps<PathValue<ScenarioForm, Name>>) {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <HalfWidth>
      <SelectField {...rest} value={value} onChange={onChange} />
    </HalfWidth>
  );
}

export function ScenarioAmount({
  control,
  name,
  ...rest
}: Bound<FieldPathByValue<ScenarioForm, number | null>> & AmountInputProps) {
  const { field } = useController({ control, name });
  return (
    <HalfWidth>
      <AmountField {...rest} {...field} kind="bb" />
    </HalfWidth>
  );
}
