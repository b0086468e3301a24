import { HANDS_PER_ANALYSIS } from "@trainer/shared/schemas";
import { useTranslation } from "react-i18next";

import { HandBrowser } from "@/components/hands/HandBrowser";
import { Button, EmptyState } from "@/components/kit";
import { RecordsPending } from "@/components/records";
import { useHandPicker } from "@/hooks/coach/useHandPicker";
import { Screen } from "@/layout";

interface HandPickerViewProps {
  onBack: () => void;
  onRecord: () => void;
  onAsk: (handIds: string[]) => void;
}

export function HandPickerView({ onBack, onRecord, onAsk }: HandPickerViewProps) {
  const { t } = useTranslation(["coach", "hands"]);
  const { list, picked, isFull, toggle } = useHandPicker();

  if (list.status !== "ready" || list.records.length === 0) {
    return (
      <Screen title={t("picker.title")} onBack={onBack}>
        {list.status === "ready" ? (
          <EmptyState icon="hands" title={t("hands:empty.title")} hint={t("hands:empty.hint")}>
            <Button label={t("hands:add")} onPress={onRecord} />
          </EmptyState>
        ) : (
          <RecordsPending status={list.status} retry={list.retry} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      fixed
      title={t("picker.title")}
      subtitle={t("picker.chosen", { chosen: picked.length, most: HANDS_PER_ANALYSIS })}
      onBack={onBack}
      footer={<Button label={t("picker.ask")} disabled={picked.length === 0} onPress={() => onAsk(picked)} />}
    >
      <HandBrowser list={list} choice={{ picked, isFull }} onPress={toggle} />
    </Screen>
  );
}
