import { MAX_SEATS, MIN_SEATS, positionsFor } from "@trainer/engine/betting";
import { villainPositions } from "@trainer/engine/scenarios";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Choices, FieldFrame, Row } from "@/components/kit";
import type { ScenarioFormProps } from "@/hooks/study/useScenarioBuilder";
import { useScenarioWords } from "@/hooks/study/useScenarioWords";
import { useSpotChoices } from "@/hooks/study/useSpotChoices";
import { usePokerWords } from "@/i18n";

import { ScenarioAmount, ScenarioSelect } from "./FormFields";

const TABLE_SIZES = Array.from({ length: MAX_SEATS - MIN_SEATS + 1 }, (_, index) => MAX_SEATS - index);

export function TableFields({ control, values, errorAt }: ScenarioFormProps) {
  const { t } = useTranslation("study");
  const poker = usePokerWords();
  const words = useScenarioWords();
  const choices = useSpotChoices();
  const equalStacks = useController({ control, name: "hasEqualStacks" }).field;
  const { tableMax, heroPosition, hasEqualStacks } = values;

  return (
    <>
      <Row gap="md" align="flex-start" wrap>
        <ScenarioSelect
          control={control}
          name="tableMax"
          label={t("builder.tableSize")}
          options={TABLE_SIZES.map((value) => ({ value, label: words.seats(value) }))}
          error={errorAt("tableMax")}
        />
        <ScenarioSelect
          control={control}
          name="heroPosition"
          label={t("builder.position")}
          options={choices.positions(positionsFor(tableMax))}
          error={errorAt("heroPosition")}
        />
        <ScenarioAmount
          control={control}
          name="heroStackBb"
          label={t("builder.stack")}
          error={errorAt(`stack.${heroPosition}`)}
        />
        <ScenarioSelect
          control={control}
          name="stage"
          label={t("builder.stage")}
          options={choices.stages}
          error={errorAt("stage")}
        />
      </Row>
      <FieldFrame
        label={t("builder.stacks.title")}
        hint={hasEqualStacks ? undefined : t("builder.stacks.hint")}
      >
        <Choices
          label={t("builder.stacks.title")}
          options={[
            { value: true, label: t("builder.stacks.equal") },
            { value: false, label: t("builder.stacks.each") }
          ]}
          value={hasEqualStacks}
          onChange={equalStacks.onChange}
        />
      </FieldFrame>
      {!hasEqualStacks && (
        <Row gap="md" align="flex-start" wrap>
          {villainPositions(values).map((position) => (
            <ScenarioAmount
              key={position}
              control={control}
              name={`stacksBb.${position}`}
              label={t("builder.stacks.of", { position: poker.position(position) })}
              error={errorAt(`stack.${position}`)}
            />
          ))}
        </Row>
      )}
    </>
  );
}
