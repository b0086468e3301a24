// TOUR=table READER=es narrows the walk; both take a list with commas.
// THEME=light WIDTH=tablet gives every reader that look in place of their own.
import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { startSuite } from "../support/suite";
import { createGuide, type Tour } from "./guide";
import { createVisitLog, findRoutes, findSheets } from "./places";
import { READERS, THEMES, WIDTHS, type Reader } from "./readers";

const isWanted = (name: string, wanted?: string): boolean => !wanted || wanted.split(",").includes(name);

function chosen<Option extends string>(setting: string, options: readonly Option[]): Option | undefined {
  const option = options.find((name) => name === process.env[setting]);
  assert.ok(option || !process.env[setting], `${setting} is ${options.join(" or ")}`);
  return option;
}

const tourNames = readdirSync("e2e/tours")
  .map((file) => path.basename(file, ".ts"))
  .filter((name) => isWanted(name, process.env.TOUR));
const readers = READERS.filter(({ name }) => isWanted(name, process.env.READER)).map((reader) => ({
  ...reader,
  theme: chosen("THEME", THEMES) ?? reader.theme,
  width: chosen("WIDTH", WIDTHS) ?? reader.width
}));
assert.ok(tourNames.length > 0 && readers.length > 0, "TOUR or READER names nothing that exists");

const visits = createVisitLog(findRoutes("apps/mobile/app"), findSheets("apps/mobile/src"));
const app = await startSuite();

async function faultsOnTour(tour: Tour, tourName: string, reader: Reader): Promise<string[]> {
  const guide = await createGuide(app, reader, tourName, visits);
  try {
    await tour(guide);
    return guide.faults;
  } catch (error) {
    await guide.picture("stopped");
    return [...guide.faults, `stopped [${reader.name}] ${(error as Error).stack}`];
  }
}

for (const tourName of tourNames) {
  test(`the ${tourName} tour reads well in ${readers.map(({ name }) => name).join(", ")}`, async () => {
    const { tour } = await import(`../tours/${tourName}.ts`);
    const faults = (await Promise.all(readers.map((reader) => faultsOnTour(tour, tourName, reader)))).flat();
    assert.ok(faults.length === 0, `See e2e/screenshots/${tourName}\n${faults.join("\n")}`);
  });
}

test("the tours reach every route and sheet", (context) => {
  const report = `No checkpoint saw:\n${visits.unvisited().join("\n")}`;
  if (process.env.TOUR) context.skip(report);
  else assert.ok(visits.unvisited().length === 0, report);
});
