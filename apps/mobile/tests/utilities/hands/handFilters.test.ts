import assert from "node:assert/strict";
import { test } from "node:test";

import { sampleRecord } from "../../../../../packages/shared/tests/support/records";
import {
  countFilters,
  filterTest,
  NO_FILTERS,
  tagChoices,
  withDate,
  type HandFilters
} from "../../../src/utilities/hands/handFilters";

process.env.TZ = "America/New_York";

const HANDS = [
  sampleRecord("hand", { source: "Cash", heroPosition: "BTN", tags: ["Presión"], reviewed: true }),
  sampleRecord("hand", { source: "LiveMTT", heroPosition: "BB", tags: ["presion", "icm"] }),
  sampleRecord("hand", { source: "Simulation", heroPosition: "BB", tags: ["icm"] }),
  sampleRecord("hand", { source: "Drill", heroPosition: "CO", tags: ["icm"] })
];
const passing = (filters: Partial<HandFilters>, hands = HANDS) =>
  hands.flatMap((hand, index) => (filterTest({ ...NO_FILTERS, ...filters })(hand) ? [index] : []));

test("a hand needs any one value of a filter, and every filter", () => {
  assert.deepEqual(passing({}), [0, 1, 2, 3]);
  assert.deepEqual(passing({ sources: ["Cash", "Simulation"] }), [0, 2]);
  assert.deepEqual(passing({ sources: ["Cash", "Simulation"], positions: ["BB"] }), [2]);
  assert.deepEqual(passing({ reviewed: true }), [0]);
  assert.deepEqual(passing({ reviewed: false, tags: ["presion"] }), [1]);
});

test("dates are whole days on the device's clock, also the day that the clocks change", () => {
  const hands = ["03-09T04:59:59.999", "03-09T05:00:00.000", "03-10T03:59:59.999", "03-10T04:00:00.000"].map(
    (time) => sampleRecord("hand", { playedAt: `2025-${time}Z` })
  );
  assert.deepEqual(passing({ from: "2025-03-09", to: "2025-03-09" }, hands), [1, 2]);
  assert.deepEqual(passing({ to: "2025-03-08" }, hands), [0]);
});

test("the ends of the date range never cross, and count as one filter", () => {
  const filters = withDate(withDate(NO_FILTERS, "to", "2025-03-01"), "from", "2025-03-05");
  assert.deepEqual([filters.from, filters.to], ["2025-03-05", "2025-03-05"]);
  assert.equal(countFilters({ ...filters, reviewed: false }), 2);
});

test("tags are offered once each, the most used first", () => {
  assert.deepEqual(tagChoices(HANDS), [
    { value: "icm", label: "icm" },
    { value: "presion", label: "Presión" }
  ]);
});
