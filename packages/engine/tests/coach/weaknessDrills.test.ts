import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { seededRandom } from "../../src/cards";
import { countLeaks, weaknessDrills } from "../../src/coach";
import { dealDrill, referenceFor, scenarioFaults } from "../../src/scenarios";
import { runToEnd } from "../../src/slices";
import { randomHand } from "../support/randomHand";
import { writtenHand } from "../support/writtenHand";

const planFor = (hands) => runToEnd(weaknessDrills(hands, seededRandom(1)));
const marked = (log, leak, actionIndex) => ({ ...log, decisions: [{ actionIndex, leak }] });

const stacks = [3_000, 2_500, 4_000, 50_000, 3_000, 3_000];
const defence = writtenHand({
  stacks,
  heroSeat: 2,
  hands: [null, null, "Kh9h"],
  actions: "fold, fold, raise 220, fold, fold, fold"
});
const open = writtenHand({ stacks, heroSeat: 3, hands: [null, null, null, "Jh4d"], actions: "raise 250" });

test("the commonest leak comes first, in the spot where it was marked", () => {
  const plan = planFor([
    marked(open, "openTooWide", 0),
    ...[1, 2].map(() => marked(defence, "blindDefence", 5))
  ]);
  assert.deepEqual(
    plan.map(({ leak, count, spots }) => [leak, count, spots.length]),
    [
      ["blindDefence", 2, 1],
      ["openTooWide", 1, 1]
    ]
  );
  assert.deepEqual(plan[0].spots[0].scenario, {
    tableMax: 6,
    heroPosition: "BB",
    heroStackBb: 40,
    villainStacksBb: [300, 30, 30, 30, 25],
    actionLine: [{ position: "CO", type: "open", sizeBb: 2.2 }],
    stage: "Middle",
    hand: null
  });
  assert.ok(plan[0].spots[0].hands.includes("K9s"));
});

test("a tight leak is mostly dealt hands to play and a loose one hands to fold, but never only those", () => {
  const folds = (log, leak, actionIndex) => {
    const [{ scenario, hands }] = planFor([marked(log, leak, actionIndex)])[0].spots;
    const drills = hands.map((hand) => dealDrill({ ...scenario, hand }, seededRandom(1)));
    return [
      drills.filter((drill) => referenceFor(drill, drill.actions.length).action === "fold").length,
      hands.length
    ];
  };
  assert.deepEqual(folds(defence, "blindDefence", 5), [1, 4]);
  assert.deepEqual(folds(open, "openTooWide", 0), [3, 4]);
});

test("every drill made from any hand is valid", () => {
  let drills = 0;
  const isValid = fc.property(fc.nat(), (seed) => {
    for (const { scenario, hands } of planFor([marked(randomHand(seed), "tilt", 0)])[0].spots) {
      drills += hands.length;
      for (const hand of hands) assert.deepEqual(scenarioFaults({ ...scenario, hand }), []);
    }
  });
  fc.assert(isValid, { seed: 5, numRuns: 60 });
  assert.ok(drills > 100);
});

test("typed leaks are counted together whatever their case", () => {
  assert.deepEqual(countLeaks(["tilt", "Slow plays", null, "slow plays "]), [
    { leak: "Slow plays", count: 2 },
    { leak: "tilt", count: 1 }
  ]);
});
