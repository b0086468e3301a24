import assert from "node:assert/strict";
import { test } from "node:test";

import { sampleRecord } from "../../packages/shared/tests/support/records";
import { createUser } from "../support/accounts";
import { screenshot } from "../support/browser";
import { writesEnded } from "../support/storage";
import { startSuite } from "../support/suite";
import { EARLIER_HAND, openEditor } from "./openEditor";

const app = await startSuite();

async function afterEarlierHands(count = 1) {
  const user = await createUser(app);
  await user.seed("hand", new Array(count).fill(EARLIER_HAND));
  return { user, ...(await openEditor(app, user)) };
}

test("a 9-handed hand with a bet and a call on every street takes at most 40 taps", async (context) => {
  const { user, page, thumb } = await afterEarlierHands();
  await thumb.choose("CO");
  await thumb.cards("Ah Kd");
  await screenshot(page, "editor/taps-cards");
  await thumb.tap("Next", "Next");
  await screenshot(page, "editor/taps-preflop");
  await thumb.tap("Folds to CO", "Raise to 2,200", "Folds to BB", "Call 2,200");
  await thumb.cards("Kh 7c 2s");
  await thumb.tap("Check", "Bet 2,000");
  await screenshot(page, "editor/taps-flop");
  await thumb.tap("Call 2,000");
  await thumb.cards("9d");
  await thumb.tap("Check", "Bet 5,000", "Call 5,000");
  await thumb.cards("Qx");
  await thumb.tap("Check", "Bet 14,900", "Call 14,900");
  await screenshot(page, "editor/taps-winner");
  await thumb.tap("You (CO)");
  await thumb.see("+25,600");
  const hand = await thumb.save(user);

  // One more opened the editor.
  const taps = thumb.taps + 1;
  context.diagnostic(`${taps} taps`);
  assert.ok(taps <= 40, `${taps} taps`);
  assert.deepEqual(hand.potByStreet, [5900, 9900, 19_900, 49_700]);
  assert.deepEqual(
    [hand.heroPosition, hand.board, hand.resultChips],
    ["CO", ["Kh", "7c", "2s", "9d", "Qx"], 25_600]
  );
  assert.deepEqual(new Set(hand.stacks.map(({ chips }) => chips)), new Set([null]));
});

test("two all-ins and a call make a main pot of 25,500 and a side pot of 34,000", async () => {
  const user = await createUser(app);
  const { page, thumb } = await openEditor(app, user);
  await thumb.type("Big blind", "1k");
  await screenshot(page, "editor/sidepot-game");
  await thumb.tap("Next");
  await thumb.choose("BTN");
  await thumb.cards("Ks Kd");
  await thumb.tap("Next");
  await thumb.choose("Big blinds");
  await thumb.type("Your stack", "25");
  await screenshot(page, "editor/sidepot-stacks");
  await thumb.tap("Next", "Folds to CO", "All-in");
  await thumb.type("All-in for", "8,000");
  await thumb.tap("Done", "All-in 25,000", "Fold", "Call 25,000");
  await thumb.cards("2c 7d 9h 4s Jc");
  await page
    .getByText(/^Main pot\s*25,500$/)
    .first()
    .waitFor();
  await page
    .getByText(/^Side pot 1\s*34,000$/)
    .first()
    .waitFor();

  await thumb.tap("CO card 1: empty");
  await thumb.cards("Ah Ad");
  await screenshot(page, "editor/sidepot-winner");
  await thumb.tap("CO", "You (BTN)", "Next");
  await thumb.see("+9,000");
  await screenshot(page, "editor/sidepot-finish");
  const hand = await thumb.save(user);
  assert.deepEqual([hand.potByStreet[0], hand.resultChips], [59_500, 9000]);

  await writesEnded(page);
  await page.goto("/hand-editor");
  await thumb.choose("CO");
  await thumb.cards("5s 5d");
  await thumb.tap("Next", "Use the stacks after the last hand");
  await thumb.see("34 BB");
});

test("an all-in whose run-out is forgotten is saved with its winner and no invented cards", async () => {
  const { user, thumb } = await afterEarlierHands();
  await thumb.choose("BB");
  await thumb.cards("Ah Kx");
  await thumb.tap("Next");
  await thumb.type("Your stack", "19k");
  await thumb.tap(
    "Next",
    "Folds to SB",
    "All-in",
    /^Had everyone covered/,
    "Call 18,000",
    "I forgot the run-out",
    "SB"
  );
  const hand = await thumb.save(user);
  assert.deepEqual([hand.board, hand.resultChips, hand.actions.at(-2)!.type], [[], -19_000, "raise"]);
});

test("check 4: a board that repeats a hole card is named in an error, and Save is disabled", async () => {
  const { page, thumb } = await afterEarlierHands();
  await thumb.choose("BTN");
  await thumb.cards("Ah Kd Ah 7c 2s");
  const error = page.getByRole("alert").filter({ hasText: "Duplicate card: ace of hearts." });
  await error.waitFor();
  assert.ok(await thumb.button("Save").isDisabled());
  await screenshot(page, "editor/duplicate");

  // The same in a hand that could otherwise be saved.
  await thumb.tap("Flop card 1: ace of hearts");
  await thumb.cards("As");
  await thumb.tap(
    "Next",
    "Next",
    "Folds to BTN",
    "Raise to 2,000",
    "Folds to BB",
    "Call 2,000",
    "Check",
    /^Bet 1,000$/,
    "Fold"
  );
  assert.ok(await thumb.button("Save").isEnabled());
  await thumb.tap("Flop card 1: ace of spades", "Type cards");
  await thumb.type("Cards", "A♥ 7c 2s");
  await thumb.tap("Done");
  await error.waitFor();
  assert.ok(await thumb.button("Save").isDisabled());
});

test("a cash hand keeps its cents, straddle, rake, session and notes", async () => {
  const user = await createUser(app, { plan: "Pro" });
  const [sessionId] = await user.seed("session", [
    sampleRecord("session", { type: "Cash", currency: "EUR" })
  ]);
  const { page, thumb } = await openEditor(app, user, `?sessionId=${sessionId}`);
  await thumb.select("Players dealt in", "6 players");
  await thumb.type("Big blind", "0.50");
  await thumb.type("Straddle", "2bb");
  await screenshot(page, "editor/cash-game");
  await thumb.tap("Next");
  await thumb.choose("BTN");
  await thumb.tap("Type cards");
  await thumb.type("Cards", "10h 9h");
  await thumb.tap("Done", "Next", "Next", "Folds to BTN", "Type a size");
  await thumb.type("Raise to", "1.50");
  await thumb.tap("Done");
  await thumb.see("At least €2.00.");
  await thumb.type("Raise to", "3.25");
  await thumb.tap("Done", "Folds to UTG");
  await screenshot(page, "editor/cash-action");
  await thumb.tap("Call €3.25");
  await thumb.cards("Qs 8d 2c");
  await thumb.tap("Check", "Bet €0.50", "Fold", "Next");
  await thumb.type("Rake", "8");
  await thumb.see("The rake must be less than the pot.");
  await thumb.type("Rake", "0.35");
  await thumb.type("Notes", "Straddler folds too much");
  await thumb.type("Tags", "c-bet, straddle");
  await thumb.see("+€3.65");
  await screenshot(page, "editor/cash-finish");

  const hand = await thumb.save(user);
  assert.deepEqual(
    [hand.source, hand.currency, hand.smallBlind, hand.straddle, hand.rake, hand.resultChips, hand.sessionId],
    ["Cash", "EUR", 25, 100, 35, 365, sessionId]
  );
  assert.deepEqual(
    [hand.notes, hand.tags, hand.playedAt.slice(0, 10)],
    ["Straddler folds too much", ["c-bet", "straddle"], "2025-01-01"]
  );
});

test("check 3: a Free user's 51st hand is blocked with a choice to delete or upgrade, and is kept", async () => {
  const { user, page, thumb } = await afterEarlierHands(50);
  await thumb.choose("UTG");
  await thumb.cards("7h 2d");
  await thumb.tap("Next", "Next", "Fold");
  await thumb.see("You can stop here");
  await thumb.tap("Save");
  await thumb.see("Free keeps 50 hands");
  await thumb.button(/upgrade/i).waitFor();
  assert.equal((await user.pullAll()).edits.length, 50);

  await writesEnded(page);
  await page.reload();
  await thumb.see("Draft restored");
  await thumb.tap("Save", "Delete an older hand");
  await page.getByRole("checkbox").first().tap();
  await thumb.tap(/^Delete.*save/i);
  await page.waitForURL(/\/hand\/[\w-]+$/);
});
