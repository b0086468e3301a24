import type { Position } from "../betting";

export const SCENARIO_FAULTS = [
  "tableSize",
  "noHero",
  "noSuchPosition",
  "stackOutOfRange",
  "villainCount",
  "afterHero",
  "outOfOrder",
  "alreadyRaised",
  "notRaised",
  "raiseTooSmall",
  "raiseOverStack",
  "cannotRaise",
  "noDecision",
  "tooShallowForStage",
  "tooDeepForStage",
  "headsUpSeats",
  "badHand"
] as const;

export interface ScenarioFault {
  code: (typeof SCENARIO_FAULTS)[number];
  /** The seat at fault, where there is one. */
  position?: Position;
  /** The figure at fault, in big blinds. */
  valueBb?: number;
  /** The bound that it broke. */
  limitBb?: number;
}

export const STACK_RANGE_BB = { least: 1, most: 300 };
/** The least table average in late registration, and the most from the bubble on. */
export const STAGE_DEPTH_BB = { leastEarly: 20, mostLate: 150 };
