import type { ComponentProps } from "react";
import { useController, type FieldPathByValue } from "react-hook-form";

import { AmountField, type AmountUnit } from "@/components/amounts/AmountField";
import { HalfWidth } from "@/components/kit";
import { useFieldFaultText } from "@/hooks/editor/useFaultText";
import type { FieldsControl } from "@/hooks/editor/useFieldsForm";
import type { HandFields } from "@/utilities/editor/handDraft";

interface FormAmountFieldProps extends Pick<
  ComponentProps<typeof AmountField>,
  "label" | "hint" | "placeholder" | "bigBlind"
> {
  control: FieldsControl;
  name: FieldPathByValue<HandFields, number | null>;
  unit: AmountUnit;
}

export function FormAmountField({ control, name, unit, ...rest }: FormAmountFieldProps) {
  const faultText = useFieldFaultText();
  const { field, fieldState } = useController({ control, name });
  return (
    <HalfWidth>
      <AmountField {...field} {...unit} {...rest} error={faultText(fieldState.error)} />
    </HalfWidth>
  );
}
