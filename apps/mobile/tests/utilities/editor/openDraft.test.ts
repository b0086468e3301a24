import assert from "node:assert/strict";
import { test } from "node:test";

import { calendarDateOf } from "../../../src/utilities/calendarDate";
import { withStacksLeftBy } from "../../../src/utilities/editor/lastStacks";
import { newDraft } from "../../../src/utilities/editor/openDraft";
import { forcedBetsOf } from "../../../src/utilities/editor/tableOfFields";
import { NOW, savedHand } from "./drafts";

const SESSION = {
  id: "0b6c7d1e-0000-4000-8000-000000000001",
  type: "Cash",
  date: "2027-02-01",
  currency: "EUR"
} as const;

function lastHandMade(hoursAgo: number) {
  const createdAt = new Date(NOW.getTime() - hoursAgo * 3_600_000).toISOString();
  const tournament = {
    stage: "Bubble" as const,
    playersLeft: 17,
    payouts: [500, 200, 200],
    averageStack: 4000,
    otherStacks: null
  };
  const hand = savedHand(
    {
      stacks: [5000, 3000, null],
      hands: ["AhKd"],
      actions: "raise 300, fold, fold",
      ante: 100,
      anteType: "bigBlind",
      tournament
    },
    { source: "OnlineMTT", sessionId: "earlier", playedAt: createdAt, tags: ["steal"] }
  );
  return { ...hand, createdAt };
}
const after = (lastHand, session = null as typeof SESSION | null) =>
  newDraft({ lastHand, session, now: NOW, currency: "USD" });

test("within a sitting the game carries over and its step is skipped, but nothing of the hand itself does", () => {
  const { step, fields, cards, play } = after(lastHandMade(1));
  assert.deepEqual(
    [
      step,
      fields.source,
      fields.seatCount,
      fields.sessionId,
      fields.stage,
      fields.playersLeft,
      fields.payouts
    ],
    ["cards", "OnlineMTT", 3, "earlier", "Bubble", "17", "1: 500\n2-3: 200"]
  );
  assert.deepEqual(
    [fields.heroPosition, fields.heroStack, fields.tags, cards, play],
    [null, null, "", {}, null]
  );
});

test("the small blind and the big-blind ante follow a new level", () => {
  const { smallBlind, ante } = forcedBetsOf({ ...after(lastHandMade(1)).fields, bigBlind: 400 });
  assert.deepEqual([smallBlind, ante], [200, 400]);
});

test("on another day the game is shown first, without the old session", () => {
  const { step, fields } = after(lastHandMade(30));
  assert.deepEqual(
    [step, fields.bigBlind, fields.sessionId, fields.date],
    ["game", 100, null, calendarDateOf(NOW)]
  );
});

test("a session brings its kind of game, day and currency", () => {
  const { step, fields } = after(null, SESSION);
  assert.deepEqual(
    [step, fields.sessionId, fields.source, fields.date, fields.currency, fields.anteType],
    ["game", SESSION.id, "Cash", "2027-02-01", "EUR", "none"]
  );
});

test("the last hand's stacks stay in their chairs as the button moves", () => {
  const lastHand = lastHandMade(1);
  const fields = { ...after(lastHand).fields, heroPosition: "BB", stackUnit: "bb" } as const;
  const { heroStack, stacks } = withStacksLeftBy(fields, lastHand)!;
  assert.deepEqual([heroStack, stacks.BTN, stacks.SB], [52.5, 29.5, null]);
  assert.equal(withStacksLeftBy({ ...fields, seatCount: 4 }, lastHand), null);
});
