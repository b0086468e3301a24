import assert from "node:assert/strict";
import { test } from "node:test";

import { positionsFor, replayHand, STREETS, validateHand, type HandLog } from "@trainer/engine/betting";
import fc from "fast-check";

import { randomHand } from "../../../../../packages/engine/tests/support/randomHand";
import { enterActions, passesToEndOfStreet, pickWinners } from "../../../src/utilities/editor/actionEdits";
import { stacksBy, withStackUnit } from "../../../src/utilities/editor/amountUnits";
import { firstEmptySlot, placeCards } from "../../../src/utilities/editor/cardSlots";
import { positionIn } from "../../../src/utilities/editor/tableOfFields";
import { blankDraft, faultOf, livePlay, needOf, reopen, save, throughStore, withFields } from "./drafts";

const SETTINGS = { seed: 4, numRuns: 150 };
const bySeat = fc.array(fc.boolean(), { minLength: 9, maxLength: 9 });

/** A legal hand as a player would remember it, with some stacks, cards and suits forgotten. */
const rememberedHands = fc
  .record({ seed: fc.nat(), isCash: fc.boolean(), stackLost: bySeat, cardsLost: bySeat, suitLost: bySeat })
  .map(({ seed, isCash, stackLost, cardsLost, suitLost }) => {
    const cash = {
      bigBlind: 100,
      straddle: 200,
      rake: 7,
      stacks: [900, 2500, 4000, 12000].map((chips, seat) => ({ seat, chips }))
    };
    const log = randomHand(seed, isCash ? cash : {});
    const hand: HandLog = {
      ...log,
      stacks: log.stacks.map(({ seat, chips }) => ({ seat, chips: stackLost[seat] ? null : chips })),
      opponentCards: log.opponentCards.filter(({ seat }) => !cardsLost[seat]),
      board: log.board.map((card, index) => (suitLost[index] && suitLost[8] ? `${card[0]}x` : card))
    };
    // A stack that a blind used up cannot be forgotten.
    return { isCash, log: ["done", "winner"].includes(replayHand(hand).next.kind) ? hand : log };
  });

/** Gives the editor only what it asks for, one tap at a time, and closes the app after each. */
function enterHand(log: HandLog, isCash: boolean, inBigBlinds: boolean) {
  const { smallBlind, bigBlind, ante, anteType, straddle, rake, heroSeat, stacks } = log;
  let draft = blankDraft({
    ...{ smallBlind, bigBlind, ante, anteType, straddle, rake, heroSeat },
    source: isCash ? "Cash" : "LiveMTT",
    seatCount: stacks.length,
    heroPosition: positionIn(log, heroSeat),
    heroStack: stacks[heroSeat].chips,
    stacks: stacksBy(
      (position) => stacks.find(({ seat }) => positionIn(log, seat) === position)?.chips ?? null
    )
  });
  draft.fields = withStackUnit(draft.fields, inBigBlinds ? "bb" : "chips");
  draft.cards = placeCards({}, { holder: "hero", index: 0 }, log.holeCards);
  for (const { seat, cards } of log.opponentCards)
    draft.cards = placeCards(draft.cards, { holder: positionIn(log, seat), index: 0 }, cards);

  for (let need = needOf(draft); need.kind !== "done"; need = needOf(draft)) {
    const play = livePlay(draft);
    const index = play.actions.length;
    if (need.kind === "board") {
      const slot = firstEmptySlot(draft.cards, "board")!;
      draft.cards = placeCards(draft.cards, slot, [log.board[slot.index]]);
    } else if (need.kind === "winner") {
      draft.play = pickWinners(play, need.potIndex, need.outcomes.at(-1)!);
    } else {
      assert.equal(need.kind, "action");
      const passes = passesToEndOfStreet(play);
      const differs = passes.findIndex((pass, turn) => pass.type !== log.actions[index + turn].type);
      const skipped = differs < 0 ? passes : passes.slice(0, differs);
      draft.play = enterActions(play, index, skipped.length > 0 ? skipped : [log.actions[index]]);
    }
    draft = throughStore(draft);
  }
  return draft;
}

test("any legal hand entered through the editor, saved and reopened, replays the same", () => {
  fc.assert(
    fc.property(rememberedHands, fc.boolean(), ({ log, isCash }, inBigBlinds) => {
      const hand = save(enterHand(log, isCash, inBigBlinds));
      const expected = replayHand({ ...log, pickedWinners: hand.pickedWinners });
      assert.deepEqual(replayHand(hand), expected);
      const { potByStreet, resultChips, heroPosition } = hand;
      assert.deepEqual(validateHand(hand), { ok: true, potByStreet, resultChips, heroPosition });

      const again = save(throughStore(reopen(hand)), hand);
      assert.deepEqual(replayHand(again), expected);
      assert.deepEqual(
        [again.actions, again.stacks, again.playedAt],
        [log.actions, log.stacks, hand.playedAt]
      );
    }),
    SETTINGS
  );
});

test("whatever is changed in the setup, the hand is either saved as a legal one or its fault is named", () => {
  const changes = fc.record(
    {
      seatCount: fc.integer({ min: 2, max: 9 }),
      heroSeat: fc.nat(8),
      bigBlind: fc.integer({ min: 1, max: 2000 }),
      heroStack: fc.option(fc.integer({ min: 1, max: 20_000 }))
    },
    { requiredKeys: [] }
  );
  fc.assert(
    fc.property(fc.nat(), changes, fc.nat(), (seed, changed, place) => {
      const stored = save(enterHand(randomHand(seed), false, false));
      const draft = withFields(reopen(stored), { ...changed, smallBlind: null });
      const positions = positionsFor(draft.fields.seatCount);
      draft.fields.heroPosition = positions[place % positions.length];

      const { actions, origins } = livePlay(draft);
      assert.equal(origins.length, actions.length);
      const streets = actions.map(({ street }) => STREETS.indexOf(street));
      assert.deepEqual(streets, [...streets].sort());
      if (faultOf(draft) === null) assert.equal(validateHand(save(draft, stored)).ok, true);
    }),
    { ...SETTINGS, numRuns: 100 }
  );
});
