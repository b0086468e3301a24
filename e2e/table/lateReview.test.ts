import assert from "node:assert/strict";
import { test } from "node:test";

import { legalMoves, replayHand } from "@trainer/engine/betting";
import { runToEnd } from "@trainer/engine/slices";
import { bettingOf, handLogOf, reviewHand, turnOf } from "@trainer/engine/tournament";

import { findRun, sittingOf } from "../../apps/mobile/tests/support/sittings";
import { createUser, openSignedIn } from "../support/accounts";
import { startSuite } from "../support/suite";
import { button, eventually, recordsOf, see } from "./playing";
import { reopenWith, storedSitting } from "./storedRun";

const app = await startSuite();

/** Sliced work continues on timers of no delay. These never fire, until the app is opened without `?slow`. */
const STALL_ENGINE = `if (location.search === "?slow") {
  const wait = setTimeout.bind(window);
  window.setTimeout = (task, delay) => wait(task, delay === 0 ? 1e9 : delay);
}`;

function callAnything(run) {
  const { canCheck, callTo } = legalMoves(bettingOf(run));
  return canCheck ? { type: "check", to: 0 } : { type: "call", to: callTo };
}

/** The end of a hand that has a verdict and luck, on a device too slow to work them out. */
async function sitAfterAllIn(heroChips: (chips: number) => boolean) {
  const run = findRun(
    (run) => {
      if (turnOf(run) !== "finishHand" || run.history.luck.allIns > 0) return false;
      const { verdicts, luck } = runToEnd(reviewHand(run));
      const log = handLogOf(run);
      const chips = replayHand(log).frames.at(-1)!.seats[log.heroSeat].chips!;
      return verdicts.length > 0 && luck !== null && heroChips(chips);
    },
    { from: "FinalTable", heroMove: callAnything }
  );
  // With no hand left today, no further one is dealt to be counted too.
  const user = await createUser(app);
  await user.useHands(20);
  const page = await openSignedIn(app, user);
  await page.addInitScript(STALL_ENGINE);
  await reopenWith(page, user, sittingOf(run), "/table?slow");

  const { verdicts, luck } = runToEnd(reviewHand(run));
  const stored = () => storedSitting(page, user);
  async function assertNothingLost() {
    const { history } = (await eventually(stored, ({ unreviewed }) => unreviewed.length === 0)).run;
    const judged = ({ judgements: { right, close, mistake } }) => right + close + mistake;
    assert.equal(judged(history), judged(run.history) + verdicts.length);
    assert.deepEqual([history.luck.allIns, Math.round(history.luck.chips)], [1, Math.round(luck!.chips)]);

    const savedVerdicts = async () => (await recordsOf(user, "hand")).flatMap((hand) => hand.allInVerdicts);
    const saved = await eventually(savedVerdicts, (found) => found.length > 0);
    const outline = ({ actionIndex, judgement }) => [actionIndex, judgement];
    assert.deepEqual(saved.map(outline), verdicts.map(outline));
  }
  return { page, stored, assertNothingLost };
}

test("Save and Next hand do not wait for the verdict, which outlives closing the app", async () => {
  const { page, stored, assertNothingLost } = await sitAfterAllIn((chips) => chips > 0);
  await button(page, "Save hand").click();
  await see(page, "Saved");
  await button(page, "Next hand").click();
  await eventually(stored, ({ unreviewed }) => unreviewed.length === 1);

  await page.goto("/table");
  await assertNothingLost();
});

test("the summary opens before the last hand's verdict, and a hand saved there gets it", async () => {
  const { page, stored, assertNothingLost } = await sitAfterAllIn((chips) => chips === 0);
  await button(page, "See summary").click();
  const { run } = await eventually(stored, ({ run }) => run.state === "Busted");
  await button(page, `Save hand ${run.handsPlayed}`).click();
  await eventually(stored, ({ savedHands }) => savedHands.length === 1);
  assert.equal(await page.getByText("All-in luck").count(), 0);

  await page.goto("/run-summary");
  await see(page, "All-in luck");
  await assertNothingLost();
});
