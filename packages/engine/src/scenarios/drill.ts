import type { HandLog } from "../betting";
import { cardText, drawCards, randomBelow, type RandomSource } from "../cards";
import { combosOfHand } from "./fixedHand";
import { playLine } from "./playLine";
import type { Scenario } from "./scenario";
import { scenarioFaults } from "./scenarioFaults";

/** The hand at the hero's decision. It throws for a scenario that has faults. */
export function dealDrill(scenario: Scenario, random: RandomSource): HandLog {
  const [fault] = scenarioFaults(scenario);
  if (fault) throw new RangeError(`Invalid scenario: ${fault.code}`);
  const combos = scenario.hand === null ? [drawCards(random, 2)] : combosOfHand(scenario.hand);
  const cards = [...combos[randomBelow(random, combos.length)]].sort((first, second) => second - first);
  return { ...playLine(scenario).log, holeCards: cards.map(cardText) };
}
