import assert from "node:assert/strict";
import { test } from "node:test";

import { legalMoves } from "@trainer/engine/betting";
import { bettingOf, standingOf } from "@trainer/engine/tournament";

import { findRun, sittingOf } from "../../apps/mobile/tests/support/sittings";
import { createUser, openSignedIn } from "../support/accounts";
import { startSuite } from "../support/suite";
import { button, doubleTap, HAND_OVER, heroSeat, playHandOut, recordsOf, see } from "./playing";
import { facesAllIn, facesOpen, reopenWith, storedSitting } from "./storedRun";

const app = await startSuite();
const opened = findRun(facesOpen);
const { minTo, maxTo } = legalMoves(bettingOf(opened));

async function sitAt(run) {
  const user = await createUser(app, { plan: "Pro" });
  const page = await openSignedIn(app, user);
  await reopenWith(page, user, sittingOf(run));
  const stored = async () => (await storedSitting(page, user)).run;
  async function heroMoves() {
    const { actions, deal } = (await stored()).hand!;
    return actions
      .filter(({ seat }) => seat === deal.opening.heroSeat)
      .map(({ type, amount }) => [type, amount]);
  }
  return { user, page, stored, heroMoves };
}

test("check 5: with 25 left and 15 paid at 9-max, the badge shows Bubble", async () => {
  const { page } = await sitAt(findRun((run) => standingOf(run).playersLeft === 25, { from: "Bubble" }));
  await see(page, /^\d+\w\w of 25$/);
  await see(page, "15 paid");
  await button(page, /^Bubble$/).click();
  await page.getByRole("dialog", { name: "Bubble" }).waitFor();
});

test("a double tap folds once, and deals one next hand", async () => {
  const { page, stored, heroMoves } = await sitAt(opened);
  await doubleTap(page, /^Fold$/);
  await playHandOut(page);
  assert.deepEqual(await heroMoves(), [["fold", 0]]);

  await doubleTap(page, HAND_OVER);
  await heroSeat(page).waitFor();
  assert.equal((await stored()).handsPlayed, opened.handsPlayed + 1);
  assert.deepEqual(await heroMoves(), []);
});

test("all-in takes a second tap, which a double tap does not give", async () => {
  const { page, heroMoves } = await sitAt(opened);
  await page.getByRole("radio", { name: "All-in" }).click();
  await doubleTap(page, /^All-in/);
  await button(page, /^Tap again/).waitFor();
  assert.deepEqual(await heroMoves(), []);
  await button(page, /^Tap again/).click();
  assert.deepEqual(await heroMoves(), [["allin", maxTo]]);
});

test("the slider stays within the rules by drag, step and key", async () => {
  const { page, heroMoves } = await sitAt(opened);
  await button(page, /^Fold$/).waitFor();
  const slider = page.getByRole("slider");
  const wager = async () => Number(await slider.getAttribute("aria-valuenow"));
  const { x, y, width, height } = (await slider.boundingBox())!;
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width + 30, y, { steps: 4 });
  await button(page, /^All-in/).waitFor();
  assert.equal(await wager(), maxTo);
  await page.mouse.move(x - 30, y, { steps: 4 });
  await page.mouse.up();
  await button(page, "One big blind less").click();
  assert.equal(await wager(), minTo);

  await button(page, "One big blind more").click();
  await slider.press("ArrowRight");
  await button(page, /^Raise to/).click();
  assert.deepEqual(await heroMoves(), [["raise", minTo + 2 * standingOf(opened).bigBlind]]);
});

test("a change of language mid-hand keeps the hand and the chosen size", async () => {
  const { page, stored } = await sitAt(opened);
  await button(page, "One big blind more").click();
  const chosen = await page.getByRole("slider").getAttribute("aria-valuenow");
  await button(page, "Tournament options").click();
  await page.getByRole("radio", { name: "简体中文" }).click();
  await button(page, "关闭").click();
  await button(page, "弃牌").first().waitFor();
  assert.equal(await page.getByRole("slider").getAttribute("aria-valuenow"), chosen);
  assert.deepEqual(await stored(), opened);
});

test("an all-in shows its price and its verdict, which the saved hand keeps", async () => {
  const { page, user } = await sitAt(findRun(facesAllIn, { from: "Bubble" }));
  await see(page, /^You need \d+%, not \d+%$/);
  await playHandOut(page);
  await button(page, /^All-in verdict/).click();
  await see(page, "You folded to the all-in");
  await button(page, "Close").click();

  await doubleTap(page, "Save hand");
  await see(page, "Saved");
  const hands = await recordsOf(user, "hand");
  assert.equal(hands.length, 1);
  assert.deepEqual(
    hands[0].allInVerdicts.map(({ kind, chose }) => [kind, chose]),
    [["call", "fold"]]
  );
});

test("a seat opens what its position means", async () => {
  const { page } = await sitAt(opened);
  await button(page, /^[^,]+, BB, /).click();
  await page.getByRole("dialog", { name: /^Big blind/ }).waitFor();
});
