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
    early.latest.slice(0, 3).map(({ name }) => name),
    ["0", "2", "3"]
  );
  assert.deepEqual(early.latest, whole.records.slice(0, 199));
  assert.deepEqual([whole.status, whole.records.length, whole.latest], ["ready", 449, whole.records]);
});

test("the latest records follow edits made while the rest are read, and leave no gap", async () => {
  const { records, edits } = await storeWith(450);
  const renamed = (age, name) => ({ kind: "session", record: { ...edits[age].record, name } });
  await records.edit("session", edits[300].record.id, () => renamed(300, "old"));
  const list = records.list("session");
  const stop = list.state.subscribe(() => {
    stop();
    list.apply([renamed(0, "new"), deletionOf(edits[1]), renamed(400, "older")]);
  });

  const [early, whole] = (await statesWhileLoading(list)).slice(-2);
  assert.deepEqual([early.status, early.latest[0].name, early.latest[1].name], ["loading", "new", "2"]);
  assert.deepEqual(early.latest, whole.records.slice(0, 199));
});

test("a short list arrives whole", async () => {
  const { records } = await storeWith(200);
  const states = await statesWhileLoading(records.list("session"));
  assert.deepEqual(
    states.map(({ status, records }) => [status, records.length]),
    [["ready", 200]]
  );
});
