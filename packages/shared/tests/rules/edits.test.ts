import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { isNewerEdit, nextPushBatch, stampEdit } from "../../src/rules";
import { LIMITS } from "../../src/schemas";
import { sampleEdit, sampleEdits } from "../support/records";

test("an edit outranks the version that it replaces, whatever the clock says", () => {
  const time = fc.integer({ min: 0, max: 4e12 });
  const outranks = fc.property(time, time, fc.uuid(), fc.uuid(), (before, now, oldId, newId) => {
    const previous = { updatedAt: stampEdit(before), editId: oldId };
    const edit = { updatedAt: stampEdit(now, previous), editId: newId };
    return isNewerEdit(edit, previous) && !isNewerEdit(previous, edit) && !isNewerEdit(edit, edit);
  });
  fc.assert(outranks, { seed: 1 });
});

test("a batch stays within both the count and the size of a push", () => {
  assert.equal(nextPushBatch(sampleEdits("hand", 201)).length, LIMITS.editsPerPush);
  const wordy = Array(200).fill(sampleEdit("session", { notes: "注".repeat(LIMITS.notesLength) }));
  const edits = nextPushBatch(wordy);
  assert.ok(edits.length > 50);
  assert.ok(Buffer.byteLength(JSON.stringify({ edits })) <= LIMITS.pushBytes);
});
