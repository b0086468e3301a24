// Plays seeded runs and fails unless their length, depth and fairness are what docs/tournaments.md promises.
import { STAGES } from "@trainer/engine/betting";
import { PRESETS, type PresetId } from "@trainer/engine/tournament";

import { HERO_NAMES, type HeroName } from "./heroes";
import { simulate } from "./simulate";

const SEED = 1;
const FULL_RUNS = 100;
/** Few runs give a wide interval, so this is the harder test to pass as well as the quicker one. */
const BLIND_HERO_RUNS = 400;
const FAIRNESS_RUNS = 5000;

function expectBetween(label: string, figure: number | null, least: number, most: number): void {
  const holds = figure !== null && figure >= least && figure <= most;
  console.log(`${holds ? "ok  " : "FAIL"} ${label}: ${Number(figure?.toFixed(3))} (${least} to ${most})`);
  if (!holds) process.exitCode = 1;
}

for (const { id: presetId, tableMax } of PRESETS) {
  const report = await simulate({ presetId, hero: "bot", toTheEnd: true, runs: FULL_RUNS, seed: SEED });
  // With two to a table, the final table is heads-up.
  const stageCount = tableMax === 2 ? STAGES.length - 1 : STAGES.length;
  expectBetween(`${presetId} hands to the end`, report.meanHands, 135, 165);
  expectBetween(`${presetId} median stack on the bubble`, report.medianBubbleStackBb, 8, Infinity);
  expectBetween(`${presetId} stages seen`, report.stagesSeen.length, stageCount, stageCount);
  expectBetween(`${presetId} chip errors`, report.chipErrors, 0, 0);
}

async function expectLosing(presetId: PresetId, hero: HeroName): Promise<void> {
  const { roi, roiMargin95 } = await simulate({
    presetId,
    hero,
    toTheEnd: false,
    runs: BLIND_HERO_RUNS,
    seed: SEED
  });
  expectBetween(`${presetId} ${hero} hero, top of the ROI interval`, roi + (roiMargin95 ?? 0), -1, 0);
}

for (const hero of HERO_NAMES) if (hero !== "bot") await expectLosing("9-max", hero);
// The fewer the seats, the less often a shove runs into a strong hand.
await expectLosing("2-max", "shove");

const bot = await simulate({
  presetId: "9-max",
  hero: "bot",
  toTheEnd: false,
  runs: FAIRNESS_RUNS,
  seed: SEED
});
expectBetween("9-max bot hero ROI", bot.roi, -0.15, 0.15);
expectBetween("9-max VPIP", bot.vpip, 0.15, 0.3);
expectBetween("9-max PFR", bot.pfr, 0.1, 0.24);
expectBetween("9-max chip errors", bot.chipErrors, 0, 0);
