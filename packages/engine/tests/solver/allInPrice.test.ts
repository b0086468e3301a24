import assert from "node:assert/strict";
import { test } from "node:test";
import { prizeEquities } from "../../src/icm";
import { allInPrice, allInPriceInSlices } from "../../src/solver";
import { heroAt, tournamentHand } from "./tournamentHand";

const assertNear = (got: number | null | undefined, want: number) =>
  assert.ok(Math.abs((got ?? NaN) - want) < 1e-7, `${got} is not ${want}`);

const BUBBLE = { stacks: [1400, 900, 1200, 300], ...heroAt(2, "AhKd"), actions: "fold, allin, fold" };

test("the price counts the blinds and the ante, and is higher on the bubble", () => {
  const price = allInPrice(tournamentHand(BUBBLE), 3);
  const [ifFold, ifWin, ifLose] = [
    [1650, 850, 1000, 300],
    [300, 850, 2350, 300],
    [2650, 850, 0, 300]
  ].map((stacks) => prizeEquities(stacks, [500, 300, 200])[2]);
  assertNear(price?.forChips, 1000 / 2350);
  assertNear(price?.underIcm, (ifFold - ifLose) / (ifWin - ifLose));
  assert.ok(price!.underIcm! > 0.65);
});

test("where the winner takes all, both prices agree, side pots and seats to act included", () => {
  const hand = { stacks: [400, 1000, 2500, 1500], ...heroAt(1, "TsTd"), actions: "allin, allin" };
  const price = allInPrice(tournamentHand(hand, [1000]), 2);
  assertNear(price?.forChips, 950 / 2600);
  assertNear(price?.underIcm, 950 / 2600);
});

test("a bet that covers the hero has a price after the flop too", () => {
  const hand = {
    stacks: [5000, 1000],
    ...heroAt(1, "TsTd"),
    board: "2c7s9d",
    actions: "call, check, check, bet 2000"
  };
  assertNear(allInPrice(tournamentHand(hand, [600, 400]), 4)?.underIcm, 800 / 1900);
});

test("there is no ICM price without a tournament, or when everyone left wins the same", () => {
  assert.equal(allInPrice({ ...tournamentHand(BUBBLE), tournament: null }, 3)?.underIcm, null);
  assert.equal(allInPrice(tournamentHand(BUBBLE, [100, 100, 100, 100]), 3)?.underIcm, null);
});

test("there is no price unless the hero is to act against an all-in", () => {
  assert.equal(allInPrice(tournamentHand(BUBBLE), 2), null);
  assert.equal(allInPrice(tournamentHand({ ...BUBBLE, actions: "fold, raise 200, fold" }), 3), null);
});

test("the price in a large field is exact, and is worked out in slices", () => {
  const payouts = Array.from({ length: 60 }, (_, place) => 1000 / (place + 1));
  const otherStacks = Array(58).fill(1000);
  const table = tournamentHand(BUBBLE, payouts);
  const hand = { ...table, tournament: { ...table.tournament!, playersLeft: 62, otherStacks } };
  const [ifFold, ifWin] = [
    [1650, 850, 1000, 300],
    [300, 850, 2350, 300]
  ].map((stacks) => prizeEquities([...stacks, ...otherStacks], payouts)[2]);
  assertNear(allInPrice(hand, 3)?.underIcm, ifFold / ifWin);
  assert.ok([...allInPriceInSlices(hand, 3)].length > 3);
});
