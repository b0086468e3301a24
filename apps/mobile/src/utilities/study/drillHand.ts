import { bettingAfter, legalMoves, type HandLog, type Move } from "@trainer/engine/betting";
import { classOf, parseCard, type RandomSource } from "@trainer/engine/cards";
import {
  dealDrill,
  preflopActionOf,
  randomScenario,
  referenceFor,
  type Reference,
  type Scenario
} from "@trainer/engine/scenarios";
import type { RecordDraft, RecordOf } from "@trainer/shared/schemas";

import { cellAt } from "../ranges/rangeCells";

export interface DrillSpot {
  scenario: Scenario;
  scenarioId: string | null;
  range: RecordOf<"range"> | null;
}

export interface DrillHand extends DrillSpot {
  /** The hand at the hero's turn. */
  log: HandLog;
}

/** The spots come round in turn. With none given, each hand is a fresh random one. */
export function dealDrillHand(spots: readonly DrillSpot[], turn: number, random: RandomSource): DrillHand {
  const spot =
    spots.length > 0
      ? spots[turn % spots.length]
      : { scenario: randomScenario(random), scenarioId: null, range: null };
  return { ...spot, log: dealDrill(spot.scenario, random) };
}

export function referenceOf({ log, range }: DrillHand): Reference {
  const [first, second] = log.holeCards.map(parseCard);
  return referenceFor(
    log,
    log.actions.length,
    range ? cellAt(range.cells, classOf(first, second)) : undefined
  );
}

export function attemptOf(
  { log, scenario, scenarioId }: DrillHand,
  move: Move,
  reference: Reference,
  at: string
): RecordDraft<"drillAttempt"> {
  const chosen = preflopActionOf(move, legalMoves(bettingAfter(log, log.actions.length)));
  return {
    scenarioId,
    position: scenario.heroPosition,
    stage: scenario.stage,
    hand: log.holeCards,
    chosen,
    reference: reference.action,
    correct: reference.right.includes(chosen),
    at
  };
}
