import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { randomHand } from "../../../../../packages/engine/tests/support/randomHand";
import { equityText } from "../../../src/utilities/replay/equityText";
import { openHandsAt } from "../../../src/utilities/replay/openHands";
import {
  decisionAt,
  nextChapterStep,
  nextMarkStep,
  previousChapterStep,
  timelineOf
} from "../../../src/utilities/replay/timeline";
import { BUBBLE_CALL, THREE_STREETS } from "../../support/savedHands";
import { speaking } from "../../support/speaking";

const forAnyHand = (check) =>
  fc.assert(
    fc.property(fc.nat(), (seed) => check(randomHand(seed))),
    { seed: 4, numRuns: 200 }
  );

test("the street buttons stop at each deal and at the end, and Back first returns to the street's start", () => {
  const timeline = timelineOf(THREE_STREETS);
  assert.deepEqual(
    timeline.chapters.map(({ name, step }) => `${name} ${step} ${timeline.steps[step].pot}`),
    ["preflop 0 150", "flop 4 650", "turn 8 1450", "river 12 3450", "result 17 6450"]
  );
  assert.deepEqual(
    [0, 4, 5, 17].map((step) => [previousChapterStep(timeline, step), nextChapterStep(timeline, step)]),
    [
      [0, 4],
      [0, 8],
      [4, 8],
      [12, 17]
    ]
  );
});

test("each of the hero's decisions is shown before and after its action, and the blinds are skipped", () => {
  forAnyHand((log) => {
    const timeline = timelineOf(log);
    assert.ok(timeline.steps.slice(1).every(({ event }) => event.kind !== "post"));
    for (const [step, { event, toAct }] of timeline.steps.entries()) {
      const isHeros = toAct === log.heroSeat || (event.kind === "action" && event.seat === log.heroSeat);
      assert.equal(decisionAt(timeline, step) !== undefined, isHeros);
    }
  });
});

test("jumping between marks goes round", () => {
  const timeline = timelineOf(THREE_STREETS);
  const marks = [{ actionIndex: 10 }, { actionIndex: 4 }];
  assert.deepEqual(
    [0, 6, 14].map((step) => nextMarkStep(timeline, marks, step)),
    [6, 14, 6]
  );
});

test("no equity rests on a card that is face down", () => {
  forAnyHand((log) => {
    for (const frame of timelineOf(log).steps) {
      const seats = openHandsAt(frame, log.heroSeat, false)?.seats ?? [];
      assert.ok(seats.every((seat) => seat === log.heroSeat || frame.seats[seat].shown));
    }
  });
});

test("revealed cards give an equity once every live hand is known", () => {
  const { steps } = timelineOf(BUBBLE_CALL);
  assert.equal(openHandsAt(steps[7], 2, true), null);
  assert.deepEqual(openHandsAt(steps[8], 2, true)?.seats, [0, 2, 8]);
});

test("only a certain win or loss reads 100% or 0%", () => {
  const { format } = speaking("en-US");
  assert.deepEqual(
    [0, 0.001, 0.456, 0.999, 1].map((equity) => equityText(format, equity, false)),
    ["0%", "<1%", "46%", ">99%", "100%"]
  );
  assert.equal(equityText(format, 0.456, true), "≈46%");
  assert.equal(equityText(format, 1, true), ">99%");
});
