import assert from "node:assert/strict";
import { test } from "node:test";

import { bettingAfter, validateHand } from "../../src/betting";
import { seededRandom } from "../../src/cards";
import { dealDrill, defaultScenario, finishDrill, randomScenario, referenceFor } from "../../src/scenarios";
import { randomLegalMove } from "../support/randomHand";

function referenceOf(given, cell?) {
  const log = dealDrill(defaultScenario({ heroPosition: "BTN", ...given }), seededRandom(1));
  return referenceFor(log, log.actions.length, cell);
}
const shoveBy = (position) => [{ position, type: "shove", sizeBb: null }];

test("a short stack that is first in gets the solver's shove or fold", () => {
  const { source, right } = referenceOf({ heroStackBb: 8, hand: "A9o" });
  assert.deepEqual([source, right], ["solver", ["shove"]]);
  assert.deepEqual(referenceOf({ heroStackBb: 8, heroPosition: "UTG", hand: "72o" }).right, ["fold"]);
});

test("a deep stack gets a guideline with a size", () => {
  const { source, action, raiseTo } = referenceOf({ heroStackBb: 50, hand: "AhKd" });
  assert.deepEqual([source, action, raiseTo], ["guideline", "raise", 2200]);
});

test("a call that is right heads-up is a fold on the stone bubble", () => {
  const spot = { heroPosition: "BB", heroStackBb: 12, actionLine: shoveBy("SB"), hand: "K9o" };
  assert.equal(referenceOf({ ...spot, stage: "HeadsUp" }).action, "call");
  assert.equal(referenceOf({ ...spot, stage: "HandForHand" }).action, "fold");
});

test("in a mixed cell each action played a quarter of the time is right", () => {
  const { source, right } = referenceOf({}, { fold: 24, call: 25, raise: 51, shove: 0 });
  assert.deepEqual([source, right], ["range", ["call", "raise"]]);
});

test("a range's shove is a call where the bet already covers the hero", () => {
  const { right } = referenceOf({ actionLine: shoveBy("CO") }, { fold: 0, call: 0, raise: 0, shove: 100 });
  assert.deepEqual(right, ["call"]);
});

test("every random drill has a right answer, and any answer gives a hand that can be saved", () => {
  const random = seededRandom(11);
  for (let drill = 0; drill < 150; drill++) {
    const log = dealDrill(randomScenario(random), random);
    const { action, right } = referenceFor(log, log.actions.length);
    assert.ok(right.includes(action));
    const hand = finishDrill(log, randomLegalMove(bettingAfter(log, log.actions.length), random), random);
    assert.equal(validateHand(hand).ok, true, JSON.stringify(hand));
  }
});
