import {
  DEFAULT_STACK_BB,
  defaultScenario,
  scenarioFaults,
  villainPositions,
  type Scenario,
  type ScenarioFault
} from "@trainer/engine/scenarios";

import { ASSUMPTIONS, LIMITS, type Locale } from "../schemas";
import { placeFigures } from "./figures";
import { withImpliedWords } from "./impliedWords";
import { idleWords, spell, strayWords } from "./leftovers";
import { joinPhrases } from "./phrases";
import { handName, isOthersHand, lacksSuits } from "./heroHand";
import { inOrderOfPlay, readLine } from "./readLine";
import { clashingStages, impliedOpen, readStage, seatAt, seatDeeds } from "./readTable";
import { findDeeds, findHero, heroFirstToAct, heroOfBlindBattle } from "./roles";
import { tidy, tokenize } from "./tokenize";
import { isKind } from "./tokens";

export type Assumption = (typeof ASSUMPTIONS)[number];

export interface ScenarioReading {
  /** Null where the request names no seat for the hero. It may be dealt only if there are no faults. */
  scenario: Scenario | null;
  assumed: Assumption[];
  /** The words that played no part. */
  unplaced: string[];
  faults: ScenarioFault[];
}

/** Reads a request in English, Chinese or Spanish, or a mix of them. It throws past `LIMITS.scenarioTextLength`. */
export function readScenario(request: string, language: Locale): ScenarioReading {
  if (request.length > LIMITS.scenarioTextLength) throw new RangeError("The request is too long");
  const text = tidy(request);
  const tokens = withImpliedWords(joinPhrases(tokenize(text, language)), text);
  const strays = strayWords(tokens, text);
  const hero = findHero(tokens) ?? heroOfBlindBattle(tokens) ?? heroFirstToAct(tokens);
  if (!hero)
    return { scenario: null, assumed: [], unplaced: spell(strays, text), faults: [{ code: "noHero" }] };

  const [table, ...otherTables] = tokens.filter((token) => isKind(token, "table"));
  const hands = tokens.filter((token) => isKind(token, "hand"));
  const hand = hands.find((token) => !isOthersHand(tokens, token, hero.position));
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
  const villains = villainPositions({ tableMax, heroPosition });
  const statedStacks = villains.map((position) => {
    const shove = actionLine.find((action) => action.position === position && action.type === "shove");
    const token = named.find((each) => seatAt(each, tableMax) === position);
    return shove?.sizeBb ?? (token && stacks.get(token.position)) ?? stacks.get("villains");
  });

  const heroHand = hand?.hand ?? pair;
  const scenario = defaultScenario({
    tableMax,
    heroPosition,
    heroStackBb,
    villainStacksBb: statedStacks.map((stack) => stack ?? heroStackBb),
    actionLine: actionLine.map((action) =>
      action.type === "shove"
        ? { ...action, sizeBb: statedStacks[villains.indexOf(action.position)] ?? null }
        : action
    ),
    stage,
    hand: heroHand ? handName(heroHand) : null
  });

  const assumptions: Record<Assumption, boolean> = {
    tableSize: !table && stage !== "HeadsUp",
    stage: !stage || tokens.some((token) => isKind(token, "stage") && token.stage === "manoAMano"),
    heroStack: !stacks.has("hero"),
    villainStacks: statedStacks.includes(undefined),
    seat: [hero, ...named].some(({ vague }) => vague) || deeds.some(({ actor }) => !actor),
    action: deeds.length > told.length,
    raiseSize: actionLine.some(
      ({ type, sizeBb }) => sizeBb === null && (type === "open" || type === "threeBet")
    ),
    offsuit: lacksSuits(heroHand ?? ""),
    randomHand: !heroHand
  };
  const conflicting = [
    ...otherTables.filter(({ seats }) => seats !== tableMax),
    ...hands.filter((token) => token !== hand),
    ...clashingStages(tokens, stage)
  ];
  return {
    scenario,
    assumed: ASSUMPTIONS.filter((assumption) => assumptions[assumption]),
    unplaced: spell(
      [...strays, ...unplaced, ...idleWords(tokens, hero, deeds, stacks), ...conflicting],
      text
    ),
    faults: scenarioFaults(scenario)
  };
}
