import { mistakeCostOf, presetById, summarizeRun, type KeptHand } from "@trainer/engine/tournament";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { VerdictSheet } from "@/components/icm";
import { Button, LineChart, Panel, toneOfResult } from "@/components/kit";
import { SaveProblemSheet } from "@/components/records";
import { useArmed } from "@/hooks/table/useArmed";
import { useHandKeeper } from "@/hooks/table/useHandKeeper";
import { useLateReviews } from "@/hooks/table/useLateReviews";
import type { RunStarter } from "@/hooks/table/useRunStarter";
import { useFormat } from "@/i18n";
import { Screen } from "@/layout";
import type { Sitting } from "@/utilities/table/sitting";

import { StartSheets } from "../train/StartSheets";
import { FinishCard } from "./FinishCard";
import { KeptHandRow } from "./KeptHandRow";
import { LuckAndPlayCard } from "./LuckAndPlayCard";

interface RunSummaryViewProps {
  sitting: Sitting;
  starter: RunStarter;
  onBack: () => void;
}

export function RunSummaryView({ sitting, starter, onBack }: RunSummaryViewProps) {
  const { t } = useTranslation("train");
  const format = useFormat();
  const keeper = useHandKeeper(sitting);
  useLateReviews(sitting.unreviewed[0]);
  const isArmed = useArmed();
  const [judged, setJudged] = useState<KeptHand | null>(null);
  const { presetId, startedFrom } = sitting.run;
  const summary = summarizeRun(sitting.run);
  const { stacks, costliestDecisions, biggestHands } = summary;
  const [first, last, peak] = [stacks[0], stacks[stacks.length - 1], Math.max(...stacks)].map(format.chips);

  const footer = (
    <Button
      label={t("summary.again")}
      disabled={!isArmed}
      busy={starter.obstacle === "simulating"}
      onPress={() => starter.start({ presetId, from: startedFrom })}
    />
  );
  return (
    <Screen
      title={t("summary.title")}
      subtitle={t("preset.name", { seats: presetById(presetId).tableMax })}
      onBack={onBack}
      footer={footer}
    >
      <FinishCard summary={summary} />
      {stacks.length > 1 && (
        <>
          <Panel title={t("summary.stack")}>
            <LineChart
              label={t("summary.stackChart", { first, last, peak })}
              values={stacks}
              formatValue={format.compactChips}
            />
          </Panel>
          <LuckAndPlayCard summary={summary} isPending={sitting.unreviewed.length > 0} />
        </>
      )}
      {costliestDecisions.length > 0 && (
        <Panel title={t("summary.costliest")}>
          {costliestDecisions.map((hand) => (
            <KeptHandRow
              key={hand.handNumber}
              {...{ hand, keeper }}
              figure={t("summary.cost", { cost: format.number(mistakeCostOf(hand), 1) })}
              tone="danger"
              onOpenVerdict={setJudged}
            />
          ))}
        </Panel>
      )}
      {biggestHands.length > 0 && (
        <Panel title={t("summary.biggest")}>
          {biggestHands.map((hand) => (
            <KeptHandRow
              key={hand.handNumber}
              {...{ hand, keeper }}
              figure={format.signedBigBlinds(hand.resultChips / hand.log.bigBlind)}
              tone={toneOfResult(hand.resultChips)}
              onOpenVerdict={setJudged}
            />
          ))}
        </Panel>
      )}
      {judged && <VerdictSheet log={judged.log} verdicts={judged.verdicts} onClose={() => setJudged(null)} />}
      <SaveProblemSheet stalled={keeper.stalled} />
      <StartSheets starter={starter} />
    </Screen>
  );
}
