import assert from "node:assert/strict";
import { test } from "node:test";

import { bettingAfter, toMove } from "../../src/betting";
import { PLAY_STYLES, preflopPolicyAt } from "../../src/opponents";
import { runToEnd } from "../../src/slices";
import { judgeAllIns } from "../../src/solver";
import { playOut } from "./bruteForce";
import { heroAt, tournamentHand } from "./tournamentHand";

const BUBBLE_PAYOUTS = [300, 200, 140, 100, 70, 50, 40, 35, 30, 25];
const FOLD = { type: "fold", to: 0 };

// The hands are near the edge, where a verdict deals longest and a bias would change it.
const SPOTS = {
  "calling a shove on the bubble, with many ties": tournamentHand({
    stacks: [1400, 900, 1200, 300],
    ...heroAt(2, "Ah9d"),
    actions: "fold, allin, fold, allin"
  }),
  "calling with low cards after folds have left the deck rich in high ones": tournamentHand(
    {
      stacks: [400, 1200, 1500, 900, 700, 800],
      ...heroAt(2, "6c5s"),
      actions: "fold, fold, fold, allin, fold, call"
    },
    [1000]
  ),
  "shoving first in at a full table": tournamentHand(
    { stacks: [900, 2400, 1300, 1000, 3000, 600, 1400, 2000, 1100], ...heroAt(3, "KsJs"), actions: "allin" },
    BUBBLE_PAYOUTS,
    [700, 1800]
  ),
  "calling behind a short caller, with a side pot and a seat to act": tournamentHand({
    stacks: [400, 1000, 2500, 1500],
    ...heroAt(1, "JsJd"),
    actions: "allin, allin, allin"
  }),
  "shoving into a blind that is already all-in": tournamentHand({
    stacks: [800, 2000, 70, 1500],
    ...heroAt(0, "AhQh"),
    actions: "fold, allin"
  }),
  "calling a re-shove after opening": tournamentHand({
    stacks: [3000, 1800, 2600, 900],
    ...heroAt(0, "AcTd"),
    actions: "fold, raise 220, allin, fold, call"
  }),
  "calling heads-up": tournamentHand(
    { stacks: [1200, 1800], ...heroAt(1, "Qc8d"), actions: "allin, call" },
    [600, 400]
  )
};

for (const [name, log] of Object.entries(SPOTS)) {
  test(`a verdict agrees with brute-force play-outs: ${name}`, () => {
    const policyAt = preflopPolicyAt(log, (seat) => PLAY_STYLES[seat % PLAY_STYLES.length]);
    const [{ actionIndex, foldValue, allInValue }] = runToEnd(judgeAllIns(log, policyAt));
    const allIn = toMove(bettingAfter(log, actionIndex), log.actions[actionIndex]);
    for (const [value, move, deals] of [
      [foldValue, FOLD, 3000],
      [allInValue, allIn, 25_000]
    ]) {
      const slow = playOut(log, policyAt, actionIndex, move, deals);
      // The verdict is sampled too, about as finely, so this is two and a half standard errors of the gap.
      assert.ok(
        Math.abs(value - slow.value) <= 3.5 * slow.error + 1e-6,
        `${value} against ${slow.value} ± ${slow.error}`
      );
    }
  });
}
