import { positionsFor } from "@trainer/engine/betting";
import { LINE_ACTIONS } from "@trainer/engine/scenarios";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AppText, Button, Column, IconButton, Panel, Row } from "@/components/kit";
import type { ScenarioFormProps } from "@/hooks/study/useScenarioBuilder";
import { useSpotChoices } from "@/hooks/study/useSpotChoices";
import { usePokerWords } from "@/i18n";
import { usePalette } from "@/theme";
import { nextLineAction, takesSize } from "@/utilities/study/scenarioForm";

import { ScenarioAmount, ScenarioSelect } from "./FormFields";

export function ActionLineFields({ control, values, errorAt }: ScenarioFormProps) {
  const { t } = useTranslation("study");
  const poker = usePokerWords();
  const palette = usePalette();
  const seats = useSpotChoices().positions(positionsFor(values.tableMax));
  const types = LINE_ACTIONS.map((value) => ({ value, label: poker.actionLabel(value) }));
  const { fields, append, remove } = useFieldArray({ control, name: "actionLine" });

  return (
    <Panel title={t("builder.line.title")}>
      <AppText variant="small" tone="muted">
        {t("builder.line.hint")}
      </AppText>
      {fields.map((field, index) => {
        const action = values.actionLine[index] ?? field;
        const error = errorAt(`line.${action.position}`);
        return (
          <Column key={field.id} gap="xs" style={{ borderTopWidth: 1, borderColor: palette.border }}>
            <Row justify="space-between">
              <AppText bold>{poker.position(action.position)}</AppText>
              <IconButton
                icon="trash"
                tone="muted"
                label={t("builder.line.remove", { position: poker.position(action.position) })}
                onPress={() => remove(index)}
              />
            </Row>
            <Row align="flex-start" wrap>
              <ScenarioSelect
                control={control}
                name={`actionLine.${index}.position`}
                label={t("builder.line.player")}
                options={seats}
              />
              <ScenarioSelect
                control={control}
                name={`actionLine.${index}.type`}
                label={t("builder.line.action")}
                options={types}
              />
              {takesSize(action) && (
                <ScenarioAmount
                  control={control}
                  name={`actionLine.${index}.sizeBb`}
                  label={t("builder.line.size")}
                  hint={t("builder.line.sizeHint")}
                />
              )}
            </Row>
            {error && (
              <AppText variant="small" tone="danger" role="alert">
                {error}
              </AppText>
            )}
          </Column>
        );
      })}
      {fields.length < values.tableMax - 1 && (
        <Button
          kind="secondary"
          icon="plus"
          label={t("builder.line.add")}
          onPress={() => append(nextLineAction(values), { shouldFocus: false })}
        />
      )}
    </Panel>
  );
}
