import { test } from "node:test";

import { sampleRecord } from "../../packages/shared/tests/support/records";
import { startSuite } from "../support/suite";
import { openAsPro } from "./openStudy";

const app = await startSuite();

test("stats give hands played, accuracy by position and stage, and results for each currency", async () => {
  const { page } = await openAsPro(app, async ({ seed }) => {
    await seed("run", [sampleRecord("run", { handsPlayed: 1000 }), sampleRecord("run", { handsPlayed: 96 })]);
    await seed("drillAttempt", [
      sampleRecord("drillAttempt", { position: "BB", stage: "Bubble", correct: true }),
      sampleRecord("drillAttempt", { position: "BB", stage: "Middle", correct: false }),
      sampleRecord("drillAttempt", { position: "CO", stage: "Bubble", correct: true })
    ]);
    await seed("session", [
      sampleRecord("session", { buyIn: "100.00", entries: 1, payout: "0.00" }),
      sampleRecord("session", { buyIn: "100.00", entries: 1, payout: "300.00" }),
      sampleRecord("session", { buyIn: "50.00", entries: 2, payout: "25.00", currency: "USD" })
    ]);
    return "/stats";
  });
  const see = (label, value) =>
    page
      .getByText(label + value, { exact: true })
      .first()
      .waitFor();

  await see("In finished tournaments", "1,096");
  await see("All drills", "67% (2/3)");
  await see("BB", "50% (1/2)");
  await see("Bubble", "100% (2/2)");
  await page.getByText("+50%").waitFor();
  await page.getByRole("img", { name: /ending at \+€100\.00/ }).waitFor();
  await page.getByRole("radio", { name: "USD" }).click();
  await page.getByText("-75%").waitFor();
  await page.getByRole("img", { name: /ending at -\$75\.00/ }).waitFor();
});
