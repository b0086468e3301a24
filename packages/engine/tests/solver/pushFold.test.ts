import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { ANTE_TYPES } from "../../src/betting";
import { classIndex, rangeShare } from "../../src/cards";
import { tableEquities } from "../../src/icm";
import { preparePushFold, type PushFoldSpot } from "../../src/solver";
import { preparePairValues } from "../../src/solver/pushFold/pairValues";

const BLINDS = { smallBlind: 50, bigBlind: 100, ante: 100, anteType: "bigBlind" } as const;
const PAYOUTS = [2400, 1650, 1200, 900, 700, 550, 450, 370, 310, 270, 270, 240, 240, 225, 225];
const STONE_BUBBLE = { otherStacks: [300, 500, 800, 1000, 1200, 2000, 3000], payouts: PAYOUTS };
const BUBBLE_TABLE = [1000, 400, 1200, 800, 1500, 3000, 900, 500, 1200];
const SEEDED = { seed: 5, numRuns: 60 };

const solve = (stacks: number[], field: PushFoldSpot["field"] = null) =>
  preparePushFold({ ...BLINDS, stacks, field });
const chips = fc.integer({ min: 1, max: 6000 });
const anySpot = fc.record({
  stacks: fc.array(fc.oneof(chips, fc.constantFrom(20, 100, 1000)), { minLength: 2, maxLength: 9 }),
  anteType: fc.constantFrom(...ANTE_TYPES),
  field: fc.option(
    fc.record({ otherStacks: fc.array(chips), payouts: fc.constantFrom(PAYOUTS, [5, 3, 2], [1, 1]) })
  )
});

test("heads-up at 10 BB the ranges have their known widths", () => {
  const strategy = preparePushFold({ ...BLINDS, anteType: "none", stacks: [1000, 1000], field: null });
  assert.ok(Math.abs(rangeShare(strategy.shoveRange(0)) - 0.583) < 0.01);
  assert.ok(Math.abs(rangeShare(strategy.callRange(1, [0])) - 0.374) < 0.01);
});

test("shoves widen towards the button, and a caller ahead tightens a call", () => {
  const strategy = solve(new Array(9).fill(1000));
  const widths = [0, 3, 5, 6, 7].map((index) => rangeShare(strategy.shoveRange(index)));
  assert.deepEqual(
    widths,
    [...widths].sort((first, second) => first - second)
  );
  assert.ok(rangeShare(strategy.callRange(8, [5, 6])) < rangeShare(strategy.callRange(8, [5])));
});

test("on the stone bubble a covered middle stack calls at most two thirds as often, and the big stack shoves wider", () => {
  const forChips = solve(BUBBLE_TABLE);
  const onBubble = solve(BUBBLE_TABLE, STONE_BUBBLE);
  for (const caller of [6, 8]) {
    assert.ok(
      rangeShare(onBubble.callRange(caller, [5])) <= (2 / 3) * rangeShare(forChips.callRange(caller, [5]))
    );
  }
  assert.ok(rangeShare(onBubble.shoveRange(5)) > 1.5 * rangeShare(forChips.shoveRange(5)));
  assert.equal(forChips.bubbleFactor(8, 5), 1);
  assert.ok(onBubble.bubbleFactor(8, 5) > onBubble.bubbleFactor(5, 8));
});

test("a seat that is all-in from the blinds is always in", () => {
  assert.equal(rangeShare(solve([1000, 1000, 30, 1000]).callRange(2, [0])), 1);
});

test("a caller cannot come before the shover", () => {
  assert.throws(() => solve([1000, 1000, 1000]).callRange(0, [1]), RangeError);
});

test("any spot gives valid ranges, whatever the order of the questions", () => {
  const property = fc.property(anySpot, (given) => {
    const last = given.stacks.length - 1;
    const questions = given.stacks
      .slice(0, last)
      .flatMap((_, index) => [
        (strategy: ReturnType<typeof solve>) => strategy.shoveRange(index),
        (strategy: ReturnType<typeof solve>) => strategy.callRange(last, index > 0 ? [0, index] : [0])
      ]);
    const [forwards, backwards] = [0, 1].map(() => preparePushFold({ ...BLINDS, ...given }));
    const ranges = questions.map((ask) => Array.from(ask(forwards)));
    assert.deepEqual(
      questions
        .reverse()
        .map((ask) => Array.from(ask(backwards)))
        .reverse(),
      ranges
    );
    assert.ok(ranges.flat().every((weight) => weight >= 0 && weight <= 1));
    assert.equal(ranges[0][classIndex("AA")], 1);
  });
  fc.assert(property, SEEDED);
});

test("the quick values of a two-seat outcome are those of full ICM, for bystanders too", () => {
  const stacksArbitrary = fc.array(fc.oneof(chips, fc.constant(1000)), { minLength: 3, maxLength: 9 });
  const property = fc.property(stacksArbitrary, fc.array(chips, { maxLength: 20 }), (stacks, otherStacks) => {
    const payouts = PAYOUTS.slice(0, stacks.length + otherStacks.length - 1);
    const stake = Math.min(stacks[0], stacks[1]);
    const [winner, loser] = [stacks[0] + stake, stacks[1] - stake];
    const quick = preparePairValues(stacks, { otherStacks, payouts })(0, winner, 1, loser);
    const exact = tableEquities(otherStacks, payouts)([winner, loser, ...stacks.slice(2)]);
    exact.forEach((value, seat) =>
      assert.ok(Math.abs(quick[seat] - value) < 1e-3 * payouts[0], `${quick} / ${exact}`)
    );
  });
  fc.assert(property, SEEDED);
});
