import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { after, test } from "node:test";

import { ENDPOINTS } from "@trainer/shared/schemas";

import { sampleEdits } from "../../../../packages/shared/tests/support/records";
import { type Device, PASSWORD, callApi, deviceAt, outcomes, signUpAt } from "../../tests/support/client";
import { postgresSettings, scratchFolder, spawnServer } from "../../tests/support/serverProcess";
import { createScratchDatabase } from "../../tests/support/testDatabase";

const CLOCK_FILE = path.join(scratchFolder(), "clock");
const setClock = (time: string) => writeFileSync(CLOCK_FILE, time);
setClock("2026-03-04T23:59:59.999Z");

// Both start at once on an empty database, so they also race to migrate it.
const scratch = await createScratchDatabase(process.env.TEST_DATABASE_URL!);
const servers = await Promise.all(
  ["Asia/Shanghai", "America/Mexico_City"].map((TZ) =>
    spawnServer(
      { ...postgresSettings(scratch.url), TZ, CLOCK_FILE },
      new URL("serverWithClock.ts", import.meta.url)
    )
  )
);
after(() => Promise.all(servers.map((server) => server.stop())).then(scratch.drop));

async function userOnBoth() {
  const { signedIn } = await signUpAt(servers[0].url);
  const devices = servers.map(({ url }) => deviceAt(url, signedIn));
  const inParallel = <Result>(count: number, work: (device: Device, index: number) => Promise<Result>) =>
    Promise.all(Array.from({ length: count }, (_, index) => work(devices[index % 2], index)));
  return { devices, inParallel };
}

test("200 parallel deals allow exactly 20, and the day turns at 00:00 UTC", async () => {
  const { inParallel } = await userOnBoth();
  for (const time of ["2026-03-04T23:59:59.999Z", "2026-03-05T00:00:00.000Z"]) {
    setClock(time);
    const allowed = (await inParallel(200, (device) => device.deal())).filter((deal) => deal.allowed);
    assert.deepEqual(
      allowed.map(({ used }) => used).sort((a, b) => a - b),
      Array.from({ length: 20 }, (_, index) => index + 1)
    );
    assert.equal(allowed[0].utcDate, time.slice(0, 10));
  }
});

test("one deal sent to both servers at once counts once", async () => {
  const { inParallel } = await userOnBoth();
  const dealId = randomUUID();
  assert.ok(
    (await inParallel(50, (device) => device.deal(dealId))).every(
      ({ allowed, used }) => allowed && used === 1
    )
  );
});

test("parallel pushes never pass 50 hands", async () => {
  const { devices, inParallel } = await userOnBoth();
  const answers = (await inParallel(40, (device) => device.push(sampleEdits("hand", 3)))).flat();
  assert.equal(outcomes(answers).filter((outcome) => outcome === "stored").length, 50);
  assert.equal((await devices[1].pullAll()).edits.length, 50);
});

test("a device that pulls during parallel pushes misses nothing", async () => {
  const { devices, inParallel } = await userOnBoth();
  let pushing = true;
  const pushes = inParallel(100, (device) => device.push(sampleEdits("run", 2))).finally(
    () => (pushing = false)
  );
  const seen = new Set<string>();
  for (let cursor = 0, isLast = false; !isLast;) {
    isLast = !pushing;
    const pulled = await devices[0].pullAll(cursor);
    for (const { record } of pulled.edits) seen.add(record.id);
    cursor = pulled.cursor;
  }
  await pushes;
  assert.equal(seen.size, 200);
});

test("failed sign-ins on both servers count together", async () => {
  const { email } = (await signUpAt(servers[0].url)).signedIn.account;
  for (let guess = 0; guess < 10; guess++)
    await callApi(servers[guess % 2].url, ENDPOINTS.signIn, { email, password: "guess" });
  for (const { url } of servers)
    assert.equal((await callApi(url, ENDPOINTS.signIn, { email, password: PASSWORD })).status, 429);
});
