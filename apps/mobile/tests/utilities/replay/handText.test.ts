import assert from "node:assert/strict";
import { test } from "node:test";

import { sampleRecord } from "../../../../../packages/shared/tests/support/records";
import { handText } from "../../../src/utilities/replay/handText";
import { createTranslator } from "../../../src/i18n/createTranslator";
import { BUBBLE_CALL, CASH_STEAL, THREE_STREETS } from "../../support/savedHands";
import { plain, speaking } from "../../support/speaking";

function textOf(locale: string, draft, unit: "chips" | "bb" = "chips") {
  const t = createTranslator(locale).getFixedT(locale, ["replay", "editor"]);
  const hand = sampleRecord("hand", { ...draft, playedAt: new Date(2025, 2, 4, 12).toISOString() });
  return plain(handText({ ...speaking(locale), t }, hand, unit));
}

test("a hand reads as a history, street by street", () => {
  assert.equal(
    textOf("en-US", THREE_STREETS),
    `Live MTT · Mar 4, 2025
Blinds 50/100

BTN (you): 5,000
SB: stack unknown
BB: 5,000

Your cards: Ah Kd
You raise to 300
SB folds
BB calls 200

Flop: Kc 7s 2d (pot 650)
BB checks
You bet 400
BB calls 400

Turn: Kc 7s 2d 9h (pot 1,450)
BB checks
You bet 1,000
BB calls 1,000

River: Kc 7s 2d 9h 3c (pot 3,450)
BB bets 1,500
You call 1,500
BB shows Qs Qc for a pair of queens
You show Ah Kd for a pair of kings
You win the pot of 6,450 with a pair of kings

Your result: +3,250`
  );
});

test("it follows the language and the unit, and writes cash as money", () => {
  assert.match(textOf("es-ES", THREE_STREETS, "bb"), /Subes a 3 BB.*Tu resultado: \+32,5 BB$/s);
  assert.match(textOf("zh-Hans", BUBBLE_CALL), /同步发牌 · 剩余人数：16 · 奖励圈人数：15/);
  assert.match(textOf("en-US", CASH_STEAL), /Blinds \$1\.00\/\$2\.00.*raise to \$5\.50.*\+\$3\.00$/s);
});

test("it keeps notes and folded cards private", () => {
  assert.doesNotMatch(textOf("en-US", { ...CASH_STEAL, notes: "Tilted" }), /8d|3c|Tilted/);
});
