import { MAX_SEATS, MIN_SEATS } from "@trainer/engine/betting";
import { HAND_SOURCES } from "@trainer/shared/schemas";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CurrencyField } from "@/components/amounts/CurrencyField";
import { Choices, Column, FieldFrame, Notice, Row, SelectField } from "@/components/kit";
import type { DraftState } from "@/hooks/editor/useEditorDraft";
import { withSource } from "@/utilities/editor/amountUnits";
import { isDealtByApp } from "@/utilities/editor/handDraft";

const SEAT_COUNTS = Array.from({ length: MAX_SEATS - MIN_SEATS + 1 }, (_, index) => MAX_SEATS - index);
const RECORDED_SOURCES = HAND_SOURCES.filter((source) => !isDealtByApp(source));

export function GameFields({ state: { draft, control, rewrite } }: { state: DraftState }) {
  const { t } = useTranslation("editor");
  const { source } = draft.fields;
  if (isDealtByApp(source)) return <Notice message={t("game.dealtByApp")} />;

  return (
    <>
      <FieldFrame label={t("game.source")}>
        <Choices
          label={t("game.source")}
          options={RECORDED_SOURCES.map((value) => ({ value, label: t(`source.${value}`) }))}
          value={source}
          onChange={(chosen) => rewrite(withSource(draft, chosen))}
        />
      </FieldFrame>
      <Row gap="md" align="flex-end">
        <Column fill>
          <Controller
            control={control}
            name="seatCount"
            render={({ field: { value, onChange } }) => (
              <SelectField
                label={t("game.seatCount")}
                options={SEAT_COUNTS.map((count) => ({ value: count, label: t("game.players", { count }) }))}
                value={value}
                onChange={onChange}
              />
            )}
          />
        </Column>
        {source === "Cash" && (
          <Column fill>
            <Controller
              control={control}
              name="currency"
              render={({ field: { value, onChange } }) => (
                <CurrencyField label={t("game.currency")} value={value} onChange={onChange} />
              )}
            />
          </Column>
        )}
      </Row>
    </>
  );
}
