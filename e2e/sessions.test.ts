import assert from "node:assert/strict";
import { test } from "node:test";

import { sampleRecord } from "../packages/shared/tests/support/records";
import { createUser, openSignedIn } from "./support/accounts";
import { addSession, button, openTab, typeSession } from "./support/sessions";
import { fillStorage, writesEnded } from "./support/storage";
import { startSuite } from "./support/suite";

const app = await startSuite();

test("check 7: a session made offline is saved, and reaches a second device after reconnecting", async () => {
  const user = await createUser(app, { plan: "Pro" });
  const [phone, tablet] = await Promise.all([openSignedIn(app, user), openSignedIn(app, user)]);

  await phone.context().setOffline(true);
  await addSession(phone, "Offline deepstack");
  await phone.getByText("+21.2%").waitFor();
  await openTab(phone, "Profile");
  await phone.getByText("1 change is waiting to sync.").waitFor();
  assert.deepEqual((await user.pullAll()).edits, []);

  await phone.context().setOffline(false);
  await phone.getByText("Everything is synced.").waitFor();
  await openTab(tablet, "Sessions");
  await tablet.getByRole("button", { name: /Offline deepstack.*\+\$70\.00/ }).waitFor();
});

test("the 11th session is blocked, and its draft outlives the paywall, a restart and making room", async () => {
  const user = await createUser(app);
  await user.seed(
    "session",
    Array.from({ length: 10 }, (_, index) => sampleRecord("session", { name: `Turbo ${index}` }))
  );
  const page = await openSignedIn(app, user);

  await typeSession(page, "Eleventh");
  await button(page, "Save").click();
  await button(page, "Upgrade").click();
  await button(page, "Choose Pro").click();
  await button(page, "Cancel").click();
  await page.getByText("Purchase cancelled. Your plan hasn't changed.").waitFor();

  await writesEnded(page);
  await page.goto("/session-editor");
  assert.equal(await page.getByLabel("Payout (record only)").inputValue(), "400.00");
  await button(page, "Save").click();
  await button(page, "Delete an older session").click();
  assert.equal(await button(page, "Delete and save").isDisabled(), true);
  await page.getByRole("checkbox", { name: "Turbo 0" }).click();
  await button(page, "Delete and save").click();

  await page.getByRole("button", { name: "Eleventh" }).waitFor();
  await page.getByText("10 sessions in EUR").waitFor();
  await button(page, "Add a session").click();
  assert.equal(await page.getByLabel("Name", { exact: true }).inputValue(), "");
});

test("a save that the device refuses says so, and goes through once there is room", async () => {
  const page = await openSignedIn(app, await createUser(app));
  await typeSession(page, "Full disk");
  const freeSpace = await fillStorage(page);
  await button(page, "Save").click();
  await page.getByText("Not saved").waitFor();
  await freeSpace();
  await button(page, "Try again").click();
  await page.getByRole("button", { name: "Full disk" }).waitFor();
});

test("a linked hand opens its replay, and outlives its session", async () => {
  const user = await createUser(app, { plan: "Pro" });
  const [sessionId] = await user.seed("session", [sampleRecord("session")]);
  const [handId] = await user.seed("hand", [sampleRecord("hand", { sessionId, reviewed: true })]);
  const page = await openSignedIn(app, user);

  await openTab(page, "Sessions");
  await page.getByRole("button", { name: /Sunday turbo.*Hands reviewed: 1 of 1/ }).click();
  await page.getByRole("button", { name: /Reviewed$/ }).click();
  await page.waitForURL(`**/hand/${handId}`);
  await page.goBack();
  await button(page, "Delete session").click();
  const pushed = page.waitForResponse("**/api/sync/push");
  await button(page, "Delete").click();
  await page.getByText("No sessions yet").waitFor();
  await pushed;

  const { edits } = await user.pullAll();
  assert.deepEqual(
    edits.map(({ kind, record }) => [kind, record.deleted]),
    [
      ["hand", false],
      ["session", true]
    ]
  );
});
