// Plays tournaments with no screen and reports their length, depth and fairness. See docs/tournaments.md.
import { parseArgs } from "node:util";

import { PRESET_IDS } from "@trainer/engine/tournament";

import { HERO_NAMES } from "./heroes";
import { simulate, type Simulation } from "./simulate";
import type { Report } from "./tally";

function oneOf<Name extends string>(flag: string, text: string, names: readonly Name[]): Name {
  const name = names.find((candidate) => candidate === text);
  if (name === undefined) throw new Error(`--${flag} must be one of ${names.join(", ")}`);
  return name;
}

function wholeNumber(flag: string, text: string, least: number): number {
  const number = /^\d+$/.test(text) ? Number(text) : NaN;
  if (Number.isSafeInteger(number) && number >= least) return number;
  throw new Error(`--${flag} must be a whole number of at least ${least}`);
}

function readCommand(): { simulation: Simulation; json: boolean } {
  const { values } = parseArgs({
    options: {
      preset: { type: "string", default: "9-max" },
      runs: { type: "string", default: "200" },
      seed: { type: "string", default: "1" },
      hero: { type: "string", default: "bot" },
      "to-the-end": { type: "boolean", default: false },
      json: { type: "boolean", default: false }
    }
  });
  const simulation = {
    presetId: oneOf("preset", values.preset, PRESET_IDS),
    runs: wholeNumber("runs", values.runs, 1),
    seed: wholeNumber("seed", values.seed, 0),
    hero: oneOf("hero", values.hero, HERO_NAMES),
    toTheEnd: values["to-the-end"]
  };
  return { simulation, json: values.json };
}

function describe(report: Report): string {
  const percent = (share: number | null): string =>
    share === null ? "none" : `${(100 * share).toFixed(1)}%`;
  const risks = Object.entries(report.meanRiskByStage).map(([stage, risk]) => `${stage} ${risk.toFixed(2)}`);
  return [
    `Hands a run        ${report.meanHands.toFixed(1)}`,
    `Chip errors        ${report.chipErrors}`,
    `Bubble stack (BB)  ${report.medianBubbleStackBb ?? "none"}`,
    `Risk by stage      ${risks.join(", ")}`,
    `ROI                ${percent(report.roi)} ± ${percent(report.roiMargin95)}`,
    `VPIP / PFR         ${percent(report.vpip)} / ${percent(report.pfr)}`
  ].join("\n");
}

try {
  const { simulation, json } = readCommand();
  const report = await simulate(simulation);
  console.log(json ? JSON.stringify(report) : describe(report));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
