import { SESSION_TYPES } from "@trainer/shared/schemas";
import { Children, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CurrencyField } from "@/components/amounts/CurrencyField";
import { FormTextField } from "@/components/forms/FormTextField";
import { Choices, Column, DateField, Row } from "@/components/kit";
import type { SessionControl } from "@/hooks/sessions/useSessionEditor";

import { SessionCountField, SessionMoneyField } from "./SessionNumberFields";

function SideBySide({ children }: { children: ReactNode }) {
  return (
    <Row gap="md" align="flex-start">
      {Children.map(children, (field) => (
        <Column fill>{field}</Column>
      ))}
    </Row>
  );
}

export function SessionFields({ control }: { control: SessionControl }) {
  const { t } = useTranslation("sessions");
  const type = useController({ control, name: "type" }).field;
  const date = useController({ control, name: "date" }).field;
  const currency = useController({ control, name: "currency" }).field;
  const isCash = type.value === "Cash";
  const types = SESSION_TYPES.map((value) => ({ value, label: t(`type.${value}`) }));

  return (
    <>
      <Choices label={t("field.type")} options={types} value={type.value} onChange={type.onChange} />
      <FormTextField control={control} name="name" label={t("field.name")} autoComplete="off" />
      <SideBySide>
        <DateField label={t("field.date")} value={date.value} onChange={date.onChange} />
        <CurrencyField label={t("field.currency")} value={currency.value} onChange={currency.onChange} />
      </SideBySide>
      <SideBySide>
        <SessionMoneyField control={control} name="buyIn" label={t("field.buyIn")} />
        <SessionCountField
          control={control}
          name="entries"
          label={isCash ? t("field.buyIns") : t("field.entries")}
        />
      </SideBySide>
      <SessionMoneyField
        control={control}
        name="payout"
        label={isCash ? t("field.cashOut") : t("field.payout")}
      />
      {!isCash && (
        <SideBySide>
          <SessionCountField control={control} name="finishPlace" label={t("field.finishPlace")} />
          <SessionCountField control={control} name="fieldSize" label={t("field.fieldSize")} />
        </SideBySide>
      )}
      <FormTextField control={control} name="notes" label={t("field.notes")} multiline />
    </>
  );
}
