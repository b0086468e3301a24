import type { ScenarioFault } from "@trainer/engine/scenarios";
import { readScenario } from "@trainer/shared/scenarioText";
import type { Locale } from "@trainer/shared/schemas";

const REFUSAL_NAMES: Partial<Record<ScenarioFault["code"], string>> = {
  stackOutOfRange: "stack",
  noHero: "position",
  noSuchPosition: "position",
  afterHero: "order",
  outOfOrder: "order",
  alreadyRaised: "order",
  notRaised: "order"
};

export function answerScenario({ text, locale }: { text: string; locale: Locale }): object {
  const { scenario, faults } = readScenario(text, locale);
  if (!scenario || faults.length > 0) return { refused: REFUSAL_NAMES[faults[0].code] ?? faults[0].code };
  const actions = scenario.actionLine.map((action) => ({
    ...action,
    type: action.type === "threeBet" ? "3bet" : action.type
  }));
  return { ...scenario, actions };
}
