import {
  applyMove,
  bettingAfter,
  legalMoves,
  NOBODY,
  positionsFor,
  toHandAction,
  type BettingState,
  type HandLog,
  type Move
} from "../betting";
import type { ScenarioFault } from "./faults";
import type { LineAction, Scenario } from "./scenario";
import { chipsOf, DRILL_BIG_BLIND, scenarioTable } from "./scenarioTable";

const USUAL_OPEN_BB = 2.2;
const USUAL_RERAISE_TIMES = 3;
const FOLD: Move = { type: "fold", to: 0 };

function moveOf(state: BettingState, { position, type, sizeBb }: LineAction): Move | ScenarioFault {
  const { callTo, raiseType, minTo, maxTo } = legalMoves(state);
  const isRaised = state.raiseCount > 0;
  if (isRaised && (type === "open" || type === "limp")) return { code: "alreadyRaised", position };
  if (!isRaised && (type === "call" || type === "threeBet")) return { code: "notRaised", position };
  if (type === "limp" || type === "call" || (type === "shove" && raiseType === null))
    return { type: "call", to: callTo };
  if (raiseType === null) return { code: "cannotRaise", position };
  if (type === "shove") return { type: raiseType, to: maxTo };

  // Each limper adds a blind to the usual open.
  const limpers = state.wagers.slice(0, state.toAct).filter((wager) => wager >= DRILL_BIG_BLIND).length;
  const usual = isRaised ? USUAL_RERAISE_TIMES * state.currentBet : chipsOf(USUAL_OPEN_BB + limpers);
  const to = sizeBb === null ? Math.min(usual, maxTo) : chipsOf(sizeBb);
  const broken = { position, valueBb: to / DRILL_BIG_BLIND };
  if (Number.isNaN(to) || to < minTo)
    return { code: "raiseTooSmall", ...broken, limitBb: minTo / DRILL_BIG_BLIND };
  if (to > maxTo) return { code: "raiseOverStack", ...broken, limitBb: maxTo / DRILL_BIG_BLIND };
  return { type: raiseType, to };
}

/** Plays a line whose seats exist and are in order, up to the hero's turn. Seats that it leaves out fold. */
export function playLine(scenario: Scenario): { log: HandLog; faults: ScenarioFault[] } {
  const log = scenarioTable(scenario);
  const positions = positionsFor(scenario.tableMax);
  const state = bettingAfter(log, 0);
  const faults: ScenarioFault[] = [];
  while (state.toAct !== NOBODY && state.toAct < log.heroSeat && state.street === "preflop") {
    const action = scenario.actionLine.find(({ position }) => position === positions[state.toAct]);
    const outcome = action ? moveOf(state, action) : FOLD;
    if ("code" in outcome) faults.push(outcome);
    // The nearest legal move stands in for a faulty one, so that the seats behind are judged on their own.
    const { raiseType, minTo, callTo } = legalMoves(state);
    const raises = raiseType !== null && action?.type !== "limp" && action?.type !== "call";
    const standIn: Move = raises ? { type: raiseType, to: minTo } : { type: "call", to: callTo };
    const move = "code" in outcome ? standIn : outcome;
    log.actions.push(toHandAction(state, move));
    applyMove(state, move);
  }
  if (state.toAct !== log.heroSeat || state.street !== "preflop") faults.push({ code: "noDecision" });
  return { log, faults };
}
