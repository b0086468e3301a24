import { useTranslation } from "react-i18next";

import { CallFailure } from "@/components/coach/CallFailure";
import { EngineNote } from "@/components/coach/EngineNote";
import { ReadingPanels } from "@/components/coach/ReadingPanels";
import { FormTextField } from "@/components/forms/FormTextField";
import { Button, ListRow, Panel } from "@/components/kit";
import { SaveProblemSheet } from "@/components/records";
import { useDrillStarter } from "@/hooks/coach/useDrillStarter";
import { useScenarioRequest } from "@/hooks/coach/useScenarioRequest";
import { Screen } from "@/layout";

const EXAMPLES = ["steal", "defend"] as const;

interface ScenarioRequestViewProps {
  onBack: () => void;
  onDrill: (scenarioIds: string[]) => void;
}

export function ScenarioRequestView({ onBack, onDrill }: ScenarioRequestViewProps) {
  const { t } = useTranslation("coach");
  const { control, isBlank, setText, read, isReading, error, reading } = useScenarioRequest();
  const starter = useDrillStarter(onDrill);
  const valid = reading?.faults.length === 0 ? reading.scenario : null;

  return (
    <Screen
      title={t("scenario.title")}
      onBack={onBack}
      footer={
        valid ? (
          <Button
            label={t("scenario.start")}
            busy={starter.isSaving}
            onPress={() => void starter.start([valid])}
          />
        ) : (
          <Button label={t("scenario.read")} busy={isReading} onPress={read} />
        )
      }
    >
      <FormTextField
        control={control}
        name="text"
        label={t("scenario.label")}
        hint={t("scenario.hint")}
        multiline
        autoCorrect={false}
      />
      {error && <CallFailure error={error} isRetrying={isReading} onRetry={read} />}
      {reading ? (
        <ReadingPanels {...reading} />
      ) : (
        isBlank && (
          <Panel title={t("scenario.examples")}>
            {EXAMPLES.map((example) => {
              const text = t(`scenario.example.${example}`);
              return (
                <ListRow
                  key={example}
                  icon="plus"
                  title={text}
                  trailing={null}
                  onPress={() => setText(text)}
                />
              );
            })}
          </Panel>
        )
      )}
      <EngineNote />
      <SaveProblemSheet stalled={starter.stalled} />
    </Screen>
  );
}
