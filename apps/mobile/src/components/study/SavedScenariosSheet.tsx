import type { RecordOf } from "@trainer/shared/schemas";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  AppText,
  Button,
  ConfirmSheet,
  IconButton,
  Row,
  Sheet,
  Tappable,
  useSurfaces
} from "@/components/kit";
import { SaveProblemSheet } from "@/components/records";
import { useRecordSaver } from "@/hooks/records/useRecordSaver";
import { useRecords } from "@/hooks/records/useRecords";
import { useScenarioWords } from "@/hooks/study/useScenarioWords";

import { ScenarioSummary } from "./ScenarioSummary";

const PAGE = 10;

interface SavedScenariosSheetProps {
  onOpen: (scenario: RecordOf<"scenario">) => void;
  onClose: () => void;
}

export function SavedScenariosSheet({ onOpen, onClose }: SavedScenariosSheetProps) {
  const { t } = useTranslation(["study", "common"]);
  const words = useScenarioWords();
  const surfaces = useSurfaces();
  const { records } = useRecords("scenario");
  const saver = useRecordSaver("scenario");
  const [shown, setShown] = useState(PAGE);
  const [removing, setRemoving] = useState<RecordOf<"scenario"> | null>(null);

  return (
    <Sheet visible title={t("saved.title")} onClose={onClose}>
      {records.length === 0 && <AppText tone="muted">{t("saved.empty")}</AppText>}
      {records.slice(0, shown).map((scenario) => (
        <Row key={scenario.id} gap="xs">
          <Tappable style={[surfaces.panel, { flex: 1 }]} onPress={() => onOpen(scenario)}>
            <ScenarioSummary scenario={scenario} />
          </Tappable>
          <IconButton
            icon="trash"
            tone="muted"
            label={t("saved.delete", { name: words.hero(scenario) })}
            onPress={() => setRemoving(scenario)}
          />
        </Row>
      ))}
      {shown < records.length && (
        <Button kind="secondary" label={t("saved.more")} onPress={() => setShown(shown + PAGE)} />
      )}
      {removing && (
        <ConfirmSheet
          visible
          destructive
          title={t("saved.removalTitle")}
          message={t("saved.removalMessage")}
          confirmLabel={t("common:delete")}
          onConfirm={() => {
            setRemoving(null);
            void saver.remove(removing.id);
          }}
          onClose={() => setRemoving(null)}
        >
          <ScenarioSummary scenario={removing} />
        </ConfirmSheet>
      )}
      <SaveProblemSheet stalled={saver.stalled} />
    </Sheet>
  );
}
