import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import {
  BOARD_SIZES,
  bettingAfter,
  handsBySeat,
  legalMoves,
  moveFault,
  NOBODY,
  replayHand,
  settle,
  sizePresets,
  tryAction,
  validateHand
} from "../../src/betting";
import { parseCard } from "../../src/cards";
import { evaluateCards } from "../../src/evaluator";
import { randomHand } from "../support/randomHand";

const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);
const chipsAtStart = (log) => sum(log.stacks.map(({ chips }) => chips));

const straddledHand = (seed) =>
  randomHand(seed, {
    bigBlind: 10,
    straddle: 20,
    stacks: [90, 35, 400, 22].map((chips, seat) => ({ seat, chips }))
  });
const hands = fc.oneof(
  { weight: 5, arbitrary: fc.nat().map((seed) => randomHand(seed)) },
  fc.nat().map(straddledHand)
);
const forEveryHand = (numRuns, check) => fc.assert(fc.property(hands, check), { seed: 1, numRuns });

test("every hand ends, and is valid", () => {
  forEveryHand(1000, (log) => {
    assert.equal(bettingAfter(log, log.actions.length).toAct, NOBODY);
    assert.equal(validateHand(log).ok, true);
  });
});

test("chips are conserved in every frame, and the pots and wagers add up", () => {
  forEveryHand(1000, (log) => {
    for (const { seats, pot, pots } of replayHand(log).frames) {
      assert.ok(seats.every(({ chips, wager }) => chips >= 0 && wager >= 0));
      assert.equal(sum(seats.map(({ chips, won }) => chips - won)) + pot, chipsAtStart(log));
      assert.equal(sum(pots.map(({ amount }) => amount)) + sum(seats.map(({ wager }) => wager)), pot);
    }
  });
});

test("nobody wins more from a player than they staked, a big-blind ante aside", () => {
  forEveryHand(1000, (log) => {
    const { contributions, deadMoney } = bettingAfter(log, log.actions.length);
    for (const { seat, won } of replayHand(log).frames.at(-1).seats) {
      assert.ok(won <= deadMoney + sum(contributions.map((paid) => Math.min(paid, contributions[seat]))));
    }
  });
});

test("every offered move is legal, and no other check, call, bet or raise is", () => {
  forEveryHand(200, (log) => {
    const state = bettingAfter(log, 0);
    for (const action of log.actions) {
      const { canCheck, callTo, raiseType, minTo, maxTo } = legalMoves(state);
      const isLegal = (type, to) => moveFault(state, { type, to }) === null;
      assert.ok(isLegal("fold", 0) && sizePresets(state).every(({ to }) => isLegal(raiseType, to)));
      assert.equal(isLegal("check", 0), canCheck);
      for (const to of [0, callTo, minTo, maxTo].flatMap((edge) => [edge - 1, edge, edge + 1])) {
        assert.equal(isLegal("call", to), !canCheck && to === callTo);
        for (const type of ["bet", "raise"])
          assert.equal(isLegal(type, to), type === raiseType && to >= minTo && to <= maxTo);
      }
      tryAction(state, action);
    }
  });
});

test("the replay pays out as the fast state does", () => {
  forEveryHand(1000, (log) => {
    const state = bettingAfter(log, log.actions.length);
    const strengths = handsBySeat(log).map((hand) =>
      state.liveCount > 1 ? evaluateCards([...hand, ...log.board].map(parseCard)) : 0
    );
    const { finalStacks } = settle(state, strengths);
    const replay = replayHand(log);
    assert.deepEqual(replay.finalStacks, finalStacks);
    assert.equal(sum(finalStacks), chipsAtStart(log));
    assert.equal(replay.resultChips, finalStacks[log.heroSeat] - log.stacks[log.heroSeat].chips);
  });
});

test("a longer log's frames begin with the shorter log's frames", () => {
  forEveryHand(40, (log) => {
    const { frames } = replayHand(log);
    for (const [actionCount, { street }] of log.actions.entries()) {
      const board = log.board.slice(0, BOARD_SIZES[street]);
      const shorter = replayHand({ ...log, board, actions: log.actions.slice(0, actionCount) });
      assert.deepEqual(shorter.frames, frames.slice(0, shorter.frames.length));
      assert.equal(shorter.frames.at(-1).toAct, log.actions[actionCount].seat);
    }
  });
});

test("forgetting any stack that no blind or ante used up changes no pot and no result", () => {
  forEveryHand(500, (log) => {
    const { frames } = replayHand(log);
    const stacks = log.stacks.map(({ seat, chips }) => {
      const wasNeverAllIn = frames.every(({ seats }) => !seats[seat].allIn);
      const saidAllIn = log.actions.some((action) => action.seat === seat && action.type === "allin");
      return { seat, chips: wasNeverAllIn || saidAllIn ? null : chips };
    });
    assert.deepEqual(validateHand({ ...log, stacks }), validateHand(log));
  });
});
