import assert from "node:assert/strict";
import { before, test } from "node:test";

import { sampleEdits } from "../../../../../packages/shared/tests/support/records";
import { backUp } from "../../../../api/tests/support/backup";
import { openTestApi } from "../../../../api/tests/support/testApi";
import { saveSession, testAccount } from "../../support/testAccount";
import type { TestPhone } from "../../support/testPhone";

const opening = openTestApi();
let api: Awaited<typeof opening>;
before(async () => (api = await opening));

async function namesAfterSync(phone: TestPhone) {
  assert.equal(await phone.sync(), null);
  return (await phone.sessionNames()).sort();
}

test("saves, edits and deletes since the backup reach a new phone, wherever the old one is closed", async () => {
  for (let changes = 0, isDone = false; !isDone; changes++) {
    const { openPhone } = await testAccount(api);
    const phone = await openPhone();
    const [edited, deleted] = [await saveSession(phone, "Old name"), await saveSession(phone, "Deleted")];
    await phone.sync();
    const restore = await backUp(api.database);
    await saveSession(phone, "New name", edited);
    await saveSession(phone, "Added");
    await phone.workspace.writer.remove("session", deleted);
    await phone.sync();
    await restore();

    phone.faults.changesLeft = changes;
    isDone = (await phone.sync()) === null;
    await phone.restart();
    for (const each of [phone, await openPhone()])
      assert.deepEqual(await namesAfterSync(each), ["Added", "New name"]);
  }
});

test("a push that was answered is sent again, though no pull followed it", async () => {
  const { openPhone } = await testAccount(api);
  const phone = await openPhone();
  const restore = await backUp(api.database);
  await saveSession(phone, "Pushed");
  phone.faults.onReply = async () => void (phone.faults.offline = true);
  await phone.sync();
  assert.deepEqual(phone.queued(), []);
  await restore();

  Object.assign(phone.faults, { offline: false, onReply: async () => {} });
  await phone.restart();
  await phone.sync();
  assert.deepEqual(await namesAfterSync(await openPhone()), ["Pushed"]);
});

test("a phone sends what it had only pulled, and gets what was stored behind its cursor", async () => {
  const { server, openPhone } = await testAccount(api, "Pro");
  const phone = await openPhone();
  const restore = await backUp(api.database);
  for (const count of [200, 50]) await server.push(sampleEdits("session", count));
  await phone.sync();
  await restore();
  await server.push(sampleEdits("session", 1));

  assert.equal((await namesAfterSync(phone)).length, 251);
  assert.equal((await server.pullAll()).edits.length, 251);
});

test("an account made after the backup keeps its data on the phone, where a new one with its email cannot see it", async () => {
  const restore = await backUp(api.database);
  const { email, openPhone } = await testAccount(api);
  const phone = await openPhone();
  const id = await saveSession(phone, "Private");
  await phone.sync();
  await restore();
  assert.equal(await phone.sync(), "refresh_refused");

  await api.signUp(email);
  await phone.signIn(email);
  assert.deepEqual(await namesAfterSync(phone), []);
  assert.ok([...phone.entries.keys()].some((key) => key.endsWith(id)));
});
