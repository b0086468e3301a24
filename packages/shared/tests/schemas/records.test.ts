import assert from "node:assert/strict";
import { test } from "node:test";

import { validateHand } from "@trainer/engine/betting";

import { randomHand } from "../../../engine/tests/support/randomHand";
import { RECORD_SCHEMAS, type RecordKind, fieldCodesOf } from "../../src/schemas";
import { handDraftOf, sampleRecord } from "../support/records";

const faultsOf = (kind: RecordKind, fields: object) =>
  fieldCodesOf(RECORD_SCHEMAS[kind].safeParse(sampleRecord(kind, fields)).error?.issues ?? []);

test("any hand that the engine plays survives the schema unchanged", () => {
  for (let seed = 0; seed < 200; seed++) {
    const hand = sampleRecord("hand", handDraftOf(randomHand(seed)));
    const parsed = RECORD_SCHEMAS.hand.parse(hand);
    assert.deepEqual(parsed, hand);
    assert.ok(validateHand(parsed).ok);
  }
});

test("a session's faults are named by field", () => {
  assert.deepEqual(faultsOf("session", { name: "  ", date: "2025-02-30", payout: "4.5" }), {
    name: "required",
    date: "invalid",
    payout: "invalid"
  });
  assert.deepEqual(faultsOf("session", { finishPlace: 11, fieldSize: 10 }), {
    finishPlace: "place_beyond_field"
  });
});

test("a range's cells are real classes whose shares sum to 100", () => {
  const cell = { fold: 50, call: 50, raise: 0, shove: 0 };
  assert.deepEqual(faultsOf("range", { cells: { "72o": cell } }), {});
  assert.deepEqual(faultsOf("range", { cells: { AAs: cell } }), { "cells.AAs": "invalid" });
  assert.deepEqual(faultsOf("range", { cells: { AA: { ...cell, call: 49 } } }), { "cells.AA": "invalid" });
});
