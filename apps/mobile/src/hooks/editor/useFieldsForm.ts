import { toNestErrors } from "@hookform/resolvers";
import { useEffect } from "react";
import { useForm, useWatch, type Control, type Resolver } from "react-hook-form";

import { useLanguage } from "@/i18n";
import { fieldFaults } from "@/utilities/editor/fieldFaults";
import { EDITOR_STEPS, type EditorStep, type HandFields } from "@/utilities/editor/handDraft";

export type FieldsControl = Control<HandFields, string>;

/** The form's context is the locale, in which payouts and counts are read. */
const resolver: Resolver<HandFields, string> = (values, locale = "en", options) => {
  const faults = fieldFaults(values, locale).reverse();
  if (faults.length === 0) return { values, errors: {} };
  const errors = Object.fromEntries(faults.map(({ name, code }) => [name, { type: code }]));
  return { values: {}, errors: toNestErrors(errors, options) };
};

interface FieldsForm {
  control: FieldsControl;
  fields: HandFields;
  replaceFields: (fields: HandFields) => void;
  /** Shows the faults of the first step, up to this one, that has any, and names that step. */
  revealFaults: (lastStep: EditorStep) => EditorStep | null;
}

export function useFieldsForm(defaultValues: HandFields): FieldsForm {
  const { locale } = useLanguage();
  const { control, reset, trigger, formState } = useForm({
    defaultValues,
    resolver,
    context: locale,
    mode: "onTouched"
  });
  const fields = useWatch({ control }) as HandFields;

  // One field can mend another, as a larger big blind does the small one, so what is shown is judged again.
  const shown = Object.keys(formState.errors).join();
  useEffect(() => {
    if (shown !== "") void trigger(shown.split(",") as (keyof HandFields)[]);
  }, [fields, shown, trigger]);

  function revealFaults(lastStep: EditorStep): EditorStep | null {
    const faults = fieldFaults(fields, locale);
    const step = faults.at(0)?.step;
    if (!step || EDITOR_STEPS.indexOf(step) > EDITOR_STEPS.indexOf(lastStep)) return null;
    const names = faults.filter((fault) => fault.step === step).map(({ name }) => name);
    void trigger(names, { shouldFocus: true });
    return step;
  }

  return { control, fields, replaceFields: reset, revealFaults };
}
