import assert from "node:assert/strict";
import { test } from "node:test";

import { replayHand } from "@trainer/engine/betting";
import { seededRandom } from "@trainer/engine/cards";
import { dealHand, finishHand, handLogOf, startRun, turnOf } from "@trainer/engine/tournament";
import { handDraftSchema, runDraftSchema } from "@trainer/shared/schemas";

import { writtenHand } from "../../../../../packages/engine/tests/support/writtenHand";
import { endsRun, namedShowdown, visibleLogOf } from "../../../src/utilities/table/handFlow";
import { endedRunDraft, simulatedHandDraft } from "../../../src/utilities/table/runRecords";
import { sittingSchema } from "../../../src/utilities/table/sitting";
import { findRun, sittingOf } from "../../support/sittings";

const NOW = "2027-03-04T10:00:00.000Z";

test("between hands the table shows the next hand's seats and no card", () => {
  const run = startRun("6-max", seededRandom(1));
  const [waiting] = replayHand(visibleLogOf(run)).frames;
  const dealt = handLogOf(dealHand(run, seededRandom(2)));
  assert.equal(waiting.button, dealt.button);
  assert.ok(waiting.seats.every(({ cards }) => cards === null));
});

test("hands that were turned up before the flop are named on the whole board", () => {
  const log = writtenHand({
    stacks: [900, 900],
    hands: ["AhKd", "QsQc"],
    board: "Qh8s3dKc9h",
    actions: "allin 900, allin 900"
  });
  const categories = namedShowdown(replayHand(log).frames).map(({ event }) => event.made.category);
  assert.deepEqual(categories.sort(), ["pair", "trips"]);
});

for (const ending of ["Busted", "Won"]) {
  test(`on the way to a run that is ${ending}, every hand can be saved and the last is known as such`, () => {
    function checkHand(run) {
      if (turnOf(run) === "finishHand") {
        const log = handLogOf(run);
        handDraftSchema.parse(simulatedHandDraft(run, { handNumber: 1, log, verdicts: [] }, NOW));
        const hasEnded = finishHand(run, seededRandom(1)).state !== "Active";
        assert.equal(endsRun(replayHand(log).frames.at(-1), log), hasEnded);
      }
      return run.state === ending;
    }
    const run = findRun(checkHand, { presetId: "6-max", from: ending === "Won" ? "HeadsUp" : "FinalTable" });
    assert.equal(runDraftSchema.parse(endedRunDraft(run, NOW, NOW)).finishPlace, run.finish.place);
  });
}

test("a stored run reads back whole, and a damaged one is refused", () => {
  const sitting = sittingOf(findRun((run) => turnOf(run) === "hero"));
  assert.deepEqual(sittingSchema.parse(JSON.parse(JSON.stringify(sitting))), sitting);
  assert.equal(sittingSchema.safeParse({ ...sitting, run: { presetId: "9-max" } }).success, false);
});
