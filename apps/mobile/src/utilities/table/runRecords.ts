import { presetById, standingOf, type KeptHand, type RunState } from "@trainer/engine/tournament";
import type { RecordDraft } from "@trainer/shared/schemas";

import { dealtHandDraft } from "../hands/dealtHandDraft";

const HAND_NUMBER_DIGITS = 4;

export type PlayedHand = Omit<KeptHand, "resultChips">;

/** The run's id, ending in the hand's number, so that saving a hand twice makes one record. */
export const savedHandId = (runId: string, handNumber: number): string =>
  runId.slice(0, -HAND_NUMBER_DIGITS) + handNumber.toString(16).padStart(HAND_NUMBER_DIGITS, "0");

export function simulatedHandDraft(
  run: RunState,
  { log, verdicts }: PlayedHand,
  playedAt: string
): RecordDraft<"hand"> {
  const { tableMax } = presetById(run.presetId);
  return dealtHandDraft(log, { source: "Simulation", playedAt, tableMax, allInVerdicts: verdicts });
}

export function endedRunDraft(run: RunState, startedAt: string, endedAt: string): RecordDraft<"run"> {
  const { presetId, state, startedFrom, handsPlayed, finish } = run;
  if (state === "Active") throw new Error("Only an ended run is recorded");
  const { stage, level, playersLeft, heroStack } = standingOf(run);
  return {
    presetId,
    state,
    startedFrom,
    stage,
    level,
    fieldSize: presetById(presetId).fieldSize,
    playersLeft,
    heroStack,
    handsPlayed,
    finishPlace: finish?.place ?? null,
    payout: finish?.payout ?? 0,
    startedAt,
    endedAt
  };
}
