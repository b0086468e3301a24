import assert from "node:assert/strict";
import { test } from "node:test";

import { readScenario } from "@trainer/shared/scenarioText";

import english from "../../src/i18n/locales/en/coach.json";
import spanish from "../../src/i18n/locales/es/coach.json";
import chinese from "../../src/i18n/locales/zh-Hans/coach.json";

const CATALOGS = [
  ["en", english],
  ["zh-Hans", chinese],
  ["es", spanish]
] as const;

test("the coach understands every word of its own examples, alike in each language", () => {
  for (const example of ["steal", "defend"] as const) {
    const readings = CATALOGS.map(([language, { scenario }]) =>
      readScenario(scenario.example[example], language)
    );
    assert.deepEqual([readings[0].faults, readings[0].unplaced], [[], []]);
    for (const reading of readings) assert.deepEqual(reading, readings[0]);
  }
});
