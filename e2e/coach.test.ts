import assert from "node:assert/strict";
import { test } from "node:test";

import { ENDPOINTS, type RecordDraft } from "@trainer/shared/schemas";
import type { Page } from "playwright-core";

import { createUser, openSignedIn } from "./support/accounts";
import { FOLDED_ACES, LOST_CALL, withLeak } from "./support/coachedHands";
import { button, openTab } from "./support/sessions";
import { startSuite } from "./support/suite";

const app = await startSuite();

const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
const see = (page: Page, text: string | RegExp) => shown(page, text).first().waitFor();

async function openCoach(hands: RecordDraft<"hand">[] = []) {
  const user = await createUser(app, { plan: "AI" });
  const handIds = await user.seed("hand", hands);
  const page = await openSignedIn(app, user);
  await openTab(page, "Coach");
  return { user, page, handIds };
}

async function describeSpot(page: Page, text: string) {
  await page.getByLabel("Describe the spot").fill(text);
  await button(page, /^Generate scenario$/).click();
}

test("check 8: a 600 BB stack is rejected with its reason, and no cards are dealt", async () => {
  const { user, page } = await openCoach();
  await button(page, /Generate scenario from text/).click();
  await describeSpot(page, "BTN vs UTG open, 9-max, 600bb");
  await see(page, /^BTN has 600\sBB, but a stack must be from 1\sBB to 300\sBB\.$/);
  assert.equal(await button(page, "Start drill").count(), 0);
  assert.equal(await page.getByRole("img", { name: " of " }).count(), 0);
  assert.deepEqual((await user.pullAll()).edits, []);

  await describeSpot(page, "BTN vs UTG open, 9-max, 60bb, zugzwang");
  await see(page, /could not place these words.*“zugzwang”/);
  await see(page, "You named no hand, so cards are dealt at random.");
  await button(page, "Start drill").click();
  await page.getByTestId("drill-cards").waitFor();
  assert.equal(await page.getByRole("img", { name: " of " }).count(), 2);
});

test("check 9: two selected hands get an assessment for each decision", async () => {
  const { user, page } = await openCoach([FOLDED_ACES, LOST_CALL]);
  await button(page, /Analyze selected hands/).click();
  assert.ok(await button(page, "Ask Coach").isDisabled());
  for (const row of [0, 1]) await page.getByRole("checkbox").nth(row).click();
  await button(page, "Ask Coach").click();

  await see(page, "Mistake: 1");
  assert.equal(await shown(page, /^(Good|Close|Mistake|Not judged)$/).count(), 5);
  const cardOf = (decision: string) => shown(page, decision).locator("../..").innerText();
  assert.match(await cardOf("Preflop: Fold"), /Mistake[^]*Better line: Raise to/);
  assert.match(await cardOf("River: Call"), /Good[^]*You needed 25% equity/);

  await page.reload();
  await see(page, "Mistake: 1");
  assert.equal((await user.succeed(ENDPOINTS.recentReports)).reports.length, 1);
  await button(page, "Back").click();
  await button(page, /Analysis of 2 hands/).click();
  await see(page, "Mistake: 1");
});

test("check 10: a Free user sees the upgrade panel on the Coach tab, and behind its links", async () => {
  const page = await openSignedIn(app, await createUser(app));
  await openTab(page, "Coach");
  await button(page, "See plans").waitFor();
  assert.equal(await button(page, /Analyze selected hands/).count(), 0);
  await page.goto("/coach/career");
  await button(page, "See plans").waitFor();
});

test("a sixth hand cannot be chosen", async () => {
  const { page } = await openCoach(Array.from({ length: 6 }, () => FOLDED_ACES));
  await page.setViewportSize({ width: 360, height: 1000 });
  await button(page, /Analyze selected hands/).click();
  for (const row of [0, 1, 2, 3, 4]) await page.getByRole("checkbox").nth(row).click();
  await see(page, "Chosen: 5 of 5");
  assert.ok(await page.getByRole("checkbox").nth(5).isDisabled());
});

test("from the replay, an unreachable server and a failed report each offer a retry", async () => {
  const { page, handIds } = await openCoach([FOLDED_ACES]);
  await page.goto(`/hand/${handIds[0]}`);
  await button(page, /^Review$/).click();
  await page.route(`**${ENDPOINTS.askCoach.path}`, (route) => route.abort(), { times: 1 });
  await page.route(
    `**${ENDPOINTS.coachReport.path}`,
    async (route) => {
      const report = await (await route.fetch()).json();
      await route.fulfill({ json: { ...report, status: "Failed", body: null } });
    },
    { times: 1 }
  );
  await button(page, "Ask Coach").click();
  await button(page, "Try again").click();
  await see(page, /could not finish this report/);
  await button(page, "Try again").click();
  await see(page, "Mistake: 1");
});

test("weakness training needs three tagged hands, then drills the spot of the leak", async () => {
  const tagged = withLeak(FOLDED_ACES, "openTooTight");
  const { user, page } = await openCoach([tagged, tagged]);
  await button(page, /Weakness training/).click();
  await see(page, "Reviewed hands with a leak tag: 2 of 3");

  await user.seed("hand", [tagged]);
  await button(page, "Back").click();
  await button(page, /Weakness training/).click();
  await see(page, "Opening too tight");
  await button(page, "Drill 4 hands").click();
  await see(page, "Preflop drill");
  await button(page, "Fold").waitFor();
});
