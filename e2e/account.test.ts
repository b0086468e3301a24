import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";

import type { Page } from "playwright-core";

import { PASSWORD, newEmail } from "../apps/api/tests/support/client";
import { sampleRecord } from "../packages/shared/tests/support/records";
import { createUser, openSignedIn, signIn, submitCredentials } from "./support/accounts";
import { addSession, button, openTab } from "./support/sessions";
import { storedKeys } from "./support/storage";
import { startSuite } from "./support/suite";

const app = await startSuite();

async function openSignIn() {
  const page = await app.openDevice();
  await page.goto("/");
  return page;
}

async function download(page: Page, label: string) {
  const [file] = await Promise.all([page.waitForEvent("download"), button(page, label).click()]);
  return readFile(await file.path(), "utf8");
}

async function signOut(page: Page) {
  await openTab(page, "Profile");
  await button(page, "Sign out").click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await button(page, "Sign in").waitFor();
}

test("signing up shows each fault beside its field, offers a retry offline, and then opens Train", async () => {
  const taken = await createUser(app);
  const page = await openSignIn();
  await button(page, "New here? Create an account").click();
  await submitCredentials(page, { email: "nobody", password: "short" });
  await page.getByText("Enter a valid email address.").waitFor();
  await page.getByText("Use at least 8 characters.").waitFor();
  await submitCredentials(page, { email: ` ${taken.email.toUpperCase()} `, password: PASSWORD });
  await page.getByText("This email already has an account.").waitFor();

  await page.context().setOffline(true);
  await submitCredentials(page, { email: newEmail(), password: PASSWORD });
  await page.getByText("Can't reach the server.").waitFor();
  await page.context().setOffline(false);
  await button(page, "Create account").click();
  await page.getByRole("tab", { name: "Train", selected: true }).waitFor();
});

test("the hosted page signs the app in", async () => {
  const user = await createUser(app);
  const page = await openSignIn();
  const [hosted] = await Promise.all([
    page.waitForEvent("popup"),
    button(page, "Continue in the browser").click()
  ]);
  await hosted.getByLabel("Email").fill(user.email);
  await hosted.getByLabel("Password").fill(user.password);
  await button(hosted, "Sign in").click({ noWaitAfter: true });

  await openTab(page, "Profile");
  await page.getByText(user.email).waitFor();
  if (!hosted.isClosed()) await hosted.waitForEvent("close");
});

test("check 11: the export holds hands and sessions, and after deletion sign-in fails and both devices are wiped", async () => {
  const user = await createUser(app);
  await user.seed("hand", [sampleRecord("hand")]);
  const [phone, tablet] = await Promise.all([openSignedIn(app, user), openSignedIn(app, user)]);
  await addSession(phone, "=澳门 Montaña");

  await openTab(phone, "Profile");
  await button(phone, /^Export/).click();
  const exported = JSON.parse(await download(phone, "Everything (JSON)"));
  assert.equal(exported.formatVersion, 1);
  assert.deepEqual(exported.hands[0].holeCards, ["Ah", "Kd"]);
  assert.equal(exported.sessions[0].name, "=澳门 Montaña");
  assert.match(await download(phone, "Sessions (CSV)"), /^\uFEFF.*'=澳门 Montaña/s);
  await button(phone, "Close").click();

  await button(phone, "Delete account").click();
  await phone.getByLabel("Type DELETE to confirm").fill("DELET");
  assert.equal(await button(phone, "Delete for good").isDisabled(), true);
  await phone.getByLabel("Type DELETE to confirm").fill("DELETE");
  await button(phone, "Delete for good").click();
  await phone.getByText("This account has been deleted.").waitFor();
  await tablet.reload();
  await tablet.getByText("This account has been deleted.").waitFor();
  assert.deepEqual([await storedKeys(phone), await storedKeys(tablet)], [[], []]);

  await submitCredentials(phone, user);
  await phone.getByText("The email or password is wrong.").waitFor();
});

test("a language chosen on Sign in or in Profile reaches a second device", async () => {
  const user = await createUser(app);
  const phone = await openSignIn();
  await phone.getByRole("radio", { name: "Español" }).click();
  await button(phone, "Iniciar sesión").waitFor();
  await signIn(phone, user);

  const tablet = await openSignedIn(app, user);
  await openTab(tablet, "Perfil");
  const stored = tablet.waitForResponse((response) => response.request().method() === "PATCH");
  await tablet.getByRole("radio", { name: "简体中文" }).click();
  await stored;
  // By its place, since a sync may already have changed its name.
  await phone.getByRole("tab").nth(2).click();
  await phone.getByText("还没有场次").waitFor();
});

test("two accounts on one device stay apart, and unsynced edits wait for their owner", async () => {
  const [first, second] = await Promise.all([createUser(app), createUser(app)]);
  const page = await openSignedIn(app, first);
  await page.route("**/api/**", (route) => route.abort());
  await addSession(page, "First's own");
  await page.reload();
  await page.getByRole("button", { name: "First's own" }).waitFor();
  await signOut(page);
  await page.unrouteAll();

  await signIn(page, second);
  await openTab(page, "Sessions");
  await page.getByText("No sessions yet").waitFor();
  assert.deepEqual((await second.pullAll()).edits, []);

  await signOut(page);
  await signIn(page, first);
  assert.equal((await first.pullAll()).edits.length, 1);
});

test("a plan can be bought, stopped and restored on another device", async () => {
  const user = await createUser(app);
  const [phone, tablet] = await Promise.all([openSignedIn(app, user), openSignedIn(app, user)]);
  await phone.goto("/plans");
  await phone.getByText("This build charges nothing.").waitFor();
  await button(phone, "Choose AI").click();
  await button(phone, "Start AI").click();
  await phone.getByText(/^Renews on/).waitFor();
  await button(phone, "Cancel renewal").click();
  await button(phone, "Stop renewing").click();
  await phone.getByText(/^Ends on/).waitFor();

  await tablet.goto("/plans");
  await button(tablet, "Restore purchase").click();
  await tablet.getByText("Your AI plan is restored.").waitFor();
});
