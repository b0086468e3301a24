import { positionsFor, type Position, type Stage } from "../betting";

export const LINE_ACTIONS = ["open", "limp", "call", "threeBet", "shove"] as const;

export interface LineAction {
  position: Position;
  /** `threeBet` is any re-raise. */
  type: (typeof LINE_ACTIONS)[number];
  /** The total raised to, or null for the usual size. A shove is always for the whole stack. */
  sizeBb: number | null;
}

/** A preflop spot, up to the hero's first decision. Stacks are before posting. */
export interface Scenario {
  tableMax: number;
  heroPosition: Position;
  heroStackBb: number;
  /** The other seats, in preflop order. */
  villainStacksBb: number[];
  /** What happened before the hero, folds left out. */
  actionLine: LineAction[];
  stage: Stage;
  /** A class ("A5s") or two cards ("AhKd"); null deals at random. */
  hand: string | null;
}

export const DEFAULT_STACK_BB = 25;

/** Fills in what was left out: a full table in the middle stage, with every stack the hero's. */
export function defaultScenario(given: Partial<Scenario> & Pick<Scenario, "heroPosition">): Scenario {
  const { stage = "Middle", heroStackBb = DEFAULT_STACK_BB, actionLine = [], hand = null } = given;
  const { tableMax = stage === "HeadsUp" ? 2 : 9, heroPosition } = given;
  const { villainStacksBb = Array.from({ length: tableMax - 1 }, () => heroStackBb) } = given;
  return { tableMax, heroPosition, heroStackBb, villainStacksBb, actionLine, stage, hand };
}

/** The positions that `villainStacksBb` belongs to. */
export function villainPositions({
  tableMax,
  heroPosition
}: Pick<Scenario, "tableMax" | "heroPosition">): Position[] {
  return positionsFor(tableMax).filter((position) => position !== heroPosition);
}
