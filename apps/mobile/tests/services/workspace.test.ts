import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { before, describe, test } from "node:test";

import { ENDPOINTS } from "@trainer/shared/schemas";

import { sampleEdits, sampleRecord } from "../../../../packages/shared/tests/support/records";
import { openTestApi } from "../../../api/tests/support/testApi";
import { makeExportFile } from "../../src/services/export/exportFiles";
import { localBilling } from "../../src/services/plans/billing";
import { askToDeal } from "../../src/services/plans/dealPermit";
import { loseReply, saveSession, testAccount, trySession } from "../support/testAccount";
import { type TestPhone, testPhone } from "../support/testPhone";

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const opening = openTestApi();
let api: Awaited<typeof opening>;
before(async () => (api = await opening));

async function signedInPhone(plan?: "Pro") {
  const account = await testAccount(api, plan);
  return { ...account, phone: await account.openPhone() };
}
const deal = (phone: TestPhone, dealId = randomUUID()) =>
  askToDeal(phone.workspace, dealId, async () => phone.faults.offline);
const refusals = (phone: TestPhone) => phone.queued().map(({ refusal }) => refusal);

describe("the device store", () => {
  test("a save is one write, whatever is stored already", async () => {
    const { server, phone } = await signedInPhone("Pro");
    await server.push(sampleEdits("session", 120));
    await phone.sync();
    phone.faults.changesLeft = 1;
    await saveSession(phone, "Newest");
    await phone.restart();
    assert.equal((await phone.sessionNames())[0], "Newest");
    assert.equal((await phone.sessionNames()).length, 121);
  });

  test("a write that fails is reported and changes nothing", async () => {
    const { phone } = await signedInPhone();
    const id = await saveSession(phone, "Before");
    phone.faults.changesLeft = 0;
    assert.deepEqual(await trySession(phone, "After", id), { ok: false, problem: "storage_failed" });
    assert.deepEqual(await phone.workspace.writer.remove("session", id), {
      ok: false,
      problem: "storage_failed"
    });
    assert.deepEqual(await phone.sessionNames(), ["Before"]);
  });

  test("a damaged record hides no other, and comes back from the server", async () => {
    const { phone } = await signedInPhone();
    const ids = [
      await saveSession(phone, "Cut"),
      await saveSession(phone, "Misshapen"),
      await saveSession(phone, "Whole")
    ];
    await phone.sync();
    ids.push(await saveSession(phone, "Unsynced"));
    const keyOf = (id: string) => [...phone.entries.keys()].find((key) => key.endsWith(id))!;
    phone.entries.set(keyOf(ids[0]), '{"kind":"sess');
    phone.entries.set(keyOf(ids[1]), '{"kind":"session","record":{}}');
    phone.entries.set(keyOf(ids[3]), "");

    await phone.restart();
    assert.deepEqual(await phone.sessionNames(), ["Whole"]);
    assert.equal(phone.workspace.records.queue.state.get().damaged, 1);
    await phone.sync();
    assert.deepEqual((await phone.sessionNames()).sort(), ["Cut", "Misshapen", "Whole"]);
  });

  test("an edit made while the list is being read shows in it", async () => {
    const { server, phone } = await signedInPhone("Pro");
    const edits = sampleEdits("session", 150);
    await server.push(edits);
    await phone.sync();
    await phone.restart();
    await Promise.all([
      phone.records("session"),
      saveSession(phone, "Renamed", edits[0].record.id),
      phone.sync()
    ]);
    assert.equal((await phone.sessionNames()).at(-1), "Renamed");
  });

  test("a draft that breaks the schema is never stored", async () => {
    const { phone } = await signedInPhone();
    assert.deepEqual(await trySession(phone, " "), { ok: false, problem: "invalid_record" });
    assert.deepEqual(phone.queued(), []);
  });
});

describe("signing in and out", () => {
  test("the app starts signed in with no network", async () => {
    const { phone, email } = await signedInPhone();
    phone.faults.offline = true;
    await phone.restart();
    assert.equal(await phone.sync(), "unreachable");
    assert.equal(phone.workspace.account.current().account.email, email);
  });

  test("calls that find the token expired share one refresh", async () => {
    const { phone } = await signedInPhone();
    api.time.now += HOUR_MS;
    await Promise.all([1, 2, 3, 4].map(() => phone.workspace.request(ENDPOINTS.account)));
    assert.equal(phone.calls.filter((path) => path === ENDPOINTS.refresh.path).length, 1);
  });

  test("a refused refresh keeps unsynced edits, which another account neither sees nor uploads", async () => {
    const { phone, server, email } = await signedInPhone();
    await saveSession(phone, "Mine");
    await api.call(ENDPOINTS.signOut, { refreshToken: (await phone.vault.read())!.refreshToken });
    api.time.now += HOUR_MS;
    const stale = phone.workspace;
    await phone.sync();
    assert.deepEqual(phone.status, { kind: "signedOut", ending: "refresh_refused" });

    const other = await testAccount(api);
    await phone.signIn(other.email);
    assert.equal(await stale.sync.now(), "refresh_refused");
    await phone.sync();
    assert.deepEqual(await phone.sessionNames(), []);
    assert.deepEqual((await other.server.pullAll()).edits, []);

    await phone.app.signOut(phone.workspace);
    await phone.signIn(email);
    await phone.sync();
    await server.refresh();
    assert.equal((await server.pullAll()).edits.length, 1);
  });

  test("a reply that comes after sign-out cannot drop a newer edit", async () => {
    const { phone, email } = await signedInPhone();
    const id = await saveSession(phone, "First");
    phone.faults.onReply = async () => {
      phone.faults.onReply = async () => {};
      await phone.app.signOut(phone.workspace);
      await phone.signIn(email);
      await saveSession(phone, "Second", id);
    };
    await phone.sync();
    await phone.restart();
    assert.deepEqual(await phone.sessionNames(), ["Second"]);
  });

  test("deleting the account wipes this phone at once and another when it next asks", async () => {
    const { phone, openPhone } = await signedInPhone();
    const second = await openPhone();
    await Promise.all([saveSession(phone, "Here"), saveSession(second, "There")]);
    await phone.app.deleteAccount(phone.workspace, "DELETE");
    api.time.now += DAY_MS;
    await second.sync();
    for (const each of [phone, second]) {
      assert.deepEqual(each.status, { kind: "signedOut", ending: "account_deleted" });
      assert.equal(each.entries.size, 0);
      assert.equal(await each.vault.read(), null);
    }
  });

  test("a language chosen offline reaches the other phone later", async () => {
    const { phone, openPhone } = await signedInPhone();
    const second = await openPhone();
    phone.workspace.account.chooseLocale("es");
    await phone.restart();
    await phone.sync();
    await second.sync();
    assert.equal(second.workspace.account.current().account.locale, "es");
    assert.equal(phone.workspace.account.unsentLocale, null);
  });
});

describe("plans", () => {
  test("Free is dealt 20 hands, only by the server, and a lost reply counts once", async () => {
    const { phone } = await signedInPhone();
    phone.faults.offline = true;
    assert.equal(await deal(phone), "unreachable");
    phone.faults.offline = false;
    const dealId = randomUUID();
    phone.faults.onReply = loseReply;
    assert.equal(await deal(phone, dealId), "unreachable");
    phone.faults.onReply = async () => {};
    assert.equal(await deal(phone, dealId), "allowed");
    for (let used = 1; used < 20; used++) assert.equal(await deal(phone), "allowed");
    assert.equal(await deal(phone), "limit");
    assert.equal(phone.workspace.account.current().usage.used, 20);
    api.time.now += DAY_MS;
    assert.equal(phone.workspace.account.current().usage.used, 0);
  });

  test("Pro is dealt offline until the plan expires", async () => {
    const { phone } = await signedInPhone("Pro");
    phone.faults.offline = true;
    assert.equal(await deal(phone), "allowed");
    api.time.now = Date.parse(phone.workspace.account.current().account.planExpiresAt!);
    assert.equal(await deal(phone), "unreachable");
  });

  test("saves made at once never pass the limit", async () => {
    const { phone } = await signedInPhone();
    const results = await Promise.all(Array.from({ length: 12 }, () => trySession(phone, "Turbo")));
    assert.deepEqual(results.slice(10), Array(2).fill({ ok: false, problem: "limit_reached" }));
    assert.equal((await phone.sessionNames()).length, 10);
  });

  test("a record refused for the limit stays, marked, and syncs once there is room", async () => {
    const { phone, server } = await signedInPhone();
    await saveSession(phone, "Eleventh");
    const edits = sampleEdits("session", 10);
    await server.push(edits);
    await phone.sync();
    await phone.restart();
    assert.equal((await phone.sessionNames())[0], "Eleventh");
    assert.deepEqual(refusals(phone), ["limit_reached"]);

    await phone.workspace.writer.remove("session", edits[0].record.id);
    await phone.sync();
    assert.deepEqual(refusals(phone), []);
  });

  test("a downgrade deletes nothing, and leaves the newest records read-only", async () => {
    const { phone, server } = await signedInPhone("Pro");
    const edits = sampleEdits("session", 12);
    await server.push(edits);
    await server.expirePlan();
    await phone.sync();
    assert.equal((await phone.sessionNames()).length, 12);
    assert.deepEqual(await trySession(phone, "New", edits[11].record.id), {
      ok: false,
      problem: "read_only"
    });
    await saveSession(phone, "Old", edits[0].record.id);
  });

  test("billing sells, renews, stops and restores, and a cancelled or refused purchase changes nothing", async () => {
    const { phone, openPhone, email } = await signedInPhone();
    const second = await openPhone();
    const billingOf = (each: TestPhone, agrees = true) => localBilling(each.workspace, async () => agrees);
    const billing = billingOf(phone);

    const refusing = testPhone({ ...(await api.serve({ BILLING: "off" })), time: api.time });
    await refusing.signIn(email);
    assert.equal(await billingOf(refusing).purchase("Pro"), "refused");
    assert.equal(await billingOf(phone, false).purchase("Pro"), "cancelled");
    assert.equal(await billing.restore(), "nothingToRestore");

    assert.deepEqual(
      (await billing.getPlans()).map(({ plan }) => plan),
      ["Pro", "AI"]
    );
    assert.equal(await billing.purchase("AI"), "purchased");
    api.time.now += 31 * DAY_MS;
    assert.equal(await billingOf(second).restore(), "restored");
    await billing.stopRenewal();
    assert.equal(billing.currentEntitlement().plan, "AI");
    api.time.now += 31 * DAY_MS;
    await phone.sync();
    assert.equal(billing.currentEntitlement().plan, "Free");
  });
});

test("an export holds the server's records and the unsynced ones, and says when it may lack some", async () => {
  const { phone, server } = await signedInPhone();
  await server.push(sampleEdits("hand", 2));
  const online = await makeExportFile(phone.workspace, "json");
  assert.equal(online.isComplete, true);
  assert.deepEqual(
    Object.keys(JSON.parse(online.text)),
    Object.keys(await (await server.download("/api/export/all.json")).json())
  );

  phone.faults.offline = true;
  await phone.workspace.writer.save("session", sampleRecord("session", { name: "澳门 Montaña" }));
  const offline = await makeExportFile(phone.workspace, "json");
  const { hands, sessions } = JSON.parse(offline.text);
  assert.deepEqual([hands.length, sessions[0].name, offline.isComplete], [2, "澳门 Montaña", false]);
  assert.match((await makeExportFile(phone.workspace, "session")).text, /澳门 Montaña/);
});
