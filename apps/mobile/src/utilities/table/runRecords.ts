import { presetById, standingOf, type KeptHand, type RunState } from "@trainer/engine/tournament";
import type { RecordDraft } from "@trainer/shared/schemas";

import { dealtHandDraft } from "../hands/dealtHandDraft";

export type PlayedHand = Omit<KeptHand, "resultChips">;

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
