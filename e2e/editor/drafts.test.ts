import assert from "node:assert/strict";
import { test } from "node:test";

import { createUser } from "../support/accounts";
import { screenshot } from "../support/browser";
import { fillStorage, writesEnded } from "../support/storage";
import { startSuite } from "../support/suite";
import { EARLIER_HAND, openEditor } from "./openEditor";

const app = await startSuite();

test("a draft resumes after the app is closed at every step, and is gone once saved", async () => {
  const user = await createUser(app);
  const { page, thumb } = await openEditor(app, user);
  async function closeAndReopen() {
    await writesEnded(page);
    await page.goto("/hand-editor");
    await thumb.see("Draft restored");
  }

  await thumb.type("Big blind", "400");
  await thumb.tap(/^Tournament details/);
  await thumb.select("Stage", "Bubble");
  await thumb.type("Players left", "17");
  await thumb.type("Average stack", "25bb");
  await thumb.type("Payouts (a record only)", "500\n2-15: 100");
  await screenshot(page, "editor/tournament");
  await closeAndReopen();
  await thumb.tap("Next");
  await thumb.choose("SB");
  await thumb.cards("Ah");
  await closeAndReopen();
  await thumb.cards("5x");
  await thumb.tap("Next");
  await thumb.type("Your stack", "4.8k");
  await thumb.select("Your seat", "Seat 4");
  await closeAndReopen();
  await thumb.tap("Next", "Folds to SB", "All-in 4,800");
  await closeAndReopen();
  await thumb.tap("Fold", "Next");
  await thumb.type("Tags", "shove");
  await closeAndReopen();
  assert.equal(await thumb.field("Notes").count(), 0);
  await thumb.button(/^Notes.*Pro/).waitFor();

  const hand = await thumb.save(user);
  assert.deepEqual(
    [hand.holeCards, hand.heroSeat, hand.stacks[3].chips, hand.resultChips, hand.tags],
    [["Ah", "5x"], 3, 4800, 800, ["shove"]]
  );
  assert.deepEqual(hand.tournament, {
    stage: "Bubble",
    playersLeft: 17,
    averageStack: 10_000,
    payouts: [500, ...new Array(14).fill(100)],
    otherStacks: null
  });
  await writesEnded(page);
  await page.goto("/hand-editor");
  await thumb.see("Step 2 of 5");
  await thumb.button("Your card 1: empty").waitFor();
});

test("editing a saved hand points at what no longer fits, moves its marks and spares the new hand's draft", async () => {
  const user = await createUser(app, { plan: "Pro" });
  const mark = { actionIndex: 10, verdict: "Good", leak: null } as const;
  const [id] = await user.seed("hand", [{ ...EARLIER_HAND, decisions: [mark], notes: "Small c-bet" }]);
  const { page, thumb } = await openEditor(app, user);
  await thumb.cards("8c 8d");
  await writesEnded(page);

  await page.goto(`/hand-editor?id=${id}`);
  await thumb.tap("CO: Fold");
  await screenshot(page, "editor/change");
  await thumb.tap("Call 1,000");
  await page.getByRole("alert").filter({ hasText: "BB: “Check” is out of turn." }).waitFor();
  assert.ok(await thumb.button("Save").isDisabled());
  await screenshot(page, "editor/misfit");
  await thumb.tap("Fold", "Previous");
  await thumb.type("Your stack", "5000");
  await thumb.tap("Next");
  await page.getByRole("alert").filter({ hasText: "It is more than the stack." }).waitFor();
  await thumb.tap("All-in 2,800");

  const hand = await thumb.save(user);
  assert.deepEqual(
    [hand.id, hand.decisions, hand.notes],
    [id, [{ ...mark, actionIndex: 11 }], "Small c-bet"]
  );
  assert.deepEqual([hand.actions[11].type, hand.resultChips], ["allin", 4700]);

  await page.goto("/hand-editor");
  await thumb.button("Your card 2: eight of diamonds").waitFor();
  await thumb.tap("Discard hand");
  await page.getByRole("dialog").getByRole("button", { name: "Discard hand" }).tap();
  await thumb.button("Your card 1: empty").waitFor();
});

test("Undo takes back a whole tap, and a failed write is shown and keeps the hand", async () => {
  const user = await createUser(app);
  await user.seed("hand", [EARLIER_HAND]);
  const { page, thumb } = await openEditor(app, user);
  await thumb.choose("BB");
  await thumb.cards("9s 4d");
  await thumb.tap("Next", "Next", "Folds to BTN", "Undo");
  await thumb.see("UTG to act");

  const freeSpace = await fillStorage(page);
  await thumb.tap("Rest fold");
  await thumb.see(/couldn't store the draft/);
  await thumb.tap("Save");
  await thumb.button("Try again").waitFor();
  await freeSpace();
  await thumb.tap("Try again");
  await page.waitForURL(/\/hand\/[\w-]+$/);
});
