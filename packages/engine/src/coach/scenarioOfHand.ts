import {
  bettingAfter,
  heroDecisions,
  isAggressive,
  MIN_SEATS,
  positionOfSeat,
  positionsFor,
  seatOfPosition,
  toMove,
  type HandLog,
  type Position
} from "../betting";
import { readTable } from "../opponents";
import {
  defaultScenario,
  scenarioFaults,
  STACK_RANGE_BB,
  villainPositions,
  type LineAction,
  type Scenario
} from "../scenarios";

const inBigBlinds = (chips: number, { bigBlind }: HandLog): number =>
  Math.round((10 * chips) / bigBlind) / 10;

function lineBefore(log: HandLog, actionCount: number): LineAction[] {
  return log.actions.slice(0, actionCount).flatMap((action, index): LineAction[] => {
    if (action.type === "fold" || action.street !== "preflop") return [];
    const state = bettingAfter(log, index);
    const position = positionOfSeat(action.seat, log.button, log.stacks.length);
    const isRaised = state.raiseCount > 0;
    if (!isAggressive(toMove(state, action)))
      return [{ position, type: isRaised ? "call" : "limp", sizeBb: null }];
    if (action.type === "allin") return [{ position, type: "shove", sizeBb: null }];
    return [{ position, type: isRaised ? "threeBet" : "open", sizeBb: inBigBlinds(action.amount, log) }];
  });
}

/**
 * The spot of the hero's first decision, as nearly as a valid scenario can hold it: the stage gives way first, then
 * the sizes, then the stacks. Null if the hero never acted, or the line is none that a scenario can hold.
 */
export function scenarioOfHand(log: HandLog): Scenario | null {
  const [decision] = heroDecisions(log);
  if (!decision) return null;
  const tableMax = log.stacks.length;
  const heroPosition = positionOfSeat(log.heroSeat, log.button, tableMax);
  const { stacks } = readTable(log).setup;
  const stackOf = (position: Position): number => {
    const stackBb = inBigBlinds(stacks[seatOfPosition(position, log.button, tableMax)], log);
    return Math.min(STACK_RANGE_BB.most, Math.max(STACK_RANGE_BB.least, stackBb));
  };
  const order = positionsFor(tableMax);
  // Behind a straddle, seats that normally come later have acted already.
  const actionLine = lineBefore(log, decision.actionIndex).filter(
    ({ position }) => order.indexOf(position) < order.indexOf(heroPosition)
  );
  const asPlayed = defaultScenario({
    tableMax,
    heroPosition,
    heroStackBb: stackOf(heroPosition),
    villainStacksBb: villainPositions({ tableMax, heroPosition }).map(stackOf),
    actionLine,
    stage: log.tournament?.stage ?? (tableMax === MIN_SEATS ? "HeadsUp" : "Middle")
  });
  const usualSizes = actionLine.map((action) => ({ ...action, sizeBb: null }));
  const candidates: Scenario[] = [
    asPlayed,
    { ...asPlayed, stage: "Middle" },
    { ...asPlayed, stage: "Middle", actionLine: usualSizes },
    defaultScenario({ tableMax, heroPosition, actionLine: usualSizes })
  ];
  return candidates.find((scenario) => scenarioFaults(scenario).length === 0) ?? null;
}
