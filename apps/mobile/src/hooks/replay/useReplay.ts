import type { TableFrame } from "@trainer/engine/betting";
import type { HandMeterReading } from "@trainer/engine/icm";
import type { AllInPrice } from "@trainer/engine/solver";
import type { RecordOf } from "@trainer/shared/schemas";
import { useCallback, useMemo, useState } from "react";
import { z } from "zod";

import { useFormat, usePokerWords } from "@/i18n";
import {
  AMOUNT_UNITS,
  amountWriter,
  type AmountUnit,
  type AmountWriter
} from "@/utilities/hands/handAmounts";
import { openHandsAt } from "@/utilities/replay/openHands";
import {
  decisionAt,
  stepOfAction,
  timelineOf,
  type TimedDecision,
  type Timeline
} from "@/utilities/replay/timeline";

import { useAccount } from "../account/useAccount";
import { useUserValue } from "../records/useUserValue";
import { useEquities, type Equities } from "./useEquities";
import { useHandRisks } from "./useHandRisks";
import { usePlayback, type Playback } from "./usePlayback";

const unitSchema = z.enum(AMOUNT_UNITS);

export interface Replay extends Playback {
  hand: RecordOf<"hand">;
  timeline: Timeline;
  frame: TableFrame;
  decision: TimedDecision | undefined;
  /** Where that decision is against an all-in. */
  price: AllInPrice | null;
  meter: HandMeterReading | undefined;
  equities: Equities | undefined;
  /** There is an equity to show here, but the plan lacks it. */
  isEquityLocked: boolean;
  revealAll: boolean;
  onRevealAll: (revealAll: boolean) => void;
  unit: AmountUnit;
  onUnit: (unit: AmountUnit) => void;
  amounts: AmountWriter;
  seatName: (seat: number) => string;
  /** A step in one sentence; `spoken` names the cards for a screen reader. */
  narrate: (step: number, spoken?: boolean) => string;
}

/** The hand must pass `validateHand`. */
export function useReplay(hand: RecordOf<"hand">, firstAction: number | undefined): Replay {
  const format = useFormat();
  const words = usePokerWords();
  const hasEquity = useAccount().allows("replayEquity");
  const { value: chosenUnit, set: onUnit } = useUserValue("replayUnit", unitSchema);
  const unit = chosenUnit ?? "chips";
  const [revealAll, onRevealAll] = useState(false);

  const timeline = useMemo(() => timelineOf(hand), [hand]);
  const firstStep = firstAction === undefined ? 0 : Math.max(0, stepOfAction(timeline.steps, firstAction));
  const playback = usePlayback(timeline, firstStep);
  const frame = timeline.steps[playback.step];
  const decision = decisionAt(timeline, playback.step);
  const risks = useHandRisks(hand);
  const open = openHandsAt(frame, hand.heroSeat, revealAll);
  const amounts = useMemo(() => amountWriter(format, hand, unit), [format, hand, unit]);

  return {
    ...playback,
    hand,
    timeline,
    frame,
    decision,
    price: (decision && risks?.prices[decision.actionIndex]) ?? null,
    meter: risks?.meters[frame.actionCount],
    equities: useEquities(hasEquity ? open : null),
    isEquityLocked: open !== null && !hasEquity,
    revealAll,
    onRevealAll,
    unit,
    onUnit,
    amounts,
    narrate: (step, spoken) =>
      words.narrate(timeline.steps[step], { heroSeat: hand.heroSeat, formatAmount: amounts.plain, spoken }),
    seatName: useCallback((seat) => words.position(timeline.steps[0].seats[seat].position), [words, timeline])
  };
}
