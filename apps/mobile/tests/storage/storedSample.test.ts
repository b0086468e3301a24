import assert from "node:assert/strict";
import { test } from "node:test";

import { RECORD_KINDS } from "@trainer/shared/schemas";

import { testPhone } from "../support/testPhone";
import sample from "./store-v1.json";

// The sample is a phone's storage as the first release wrote it. Never regenerate it: migrate instead.
test("a store of format 1 opens with its account, its records and its queue", async () => {
  const phone = testPhone({ url: "", time: { now: Date.parse("2026-03-05T00:00:00.000Z") } });
  phone.faults.offline = true;
  Object.entries(sample).forEach(([key, text]) => phone.entries.set(key, text));
  await phone.vault.write({
    userId: Object.keys(sample)[0].split("/")[1],
    accessToken: "a",
    refreshToken: "r"
  });
  await phone.restart();

  assert.equal(phone.workspace.account.current().plan, "Pro");
  assert.deepEqual(await phone.sessionNames(), ["澳门 Montaña", "Sunday turbo"]);
  for (const kind of RECORD_KINDS) assert.notDeepEqual(await phone.records(kind), [], kind);
  assert.deepEqual(
    phone
      .queued()
      .map(({ edit }) => edit.record.deleted)
      .sort(),
    [false, true]
  );
});
