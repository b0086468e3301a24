export { ASSUMPTIONS, readScenario, type Assumption, type ScenarioReading } from "./readScenario";
