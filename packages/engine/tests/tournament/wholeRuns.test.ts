import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { bigBlindSeat, validateHand } from "../../src/betting";
import {
  bettingOf,
  botMove,
  handLogOf,
  payoutsOf,
  PRESETS,
  stacksOf,
  standingOf,
  tableSeatsOf
} from "../../src/tournament";
import { randomLegalMove } from "../support/randomHand";
import { handsToTheEnd } from "./playedRun";

const wildMove = (run, random) => randomLegalMove(bettingOf(run), random);
const sum = (values) => values.reduce((total, value) => total + value, 0);

function checkChips(preset, { next }) {
  const stacks = stacksOf(next);
  assert.equal(sum(stacks), preset.fieldSize * preset.startStack);
  assert.ok(stacks.every((chips) => Number.isInteger(chips) && chips > 0));
  const ids = [...next.chairs.filter(Boolean), ...next.others].map(({ id }) => id);
  assert.equal(new Set(ids).size, ids.length);
}

function checkTable(preset, { played }) {
  const { playersLeft, entrantsToCome, level } = standingOf(played);
  const present = playersLeft - entrantsToCome;
  const evenSize = present / Math.ceil(present / preset.tableMax);
  const seated = tableSeatsOf(played).length;
  assert.ok(seated >= 2 && Math.abs(seated - evenSize) < 1, `${seated} seated of ${present}`);
  if (level > 3) assert.equal(entrantsToCome, 0);
}

function checkLog({ played, next }) {
  const verdict = validateHand(handLogOf(played));
  assert.equal(verdict.ok, true);
  assert.equal(standingOf(next).heroStack, standingOf(played).heroStack + verdict.resultChips);
}

function checkFinish(preset, { played, next }) {
  assert.equal(next.finish === null, next.state === "Active");
  if (next.state === "Active") return;
  const { place, payout } = next.finish;
  if (next.state === "Won") assert.deepEqual([place, stacksOf(next).length], [1, 1]);
  else assert.ok(place > stacksOf(next).length && place <= standingOf(played).playersLeft);
  const lastSharedPlace = next.state === "Won" ? 1 : standingOf(played).playersLeft;
  assert.ok(
    payout <= (payoutsOf(preset)[place - 1] ?? 0) && payout >= (payoutsOf(preset)[lastSharedPlace - 1] ?? 0)
  );
}

const bigBlindId = (run) => {
  const seats = tableSeatsOf(run);
  return seats[bigBlindSeat(handLogOf(run).button, seats.length)].playerId;
};

for (const preset of PRESETS) {
  test(`a ${preset.id} tournament ends with its chips conserved, tables balanced, hands legal and places right`, () => {
    const plays = fc.property(fc.nat(), fc.constantFrom(botMove, wildMove), (seed, heroMove) => {
      let last = null;
      for (const hand of handsToTheEnd(preset.id, seed, heroMove)) {
        checkChips(preset, hand);
        checkTable(preset, hand);
        checkLog(hand);
        checkFinish(preset, hand);
        assert.ok(hand.next.clock < 400);
        if (last) assert.notEqual(bigBlindId(hand.played), bigBlindId(last.played));
        last = hand;
      }
      assert.equal(stacksOf(last.next).length, 1);
    });
    fc.assert(plays, { seed: 7, numRuns: 3 });
  });
}

test("late entrants keep arriving until level 3 ends", () => {
  const toCome = [];
  for (const { played } of handsToTheEnd("9-max", 1)) {
    if (standingOf(played).level > 3) break;
    toCome.push(standingOf(played).entrantsToCome);
  }
  assert.deepEqual([toCome[0], toCome.at(-2), toCome.at(-1)], [10, 1, 0]);
});

test("the final table is the real survivors, with the stacks that they had", () => {
  const hands = [...handsToTheEnd("9-max", 2)];
  const first = hands.findIndex(({ played }) => standingOf(played).stage === "FinalTable");
  const before = hands[first - 1].played;
  const stillIn = new Set([...before.chairs.filter(Boolean), ...before.others].map(({ id }) => id));
  const { played } = hands[first];
  assert.ok(tableSeatsOf(played).every(({ playerId }) => stillIn.has(playerId)));
  assert.deepEqual(handLogOf(played).tournament.otherStacks, []);
  assert.equal(sum(handLogOf(played).stacks.map(({ chips }) => chips)), 1_000_000);
});
