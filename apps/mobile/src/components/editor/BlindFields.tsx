import { ANTE_TYPES } from "@trainer/engine/betting";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Choices, FieldFrame, Row } from "@/components/kit";
import type { DraftState } from "@/hooks/editor/useEditorDraft";
import { useHandAmounts } from "@/hooks/editor/useHandWords";
import { allowsStraddle, halfBlind } from "@/utilities/editor/tableOfFields";

import { FormAmountField } from "./FormAmountField";

export function BlindFields({ state: { draft, control } }: { state: DraftState }) {
  const { t } = useTranslation("editor");
  const { fields } = draft;
  const { unit, bareAmount } = useHandAmounts(fields);
  const bigBlind = fields.bigBlind || undefined;
  const shared = { control, unit };

  return (
    <>
      <Row gap="md" align="flex-start">
        <FormAmountField
          {...shared}
          name="smallBlind"
          label={t("game.smallBlind")}
          placeholder={bigBlind === undefined ? undefined : bareAmount(halfBlind(bigBlind))}
          hint={t("game.smallBlindHint")}
        />
        <FormAmountField {...shared} name="bigBlind" label={t("game.bigBlind")} />
      </Row>
      <FieldFrame label={t("game.anteType")}>
        <Controller
          control={control}
          name="anteType"
          render={({ field: { value, onChange } }) => (
            <Choices
              label={t("game.anteType")}
              options={ANTE_TYPES.map((type) => ({ value: type, label: t(`anteType.${type}`) }))}
              value={value}
              onChange={onChange}
            />
          )}
        />
      </FieldFrame>
      <Row gap="md" align="flex-start">
        {fields.anteType !== "none" && (
          <FormAmountField
            {...shared}
            name="ante"
            label={t("game.ante")}
            bigBlind={bigBlind}
            {...(fields.anteType === "bigBlind" && {
              placeholder: bigBlind === undefined ? undefined : bareAmount(bigBlind),
              hint: t("game.anteHint")
            })}
          />
        )}
        {allowsStraddle(fields) && (
          <FormAmountField
            {...shared}
            name="straddle"
            label={t("game.straddle")}
            bigBlind={bigBlind}
            hint={t("game.straddleHint")}
          />
        )}
      </Row>
    </>
  );
}
