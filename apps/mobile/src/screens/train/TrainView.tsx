import { LATE_STARTS, PRESETS, type LateStart, type RunState } from "@trainer/engine/tournament";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText, Button, Choices, FieldFrame, OptionCard, Row, Spinner } from "@/components/kit";
import { LockedControl } from "@/components/plans";
import { useAccount } from "@/hooks/account/useAccount";
import type { RunStarter } from "@/hooks/table/useRunStarter";
import { usePokerWords } from "@/i18n";
import { Screen } from "@/layout";

import { ContinueCard } from "./ContinueCard";
import { DailyCounter } from "./DailyCounter";
import { PresetCard } from "./PresetCard";
import { StartSheets } from "./StartSheets";

interface TrainViewProps {
  latestRun: RunState | undefined;
  starter: RunStarter;
  onOpen: (place: "/table" | "/run-summary" | "/scenario" | "/drill") => void;
}

export function TrainView({ latestRun, starter, onOpen }: TrainViewProps) {
  const { t } = useTranslation(["train", "common"]);
  const words = usePokerWords();
  const [from, setFrom] = useState<LateStart | null>(null);
  const starts = [
    { value: null, label: t("start.first") },
    ...LATE_STARTS.map((stage) => ({ value: stage, label: words.stage(stage) }))
  ];
  // A preset starts at a tap, so the choice comes before it. Locked, it stays out of the way.
  const mayChooseStart = useAccount().allows("laterStageStart");
  const startChoice = (
    <LockedControl feature="laterStageStart" label={t("start.locked")}>
      <FieldFrame label={t("start.label")}>
        <Choices label={t("start.label")} options={starts} value={from} onChange={setFrom} />
      </FieldFrame>
    </LockedControl>
  );

  return (
    <Screen inTabs title={t("common:tabs.train")}>
      <DailyCounter />
      {latestRun?.state === "Active" && <ContinueCard run={latestRun} onContinue={() => onOpen("/table")} />}
      <AppText variant="heading" role="heading">
        {t("newRun")}
      </AppText>
      {mayChooseStart && startChoice}
      {starter.obstacle === "simulating" ? (
        <Spinner message={t("start.playing")} />
      ) : (
        <Row wrap align="stretch">
          {PRESETS.map((preset) => (
            <PresetCard
              key={preset.id}
              preset={preset}
              onPress={() => starter.start({ presetId: preset.id, from })}
            />
          ))}
        </Row>
      )}
      {!mayChooseStart && startChoice}
      <Row wrap align="stretch">
        <Button
          style={GROW}
          kind="secondary"
          icon="grid"
          label={t("scenario")}
          onPress={() => onOpen("/scenario")}
        />
        <Button
          style={GROW}
          kind="secondary"
          icon="target"
          label={t("drill")}
          onPress={() => onOpen("/drill")}
        />
      </Row>
      {latestRun?.finish && (
        <OptionCard icon="trophy" title={t("lastRun")} onPress={() => onOpen("/run-summary")} />
      )}
      <StartSheets starter={starter} />
    </Screen>
  );
}

const GROW = { flexGrow: 1 };
