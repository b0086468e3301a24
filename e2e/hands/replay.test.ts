import assert from "node:assert/strict";
import { test } from "node:test";

import type { PaidPlan, RecordDraft } from "@trainer/shared/schemas";
import type { Page } from "playwright-core";

import { BUBBLE_CALL, CASH_STEAL, THREE_STREETS } from "../../apps/mobile/tests/support/savedHands";
import { createUser, openSignedIn } from "../support/accounts";
import { button, openTab } from "../support/sessions";
import { fillStorage } from "../support/storage";
import { startSuite } from "../support/suite";

const app = await startSuite();

async function openReplay(hand: RecordDraft<"hand">, plan?: PaidPlan) {
  const user = await createUser(app, { plan });
  await user.seed("hand", [hand]);
  const page = await openSignedIn(app, user, { permissions: ["clipboard-read", "clipboard-write"] });
  await openTab(page, "Hands");
  await button(page, /2024/).click();
  return page;
}

const see = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
const table = (page: Page) => page.getByTestId("poker-table");
const boardOf = (page: Page) =>
  page
    .getByRole("group", { name: "Board" })
    .getByRole("img", { name: " of " })
    .evaluateAll((cards) => cards.map((card) => card.getAttribute("aria-label")));

test("check 6: each street shows the correct board and pot, forwards and back", async () => {
  const page = await openReplay(THREE_STREETS);
  const board = ["king of clubs", "seven of spades", "two of diamonds", "nine of hearts", "three of clubs"];
  const stops = [
    { cards: 0, pot: "150" },
    { cards: 3, pot: "650" },
    { cards: 4, pot: "1,450" },
    { cards: 5, pot: "3,450" },
    { cards: 5, pot: "6,450" }
  ];
  async function expectStop({ cards, pot }: (typeof stops)[number]) {
    await see(page, `Pot ${pot}`);
    assert.deepEqual(await boardOf(page), board.slice(0, cards));
    const queens = await table(page).getByRole("img", { name: /queen/ }).count();
    assert.equal(queens, pot === "6,450" ? 2 : 0);
  }

  for (const stop of stops.slice(0, -1)) {
    await expectStop(stop);
    await button(page, "Next street").click();
  }
  await see(page, "Your result: +3,250");
  for (const stop of stops.slice(1).reverse()) {
    await expectStop(stop);
    await button(page, "Previous street").click();
  }
  await expectStop(stops[0]);
});

test("a Free user sees each price and can switch to BB, while equity and marks are locked", async () => {
  const page = await openReplay(THREE_STREETS);
  await openTab(page, "River");
  await button(page, "Next action").click();
  await see(page, "BB bets 1,500");
  await see(page, "1,500 to call · pot odds 3.3:1");
  await see(page, "You need 23% to call");
  await page.getByRole("checkbox", { name: /big blinds/ }).click();
  await see(page, "Pot 49.5 BB");

  await button(page, "Mark").click();
  await see(page, "Mark decisions and tag your leaks");
  await button(page, "Not now").click();
  await page.getByRole("checkbox", { name: "Reveal opponents' cards" }).click();
  await button(page, "Previous action").click();
  await button(page, "Show equity").waitFor();
  assert.equal(await table(page).getByText("%").count(), 0);
});

test("an all-in shows its ICM price and verdict, then runs out by itself with exact equities", async () => {
  const page = await openReplay(BUBBLE_CALL, "Pro");
  await see(page, "Hand-for-hand");
  await button(page, /^You, BB/).click();
  await page.getByRole("dialog", { name: /Big blind/ }).waitFor();
  await button(page, "Close").click();
  await button(page, "Review").click();
  await button(page, /You call/).click();
  await see(page, /^You need \d+%, not 38%$/);
  await button(page, "ICM risk: High").waitFor();
  assert.equal(await table(page).getByText("%").count(), 0);
  await button(page, "Verdict").click();
  await see(page, "Your choice cost 47.3 payout units.");
  await button(page, "Close").click();

  // Of 42 rivers, seven spades that do not pair the board and three queens beat the set.
  await openTab(page, "Turn");
  await see(page, "Your equity: 76%");
  await button(page, "Play the hand").click();
  await see(page, "Your result: +28,500");
  await button(page, "Play the hand").waitFor();
});

test("a mark outlives a failed write, and marks, notes and the review outlive a restart", async () => {
  const page = await openReplay(THREE_STREETS, "Pro");
  await button(page, "Mark").click();
  await page.getByRole("radio", { name: "Good" }).click();
  await button(page, "Save").click();
  await openTab(page, "River");
  await button(page, "Next action").click();
  await button(page, "Mark").click();
  await page.getByLabel("Or name your own leak").fill("Paying off rivers");
  const freeSpace = await fillStorage(page);
  await button(page, "Save").click();
  await button(page, "Try again").waitFor();
  await freeSpace();
  await button(page, "Try again").click();

  for (const narration of ["You call 1,500", "You raise to 300"]) {
    await button(page, "Next marked decision").click();
    await see(page, narration);
  }
  await button(page, "Review").click();
  await button(page, "Add notes").click();
  await page.getByLabel("What do you want to remember?").fill("He never bluffs here");
  await button(page, "Save").click();
  await button(page, "Mark reviewed").click();
  await button(page, "Reviewed").waitFor();

  await page.reload();
  await button(page, "Reviewed").click();
  await button(page, /Preflop.*Good/).waitFor();
  await button(page, /River · Paying off rivers.*Mistake/).waitFor();
  await see(page, "He never bluffs here");
  await button(page, "Ask Coach: needs the AI plan").waitFor();
});

test("a cash hand is shared as text, and deleted only after a question", async () => {
  const page = await openReplay(CASH_STEAL);
  await see(page, "Pot $3.00");
  await button(page, /^Details/).click();
  await button(page, "Share as text").click();
  await see(page, /^Copied/);
  assert.match(await page.evaluate<string>("navigator.clipboard.readText()"), /You raise to \$5\.50/);

  await button(page, "Delete").click();
  await button(page, "Cancel").click();
  await button(page, "Delete").click();
  await page.getByRole("dialog", { name: "Delete this hand?" }).getByText("Delete", { exact: true }).click();
  await see(page, "No hands yet");
});
