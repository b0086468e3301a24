import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { ACTION_TYPES, HAND_FAULTS, STREETS, validateHand } from "../../src/betting";
import { randomHand } from "../support/randomHand";
import { writtenHand } from "../support/writtenHand";

const SOUND = {
  stacks: [900, 900, 900],
  hands: ["AhKd", "QsQc"],
  board: "Ac7d2s9h4c",
  actions: "allin, allin, fold"
};
const faultsWith = (change) => validateHand(writtenHand({ ...SOUND, ...change })).faults;

test("a sound hand gives its pots, its result and the hero's position", () => {
  assert.deepEqual(validateHand(writtenHand(SOUND)), {
    ok: true,
    potByStreet: [1900, 1900, 1900, 1900],
    resultChips: 1000,
    heroPosition: "BTN"
  });
});

test("a hand may stop anywhere after the hero's fold, but not before", () => {
  for (const actions of ["fold", "fold, raise 300", "fold, call, check", "fold, allin, allin"]) {
    assert.equal(validateHand(writtenHand({ ...SOUND, board: "", actions })).resultChips, 0);
  }
  assert.equal(faultsWith({ actions: "fold, allin, allin" }), undefined);
  assert.deepEqual(faultsWith({ board: "", actions: "raise 300, fold" }), [{ code: "unfinished" }]);
});

test("an impossible card is named", () => {
  assert.deepEqual(faultsWith({ board: "Ah7c2s9h4c" }), [{ code: "duplicateCard", card: "Ah" }]);
  assert.deepEqual(faultsWith({ board: "QxQxQx9h4c" }), [{ code: "duplicateCard", card: "Qc" }]);
  assert.deepEqual(faultsWith({ board: "1h7c2s9h4c" }), [{ code: "badCard", card: "1h" }]);
});

test("a hand has two cards, and a board 0, 3, 4 or 5", () => {
  assert.deepEqual(faultsWith({ hands: ["Ah", "Qs"], board: "2c7d" }), [
    { code: "holeCardCount" },
    { code: "opponentCardCount", seat: 1 },
    { code: "boardLength" }
  ]);
});

test("the board matches the streets played", () => {
  assert.deepEqual(faultsWith({ board: "Ac7d2s" }), [{ code: "boardTooShort", street: "turn" }]);
  assert.deepEqual(faultsWith({ board: "", actions: "fold, call, check, check" }), [
    { code: "boardTooShort", street: "flop" }
  ]);
  assert.deepEqual(faultsWith({ actions: "fold, fold" }), [{ code: "boardTooLong", street: "preflop" }]);
});

test("a table has 2 to 9 seats in order, with the button and every hand on one of them", () => {
  const log = writtenHand(SOUND);
  const changes = [
    { stacks: log.stacks.slice(0, 1), opponentCards: [] },
    { stacks: Array.from({ length: 10 }, (_, seat) => ({ seat, chips: 900 })) },
    { stacks: [...log.stacks].reverse() },
    { button: 3 },
    { heroSeat: 1 },
    { opponentCards: [{ seat: 5, cards: [] }] }
  ];
  for (const change of changes)
    assert.deepEqual(validateHand({ ...log, ...change }).faults, [{ code: "badSeats" }]);
});

test("stacks and forced bets are whole chips that could be posted", () => {
  const faultOf = (change) => faultsWith({ actions: "", ...change })[0].code;
  assert.deepEqual(faultsWith({ stacks: [900, 0, 900], actions: "" }), [{ code: "badStack", seat: 1 }]);
  assert.deepEqual([{ bigBlind: 0 }, { smallBlind: 101 }, { ante: 0.5 }].map(faultOf), [
    "badBlinds",
    "badBlinds",
    "badAnte"
  ]);
  for (const change of [{ straddle: 100 }, { straddle: 901 }, { straddle: 200, stacks: [900, 900] }]) {
    assert.equal(faultOf(change), "badStraddle");
  }
});

test("rake leaves something to win", () => {
  assert.deepEqual(
    [faultsWith({ rake: 1899 }), faultsWith({ rake: 1900 })],
    [undefined, [{ code: "badRake" }]]
  );
});

test("an illegal action is given with its place and reason, also after the hero's fold", () => {
  assert.deepEqual(faultsWith({ actions: "fold, check" }), [
    { code: "illegalAction", actionIndex: 1, reason: "checkFacingBet" }
  ]);
});

test("an open pot needs a pick that the cards allow", () => {
  const unseen = { hands: ["AhKd"] };
  assert.deepEqual(faultsWith(unseen), [{ code: "winnerNeeded", potIndex: 0 }]);
  assert.equal(faultsWith({ ...unseen, pickedWinners: [[1]] }), undefined);
  for (const change of [
    { ...unseen, pickedWinners: [[2]] },
    { ...unseen, pickedWinners: [[0, 0]] },
    { pickedWinners: [[1]] }
  ]) {
    assert.deepEqual(faultsWith(change), [{ code: "badWinner", potIndex: 0 }]);
  }
  assert.deepEqual(faultsWith({ pickedWinners: [[], [0]] }), [{ code: "badWinner", potIndex: 1 }]);
});

test("a damaged hand gets a result or coded faults, and never throws", () => {
  const seat = fc.integer({ min: -1, max: 9 });
  const chips = fc.oneof(fc.nat(3000), fc.constantFrom(0, -1, 0.5, NaN, Infinity, 2 ** 53));
  const cards = fc.array(fc.constantFrom("Ah", "Ax", "Kx", "Qx", "2x", "7c", "", "10h"), { maxLength: 6 });
  const action = fc.record({
    street: fc.constantFrom(...STREETS),
    seat,
    type: fc.constantFrom(...ACTION_TYPES),
    amount: chips
  });
  const setField = (names, values) =>
    fc.tuple(fc.constantFrom(...names), values).map(([name, value]) => () => ({ [name]: value }));
  const damage = fc.oneof(
    setField(["button", "heroSeat"], seat),
    setField(["smallBlind", "bigBlind", "ante", "straddle", "rake"], chips),
    setField(["holeCards", "board"], cards),
    setField(["opponentCards"], fc.array(fc.record({ seat, cards }), { maxLength: 2 })),
    setField(["pickedWinners"], fc.array(fc.array(seat, { maxLength: 2 }), { maxLength: 3 })),
    fc
      .option(chips, { freq: 2 })
      .map((value) => (log) => ({ stacks: log.stacks.with(1, { seat: 1, chips: value }) })),
    fc
      .tuple(fc.nat(12), fc.array(action, { maxLength: 1 }))
      .map(([index, added]) => (log) => ({ actions: log.actions.toSpliced(index, 1, ...added) }))
  );
  fc.assert(
    fc.property(fc.nat(), fc.array(damage, { minLength: 1, maxLength: 3 }), (seed, damages) => {
      const checked = validateHand(
        damages.reduce((log, harm) => ({ ...log, ...harm(log) }), randomHand(seed))
      );
      if (checked.ok) assert.ok([checked.resultChips, ...checked.potByStreet].every(Number.isSafeInteger));
      else
        assert.ok(
          checked.faults.length > 0 && checked.faults.every(({ code }) => HAND_FAULTS.includes(code))
        );
    }),
    { seed: 1, numRuns: 3000 }
  );
});
