import { STAGES } from "@trainer/engine/betting";
import { LIMITS } from "@trainer/shared/schemas";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AppText, HalfWidth, OptionCard, Panel, Row, SelectField, TextField } from "@/components/kit";
import type { DraftState } from "@/hooks/editor/useEditorDraft";
import { useFieldFaultText } from "@/hooks/editor/useFaultText";
import { useFormat, useLanguage, usePokerWords } from "@/i18n";
import { readPayouts } from "@/utilities/editor/payoutLines";
import { hasTournamentFields } from "@/utilities/editor/tournamentOfFields";

import { FormAmountField } from "./FormAmountField";

function PayoutsField({ control }: Pick<DraftState, "control">) {
  const { t } = useTranslation("editor");
  const format = useFormat();
  const { field, fieldState } = useController({ control, name: "payouts" });
  const { onChange, ...input } = field;
  const reading = readPayouts(field.value, useLanguage().locale);
  const echo =
    reading.ok && reading.payouts.length > 0
      ? t("tournament.paid", { count: reading.payouts.length, first: format.number(reading.payouts[0]) })
      : t("tournament.payoutsHint");
  const refusal = reading.ok
    ? undefined
    : t(`payoutFault.${reading.code}`, { ...LIMITS, line: reading.line });
  return (
    <TextField
      {...input}
      multiline
      autoCorrect={false}
      label={t("tournament.payouts")}
      onChangeText={onChange}
      hint={refusal ?? echo}
      error={fieldState.error && refusal}
    />
  );
}

export function TournamentFields({ state: { draft, control } }: { state: DraftState }) {
  const { t } = useTranslation("editor");
  const words = usePokerWords();
  const faultText = useFieldFaultText();
  const [isOpen, setIsOpen] = useState(hasTournamentFields(draft.fields));
  const stage = useController({ control, name: "stage" }).field;
  const { field, fieldState } = useController({ control, name: "playersLeft" });
  const { onChange, ...playersLeft } = field;

  if (!isOpen)
    return (
      <OptionCard
        icon="trophy"
        title={t("tournament.title")}
        detail={t("tournament.hint")}
        onPress={() => setIsOpen(true)}
      />
    );
  const stages = STAGES.map((value) => ({ value, label: words.stage(value) }));
  return (
    <Panel title={t("tournament.title")}>
      <AppText variant="small" tone="muted">
        {t("tournament.forMeter")}
      </AppText>
      <SelectField
        label={t("tournament.stage")}
        options={[{ value: null, label: t("unknown") }, ...stages]}
        value={stage.value}
        onChange={stage.onChange}
      />
      <Row gap="md" align="flex-start">
        <HalfWidth>
          <TextField
            {...playersLeft}
            label={t("tournament.playersLeft")}
            inputMode="numeric"
            selectTextOnFocus
            onChangeText={onChange}
            error={faultText(fieldState.error)}
          />
        </HalfWidth>
        <FormAmountField
          control={control}
          name="averageStack"
          unit={{ kind: "chips" }}
          label={t("tournament.averageStack")}
          bigBlind={draft.fields.bigBlind || undefined}
        />
      </Row>
      <PayoutsField control={control} />
    </Panel>
  );
}
