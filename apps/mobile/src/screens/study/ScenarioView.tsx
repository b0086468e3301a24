import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Chip, Notice, Row, Sheet } from "@/components/kit";
import { LockedControl } from "@/components/plans";
import { RecordsPending, SaveProblemSheet } from "@/components/records";
import { ActionLineFields } from "@/components/study/ActionLineFields";
import { ReferenceFields } from "@/components/study/ReferenceFields";
import { SavedScenariosSheet } from "@/components/study/SavedScenariosSheet";
import { ScenarioFaultList } from "@/components/study/ScenarioFaultList";
import { TableFields } from "@/components/study/TableFields";
import { useScenarioBuilder } from "@/hooks/study/useScenarioBuilder";
import { useScenarioStart, type ScenarioStart } from "@/hooks/study/useScenarioStart";
import { useErrorText } from "@/i18n";
import { Screen } from "@/layout";

interface Exits {
  onBack: () => void;
  onStart: (scenarioId: string) => void;
  onOpenRanges: () => void;
}

export function ScenarioView(exits: Exits) {
  const { t } = useTranslation("study");
  const start = useScenarioStart();
  if (start.status === "ready") return <OpenBuilder start={start} {...exits} />;
  return (
    <Screen title={t("builder.title")} onBack={exits.onBack}>
      <RecordsPending status={start.status} retry={start.retry} />
    </Screen>
  );
}

function OpenBuilder({ start, onBack, onStart, onOpenRanges }: Exits & { start: ScenarioStart }) {
  const { t } = useTranslation("study");
  const errorText = useErrorText();
  const { form, hasPassed, ...builder } = useScenarioBuilder(start.form, start.keepForm);
  const [sheet, setSheet] = useState<"faults" | "saved" | null>(null);
  const closeSheet = () => setSheet(null);

  const footer = (
    <LockedControl feature="scenarios" label={t("builder.start")}>
      {hasPassed && <Notice kind="success" message={t("builder.valid")} />}
      <Row align="stretch">
        <Button
          fill
          kind={hasPassed ? "secondary" : "primary"}
          label={t("builder.validate")}
          onPress={() => setSheet(builder.validate() ? null : "faults")}
        />
        <Button
          fill
          kind={hasPassed ? "primary" : "secondary"}
          label={t("builder.start")}
          disabled={!hasPassed}
          busy={builder.isSaving}
          onPress={() => void builder.save().then((id) => id && onStart(id))}
        />
      </Row>
    </LockedControl>
  );

  return (
    <Screen title={t("builder.title")} onBack={onBack} footer={footer}>
      <Row gap="xs" align="stretch" wrap>
        <Chip label={t("builder.random")} style={GROW} onPress={builder.randomize} />
        <Chip label={t("saved.title")} style={GROW} onPress={() => setSheet("saved")} />
      </Row>
      {start.draftFailed && <Notice kind="error" message={errorText("storage_failed")} />}
      <TableFields {...form} />
      <ActionLineFields {...form} />
      <ReferenceFields {...form} onOpenRanges={onOpenRanges} />
      <Sheet visible={sheet === "faults"} title={t("builder.invalid")} onClose={closeSheet}>
        <ScenarioFaultList faults={builder.faults} />
      </Sheet>
      {sheet === "saved" && (
        <SavedScenariosSheet
          onOpen={(scenario) => {
            builder.open(scenario);
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
      <SaveProblemSheet stalled={builder.stalled} />
    </Screen>
  );
}

const GROW = { flexGrow: 1 };
