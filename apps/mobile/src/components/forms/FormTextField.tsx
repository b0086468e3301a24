import { fieldCodeOf } from "@trainer/shared/schemas";
import { type Control, type FieldPathByValue, type FieldValues, useController } from "react-hook-form";

import { TextField, type TextFieldProps } from "@/components/kit";
import { useErrorText } from "@/i18n";

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A text field of a form whose schema names its faults by field code. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FormTextFieldProps<Values, Output>) {
  const errorText = useErrorText();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error }
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && errorText(fieldCodeOf(error.message))}
      {...rest}
    />
  );
}
