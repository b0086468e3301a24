import assert from "node:assert/strict";
import { test } from "node:test";

import { sampleRecord } from "../../packages/shared/tests/support/records";
import { createUser, openSignedIn } from "../support/accounts";
import { button } from "../support/sessions";
import { writesEnded } from "../support/storage";
import { startSuite } from "../support/suite";
import { choose, openAsPro, syncedRecords } from "./openStudy";

const app = await startSuite();

test("a Free user meets the upgrade panel on every study screen", async () => {
  const page = await openSignedIn(app, await createUser(app));
  for (const path of ["/scenario", "/drill", "/ranges", "/range-editor", "/stats"]) {
    await page.goto(path);
    await button(page, "See plans").waitFor();
    assert.equal(await page.getByRole("button").count(), 2, path);
  }
});

test("after a downgrade, ranges and scenarios can be read and deleted, but not used", async () => {
  const user = await createUser(app, { plan: "Pro" });
  await user.seed("range", [sampleRecord("range", { name: "Steal" })]);
  await user.seed("scenario", [sampleRecord("scenario")]);
  await user.expirePlan();
  const page = await openSignedIn(app, user);

  await page.goto("/ranges");
  await page.getByText("Steal").click();
  await button(page, "Save: needs the Pro plan").waitFor();
  await button(page, "Delete range").click();
  await button(page, "Delete").click();
  await button(page, "See plans").waitFor();

  await page.goto("/scenario");
  await button(page, "Start: needs the Pro plan").waitFor();
  await button(page, "Saved scenarios").click();
  await page.getByRole("button", { name: /^Delete / }).click();
  await button(page, "Delete").click();
  await button(page, "See plans").waitFor();
});

test("Validate lists every reason, and Start waits for a pass with no change since", async () => {
  const { page, user } = await openAsPro(app, "/scenario");
  const stack = page.getByLabel("Your stack, in BB");
  const start = button(page, "Start");

  await stack.fill("600");
  await choose(page, "Stage", "Heads-up");
  await button(page, "Add an action").click();
  await page.getByLabel("Raise to, in BB").fill("1,5");
  await page.getByLabel("Your hand").fill("AK");
  await button(page, "Validate").click();
  const reasons = page.getByRole("dialog").getByRole("alert");
  await reasons.first().waitFor();
  const listed = (await reasons.allInnerTexts()).join("\n");
  for (const reason of [
    /BTN has 600/,
    /UTG must raise to at least 2/,
    /at most/,
    /table of two/,
    /as a class/
  ])
    assert.match(listed, reason);
  await button(page, "Close").click();
  assert.equal(await start.isDisabled(), true);

  await stack.fill("30");
  await choose(page, "Stage", "Bubble");
  await page.getByLabel("Raise to, in BB").fill("2,5");
  await page.getByLabel("Your hand").fill("a♥ kd");
  assert.equal(await start.isDisabled(), true);
  await button(page, "Validate").click();
  await page.getByText("This scenario is valid.").waitFor();
  await stack.fill("31");
  assert.equal(await start.isDisabled(), true);
  await button(page, "Validate").click();

  for (let visit = 0; visit < 2; visit++) {
    await start.click();
    await page.getByText("UTG opens to 2.5 BB.").waitFor();
    await page.getByRole("img", { name: /ace of hearts/i }).waitFor();
    await button(page, "Back").click();
  }
  await writesEnded(page);
  await page.reload();
  assert.equal(await stack.inputValue(), "31");
  const saved = await syncedRecords(page, user, "scenario");
  assert.deepEqual(
    saved.map(({ heroStackBb, hand, validated }) => [heroStackBb, hand, validated]),
    [[31, "AhKd", true]]
  );
});

test("a random scenario passes, and a saved one is reopened and deleted", async () => {
  const { page, user } = await openAsPro(app, async ({ seed }) => {
    await seed("scenario", [sampleRecord("scenario", { heroStackBb: 17 })]);
    return "/scenario";
  });
  await button(page, "Random scenario").click();
  await button(page, "Validate").click();
  await page.getByText("This scenario is valid.").waitFor();

  await button(page, "Saved scenarios").click();
  await page.getByText("BTN opens to 2.2 BB.").click();
  assert.equal(await page.getByLabel("Your stack, in BB").inputValue(), "17");
  assert.equal(await page.getByLabel("SB stack").inputValue(), "20");
  assert.equal(await page.getByLabel("Raise to, in BB").inputValue(), "2.2");
  assert.equal(await button(page, "Start").isDisabled(), true);
  await page.getByRole("button", { name: /Remove the action/ }).click();
  await button(page, "Validate").click();
  await page
    .getByRole("dialog")
    .getByText(/nothing to decide/)
    .waitFor();
  await button(page, "Close").click();

  await button(page, "Saved scenarios").click();
  await page.getByRole("button", { name: /^Delete BB/ }).click();
  await button(page, "Delete").click();
  await page.getByText("Every scenario that you start is kept here.").waitFor();
  assert.deepEqual(await syncedRecords(page, user, "scenario"), []);
});
