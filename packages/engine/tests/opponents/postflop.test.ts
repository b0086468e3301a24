import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { classIndex, seededRandom } from "../../src/cards";
import { readHand } from "../../src/opponents";
import { readBoard } from "../../src/opponents/boardRead";
import { runToEnd } from "../../src/slices";
import { cardsOf } from "../cards/cardsOf";
import { randomHand } from "../support/randomHand";
import { handWith, moveShares } from "./spots";

/** The button has opened and the big blind has called, for a pot of 590. */
const afterFlop = (board, actions, rest = {}) =>
  handWith([50, 50, 50], `raise 220, fold, call, ${actions}`, { board, ...rest });

const CHECKED_TO_RIVER = "check, check, check, check";

test("outs count the straight and flush draws that use a hole card", () => {
  const outs = (board, hand) => readBoard(cardsOf(board)).outs(...cardsOf(hand));
  assert.deepEqual(
    ["Th7c", "Qc6d", "Ah2h", "JhTh", "3c3d"].map((hand) => outs("9h8h4s", hand)),
    [8, 0, 9, 15, 0]
  );
  assert.equal(outs("Kd4s3c", "Ah2h"), 4);
  assert.equal(outs("9h8d7s6c", "2c2d"), 0);
});

test("checked to, strong hands bet for value and draws bluff, and a weak pair checks the river", () => {
  assert.ok(moveShares(afterFlop("Kh7h2c", "check"), "AsKd").bet > 0.7);
  assert.ok(moveShares(afterFlop("Kh7h2c", "check"), "9h8h").bet > 0.4);
  assert.equal(moveShares(afterFlop("Kh7h2cJd9s", `${CHECKED_TO_RIVER}, check`), "3c3d").bet, 0);
});

test("an aggressive player bluffs a river more than a tight one", () => {
  const log = afterFlop("Kh7h2cJd9s", `${CHECKED_TO_RIVER}, check`);
  const [tight, aggressive] = ["tight", "aggressive"].map((style) => moveShares(log, "5s4s", style, 150).bet);
  assert.ok(tight > 0 && aggressive > 1.8 * tight && aggressive < 0.7, `${tight} and ${aggressive}`);
});

test("facing a bet, air folds, a pair calls and a set mostly raises", () => {
  const log = afterFlop("Kh7h2c", "check, bet 300");
  assert.ok(moveShares(log, "9c4d").fold > 0.95);
  assert.ok(moveShares(log, "8s7s").call > 0.9);
  assert.ok(moveShares(log, "7c7d").raise > 0.5);
});

test("a draw goes on at a fair price and folds to an overbet", () => {
  const facing = (bet) => moveShares(afterFlop("Kh7h2cJd", `check, check, check, ${bet}`), "5h4h").fold;
  assert.ok(facing("bet 150") < 0.1 && facing("allin") > 0.9);
});

test("each barrel narrows the bettor's range and lowers a middle pair's equity", () => {
  const log = afterFlop("Kh7d2cJs4s", "check, bet 400, call, check, bet 1000, call, check, bet 2500", {
    heroSeat: 2,
    hands: [null, null, "8c7c"]
  });
  const [beforeBet, afterFlopBet, afterRiverBet] = [4, 5, 11].map((count) =>
    runToEnd(readHand(log, count, seededRandom(1), 3000))
  );
  assert.ok(beforeBet.equity > afterFlopBet.equity && afterFlopBet.equity > afterRiverBet.equity + 0.1);
  const [{ seat, weights }] = afterRiverBet.ranges;
  assert.equal(seat, 0);
  assert.ok(weights[classIndex("AKo")] > 3 * weights[classIndex("Q9o")]);
  assert.equal(weights[classIndex("83o")], 0);
});

test("any recorded hand can be read at each of the hero's turns, with stacks unknown and a suit forgotten", () => {
  const reads = fc.property(fc.nat(), (seed) => {
    const hand = randomHand(seed);
    const hasActed = (seat) => hand.actions.some((action) => action.seat === seat);
    const stacks = hand.stacks.map(({ seat, chips }) => ({
      seat,
      chips: seat === 0 && hasActed(seat) ? null : chips
    }));
    const log = { ...hand, stacks, holeCards: [`${hand.holeCards[0][0]}x`, hand.holeCards[1]] };
    log.actions.forEach(({ seat }, actionCount) => {
      if (seat !== log.heroSeat) return;
      const { equity, ranges } = runToEnd(readHand(log, actionCount, seededRandom(1), 20));
      assert.ok(equity >= 0 && equity <= 1);
      assert.ok(ranges.every(({ weights }) => weights.every((weight) => weight >= 0 && weight < 1 + 1e-9)));
    });
  });
  fc.assert(reads, { seed: 3, numRuns: 60 });
});
