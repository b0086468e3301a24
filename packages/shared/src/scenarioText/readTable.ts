import {
  MAX_SEATS,
  MIN_SEATS,
  positionsFor,
  STAGES,
  type Position,
  type Stage
} from "@trainer/engine/betting";

import { neighbour, type Deed } from "./roles";
import { isKind, type Token, type TokenOf } from "./tokens";

/** Of "final table, heads-up" the later stage is the one meant. */
export function readStage(tokens: Token[], seats: number | undefined): Stage | undefined {
  const told = tokens.filter((token) => isKind(token, "stage")).map(({ stage }) => stage);
  const needsMoreSeats = tokens.some(
    (token) => isKind(token, "position") && !["BTN", "SB", "BB"].includes(token.position)
  );
  const isFullTable = (seats ?? MIN_SEATS) > MIN_SEATS || needsMoreSeats || told.includes("Bubble");
  const stages = told.map((stage) =>
    stage !== "manoAMano" ? stage : isFullTable ? "HandForHand" : "HeadsUp"
  );
  return [...STAGES].reverse().find((stage) => stages.includes(stage));
}

/** Stages that can be true together. */
const PHASES: Stage[][] = [
  ["LateReg"],
  ["Middle"],
  ["Bubble", "HandForHand"],
  ["ITM", "FinalTable", "HeadsUp"]
];

/** The words for stages that the chosen one rules out. */
export function clashingStages(tokens: Token[], chosen: Stage | undefined): Token[] {
  const phase = PHASES.find((stages) => stages.some((stage) => stage === chosen)) ?? [];
  return tokens.filter(
    (token) => isKind(token, "stage") && token.stage !== "manoAMano" && !phase.includes(token.stage)
  );
}

/** What the seat is called at a table of this size: the lojack is first at six, and the button is a blind at two. */
export function seatAt({ position, vague }: TokenOf<"position">, tableMax: number): Position {
  const seated = positionsFor(tableMax);
  if (seated.includes(position)) return position;
  const isRenamed = (position === "LJ" && tableMax === 6) || (position === "BTN" && tableMax === MIN_SEATS);
  return isRenamed || vague ? seated[0] : position;
}

/** An action that nobody was named for goes to the seat just before the next one to act. */
export function seatDeeds(deeds: Deed[], hero: Position, tableMax: number): Position[] {
  const seated = positionsFor(tableMax);
  return deeds.reduceRight<Position[]>((later, { actor }) => {
    const before = seated.at(seated.indexOf(later[0] ?? hero) - 1) as Position;
    return [actor ? seatAt(actor, tableMax) : before, ...later];
  }, []);
}

/** "BB vs BTN" with no action named is taken to mean an open. */
export function impliedOpen(tokens: Token[], hero: TokenOf<"position">): Deed[] {
  const order = positionsFor(MAX_SEATS);
  const actor = tokens
    .filter((token) => isKind(token, "position"))
    .find(
      (token) =>
        isKind(neighbour(tokens, token, -1), "versus") &&
        order.indexOf(token.position) < order.indexOf(hero.position)
    );
  return actor ? [{ action: { kind: "action", type: "open", start: actor.end, end: actor.end }, actor }] : [];
}
