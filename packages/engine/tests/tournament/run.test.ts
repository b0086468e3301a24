import assert from "node:assert/strict";
import { test } from "node:test";

import { legalMoves } from "../../src/betting";
import { seededRandom } from "../../src/cards";
import { runToEnd } from "../../src/slices";
import {
  abandonRun,
  bettingOf,
  dealHand,
  finishHand,
  handLogOf,
  LATE_STARTS,
  mistakeCostOf,
  playHeroMove,
  playOpponentMove,
  PRESETS,
  reviewHand,
  stacksOf,
  standingOf,
  startRun,
  startRunAt,
  summarizeRun,
  tableSeatsOf,
  turnOf
} from "../../src/tournament";
import { handsToTheEnd, playUntil, step } from "./playedRun";

const stored = (run) => JSON.parse(JSON.stringify(run));

test("a new run stands at its first hand, with the first pay jump at the money", () => {
  const standing = standingOf(startRun("9-max", seededRandom(1)));
  assert.deepEqual(standing, {
    stage: "LateReg",
    level: 1,
    smallBlind: 100,
    bigBlind: 200,
    ante: 200,
    handsToNextLevel: 8,
    playersLeft: 100,
    entrantsToCome: 10,
    paidPlaces: 15,
    heroStack: 10_000,
    heroRank: 1,
    averageStack: 10_000,
    nextPayJump: { place: 15, payout: 225, increase: 225, playersToGo: 85 }
  });
});

test("a run that is stored and read back after every step plays on exactly as one that is not", () => {
  const [random, sameRandom] = [seededRandom(4), seededRandom(4)];
  let run = startRun("6-max", random);
  let resumed = startRun("6-max", sameRandom);
  for (let steps = 0; steps < 300 && run.state !== "Won"; steps++) {
    const before = JSON.stringify(run);
    const next = step(run, random);
    assert.equal(JSON.stringify(run), before);
    [run, resumed] = [next, step(stored(resumed), sameRandom)];
  }
  assert.deepEqual(resumed, run);
});

test("the hand's log shows no card before its time", () => {
  const random = seededRandom(6);
  let showdowns = 0;
  for (let run = startRun("6-max", random), steps = 0; steps < 400; steps++, run = step(run, random)) {
    if (run.hand === null) continue;
    const { street, liveCount, folded } = bettingOf(run);
    const { board, opponentCards } = handLogOf(run);
    if (turnOf(run) === "finishHand" && liveCount > 1) {
      showdowns++;
      assert.equal(board.length, 5);
      assert.ok(opponentCards.length > 0 && opponentCards.every(({ seat }) => !folded[seat]));
    } else {
      assert.deepEqual(
        [board.length, opponentCards],
        [{ preflop: 0, flop: 3, turn: 4, river: 5 }[street], []]
      );
    }
  }
  assert.ok(showdowns > 0);
});

test("a step out of turn or an illegal move is refused", () => {
  const random = seededRandom(1);
  const run = playUntil(startRun("9-max", random), "hero", random);
  assert.throws(() => dealHand(run, random), /not waiting for a deal/);
  assert.throws(() => playOpponentMove(run, random), /no opponent's turn/);
  assert.throws(() => finishHand(run, random), /not over/);
  assert.throws(() => playHeroMove(run, { type: "raise", to: 10_001 }), /overStack/);
  assert.throws(
    () => playHeroMove(playHeroMove(run, { type: "fold", to: 0 }), { type: "fold", to: 0 }),
    /hero's turn/
  );
});

test("an abandoned run has no place, and its hand is void", () => {
  const random = seededRandom(1);
  const run = abandonRun(playUntil(startRun("9-max", random), "hero", random));
  assert.deepEqual(
    [run.state, run.finish, turnOf(run), standingOf(run).heroStack],
    ["Abandoned", null, "ended", 10_000]
  );
});

test("a seat's statistics count the hands that the hero has seen it play", () => {
  const hands = handsToTheEnd("9-max", 3);
  const [first, second, third] = [hands.next(), hands.next(), hands.next()].map(({ value }) => value.played);
  const heroHands = (run) => tableSeatsOf(run).find(({ playerId }) => playerId === run.heroId).stats.hands;
  assert.deepEqual([first, second, third].map(heroHands), [0, 1, 2]);
});

for (const preset of PRESETS) {
  test(`a ${preset.id} run can start at each later stage, from a field with all its chips`, () => {
    for (const stage of LATE_STARTS) {
      for (let seed = 0; seed < 5; seed++) {
        const random = seededRandom(seed);
        const run = runToEnd(startRunAt(preset.id, stage, random));
        const stacks = stacksOf(run);
        assert.equal(
          standingOf(run).stage,
          preset.tableMax === 2 && stage === "FinalTable" ? "HeadsUp" : stage
        );
        assert.equal(
          stacks.reduce((sum, chips) => sum + chips),
          preset.fieldSize * preset.startStack
        );
        assert.deepEqual([run.startedFrom, run.handsPlayed], [stage, 0]);
        assert.equal(finishHand(playUntil(run, "finishHand", random), random).handsPlayed, 1);
      }
    }
  });
}

test("the summary of a hero who calls everything keeps the costliest mistakes and the luck, and stays small", () => {
  const callAnything = (run) => {
    const { canCheck, callTo } = legalMoves(bettingOf(run));
    return canCheck ? { type: "check", to: 0 } : { type: "call", to: callTo };
  };
  let mistakes = 0;
  for (let seed = 0; seed < 3; seed++) {
    const random = seededRandom(seed);
    let run = runToEnd(startRunAt("9-max", "Bubble", random));
    const reviews = [];
    while (run.state === "Active") {
      const played = playUntil(run, "finishHand", random, callAnything);
      reviews.push(runToEnd(reviewHand(played)));
      run = finishHand(played, random, reviews.at(-1));
    }
    const summary = summarizeRun(run);
    const costs = reviews.map(mistakeCostOf).filter((cost) => cost > 0);
    assert.deepEqual(summary.costliestDecisions.map(mistakeCostOf), costs.sort((a, b) => b - a).slice(0, 3));
    assert.equal(
      summary.luck.prize,
      reviews.reduce((sum, { luck }) => sum + (luck?.prize ?? 0), 0)
    );
    assert.deepEqual([summary.stacks.length, summary.stacks.at(-1)], [reviews.length + 1, 0]);
    assert.ok(summary.biggestHands.length > 0 && summary.biggestHands.length <= 3);
    assert.ok(JSON.stringify(run).length < 40_000);
    mistakes += summary.judgements.mistake;
  }
  assert.ok(mistakes > 0);
});
