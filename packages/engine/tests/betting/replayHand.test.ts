import assert from "node:assert/strict";
import { test } from "node:test";

import { replayHand } from "../../src/betting";
import { writtenHand } from "../support/writtenHand";

const replayOf = (written) => replayHand(writtenHand(written));
const kindsOf = ({ frames }) => frames.map(({ event }) => event.kind).join(" ");
const eventsOf = ({ frames }, kind) =>
  frames.map(({ event }) => event).filter((event) => event.kind === kind);

const HEADS_UP = { stacks: [2000, 3000], hands: ["AhKd", "QsQc"], board: "Ac7d2s9h4c" };
const TO_SHOWDOWN = "raise 300, call, check, bet 200, call, check, check, bet 500, call";
const TWO_ALL_INS = {
  stacks: [25000, 40000, 60000, 8000],
  smallBlind: 500,
  bigBlind: 1000,
  ante: 1000,
  anteType: "bigBlind",
  hands: ["KhKd", null, "JsJc", "AsAd"],
  board: "2c7d9h3s4c",
  actions: "allin, allin, fold, call"
};

test("two all-ins with a big-blind ante make a main pot of 25,500 and a side pot of 34,000", () => {
  const { pots, finalStacks, resultChips } = replayOf(TWO_ALL_INS);
  assert.deepEqual(
    pots.map(({ amount, winners }) => [amount, winners]),
    [
      [25500, [3]],
      [34000, [0]]
    ]
  );
  assert.deepEqual([finalStacks, resultChips], [[34000, 39500, 34000, 25500], 9000]);
});

test("each street shows its board and its pot", () => {
  const replay = replayOf({ ...HEADS_UP, actions: TO_SHOWDOWN });
  const deals = replay.frames.filter(({ event }) => event.kind === "deal");
  assert.deepEqual(
    deals.map(({ board, pot, toAct }) => `${board.join("")} ${pot} ${toAct}`),
    ["Ac7d2s 600 1", "Ac7d2s9h 1000 1", "Ac7d2s9h4c 1000 1"]
  );
  assert.deepEqual(replay.potByStreet, [600, 1000, 1000, 2000]);
});

test("at showdown the last aggressor shows first, and the hands are named", () => {
  const replay = replayOf({ ...HEADS_UP, actions: TO_SHOWDOWN });
  assert.deepEqual(
    eventsOf(replay, "show").map(({ seat, made }) => [seat, made.ranks]),
    [
      [1, [10]],
      [0, [12]]
    ]
  );
  assert.deepEqual(eventsOf(replay, "win"), [
    {
      kind: "win",
      potIndex: 0,
      potCount: 1,
      seats: [0],
      amounts: [2000],
      made: { category: "pair", ranks: [12] }
    }
  ]);
});

test("all-in hands turn face up before the board runs out street by street", () => {
  const replay = replayOf({ ...HEADS_UP, actions: "call, allin, allin" });
  assert.equal(kindsOf(replay), "start post post action action action return show show deal deal deal win");
  assert.deepEqual(replay.potByStreet, [4000, 4000, 4000, 4000]);
});

test("a pot won without a showdown shows no cards", () => {
  const replay = replayOf({ ...HEADS_UP, actions: "raise 300, fold" });
  assert.equal(kindsOf(replay), "start post post action action return win");
  assert.ok(replay.frames.every(({ seats }) => seats.every(({ shown }) => !shown)));
  assert.deepEqual([replay.potByStreet, replay.resultChips], [[200], 100]);
});

test("a new street clears the wagers and every last action but a fold", () => {
  const { frames } = replayOf({ stacks: [900, 900, 900], board: "2c7d9h", actions: "fold, call, check" });
  assert.deepEqual(
    frames.at(-1).seats.map(({ wager, lastAction }) => `${wager} ${lastAction?.type}`),
    ["0 fold", "0 undefined", "0 undefined"]
  );
});

test("an unfinished hand says what it needs next", () => {
  const { next, frames, resultChips } = replayOf({ ...HEADS_UP, actions: "raise 300" });
  assert.deepEqual([next.kind, next.legal.seat, frames.at(-1).toAct, resultChips], ["action", 1, 1, null]);
  assert.deepEqual(replayOf({ ...HEADS_UP, board: "Ac7d", actions: "call, check" }).next, {
    kind: "board",
    street: "flop"
  });
  assert.deepEqual(replayOf({ ...HEADS_UP, board: "Ac7d2s", actions: "allin, call" }).next, {
    kind: "board",
    street: "turn"
  });
});

test("the hero's result is known from the hero's fold, big-blind ante included", () => {
  const folded = { stacks: [900, 900, 900], heroSeat: 2, anteType: "bigBlind", ante: 100 };
  const { next, resultChips, finalStacks } = replayOf({ ...folded, actions: "raise 300, raise 700, fold" });
  assert.deepEqual([next.kind, resultChips, finalStacks], ["action", -200, null]);
});

test("the first illegal action is pointed at, and the frames stop before it", () => {
  const { next, frames } = replayOf({ ...HEADS_UP, actions: "raise 300, raise 400, call" });
  assert.deepEqual(next, { kind: "illegal", actionIndex: 1, code: "belowMinimum" });
  assert.equal(frames.at(-1).actionCount, 1);
  assert.equal(replayOf({ ...HEADS_UP, actions: "fold, check" }).next.code, "handOver");
});

test("an action left over from a closed street is pointed at before the board is asked for", () => {
  const log = writtenHand({ stacks: [900, 900], actions: "call, check" });
  log.actions.push({ street: "preflop", seat: 0, type: "fold", amount: 0 });
  assert.deepEqual(replayHand(log).next, { kind: "illegal", actionIndex: 2, code: "outOfTurn" });
});

test("an unknown stack covers the action and stays unknown", () => {
  const replay = replayOf({ ...HEADS_UP, stacks: [2000, null], actions: "allin, call" });
  assert.ok(replay.frames.every(({ seats }) => seats[1].chips === null && !seats[1].allIn));
  assert.deepEqual(replay.finalStacks, [4000, null]);
});

test("an all-in fixes an unknown stack, also for less than a call", () => {
  const unknown = { ...HEADS_UP, stacks: [2000, null] };
  const short = replayOf({ ...unknown, actions: "raise 300, call, check, bet 900, allin 400" });
  assert.deepEqual([short.potByStreet.at(-1), short.finalStacks], [1400, [2700, 0]]);
  assert.deepEqual(replayOf({ ...unknown, actions: "call, allin 5000, fold" }).finalStacks, [1900, 5100]);
  assert.equal(replayOf({ ...unknown, actions: "call, allin 100" }).next.code, "wrongAmount");
});

test("rake comes out of the main pot, and out of a side pot only when that is empty", () => {
  const amountsWith = (rake) => replayOf({ ...TWO_ALL_INS, rake }).pots.flatMap(({ amounts }) => amounts);
  assert.deepEqual(amountsWith(500), [25000, 34000]);
  assert.deepEqual(amountsWith(26000), [0, 33500]);
});
