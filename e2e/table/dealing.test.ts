import assert from "node:assert/strict";
import { test } from "node:test";

import { ENDPOINTS } from "@trainer/shared/schemas";

import { createUser, openSignedIn } from "../support/accounts";
import { startSuite } from "../support/suite";
import { button, HAND_OVER, heroSeat, leaveHand, playHandOut, see } from "./playing";
import { storedSitting } from "./storedRun";

const app = await startSuite();
const PROMPT = "That's today's 20 hands";
const handsUsed = async (user) => (await user.succeed(ENDPOINTS.account)).usage.used;

test("check 1: the twentieth hand fills the counter, and the next deal shows the upgrade prompt", async () => {
  const user = await createUser(app);
  await user.useHands(19);
  const page = await openSignedIn(app, user);
  await see(page, "19 / 20 today");
  await button(page, /Turbo 6-max/).click();
  await playHandOut(page);
  await see(page, "20 / 20 today");
  await leaveHand(page);
  await see(page, PROMPT);
  assert.equal((await storedSitting(page, user)).run.hand, null);

  await page.getByRole("dialog").getByRole("button", { name: "See plans" }).click();
  await button(page, "Choose Pro").click();
  await button(page, "Start Pro").click();
  await see(page, "You're on Pro now.");
  await button(page, "Back").click();
  await heroSeat(page).waitFor();
  assert.equal((await storedSitting(page, user)).run.handsPlayed, 1);
});

test("check 2: hands used on one device block dealing on another", async () => {
  const user = await createUser(app);
  const unaware = await openSignedIn(app, user);
  await see(unaware, "0 / 20 today");
  await user.useHands(20);
  await button(unaware, /Turbo 9-max/).click();
  await see(unaware, PROMPT);
  assert.equal(await heroSeat(unaware).count(), 0);

  const second = await openSignedIn(app, user);
  await see(second, "20 / 20 today");
  await button(second, /Turbo 9-max/).click();
  await see(second, PROMPT);
  assert.equal(await handsUsed(user), 20);
});

test("offline, a Free player is asked to try again and keeps the run", async () => {
  const user = await createUser(app);
  const page = await openSignedIn(app, user);
  await page.context().setOffline(true);
  await button(page, /Turbo 8-max/).click();
  await see(page, /^Free hands need a connection/);
  assert.equal(await heroSeat(page).count(), 0);

  await page.context().setOffline(false);
  await button(page, "Try again").click();
  await heroSeat(page).waitFor();
  assert.equal(await handsUsed(user), 1);
});

test("offline, a Pro player is dealt hand after hand", async () => {
  const user = await createUser(app, { plan: "Pro" });
  const page = await openSignedIn(app, user);
  await page.context().setOffline(true);
  await button(page, /Turbo 2-max/).click();
  await playHandOut(page);
  await leaveHand(page);
  await playHandOut(page);
  assert.equal((await storedSitting(page, user)).run.handsPlayed, 1);
});

test("a deal whose answer was lost counts once when the app is reopened", async () => {
  const user = await createUser(app);
  const page = await openSignedIn(app, user);
  const loseAnswer = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route(`**${ENDPOINTS.deal.path}`, loseAnswer, { times: 1 });
  await button(page, /Turbo 9-max/).click();
  await see(page, /^Free hands need a connection/);
  assert.equal(await handsUsed(user), 1);

  await page.reload();
  await heroSeat(page).waitFor();
  assert.equal(await handsUsed(user), 1);
});

test("closed at each step of a hand, the app resumes it with the same cards and no second count", async () => {
  const user = await createUser(app);
  const page = await openSignedIn(app, user);
  await button(page, /Turbo 2-max/).click();
  await heroSeat(page).waitFor();
  const { deal } = (await storedSitting(page, user)).run.hand!;
  const moves = /^(Check$|Call \d|Tap again)/;

  for (;;) {
    const before = (await storedSitting(page, user)).run.hand!;
    await page.reload();
    await button(page, HAND_OVER).or(button(page, moves)).waitFor();
    const after = (await storedSitting(page, user)).run.hand!;
    assert.deepEqual(after.deal, deal);
    assert.deepEqual(after.actions.slice(0, before.actions.length), before.actions);
    if (await button(page, HAND_OVER).isVisible()) break;
    await button(page, moves).click();
    if (await page.getByText("Tap again").isVisible()) await button(page, moves).click();
  }
  assert.equal(await handsUsed(user), 1);
});
