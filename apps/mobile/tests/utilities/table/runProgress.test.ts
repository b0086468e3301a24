import assert from "node:assert/strict";
import { test } from "node:test";

import { legalMoves } from "@trainer/engine/betting";
import { seededRandom } from "@trainer/engine/cards";
import { runToEnd } from "@trainer/engine/slices";
import { bettingOf, reviewHand, reviewLater, startRunAt } from "@trainer/engine/tournament";

import { playUntil } from "../../../../../packages/engine/tests/tournament/playedRun";
import { leaveHand, settleReview } from "../../../src/utilities/table/runProgress";
import { sittingSchema } from "../../../src/utilities/table/sitting";
import { sittingOf } from "../../support/sittings";

function callAnything(run) {
  const { canCheck, callTo } = legalMoves(bettingOf(run));
  return canCheck ? { type: "check", to: 0 } : { type: "call", to: callTo };
}

/** Plays a run to its end, closing the app after every hand. */
function play(seed, reviewOf) {
  const random = seededRandom(seed);
  let sitting = sittingOf(runToEnd(startRunAt("9-max", "FinalTable", random)));
  while (sitting.run.state === "Active") {
    const run = playUntil(sitting.run, "finishHand", random, callAnything);
    const left = { ...sitting, ...leaveHand({ ...sitting, run }, random, reviewOf(run)) };
    sitting = sittingSchema.parse(JSON.parse(JSON.stringify(left)));
  }
  return sitting;
}

test("a run whose hands were all left before their reviews ends with the same summary", () => {
  let allIns = 0;
  let mistakes = 0;
  for (let seed = 0; seed < 3; seed++) {
    const patient = play(seed, (run) => runToEnd(reviewHand(run)));
    let hasty = play(seed, () => undefined);
    assert.deepEqual([patient.unreviewed.length, hasty.unreviewed.length], [0, hasty.run.handsPlayed]);
    while (hasty.unreviewed.length > 0)
      hasty = { ...hasty, ...settleReview(hasty, runToEnd(reviewLater(hasty.unreviewed[0]))) };

    assert.deepEqual(hasty.run, patient.run);
    allIns += hasty.run.history.luck.allIns;
    mistakes += hasty.run.history.costliestDecisions.length;
  }
  assert.ok(allIns > 0 && mistakes > 0);
});
