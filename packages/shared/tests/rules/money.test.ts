import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { moneyOfMinorUnits, sessionResult, toMoney, totalsByCurrency } from "../../src/rules";
import { sampleRecord } from "../support/records";

test("three entries of 110 and a payout of 400 return 21.2%", () => {
  const { roi, ...amounts } = sessionResult(
    sampleRecord("session", { buyIn: "110.00", entries: 3, payout: "400.00" })
  );
  assert.deepEqual(amounts, { cost: "330.00", payout: "400.00", net: "70.00" });
  assert.equal(roi?.toFixed(3), "0.212");
});

test("a freeroll has no ROI", () => {
  assert.equal(sessionResult(sampleRecord("session", { buyIn: "0.00" })).roi, null);
});

test("currencies stay apart, and cash games count in the net but not the ROI", () => {
  const session = (currency: string, buyIn: string, payout: string, type: "Cash" | "LiveMTT" = "LiveMTT") =>
    sampleRecord("session", { currency, buyIn, payout, type, entries: 1 });
  assert.deepEqual(
    totalsByCurrency([
      session("CNY", "5.00", "0.00"),
      session("EUR", "0.10", "0.20"),
      session("EUR", "0.20", "0.00", "Cash")
    ]),
    [
      { currency: "EUR", sessions: 2, cost: "0.30", payout: "0.20", net: "-0.10", roi: 1 },
      { currency: "CNY", sessions: 1, cost: "5.00", payout: "0.00", net: "-5.00", roi: -1 }
    ]
  );
});

test("totals are exact to the cent at any size", () => {
  const cents = fc.integer({ min: 0, max: 10 ** 14 - 1 });
  const played = fc.array(fc.tuple(cents, cents, fc.integer({ min: 1, max: 999 })), { minLength: 1 });
  const isExact = fc.property(played, (rows) => {
    const sessions = rows.map(([buyIn, payout, entries]) =>
      sampleRecord("session", { buyIn: moneyOfMinorUnits(buyIn), payout: moneyOfMinorUnits(payout), entries })
    );
    const expected = rows.reduce(
      (net, [buyIn, payout, entries]) => net + BigInt(payout) - BigInt(buyIn) * BigInt(entries),
      0n
    );
    assert.equal(BigInt(totalsByCurrency(sessions)[0].net.replace(".", "")), expected);
  });
  fc.assert(isExact, { seed: 1 });
});

test("amounts take the two-decimal form", () => {
  assert.deepEqual(
    [toMoney("110"), toMoney("99.5"), moneyOfMinorUnits(-1250)],
    ["110.00", "99.50", "-12.50"]
  );
});
