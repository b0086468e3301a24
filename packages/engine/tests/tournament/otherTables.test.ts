import assert from "node:assert/strict";
import { test } from "node:test";

import { seededRandom } from "../../src/cards";
import { handLogOf } from "../../src/tournament";
import { playOtherTables } from "../../src/tournament/otherTables";
import { handsToTheEnd } from "./playedRun";

const MIDDLE = { tableMax: 9, bigBlind: 100, stage: "Middle" };
const STACKS = [300, 600, 900, 1200, 1500, 1800, 2400, 3000, 5000, 700, 1400, 2100];

function outcomes(conditions, rounds) {
  const random = seededRandom(3);
  return Array.from({ length: rounds }, () => playOtherTables(STACKS, conditions, random));
}

const bustCount = (stacks) => stacks.filter((chips) => chips === 0).length;

test("no stack gains or loses chips on average", () => {
  const results = outcomes(MIDDLE, 20_000);
  STACKS.forEach((chips, player) => {
    const mean = results.reduce((sum, stacks) => sum + stacks[player], 0) / results.length;
    assert.ok(Math.abs(mean - chips) < 12, `${chips} became ${mean}`);
  });
});

test("shorter stacks bust more often, and the chip leader all but never", () => {
  const results = outcomes(MIDDLE, 5000);
  const [tiny, short, deep, leader] = [0, 2, 7, 8].map((player) =>
    bustCount(results.map((stacks) => stacks[player]))
  );
  assert.ok(tiny > 2 * short && short > 2 * deep && deep > leader, `${[tiny, short, deep, leader]}`);
});

test("hand-for-hand is slower than the middle stage", () => {
  const busts = (stage) => bustCount(outcomes({ ...MIDDLE, stage }, 2000).flat());
  assert.ok(busts("HandForHand") < 0.7 * busts("Middle"));
});

for (const [presetId, tableMax] of [
  ["9-max", 9],
  ["2-max", 2]
]) {
  test(`given the same stacks, a ${presetId} table loses players as fast as one that is really played`, () => {
    const random = seededRandom(5);
    const REPLAYS = 5;
    let played = 0;
    let modelled = 0;
    for (let seed = 0; played < 150; seed++) {
      for (const hand of handsToTheEnd(presetId, seed)) {
        const { stacks, bigBlind, tournament } = handLogOf(hand.played);
        if (tournament.otherStacks.length === 0) break;
        const survivors = new Set([...hand.next.chairs, ...hand.next.others].map((player) => player?.id));
        played += hand.played.chairs.filter((player) => player && !survivors.has(player.id)).length;
        for (let replay = 0; replay < REPLAYS; replay++) {
          const conditions = { tableMax, bigBlind, stage: tournament.stage };
          modelled +=
            bustCount(
              playOtherTables(
                stacks.map(({ chips }) => chips),
                conditions,
                random
              )
            ) / REPLAYS;
        }
      }
    }
    assert.ok(Math.abs(modelled / played - 1) < 0.22, `${modelled} against ${played}`);
  });
}
