import assert from "node:assert/strict";
import { test } from "node:test";

import { fieldCodesOf, sessionDraftSchema } from "@trainer/shared/schemas";

import { sampleRecord } from "../../../../../packages/shared/tests/support/records";
import { formOfSession, sessionReader } from "../../../src/utilities/sessions/sessionForm";

const session = sessionDraftSchema.parse(sampleRecord("session"));
const read = (typed, locale = "en-US") =>
  sessionReader(locale).safeParse({ ...formOfSession(session), ...typed });

test("a session that is opened and saved is unchanged", () => {
  assert.deepEqual(read({}).data, session);
});

test("counts are read as people type them", () => {
  assert.equal(read({ fieldSize: "1.250" }, "es-ES").data?.fieldSize, 1250);
  assert.equal(read({ finishPlace: " １２ " }, "zh-Hans-CN").data?.finishPlace, 12);
});

test("blank fields mean one entry, no payout and no place", () => {
  const blank = read({ entries: "", payout: "", finishPlace: "" }).data;
  assert.deepEqual(blank, { ...session, entries: 1, payout: "0.00", finishPlace: null });
});

test("a cash game keeps no place, whatever was typed before the type changed", () => {
  assert.equal(read({ type: "Cash", finishPlace: "?" }).data?.finishPlace, null);
});

test("each fault names its field", () => {
  const faultsOf = (typed) => fieldCodesOf(read(typed).error!.issues);
  assert.deepEqual(faultsOf({ finishPlace: "121" }), { finishPlace: "place_beyond_field" });
  assert.deepEqual(Object.keys(faultsOf({ buyIn: "", entries: "1.5", payout: "NaN" })).sort(), [
    "buyIn",
    "entries",
    "payout"
  ]);
});
