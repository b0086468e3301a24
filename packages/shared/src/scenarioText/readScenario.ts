import {
  MAX_SEATS,
  MIN_SEATS,
  positionsFor,
  STAGES,
  type Position,
  type Stage
} from "@trainer/engine/betting";
import { classIndex, className } from "@trainer/engine/cards";
import {
  DEFAULT_STACK_BB,
  defaultScenario,
  scenarioFaults,
  villainPositions,
  type Scenario,
  type ScenarioFault
} from "@trainer/engine/scenarios";

import { LIMITS, type Locale } from "../schemas";
import { placeFigures } from "./figures";
import { joinPhrases } from "./phrases";
import { inOrderOfPlay, readLine } from "./readLine";
import { findDeeds, findHero, isOwnAction, neighbour, type Deed } from "./roles";
import { tidy, tokenize } from "./tokenize";
import { isKind, type Token, type TokenOf } from "./tokens";

/** What a request left out or left open, and the reader filled in. */
export const ASSUMPTIONS = [
  "tableSize",
  "stage",
  "heroStack",
  "villainStacks",
  "seat",
  "action",
  "raiseSize",
  "offsuit",
  "randomHand"
] as const;
export type Assumption = (typeof ASSUMPTIONS)[number];

export interface ScenarioReading {
  /** Null where the request names no seat for the hero. It may be dealt only if there are no faults. */
  scenario: Scenario | null;
  assumed: Assumption[];
  /** The words that played no part. */
  unplaced: string[];
  faults: ScenarioFault[];
}

/** Of "final table, heads-up" the later stage is the one meant. */
function readStage(tokens: Token[], seats: number | undefined): Stage | undefined {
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

/** What the seat is called at a table of this size: the lojack is first at six, and the button is a blind at two. */
function seatAt({ position, vague }: TokenOf<"position">, tableMax: number): Position {
  const seated = positionsFor(tableMax);
  if (seated.includes(position)) return position;
  const isRenamed = (position === "LJ" && tableMax === 6) || (position === "BTN" && tableMax === MIN_SEATS);
  return isRenamed || vague ? seated[0] : position;
}

/** An action that nobody was named for goes to the seat just before the next one to act. */
function seatDeeds(deeds: Deed[], hero: Position, tableMax: number): Position[] {
  const seated = positionsFor(tableMax);
  return deeds.reduceRight<Position[]>((later, { actor }) => {
    const before = seated.at(seated.indexOf(later[0] ?? hero) - 1) as Position;
    return [actor ? seatAt(actor, tableMax) : before, ...later];
  }, []);
}

/** "BB vs BTN" with no action named is taken to mean an open. */
function impliedOpen(tokens: Token[], hero: TokenOf<"position">): Deed[] {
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

function spell(tokens: Token[], text: string): string[] {
  const spans: [start: number, end: number][] = [];
  for (const { start, end } of [...tokens].sort((first, second) => first.start - second.start)) {
    const last = spans.at(-1);
    if (last && text.slice(last[1], start).trim() === "") last[1] = end;
    else spans.push([start, end]);
  }
  return [...new Set(spans.map(([start, end]) => text.slice(start, end)))];
}

/** Reads a request in English, Chinese or Spanish, or a mix of them. It throws past `LIMITS.scenarioTextLength`. */
export function readScenario(request: string, language: Locale): ScenarioReading {
  if (request.length > LIMITS.scenarioTextLength) throw new RangeError("The request is too long");
  const text = tidy(request);
  const tokens = joinPhrases(tokenize(text, language));
  const strays = tokens.filter(
    (token) =>
      isKind(token, "unknown", "suit", "card", "pair", "suited", "offsuit", "left") ||
      (isKind(token, "rank") && text.slice(token.start, token.end) !== "A")
  );
  const hero = findHero(tokens);
  if (!hero)
    return { scenario: null, assumed: [], unplaced: spell(strays, text), faults: [{ code: "noHero" }] };

  const [table, ...otherTables] = tokens.filter((token) => isKind(token, "table"));
  const [hand, ...otherHands] = tokens.filter((token) => isKind(token, "hand"));
  const stage = readStage(tokens, table?.seats);
  const { tableMax } = defaultScenario({
    heroPosition: hero.position,
    stage,
    tableMax: table?.seats,
    villainStacksBb: []
  });
  const heroPosition = seatAt(hero, tableMax);

  const told = inOrderOfPlay(findDeeds(tokens, hero));
  const deeds = told.length > 0 ? told : impliedOpen(tokens, hero);
  const { sizes, stacks, pair, unplaced } = placeFigures(tokens, hero.position, deeds);
  const actionLine = readLine(deeds, seatDeeds(deeds, heroPosition, tableMax), sizes);

  const heroStackBb = stacks.get("hero") ?? DEFAULT_STACK_BB;
  const named = tokens.filter((token) => isKind(token, "position"));
  const statedStacks = villainPositions({ tableMax, heroPosition }).map((position) => {
    const shove = actionLine.find((action) => action.position === position && action.type === "shove");
    const token = named.find((each) => seatAt(each, tableMax) === position);
    return shove?.sizeBb ?? (token && stacks.get(token.position)) ?? stacks.get("villains");
  });

  const ranks = hand?.hand ?? pair ?? null;
  const lacksSuits = ranks !== null && ranks.length === 2 && ranks[0] !== ranks[1];
  const handClass = classIndex(lacksSuits ? `${ranks}o` : (ranks ?? ""));
  const scenario = defaultScenario({
    tableMax,
    heroPosition,
    heroStackBb,
    villainStacksBb: statedStacks.map((stack) => stack ?? heroStackBb),
    actionLine,
    stage,
    hand: handClass >= 0 ? className(handClass) : ranks
  });

  const assumptions: Record<Assumption, boolean> = {
    tableSize: !table && stage !== "HeadsUp",
    stage: !stage || tokens.some((token) => isKind(token, "stage") && token.stage === "manoAMano"),
    heroStack: !stacks.has("hero"),
    villainStacks: statedStacks.includes(undefined),
    seat: named.some(({ vague }) => vague) || deeds.some(({ actor }) => !actor),
    action: deeds.length > told.length,
    raiseSize: actionLine.some(
      ({ type, sizeBb }) => sizeBb === null && (type === "open" || type === "threeBet")
    ),
    offsuit: lacksSuits,
    randomHand: ranks === null
  };
  const idleSeats = named.filter(
    (token) =>
      token.position !== hero.position &&
      !stacks.has(token.position) &&
      !deeds.some(({ actor }) => actor?.position === token.position) &&
      !isKind(neighbour(tokens, token, 1), "fold") &&
      !isKind(neighbour(tokens, token, -1), "versus")
  );
  const ownActions = tokens.filter((token) => isKind(token, "action") && isOwnAction(tokens, token, hero));
  const conflicting = [...otherTables.filter(({ seats }) => seats !== tableMax), ...otherHands];
  return {
    scenario,
    assumed: ASSUMPTIONS.filter((assumption) => assumptions[assumption]),
    unplaced: spell([...strays, ...unplaced, ...idleSeats, ...ownActions, ...conflicting], text),
    faults: scenarioFaults(scenario)
  };
}
