import assert from "node:assert/strict";
import { test } from "node:test";

import { bettingAfter } from "@trainer/engine/betting";

import {
  enterActions,
  passesToEndOfStreet,
  removeActions,
  seatsOnStreet,
  takeBackLast
} from "../../../src/utilities/editor/actionEdits";
import { withSource } from "../../../src/utilities/editor/amountUnits";
import { placeCards } from "../../../src/utilities/editor/cardSlots";
import { actionOfSize, coveringSize } from "../../../src/utilities/editor/typedSize";
import {
  blankDraft,
  faultOf,
  livePlay,
  needOf,
  reopen,
  save,
  savedHand,
  withFields,
  type Hand
} from "./drafts";

// Four seats: the hero on the button in seat 0, the blinds in 1 and 2, and the cutoff in 3.
const HAND = savedHand(
  {
    stacks: [5000, 5000, 5000, 5000],
    hands: ["AhKd"],
    board: "7c2s9d",
    actions: "fold, raise 300, fold, call, check, bet 400, fold"
  },
  { decisions: [{ actionIndex: 5, verdict: "Good", leak: null }], notes: "c-bet", reviewed: true }
);
const written = ({ actions }: Pick<Hand, "actions">) =>
  actions.map(({ type, amount }) => `${type} ${amount}`).join(", ");

function change(draft, index, seat, type, amount, street = "preflop") {
  return {
    ...draft,
    play: enterActions(livePlay(draft), index, [{ street, seat, type, amount }] as Hand["actions"])
  };
}

test("a larger raise carries its call along, and keeps marks, notes and review", () => {
  const hand = save(change(reopen(HAND), 1, 0, "raise", 500), HAND);
  assert.equal(written(hand), "fold 0, raise 500, fold 0, call 500, check 0, bet 400, fold 0");
  assert.deepEqual([hand.decisions, hand.notes, hand.reviewed], [HAND.decisions, "c-bet", true]);
  assert.equal(hand.resultChips, 550);
});

test("a smaller stack points at the first action that no longer fits, and a larger one mends it", () => {
  const short = withFields(reopen(HAND), { heroStack: 600 });
  assert.deepEqual(needOf(short), { kind: "illegal", actionIndex: 5, code: "overStack" });
  assert.equal(livePlay(short).actions.length, 7);
  assert.deepEqual(save(withFields(short, { heroStack: 5000 }), HAND), HAND);
});

test("a mark stays with its action when actions are put in before it", () => {
  let draft = change(reopen(HAND), 0, 3, "call", 100);
  assert.deepEqual(needOf(draft), { kind: "illegal", actionIndex: 4, code: "outOfTurn" });
  draft = change(draft, 4, 3, "fold", 0);
  const hand = save(draft, HAND);
  assert.deepEqual(hand.decisions, [{ actionIndex: 6, verdict: "Good", leak: null }]);
  assert.equal(hand.actions[6].amount, 400);
});

test("a mark goes with its action, and one made since the draft began is kept", () => {
  const draft = reopen(HAND);
  const markedSince: Hand = {
    ...HAND,
    decisions: [...HAND.decisions, { actionIndex: 1, verdict: "Unsure", leak: "tilt" }]
  };
  const shortened = { ...draft, play: removeActions(livePlay(draft), 4, Infinity) };
  const folded = change(change(shortened, 4, 2, "bet", 200, "flop"), 5, 0, "fold", 0, "flop");
  assert.deepEqual(save(folded, markedSince).decisions, [
    { actionIndex: 1, verdict: "Unsure", leak: "tilt" }
  ]);
});

test("another seat turns the table and changes nothing else", () => {
  const hand = save(withFields(reopen(HAND), { heroSeat: 2 }), HAND);
  assert.deepEqual([hand.button, hand.heroPosition, hand.resultChips], [2, "BTN", HAND.resultChips]);
  assert.deepEqual(hand.decisions, HAND.decisions);
});

test("a smaller table drops the fold of the player who left, and a larger one asks for the newcomer's move", () => {
  const hand = save(withFields(reopen(HAND), { seatCount: 3 }), HAND);
  assert.deepEqual([hand.actions.length, hand.decisions[0].actionIndex, hand.tableMax], [6, 4, 3]);
  assert.deepEqual(needOf(withFields(reopen(HAND), { seatCount: 5 })), {
    kind: "illegal",
    actionIndex: 0,
    code: "outOfTurn"
  });
});

test("a hand may stop once the hero has folded, and not before", () => {
  const draft = reopen(HAND);
  const early = { ...draft, play: takeBackLast(livePlay(draft)) };
  assert.deepEqual(faultOf(early), { code: "unfinished" });
  const folded = change({ ...draft, play: removeActions(livePlay(draft), 1, Infinity) }, 1, 0, "fold", 0);
  const hand = save(folded, HAND);
  assert.deepEqual([hand.resultChips, hand.board], [0, []]);
});

test("a duplicate is named even among board cards that were never reached, and so is a gap", () => {
  const draft = reopen(HAND);
  const withCard = (index, card) => ({
    ...draft,
    cards: placeCards(draft.cards, { holder: "board", index }, [card])
  });
  assert.deepEqual(faultOf(withCard(3, "Ah")), { code: "duplicateCard", card: "Ah" });
  assert.deepEqual(faultOf(withCard(4, "3h")), { code: "boardLength" });
  assert.equal(faultOf(withCard(3, "Ax")), null);
});

test("a raise war past the limit is refused with a reason", () => {
  let draft = {
    ...blankDraft({ bigBlind: 2, seatCount: 2, heroPosition: "SB" }),
    cards: { hero: ["Ah", "Kd"] }
  };
  for (let index = 0; index <= 200; index++) draft = change(draft, index, index % 2, "raise", 4 + 2 * index);
  assert.deepEqual(faultOf(draft), { code: "beyondLimits" });
});

test("folding round stops at the big blind, and checking round at the end of the street", () => {
  const play = livePlay(reopen(HAND));
  assert.equal(
    written({ actions: passesToEndOfStreet(removeActions(play, 0, Infinity)) }),
    "fold 0, fold 0, fold 0"
  );
  assert.equal(
    written({ actions: passesToEndOfStreet(removeActions(play, 4, Infinity)) }),
    "check 0, check 0"
  );
  assert.deepEqual(
    [seatsOnStreet(play, "preflop"), seatsOnStreet(play, "flop")],
    [
      [3, 0, 1, 2],
      [2, 0]
    ]
  );
});

test("a shove by an unknown, larger stack is recorded without inventing the stack", () => {
  const play = livePlay(
    blankDraft({ bigBlind: 100, anteType: "none", seatCount: 2, heroPosition: "BB", heroStack: 1800 })
  );
  const betting = bettingAfter(play, 0);
  assert.equal(coveringSize(betting), 1800);
  assert.equal(actionOfSize(betting, 1800, false).type, "raise");
  assert.equal(
    coveringSize(bettingAfter(livePlay(blankDraft({ bigBlind: 100, heroPosition: "BB" })), 0)),
    null
  );
});

test("a hand that becomes a cash hand keeps its figures, and so does one that goes back", () => {
  const cash = { ...reopen(HAND), ...withSource(reopen(HAND), "Cash") };
  const hand = save(cash, HAND);
  assert.deepEqual([hand.currency, hand.bigBlind, hand.resultChips], ["USD", 10_000, HAND.resultChips * 100]);
  assert.deepEqual(save({ ...cash, ...withSource(cash, "LiveMTT") }, HAND), HAND);
});

const SIMULATED = savedHand(
  {
    stacks: [1500, 4000, 2500],
    hands: ["AhKd", null, "QsQc"],
    board: "7c2s9d4h3c",
    actions: "allin, fold, call",
    tournament: {
      stage: "Bubble",
      playersLeft: 5,
      payouts: [100 / 3, 20],
      averageStack: 2800.4,
      otherStacks: [3000, 3002]
    }
  },
  {
    source: "Simulation",
    allInVerdicts: [
      {
        actionIndex: 0,
        kind: "shove",
        chose: "allIn",
        foldValue: 6,
        allInValue: 7,
        judgement: "right",
        cost: 0,
        ranges: []
      }
    ]
  }
);

test("a simulated hand keeps its tournament, and its verdict while that still fits", () => {
  assert.deepEqual(save(reopen(SIMULATED), SIMULATED), SIMULATED);
  const laterChange = save(change(reopen(SIMULATED), 2, 2, "fold", 0), SIMULATED);
  assert.deepEqual(laterChange.allInVerdicts, SIMULATED.allInVerdicts);
});

test("a verdict is dropped when a stack, a blind or the hero's cards change", () => {
  const draft = reopen(SIMULATED);
  const edits = [
    withFields(draft, { heroStack: 1400 }),
    withFields(draft, { bigBlind: 200 }),
    withFields(draft, { stacks: { ...draft.fields.stacks, SB: 3900 } }),
    { ...draft, cards: { ...draft.cards, hero: ["Ah", "5d"] } }
  ];
  for (const edited of edits) {
    const hand = save(edited, SIMULATED);
    assert.deepEqual([hand.allInVerdicts, hand.tournament], [[], SIMULATED.tournament]);
  }
});
