import assert from "node:assert/strict";
import { test } from "node:test";

import { defaultScenario } from "@trainer/engine/scenarios";

import { sampleRecord } from "../../packages/shared/tests/support/records";
import { button } from "../support/sessions";
import { writesEnded } from "../support/storage";
import { startSuite } from "../support/suite";
import { openAsPro, syncedRecords } from "./openStudy";

const app = await startSuite();
const onButton = (given, fields = {}) =>
  sampleRecord("scenario", { ...defaultScenario({ heroPosition: "BTN", ...given }), ...fields });

test("scenarios come in turn, each names its reference, and the cards never move", async () => {
  const { page, user } = await openAsPro(app, async ({ seed }) => {
    const [rangeId] = await seed("range", [sampleRecord("range")]);
    const ids = await seed("scenario", [
      onButton({ hand: "AKs" }, { rangeId }),
      onButton({ hand: "AA", heroStackBb: 6 }),
      onButton({ hand: "72o", heroStackBb: 50 })
    ]);
    return `/drill?scenarios=${ids}`;
  });
  const cards = page.getByTestId("drill-cards");
  const look = async () => [await cards.boundingBox(), await cards.innerHTML()];

  for (const [move, ...shown] of [
    [/^Shove/, "Right: Shove", "Reference: Raise", "Shove 25%", /your range “Button open”/, "Score: 1 of 1"],
    ["Fold", "Wrong: Fold", "Reference: Shove", /push\/fold solver/, "Score: 1 of 2"],
    [/^Raise to 2\.5/, "Wrong: Raise to 2.5 BB", "Reference: Fold", /A guideline/, "Score: 1 of 3"]
  ]) {
    const before = await look();
    const seat = await page.getByText(/^BTN · /).boundingBox();
    assert.ok(before[0].y + before[0].height <= seat.y, "the hand is above position and stack");
    await button(page, move).click();
    for (const text of shown) await page.getByText(text).waitFor();
    assert.deepEqual(await look(), before);
    await button(page, "Next hand").click();
  }

  await button(page, /^Call/).dblclick();
  await page.getByText("Score: 1 of 4").waitFor();
  await button(page, "Save hand").click();
  await button(page, "Open hand").click();
  await button(page, "Next action").waitFor();

  const attempts = await syncedRecords(page, user, "drillAttempt");
  assert.deepEqual(
    attempts.sort((a, b) => a.at.localeCompare(b.at)).map(({ chosen, correct }) => [chosen, correct]),
    [
      ["shove", true],
      ["fold", false],
      ["raise", false],
      ["call", false]
    ]
  );
  const hands = await syncedRecords(page, user, "hand");
  assert.deepEqual(
    hands.map(({ source, heroPosition }) => [source, heroPosition]),
    [["Drill", "BTN"]]
  );
});

test("only legal moves are offered, and a faulty scenario deals nothing", async () => {
  let ids = [];
  const { page } = await openAsPro(app, async ({ seed }) => {
    const after = (type) => ({ heroPosition: "BB", actionLine: [{ position: "SB", type, sizeBb: null }] });
    ids = await seed("scenario", [
      onButton(after("shove")),
      onButton(after("limp")),
      onButton({ heroStackBb: 600 }, { validated: false })
    ]);
    return `/drill?scenarios=${ids}`;
  });
  await button(page, /^Call/).waitFor();
  assert.equal(await button(page, /^(Shove|Raise)/).count(), 0);
  await button(page, "Fold").click();
  await button(page, "Next hand").click();
  await button(page, "Check").waitFor();
  assert.equal(await button(page, "Fold").count(), 0);

  await page.goto(`/drill?scenarios=${ids[2]}`);
  await page.getByText("This scenario can't be dealt").waitFor();
  assert.equal(await page.getByTestId("drill-cards").count(), 0);
});

test("Train's drill deals random spots, and its attempts reach the stats", async () => {
  const { page } = await openAsPro(app, "/");
  await page.getByRole("button", { name: "Preflop drill" }).click();
  for (let hand = 1; hand <= 3; hand++) {
    await button(page, /^(Call|Check)/).click();
    await page.getByText(new RegExp(`^Score: \\d of ${hand}$`)).waitFor();
    await button(page, "Next hand").click();
  }
  await writesEnded(page);
  await page.goto("/stats");
  await page
    .getByText(/^All drills\d+% \(\d\/3\)$/)
    .first()
    .waitFor();
});
