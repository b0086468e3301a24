import assert from "node:assert/strict";
import { mkdirSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { after, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";

import { ENDPOINTS, EXPORT_PATHS } from "@trainer/shared/schemas";

import { sampleEdit } from "../../../../packages/shared/tests/support/records";
import { PASSWORD, callApi, deviceAt, signUpAt } from "../../tests/support/client";
import { freePort } from "../../tests/support/localPostgres";
import { postgresSettings, scratchFolder, spawnServer } from "../../tests/support/serverProcess";

const DATA_DIR = path.join(scratchFolder(), "my data 数据");
// What a kill during the very first start leaves behind.
mkdirSync(path.join(DATA_DIR, "database.new"), { recursive: true });
writeFileSync(path.join(DATA_DIR, "database.new", "PG_VERSION"), "");

let server = await spawnServer({ DATA_DIR, LOG_LEVEL: "info" });
after(() => server.stop());

const explanation = (text: string) => ({ message: new RegExp(`^exit 1: [^\n]*${text}[^\n]*\n$`) });

test("what cannot work is explained in one line", async () => {
  const nobodyHome = `postgresql://trainer@127.0.0.1:${await freePort()}/none`;
  const refusals: [Record<string, string>, string][] = [
    [{ DATA_DIR: scratchFolder(), PORT: new URL(server.url).port }, "already in use"],
    [{ DATA_DIR }, "locked by another running server"],
    [{ DATA_DIR: path.join(DATA_DIR, "signing-key") }, "cannot be written"],
    [{ DATABASE_URL: nobodyHome }, "set SIGNING_KEY"],
    [postgresSettings(nobodyHome), "Cannot use DATABASE_URL"],
    [postgresSettings(nobodyHome.replace("@", ":un/escaped@")), "Cannot use DATABASE_URL: Invalid URL"]
  ];
  for (const [settings, text] of refusals) await assert.rejects(spawnServer(settings), explanation(text));
  assert.equal((await fetch(`${server.url}/ready`)).status, 200);
});

test("a suspended server keeps its folder", async () => {
  server.signal("SIGSTOP");
  const second = spawnServer({ DATA_DIR }).then((intruder) => intruder.stop());
  await assert
    .rejects(second, explanation("locked by another running server"))
    .finally(() => server.signal("SIGCONT"));
  assert.equal((await fetch(`${server.url}/ready`)).status, 200);
});

test("logs name routes, and hold no user content or token", async () => {
  const user = await signUpAt(server.url, "private@example.com");
  await user.push([sampleEdit("session", { notes: "private" })]);
  await (await user.download(`${EXPORT_PATHS.json}?private`)).text();
  await callApi(server.url, ENDPOINTS.signIn, `{"password": private}`);
  await fetch(`${server.url}/private?private`);
  await fetch(`${server.url}/%private`);
  await user.refresh();

  while (!server.output().includes(ENDPOINTS.refresh.path)) await sleep(10);
  assert.match(server.output(), /\/api\/sync\/push/);
  const { accessToken, refreshToken } = user.signedIn;
  for (const secret of ["private", PASSWORD, accessToken, refreshToken])
    assert.ok(!server.output().includes(secret), secret);
});

test("a stop releases the folder, and the next start keeps the data and the signing key", async () => {
  const user = await signUpAt(server.url);
  await user.deal();
  assert.equal(await server.stop("SIGINT"), 0);
  assert.equal(statSync(path.join(DATA_DIR, "signing-key")).mode & 0o077, 0);

  server = await spawnServer({ DATA_DIR });
  assert.equal((await deviceAt(server.url, user.signedIn).deal()).used, 2);
});
