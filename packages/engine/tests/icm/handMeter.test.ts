import assert from "node:assert/strict";
import { test } from "node:test";

import { fieldOf, handMeter, handMeters, riskMeter } from "../../src/icm";
import { runToEnd } from "../../src/slices";

const PAYOUTS = [50, 30, 20];

/** The hero is first to act, with the button on the left. */
function handOf({ stacks = [4000, 3000, 9000, 5000], actions = [], ...tournament } = {}) {
  return {
    stacks: stacks.map((chips, seat) => ({ seat, chips })),
    button: 1,
    heroSeat: 0,
    smallBlind: 50,
    bigBlind: 100,
    ante: 100,
    anteType: "bigBlind",
    straddle: 0,
    rake: 0,
    holeCards: ["Ah", "Kd"],
    opponentCards: [],
    board: [],
    actions: actions.map(([seat, type, amount = 0]) => ({ street: "preflop", seat, type, amount })),
    pickedWinners: [],
    tournament: {
      stage: null,
      playersLeft: 4,
      payouts: PAYOUTS,
      averageStack: null,
      otherStacks: null,
      ...tournament
    }
  };
}

const opponentsThrough = (hand) =>
  Array.from({ length: hand.actions.length + 1 }, (_, count) => handMeter(hand, count).opponentSeat);

test("the meter follows the last raiser who is still in, else the largest stack still in", () => {
  const actions = [
    [0, "call", 100],
    [1, "raise", 300],
    [2, "fold"],
    [3, "raise", 900],
    [0, "raise", 2000],
    [1, "call", 2000],
    [3, "fold"]
  ];
  assert.deepEqual(opponentsThrough(handOf({ actions })), [2, 2, 1, 1, 3, 3, 3, 1]);
});

test("an all-in call is not a raise, and the last to fold keeps the meter", () => {
  const called = [
    [0, "raise", 3500],
    [1, "allin", 3000],
    [2, "fold"],
    [3, "fold"]
  ];
  assert.deepEqual(opponentsThrough(handOf({ actions: called })), [2, 2, 2, 3, 1]);
  const stolen = [
    [0, "raise", 300],
    [1, "fold"],
    [2, "fold"],
    [3, "fold"]
  ];
  assert.deepEqual(opponentsThrough(handOf({ actions: stolen })), [2, 2, 2, 3, 3]);
});

test("the reading counts the whole field, on the stacks before posting", () => {
  const stacks = [4000, 3000, 9000, 5000, 7000, 4000];
  assert.deepEqual(handMeter(handOf({ playersLeft: 6, otherStacks: [7000, 4000] }), 0), {
    ...riskMeter({ stacks, payouts: PAYOUTS, hero: 0, opponent: 2 }),
    opponentSeat: 2,
    approximate: false,
    heroRank: 4
  });
});

test("a recorded hand's absent players share the remaining chips, and a final table is exact", () => {
  const { otherStacks, approximate } = fieldOf(handOf({ playersLeft: 7, averageStack: 6000 }));
  assert.deepEqual([otherStacks, approximate], [[7000, 7000, 7000], true]);
  assert.equal(fieldOf(handOf()).approximate, false);
});

test("an all-in reveals an unknown stack, and any other takes an equal share", () => {
  const stacks = [4000, 3000, 9000, null];
  const revealed = fieldOf(
    handOf({
      stacks,
      actions: [
        [0, "call", 100],
        [1, "fold"],
        [2, "fold"],
        [3, "allin", 8000]
      ]
    })
  );
  assert.deepEqual([revealed.tableStacks[3], revealed.approximate], [8100, false]);
  const shared = fieldOf(handOf({ stacks, playersLeft: 5, averageStack: 6000 }));
  assert.deepEqual([shared.tableStacks[3], shared.otherStacks, shared.approximate], [7000, [7000], true]);
});

test("there is no meter without the facts, or with facts that cannot all be true", () => {
  const lacking = [
    { payouts: [] },
    { playersLeft: null },
    { playersLeft: 9 },
    { stacks: [4000, 3000, null] }
  ];
  const impossible = [{ playersLeft: 3 }, { playersLeft: 5, averageStack: 4000 }];
  for (const change of [...lacking, ...impossible]) assert.equal(handMeter(handOf(change), 0), null);
  assert.equal(handMeter({ ...handOf(), tournament: null }, 0), null);
});

test("in slices, the meter after each action is the same, for a final table and for thousands", () => {
  const actions = [
    [0, "raise", 300],
    [1, "raise", 900],
    [2, "fold"],
    [3, "allin", 4900]
  ];
  const ladder = Array.from({ length: 1500 }, (_, place) => 1e6 / (place + 1));
  for (const field of [{}, { playersLeft: 10_000, averageStack: 5000, payouts: ladder }]) {
    const hand = handOf({ actions, ...field });
    const readings = runToEnd(handMeters(hand));
    assert.deepEqual(
      readings.map(({ opponentSeat }) => opponentSeat),
      [2, 2, 1, 1, 3]
    );
    assert.deepEqual(
      readings,
      [0, 1, 2, 3, 4].map((actionCount) => handMeter(hand, actionCount))
    );
  }
  assert.deepEqual(runToEnd(handMeters(handOf({ payouts: [] }))), []);
});
