import { positionsFor } from "@trainer/engine/betting";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormAmountField } from "@/components/editor/FormAmountField";
import { AppText, Button, Choices, Row, SelectField } from "@/components/kit";
import { useHandAmounts } from "@/hooks/editor/useHandWords";
import { useUsualStackUnit } from "@/hooks/editor/useUsualStackUnit";
import { useRecords } from "@/hooks/records/useRecords";
import { usePokerWords } from "@/i18n";
import { withStackUnit } from "@/utilities/editor/amountUnits";
import { isDealtByApp, type HandFields } from "@/utilities/editor/handDraft";
import { withStacksLeftBy } from "@/utilities/editor/lastStacks";
import { lastRecordedHand } from "@/utilities/editor/openDraft";
import { heroSeatOf } from "@/utilities/editor/tableOfFields";

import { StepFrame, type StepProps } from "./StepFrame";

export function StacksStep(props: StepProps) {
  const { t } = useTranslation("editor");
  const words = usePokerWords();
  const { draft, control, rewrite, stored } = props.editor;
  const { fields } = draft;
  const { unit } = useHandAmounts(fields);
  const usualUnit = useUsualStackUnit();
  const hands = useRecords("hand").latest;
  const withLastStacks = stored ? null : withStacksLeftBy(fields, lastRecordedHand(hands));
  const setFields = (edited: HandFields) => rewrite({ ...draft, fields: edited });
  const positions = positionsFor(fields.seatCount);
  const stack = {
    control,
    placeholder: t("unknown"),
    ...(fields.stackUnit === "bb"
      ? { unit: { kind: "bb" } as const }
      : { unit, bigBlind: fields.bigBlind ?? undefined })
  };

  return (
    <StepFrame {...props}>
      <AppText variant="small" tone="muted">
        {t("stacks.hint")}
      </AppText>
      <Choices<HandFields["stackUnit"]>
        label={t("stacks.unit")}
        options={[
          { value: "chips", label: unit.kind === "cents" ? unit.currency : t("stacks.chips") },
          { value: "bb", label: t("stacks.bigBlinds") }
        ]}
        value={fields.stackUnit}
        onChange={(stackUnit) => {
          setFields(withStackUnit(fields, stackUnit));
          void usualUnit.set(stackUnit);
        }}
      />
      {withLastStacks && (
        <Button
          kind="secondary"
          icon="sync"
          label={t("stacks.useLast")}
          onPress={() => setFields(withLastStacks)}
        />
      )}
      <Row>
        <FormAmountField {...stack} name="heroStack" label={t("stacks.yours")} />
      </Row>
      <Row gap="md" align="flex-start" wrap>
        {positions
          .filter((position) => position !== fields.heroPosition)
          .map((position) => (
            <FormAmountField
              key={position}
              {...stack}
              name={`stacks.${position}`}
              label={words.position(position)}
            />
          ))}
      </Row>
      {!isDealtByApp(fields.source) && (
        <Controller
          control={control}
          name="heroSeat"
          render={({ field: { onChange } }) => (
            <SelectField
              label={t("stacks.seat")}
              options={positions.map((_, seat) => ({
                value: seat,
                label: t("stacks.seatNumber", { number: seat + 1 })
              }))}
              value={heroSeatOf(fields)}
              onChange={onChange}
            />
          )}
        />
      )}
    </StepFrame>
  );
}
