import assert from "node:assert/strict";
import { test } from "node:test";

import { legalMoves } from "../../src/betting";
import { rangeShare, seededRandom } from "../../src/cards";
import { isWild, NO_STATS } from "../../src/opponents";
import { runToEnd } from "../../src/slices";
import {
  bettingOf,
  dealHand,
  playHeroMove,
  playOpponentMove,
  reviewHand,
  startRun
} from "../../src/tournament";
import { handsToTheEnd } from "./playedRun";

const WILD = { ...NO_STATS, hands: 5, overbetPreflop: 5 };

/** A heads-up hand in which the hero, with this record, has just shoved into a solid big blind. */
function afterShove(stats, depthBb, random) {
  const run = startRun("2-max", random);
  const [hero, rival] = run.chairs.map((player) => ({ ...player, chips: 200 * depthBb, style: "solid" }));
  const dealt = dealHand({ ...run, chairs: [{ ...hero, stats }, rival], lastBigBlindChair: 0 }, random);
  return playHeroMove(dealt, { type: "raise", to: legalMoves(bettingOf(dealt)).maxTo });
}

function callShare(stats, depthBb) {
  const random = seededRandom(4);
  const answers = Array.from({ length: 200 }, () =>
    playOpponentMove(afterShove(stats, depthBb, random), random)
  );
  return answers.filter(({ hand }) => hand.actions[1].type !== "fold").length / answers.length;
}

test("a player who shoves every hand is called far more widely, deep or short", () => {
  for (const depthBb of [18, 40]) {
    const [usual, wild] = [callShare(null, depthBb), callShare(WILD, depthBb)];
    assert.ok(wild > usual + 0.12, `${wild} against ${usual} at ${depthBb} BB`);
  }
});

test("a verdict on that player's shove counts the wider calls", () => {
  const [usual, wild] = [null, WILD].map((stats) => {
    const random = seededRandom(4);
    const { verdicts } = runToEnd(reviewHand(playOpponentMove(afterShove(stats, 15, random), random)));
    return rangeShare(verdicts[0].ranges[0].weights);
  });
  assert.ok(wild > usual + 10, `${wild}% against ${usual}%`);
});

test("opponents do not take one another for wild", () => {
  for (const presetId of ["2-max", "6-max"]) {
    for (const { next } of handsToTheEnd(presetId, 3)) {
      assert.ok(next.chairs.every((player) => !isWild(player?.stats ?? NO_STATS)));
    }
  }
});
