import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField } from "@/components/forms/FormTextField";
import { Button, SelectField } from "@/components/kit";
import { useRecords } from "@/hooks/records/useRecords";
import type { ScenarioFormProps } from "@/hooks/study/useScenarioBuilder";

export function ReferenceFields({
  control,
  values,
  errorAt,
  onOpenRanges
}: ScenarioFormProps & { onOpenRanges: () => void }) {
  const { t } = useTranslation("study");
  const ranges = useRecords("range").records.map(({ id, name }) => ({ value: id, label: name }));
  const { onChange } = useController({ control, name: "rangeId" }).field;

  return (
    <>
      <FormTextField
        control={control}
        name="hand"
        label={t("builder.hand")}
        hint={t("builder.handHint")}
        error={errorAt("hand")}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <SelectField
        label={t("builder.range")}
        options={[{ value: null, label: t("builder.noRange") }, ...ranges]}
        value={values.rangeId}
        onChange={onChange}
      />
      <Button kind="quiet" icon="grid" label={t("builder.editRanges")} onPress={onOpenRanges} />
    </>
  );
}
