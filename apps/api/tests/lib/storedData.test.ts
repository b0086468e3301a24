import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { EXPORT_SECTIONS } from "@trainer/shared/export";
import { ENDPOINTS, EXPORT_PATHS, RECORD_KINDS } from "@trainer/shared/schemas";

import { PASSWORD, deviceAt, outcomes } from "../support/client";
import { openTestApi } from "../support/testApi";

// The samples were written by release 0.1 and never change. A later release adds its own beside them.
const sample = (name: string) => readFileSync(new URL(`../samples/${name}`, import.meta.url), "utf8");
const exported = JSON.parse(sample("export-0.1.json"));
const api = await openTestApi({}, sample("database-0.1.sql"));

test("a database of release 0.1 migrates, signs its user in and gives back every record", async () => {
  const signIn = await api.call(ENDPOINTS.signIn, { email: exported.account.email, password: PASSWORD });
  const user = deviceAt(api.url, signIn.body);
  assert.equal((await user.pullAll()).edits.length, 8);
  const today = JSON.parse(await (await user.download(EXPORT_PATHS.json)).text());
  for (const section of [...Object.values(EXPORT_SECTIONS), "dailyUsage"]) {
    assert.deepEqual(today[section], exported[section] ?? [], section);
  }
});

test("every record in an export of release 0.1 is still valid", async () => {
  const user = await api.signUp();
  await user.goPro();
  const edits = RECORD_KINDS.flatMap((kind) =>
    (exported[EXPORT_SECTIONS[kind]] ?? []).map((record: object) => ({ kind, record }))
  );
  assert.deepEqual(outcomes(await user.push(edits)), Array(7).fill("stored"));
  assert.deepEqual((await user.pullAll()).edits, edits);
});

test(
  "PGlite keeps the major version that wrote existing data folders",
  { skip: Boolean(process.env.TEST_DATABASE_URL) },
  async () => {
    const [{ version }] = await api.database.$queryRaw<
      { version: string }[]
    >`SELECT current_setting('server_version') AS version`;
    assert.equal(Number.parseInt(version), 19);
  }
);

test("a commit that fails is not reported as done", async () => {
  await api.database
    .$executeRaw`CREATE TABLE checked_late (value INTEGER UNIQUE DEFERRABLE INITIALLY DEFERRED)`;
  await assert.rejects(
    api.database.$transaction(
      (transaction) => transaction.$executeRaw`INSERT INTO checked_late VALUES (1), (1)`
    )
  );
  assert.equal((await fetch(`${api.url}/ready`)).status, 200);
});
