import { validateHand } from "@trainer/engine/betting";
import { presetById, standingOf, type KeptHand, type RunState } from "@trainer/engine/tournament";
import type { RecordDraft } from "@trainer/shared/schemas";

export type PlayedHand = Omit<KeptHand, "resultChips">;

export function simulatedHandDraft(
  run: RunState,
  { log, verdicts }: PlayedHand,
  playedAt: string
): RecordDraft<"hand"> {
  const checked = validateHand(log);
  if (!checked.ok) throw new Error("Only a finished hand can be saved");
  const { ok: _ok, ...outcome } = checked;
  return {
    ...log,
    ...outcome,
    source: "Simulation",
    sessionId: null,
    playedAt,
    currency: null,
    tableMax: presetById(run.presetId).tableMax,
    notes: "",
    tags: [],
    reviewed: false,
    decisions: [],
    allInVerdicts: verdicts
  };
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
