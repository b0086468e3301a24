export { dealDrill } from "./drill";
export { SCENARIO_FAULTS, STACK_RANGE_BB, type ScenarioFault } from "./faults";
export { finishDrill } from "./finishDrill";
export { randomScenario } from "./randomScenario";
export {
  PREFLOP_ACTIONS,
  preflopActionOf,
  referenceFor,
  type PreflopAction,
  type Reference
} from "./reference";
export {
  DEFAULT_STACK_BB,
  defaultScenario,
  LINE_ACTIONS,
  villainPositions,
  type LineAction,
  type Scenario
} from "./scenario";
export { scenarioFaults } from "./scenarioFaults";
