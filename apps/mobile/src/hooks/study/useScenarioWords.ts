import { positionsFor } from "@trainer/engine/betting";
import {
  STACK_RANGE_BB,
  villainPositions,
  type LineAction,
  type Scenario,
  type ScenarioFault
} from "@trainer/engine/scenarios";
import { useTranslation } from "react-i18next";

import { useFormat, usePokerWords } from "@/i18n";

interface ScenarioWords {
  seats: (tableMax: number) => string;
  /** "BTN · 25 BB" */
  hero: (scenario: Scenario) => string;
  /** One sentence for each action before the hero. */
  line: (scenario: Scenario) => string[];
  opponents: (scenario: Scenario) => string;
  hand: (scenario: Scenario) => string;
  fault: (fault: ScenarioFault) => string;
}

/** These also describe a scenario that has faults. */
export function useScenarioWords(): ScenarioWords {
  const { t } = useTranslation("study");
  const format = useFormat();
  const poker = usePokerWords();
  const bigBlinds = (amount: number): string => format.bigBlinds(amount, 2);

  function action(scenario: Scenario, { position: seat, type, sizeBb }: LineAction): string {
    const position = poker.position(seat);
    const stack = scenario.villainStacksBb[villainPositions(scenario).indexOf(seat)];
    const size = type === "shove" ? stack : sizeBb;
    return size == null || type === "limp" || type === "call"
      ? t(`spot.action.${type}`, { position })
      : t(`spot.sizedAction.${type}`, { position, amount: bigBlinds(size) });
  }

  function line(scenario: Scenario): string[] {
    if (scenario.actionLine.length > 0) return scenario.actionLine.map((each) => action(scenario, each));
    const isFirst = positionsFor(scenario.tableMax)[0] === scenario.heroPosition;
    return [isFirst ? t("spot.firstToAct") : t("spot.foldedTo")];
  }

  function opponents(scenario: Scenario): string {
    const stacks = scenario.villainStacksBb.map(bigBlinds);
    if (new Set(stacks).size === 1) return t("spot.equalStacks", { stack: stacks[0] });
    const named = villainPositions(scenario)
      .slice(0, stacks.length)
      .map((seat, index) => t("spot.stackOf", { position: poker.position(seat), stack: stacks[index] }));
    return t("spot.stacks", { stacks: format.list(named) });
  }

  function fault({ code, position, valueBb = 0, limitBb = 0 }: ScenarioFault): string {
    const isUnread = code === "stackOutOfRange" && Number.isNaN(valueBb);
    return t(`fault.${isUnread ? "stackUnread" : code}`, {
      position: position ? poker.position(position) : "",
      value: bigBlinds(valueBb),
      limit: bigBlinds(limitBb),
      least: bigBlinds(STACK_RANGE_BB.least),
      most: bigBlinds(STACK_RANGE_BB.most)
    });
  }

  return {
    seats: (seats) => t("spot.seats", { seats }),
    hero: ({ heroPosition, heroStackBb }) =>
      t("spot.seatAndStack", { position: poker.position(heroPosition), stack: bigBlinds(heroStackBb) }),
    line,
    opponents,
    hand: ({ hand }) => (hand === null ? t("spot.randomHand") : t("spot.fixedHand", { hand })),
    fault
  };
}
