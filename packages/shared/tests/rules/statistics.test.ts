import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { moneyOfMinorUnits, runningNet, scoresBy, totalsByCurrency } from "../../src/rules";
import { sampleRecord } from "../support/records";

test("scores come in the groups' order, without the groups that were never drilled", () => {
  const attempts = [
    { position: "BB", correct: true },
    { position: "CO", correct: false },
    { position: "BB", correct: false }
  ];
  assert.deepEqual(
    scoresBy(attempts, ["CO", "BTN", "BB"], ({ position }) => position),
    [
      { group: "CO", right: 0, total: 1 },
      { group: "BB", right: 1, total: 2 }
    ]
  );
});

test("the running result follows the days played, and counts every entry", () => {
  const sessions = [
    sampleRecord("session", { date: "2025-03-02", buyIn: "0.10", entries: 3, payout: "100.00" }),
    sampleRecord("session", { date: "2025-03-01", buyIn: "55.00", entries: 2, payout: "0.00" })
  ];
  assert.deepEqual(runningNet(sessions), [0, -110, -10.3]);
});

test("the chart ends on the total's net, to the cent", () => {
  const money = fc.nat(10_000_000).map(moneyOfMinorUnits);
  const fields = fc.record({ buyIn: money, payout: money, entries: fc.integer({ min: 1, max: 9 }) });
  fc.assert(
    fc.property(fc.array(fields, { minLength: 1 }), (played) => {
      const sessions = played.map((each) => sampleRecord("session", each));
      assert.equal(runningNet(sessions).at(-1), Number(totalsByCurrency(sessions)[0].net));
    }),
    { seed: 1 }
  );
});
