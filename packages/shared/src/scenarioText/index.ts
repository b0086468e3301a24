export { readScenario, type Assumption, type ScenarioReading } from "./readScenario";
