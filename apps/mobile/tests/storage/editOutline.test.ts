import assert from "node:assert/strict";
import { test } from "node:test";

import { RECORD_KINDS } from "@trainer/shared/schemas";

import { deletionOf, sampleEdit } from "../../../../packages/shared/tests/support/records";
import { editOutlineOf } from "../../src/storage/editOutline";
import { parseStored } from "../../src/storage/keyValueStore";

const read = (kind, edit) => parseStored(JSON.stringify(edit), editOutlineOf(kind));

test("records and tombstones of every kind read back whole, and not with a field missing", () => {
  for (const kind of RECORD_KINDS) {
    for (const edit of [sampleEdit(kind), deletionOf(sampleEdit(kind))]) {
      assert.deepEqual(read(kind, edit), edit);
      for (const field of Object.keys(edit.record)) {
        assert.equal(read(kind, { kind, record: { ...edit.record, [field]: undefined } }), null, field);
      }
    }
  }
});

test("what is not an edit of the kind is refused", () => {
  const { record } = sampleEdit("hand");
  const misshapen = [
    null,
    7,
    "hand",
    [],
    { kind: "hand" },
    { kind: "hand", record: { ...record, tags: null } }
  ];
  for (const value of [...misshapen, sampleEdit("session")]) assert.equal(read("hand", value), null);
});
