import assert from "node:assert/strict";
import { describe, test } from "node:test";
import type { HandLog } from "../../src/betting";
import { classIndex, rangeShare } from "../../src/cards";
import { runToEnd } from "../../src/slices";
import { judgeAllIns } from "../../src/solver";
import { simplePolicyAt } from "./simplePolicy";
import { heroAt, tournamentHand } from "./tournamentHand";

const judge = (log: HandLog) => runToEnd(judgeAllIns(log, simplePolicyAt(log)));
const shareOf = ({ weights }: { weights: number[] }) => rangeShare(weights) / 100;
const FULL_TABLE = [900, 2400, 1300, 1000, 3000, 600, 1400, 2000, 1100];

const facingShove = (cards: string, action: string) =>
  tournamentHand({
    stacks: [1400, 900, 1200, 300],
    ...heroAt(2, cards),
    actions: `fold, allin, fold, ${action}`
  });

test("calling with aces is right, and folding them costs the difference", () => {
  const [called] = judge(facingShove("AhAd", "allin"));
  const [folded] = judge(facingShove("AhAd", "fold"));
  assert.deepEqual([called.kind, called.chose, called.judgement, called.cost], ["call", "allIn", "right", 0]);
  assert.deepEqual([folded.kind, folded.chose, folded.judgement], ["call", "fold", "mistake"]);
  assert.equal(folded.cost, called.allInValue - called.foldValue);
});

test("a call that wins chips is a mistake on the bubble", () => {
  const bubble = facingShove("Ah9d", "allin");
  const winnerTakesAll = { ...bubble, tournament: { ...bubble.tournament!, payouts: [1000] } };
  assert.equal(judge(bubble)[0].judgement, "mistake");
  assert.equal(judge(winnerTakesAll)[0].judgement, "right");
});

test("a hand at the edge is close whichever way it is played", () => {
  // The call needs 800 / 1,900 = 42.1%.
  for (const action of ["fold", "allin"]) {
    const log = tournamentHand(
      { stacks: [1000, 1000], ...heroAt(1, "JsTs"), actions: `allin, ${action}` },
      [600, 400]
    );
    assert.equal(judge(log)[0].judgement, "close");
  }
});

test("the opponents' cards and the board change nothing", () => {
  const log = facingShove("KhQh", "allin");
  const board = ["Kd", "Qd", "2c", "7s", "8s"];
  assert.deepEqual(judge({ ...log, board, opponentCards: [{ seat: 0, cards: ["As", "Ad"] }] }), judge(log));
});

test("a call shows the shover's range, and a shove the range of each seat behind", () => {
  const [{ ranges: shovers }] = judge(facingShove("KhQh", "fold"));
  assert.deepEqual(
    shovers.map(({ seat }) => seat),
    [0]
  );
  assert.ok(Math.abs(shareOf(shovers[0]) - 0.3) < 0.001);
  assert.deepEqual([shovers[0].weights[classIndex("AA")], shovers[0].weights[classIndex("72o")]], [100, 0]);

  const [verdict] = judge(tournamentHand({ stacks: FULL_TABLE, ...heroAt(3, "7c2d"), actions: "fold" }));
  assert.deepEqual([verdict.kind, verdict.judgement], ["shove", "right"]);
  assert.deepEqual(
    verdict.ranges.map(({ seat }) => seat),
    [0, 1, 2, 4, 5, 6, 7, 8]
  );
  for (const range of verdict.ranges) assert.ok(Math.abs(shareOf(range) - 0.2) < 0.001);
});

test("a deep stack is judged when the stacks behind it are short", () => {
  const log = tournamentHand({ stacks: [5000, 800, 900], ...heroAt(0, "AsKs"), actions: "raise 900" });
  assert.deepEqual(
    judge(log).map(({ kind, chose }) => [kind, chose]),
    [["shove", "allIn"]]
  );
});

describe("there is no verdict", () => {
  const deep = [5000, 5000, 5000, 300];
  const uncovered = {
    "for a deep fold first in": tournamentHand({ stacks: deep, ...heroAt(0, "7c2d"), actions: "fold, fold" }),
    "for a small raise": tournamentHand({ stacks: deep, ...heroAt(3, "AcAd"), actions: "raise 200" }),
    "for a fold to a small raise": tournamentHand({
      stacks: deep,
      ...heroAt(1, "7c2d"),
      actions: "fold, raise 220, fold"
    }),
    "where a call often leaves a flop to play": tournamentHand({
      stacks: deep,
      ...heroAt(0, "9c9d"),
      actions: "allin, call"
    }),
    "against a play that the opponent never makes": tournamentHand({
      stacks: deep,
      ...heroAt(1, "AcAd"),
      actions: "fold, allin, fold"
    }),
    "with a forgotten suit": facingShove("AhKx", "fold"),
    "without payouts": { ...facingShove("AhKd", "fold"), tournament: null }
  };
  for (const [name, log] of Object.entries(uncovered)) test(name, () => assert.deepEqual(judge(log), []));
});
