import { POSITIONS } from "@trainer/engine/betting";
import { LIMITS } from "@trainer/shared/schemas";
import { useTranslation } from "react-i18next";

import { Button, SelectField, Sheet, TextField } from "@/components/kit";
import { useSpotChoices } from "@/hooks/study/useSpotChoices";
import type { RangeForm } from "@/utilities/ranges/rangeForm";

interface RangeDetailsSheetProps {
  range: RangeForm;
  onChange: (fields: Partial<RangeForm>) => void;
  onClose: () => void;
}

export function RangeDetailsSheet({ range, onChange, onClose }: RangeDetailsSheetProps) {
  const { t } = useTranslation(["ranges", "common"]);
  const choices = useSpotChoices();
  return (
    <Sheet
      visible
      title={t("details.title")}
      onClose={onClose}
      footer={<Button label={t("common:done")} onPress={onClose} />}
    >
      <SelectField
        label={t("details.position")}
        options={choices.positions(POSITIONS)}
        value={range.position}
        onChange={(position) => onChange({ position })}
      />
      <SelectField
        label={t("details.stage")}
        options={choices.stages}
        value={range.stage}
        onChange={(stage) => onChange({ stage })}
      />
      <TextField
        label={t("details.name")}
        hint={t("details.nameHint")}
        autoComplete="off"
        maxLength={LIMITS.nameLength}
        value={range.name}
        onChangeText={(name) => onChange({ name })}
      />
    </Sheet>
  );
}
