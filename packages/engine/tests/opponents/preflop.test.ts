import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { bettingAfter, legalMoves } from "../../src/betting";
import { CLASS_COUNT, classIndex, rangeShare } from "../../src/cards";
import { PLAY_STYLES, preflopPolicyAt } from "../../src/opponents";
import { CLASSES_BY_OPENING_VALUE } from "../../src/opponents/openingOrder";
import { preparePushFold } from "../../src/solver";
import { payoutsOf, presetById } from "../../src/tournament";
import { randomHand } from "../support/randomHand";
import { folds, handWith, moveShares, nineAt, playedShare, policyNext, usualAction } from "./spots";

const actionsFor = (policy, names) =>
  names
    .split(" ")
    .map((name) => usualAction(policy, name))
    .join(" ");
const rises = (values) => values.every((value, index) => index === 0 || value > values[index - 1]);

test("the opening order holds every class once", () => {
  assert.deepEqual(
    [...CLASSES_BY_OPENING_VALUE].sort((a, b) => a - b),
    [...Array(CLASS_COUNT).keys()]
  );
});

test("deep, opens widen from about 15% under the gun to about half on the button", () => {
  const shares = [0, 2, 4, 5, 6].map((folded) =>
    rangeShare(policyNext(handWith(nineAt(50), folds(folded))).raise)
  );
  assert.ok(
    rises(shares) && Math.abs(shares[0] - 0.15) < 0.02 && Math.abs(shares[4] - 0.48) < 0.04,
    `${shares}`
  );
});

test("short, solid play shoves and calls exactly as the solver does", () => {
  const solved = preparePushFold({
    stacks: nineAt(1000),
    smallBlind: 50,
    bigBlind: 100,
    ante: 100,
    anteType: "bigBlind",
    field: null
  });
  assert.deepEqual([...policyNext(handWith(nineAt(10), folds(5))).shove], [...solved.shoveRange(5)]);
  const caller = policyNext(handWith(nineAt(10), `${folds(5)}, allin, fold, fold`));
  assert.ok(Math.abs(playedShare(caller) - rangeShare(solved.callRange(8, [5]))) < 1e-9);
});

test("an open is re-raised for value and as a bluff, called in position, and otherwise folded to", () => {
  const button = policyNext(handWith(nineAt(60), `${folds(5)}, raise 220`));
  assert.equal(actionsFor(button, "AA AKo 55 QJs 94o K4o"), "raise raise call call fold fold");
  assert.ok(button.raise[classIndex("A4s")] > 0);
  assert.equal(button.raiseTo, 660);
});

test("the big blind defends less as the raise grows, and less against an early seat", () => {
  const defends = (line) => playedShare(policyNext(handWith(nineAt(50), line)));
  const bySize = ["allin", "raise 1000", "raise 400", "raise 200"].map((raise) =>
    defends(`${folds(6)}, ${raise}, fold`)
  );
  assert.ok(rises(bySize.slice(1)) && bySize[0] < 0.25 && bySize[3] > 0.65, `${bySize}`);
  assert.ok(defends(`raise 200, ${folds(7)}`) < bySize[3]);
});

test("at 16 BB an open is shoved over or folded to, more widely against a late seat", () => {
  const [early, late] = [`raise 200, ${folds(6)}`, `${folds(6)}, raise 200`].map((line) =>
    policyNext(handWith(nineAt(16), line))
  );
  assert.equal(actionsFor(late, "AA 66 ATo KQs 83o"), "shove shove shove shove fold");
  assert.equal(rangeShare(late.call), 0);
  assert.ok(rangeShare(late.shove) > 1.5 * rangeShare(early.shove));
});

test("a limper is raised by good hands, and the big blind never folds for free", () => {
  assert.equal(
    actionsFor(policyNext(handWith(nineAt(50), `call, ${folds(5)}`)), "AQo 64s 92o"),
    "raise call fold"
  );
  assert.equal(rangeShare(policyNext(handWith(nineAt(50), `call, ${folds(7)}`)).fold), 0);
});

const stoneBubble = {
  tournament: {
    stage: "HandForHand",
    playersLeft: 16,
    payouts: payoutsOf(presetById("9-max")),
    averageStack: 1400,
    otherStacks: [300, 400, 600, 900, 1200, 1500, 2000, 2500]
  }
};

test("on the stone bubble a covered middle stack calls a shove at most two thirds as often as for chips", () => {
  for (const style of PLAY_STYLES) {
    for (const depth of [9, 14, 19]) {
      const stacks = [40, 12, depth, 12, 12, 12, 12, 12];
      const [onBubble, forChips] = [stoneBubble, {}].map((field) =>
        playedShare(policyNext(handWith(stacks, `${folds(5)}, allin, fold`, field), style))
      );
      assert.ok(onBubble <= (2 / 3) * forChips, `${style} at ${depth}: ${onBubble} against ${forChips}`);
    }
  }
});

test("on the bubble a big stack opens more and a covered stack less, short or deep", () => {
  const opens = (stacks, field) => playedShare(policyNext(handWith(stacks, folds(4), field)));
  for (const depth of [12, 25]) {
    const leader = [...new Array(7).fill(depth), 4 * depth];
    const covered = [3 * depth, 3 * depth, 3 * depth, ...new Array(5).fill(depth)];
    assert.ok(opens(leader, stoneBubble) > 1.2 * opens(leader, {}));
    assert.ok(opens(covered, stoneBubble) < opens(covered, {}));
  }
});

test("the styles differ in how many hands they play and how they enter", () => {
  const [tight, solid, loose, aggressive] = PLAY_STYLES.map((style) =>
    policyNext(handWith(nineAt(50), folds(4)), style)
  );
  assert.ok(playedShare(tight) < 0.75 * playedShare(solid) && playedShare(loose) > 1.4 * playedShare(solid));
  assert.ok(rangeShare(loose.call) > rangeShare(loose.raise));
  assert.ok(
    rangeShare(aggressive.raise) > 1.4 * rangeShare(solid.raise) && rangeShare(aggressive.call) === 0
  );
});

test("an opponent's moves follow the policy that verdicts read", () => {
  const log = handWith(nineAt(60), `${folds(5)}, raise 220`);
  const expected = policyNext(log).raise[classIndex("A4s")];
  assert.ok(expected > 0.1 && expected < 0.9);
  assert.ok(Math.abs(moveShares(log, "Ah4h", "solid", 3000).raise - expected) < 0.03);
});

test("at any preflop turn of any hand, each class's shares sum to 1 and only legal moves get any", () => {
  const holds = fc.property(fc.nat(), fc.constantFrom(...PLAY_STYLES), (seed, style) => {
    const log = randomHand(seed);
    const policyAt = preflopPolicyAt(log, () => style);
    log.actions.forEach(({ street, seat }, actionCount) => {
      if (street !== "preflop") return;
      const { fold, call, raise, shove, raiseTo } = policyAt(actionCount, seat);
      const legal = legalMoves(bettingAfter(log, actionCount));
      for (let hand = 0; hand < CLASS_COUNT; hand++) {
        const shares = [fold[hand], call[hand], raise[hand], shove[hand]];
        assert.ok(Math.min(...shares) > -1e-9 && Math.abs(shares.reduce((a, b) => a + b) - 1) < 1e-9);
      }
      if (legal.canCheck) assert.equal(rangeShare(fold), 0);
      if (legal.raiseType === null) assert.equal(rangeShare(raise) + rangeShare(shove), 0);
      if (rangeShare(raise) > 0) assert.ok(raiseTo >= legal.minTo && raiseTo <= legal.maxTo);
      assert.equal(fold[classIndex("AA")], 0);
    });
  });
  fc.assert(holds, { seed: 2, numRuns: 120 });
});
