import { positionsFor, STAGES, type Stage } from "../betting";
import { randomBelow, type RandomSource } from "../cards";
import { PUSH_FOLD_BB } from "../solver";
import type { LineAction, Scenario } from "./scenario";
import { scenarioFaults } from "./scenarioFaults";

/** The shortest and deepest stacks that are usual at each stage, in big blinds. */
const USUAL_STACKS: Record<Stage, [number, number]> = {
  LateReg: [25, 80],
  Middle: [8, 45],
  Bubble: [5, 30],
  HandForHand: [5, 30],
  ITM: [5, 30],
  FinalTable: [5, 35],
  HeadsUp: [5, 30]
};

function drawScenario(random: RandomSource): Scenario {
  const pick = <Item>(items: readonly Item[]): Item => items[randomBelow(random, items.length)];
  const stage = pick(STAGES);
  const tableMax = stage === "HeadsUp" ? 2 : pick([6, 8, 9]);
  const positions = positionsFor(tableMax);
  const [shortest, deepest] = USUAL_STACKS[stage];
  const stacks = positions.map(() => shortest + randomBelow(random, deepest - shortest + 1));
  const hero = randomBelow(random, tableMax);

  const actionLine: LineAction[] = [];
  if (hero > 0 && pick([true, false])) {
    const raiser = randomBelow(random, hero);
    const type = stacks[raiser] <= PUSH_FOLD_BB ? "shove" : "open";
    actionLine.push({ position: positions[raiser], type, sizeBb: null });
  }
  const [heroStackBb] = stacks.splice(hero, 1);
  return {
    tableMax,
    heroPosition: positions[hero],
    heroStackBb,
    villainStacksBb: stacks,
    actionLine,
    stage,
    hand: null
  };
}

/** A valid spot of a kind that tournaments really bring: first in, or against one open or shove. */
export function randomScenario(random: RandomSource): Scenario {
  for (;;) {
    const scenario = drawScenario(random);
    if (scenarioFaults(scenario).length === 0) return scenario;
  }
}
