import assert from "node:assert/strict";
import { test } from "node:test";

import { v7 } from "uuid";

import { deletionOf, sampleEdit } from "../../../../packages/shared/tests/support/records";
import { RecordStore } from "../../src/storage/recordStore";
import { testPhone } from "../support/testPhone";

/** A device that holds this many sessions, named 0 and up by age and stored in no order. */
async function storeWith(count) {
  const { store } = testPhone({ url: "", time: { now: 0 } });
  const edits = Array.from({ length: count }, (_, age) => {
    const msecs = Date.UTC(2026, 0, 1) - age * 1000;
    const { record } = sampleEdit("session");
    const made = { id: v7({ msecs }), name: `${age}`, createdAt: new Date(msecs).toISOString() };
    return { kind: "session", record: { ...record, ...made } };
  });
  const records = new RecordStore(store, assert.fail);
  await records.keepPulled([...edits].sort((a, b) => a.record.name.localeCompare(b.record.name)));
  return { records, edits };
}

async function statesWhileLoading(list) {
  const states = [];
  list.state.subscribe(() => states.push(list.state.get()));
  await list.load();
  return states;
}

test("a long list previews its latest records, queued edits included, and counts none until all are read", async () => {
  const { records, edits } = await storeWith(450);
  await records.edit("session", edits[1].record.id, () => deletionOf(edits[1]));

  const [early, whole] = await statesWhileLoading(records.list("session"));
  assert.deepEqual([early.status, early.records, early.byId.size], ["loading", [], 0]);
  assert.deepEqual(
    early.preview.slice(0, 3).map(({ name }) => name),
    ["0", "2", "3"]
  );
  assert.deepEqual(early.preview, whole.records.slice(0, 199));
  assert.deepEqual([whole.status, whole.records.length, whole.preview], ["ready", 449, []]);
});

test("a short list arrives whole", async () => {
  const { records } = await storeWith(200);
  const states = await statesWhileLoading(records.list("session"));
  assert.deepEqual(
    states.map(({ status, records }) => [status, records.length]),
    [["ready", 200]]
  );
});
