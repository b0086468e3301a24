import assert from "node:assert/strict";
import { test } from "node:test";

import type { PaidPlan } from "@trainer/shared/schemas";
import type { Page } from "playwright-core";

import { BUBBLE_CALL, CASH_STEAL, THREE_STREETS } from "../../apps/mobile/tests/support/savedHands";
import { sampleRecord } from "../../packages/shared/tests/support/records";
import { createUser, openSignedIn } from "../support/accounts";
import { button, openTab } from "../support/sessions";
import { startSuite } from "../support/suite";

const app = await startSuite();

async function openList(plan?: PaidPlan) {
  const user = await createUser(app, { plan });
  const [sessionId] = await user.seed("session", [sampleRecord("session", { name: "Sunday turbo" })]);
  await user.seed("hand", [
    { ...THREE_STREETS, sessionId, reviewed: plan !== undefined },
    { ...CASH_STEAL, tags: ["steal"], playedAt: new Date().toISOString() },
    BUBBLE_CALL
  ]);
  const page = await openSignedIn(app, user);
  await openTab(page, "Hands");
  return page;
}

test("search and every filter narrow the list, and the review progress follows", async () => {
  const page = await openList("Pro");
  await page.getByText("Hands reviewed: 1 of 3").waitFor();
  await page.getByLabel("Search hands").fill("sunday AKo");
  await page.getByText("Hands reviewed: 1 of 1").waitFor();
  await button(page, /BTN.*\+3,250.*Reviewed/).waitFor();
  await page.getByLabel("Search hands").fill("sunday JJ");
  await button(page, "Show all hands").click();

  await button(page, "Filters").click();
  await page.getByRole("radio", { name: "To review" }).click();
  await button(page, "Show 2 hands").waitFor();
  await page.getByRole("checkbox", { name: "BB" }).click();
  await button(page, "Show 1 hand").waitFor();
  await page.getByRole("checkbox", { name: "steal" }).click();
  await button(page, "Show 0 hands").waitFor();
  await page.getByRole("checkbox", { name: "BTN" }).click();
  await button(page, "Show 1 hand").click();
  await button(page, "Filters: 3 in use").waitFor();
  await button(page, /BTN.*\+\$3\.00/).waitFor();
});

test("a Free user filters by source and date, and sees what unlocks the rest", async () => {
  const page = await openList();
  await button(page, "Filters").click();
  assert.equal(await button(page, /needs the Pro plan/).count(), 3);
  await page.getByRole("checkbox", { name: "Cash" }).click();
  await page.getByRole("checkbox", { name: "Simulation" }).click();
  await button(page, "Show 2 hands").waitFor();

  await button(page, "From: Choose").click();
  await button(page, /^\w+ 1, \d{4}$/).click();
  await button(page, "Show 1 hand").waitFor();
  await button(page, "Clear the first date").click();
  await button(page, "Show 2 hands").waitFor();
});

/**
 * Drags the list a little each frame and, before it comes to rest, taps the row in the middle. Gives the row's
 * tag and place, or null if the list has not kept up and is blank there.
 */
const dragAndTap = (page: Page, pixelsPerFrame: number) =>
  page.evaluate(async (pixelsPerFrame) => {
    const middle = innerHeight / 2;
    let list = document.elementFromPoint(innerWidth / 2, middle)!;
    while (getComputedStyle(list).overflowY !== "auto") list = list.parentElement!;
    for (let frame = 0; frame < 100; frame++) {
      list.scrollTop += pixelsPerFrame;
      await new Promise(requestAnimationFrame);
      // Lets React draw what the scroll asked for.
      await new Promise((resolve) => setTimeout(resolve, 10));
    }
    const row = [...list.querySelectorAll("button")].find(
      (each) => Math.abs(each.getBoundingClientRect().top - middle) < each.offsetHeight
    );
    if (!row) return null;
    const tapped = { tag: /day \d+/.exec(row.textContent)![0], top: row.getBoundingClientRect().top };
    row.click();
    return tapped;
  }, pixelsPerFrame);

test("a long list draws few rows, also under a replay, and keeps its place until the search changes", async () => {
  const user = await createUser(app, { plan: "Pro" });
  await user.seed(
    "hand",
    Array.from({ length: 200 }, (_, index) => ({ ...THREE_STREETS, tags: [`day ${index + 100}`] }))
  );
  const page = await openSignedIn(app, user);
  await openTab(page, "Hands");
  await page.getByText("day 299").waitFor();

  for (const pixelsPerFrame of [30, 50, -40]) {
    const tapped = await dragAndTap(page, pixelsPerFrame);
    assert.ok(tapped, "the list went blank");
    await button(page, "Next street").click();
    assert.ok((await page.getByText(/^day /).count()) < 30);
    await button(page, "Back").click();
    const row = page.getByRole("button", { name: tapped.tag });
    await row.waitFor();
    assert.equal((await row.boundingBox())!.y, tapped.top);
  }
  await page.getByLabel("Search hands").fill("day");
  await page.getByText("day 299").waitFor();
});

test("a hand deleted from its replay has left the list underneath", async () => {
  const page = await openList("Pro");
  await button(page, /BTN.*\+3,250/).click();
  await button(page, /^Details/).click();
  await button(page, "Delete").click();
  await page.getByRole("dialog", { name: "Delete this hand?" }).getByText("Delete", { exact: true }).click();
  await page.getByText("Hands reviewed: 0 of 2").waitFor();
  await button(page, /BTN.*\+\$3\.00/).waitFor();
  assert.equal(await button(page, /\+3,250/).count(), 0);
});
