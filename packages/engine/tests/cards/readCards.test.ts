import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";

import { cardText, isCardText, MAX_TYPED_CARDS_LENGTH, readCards } from "../../src/cards";

test("cards read the same however they are typed", () => {
  const spellings = [
    "AhTd",
    "ah td",
    " AH, 10D ",
    "A♥10♦",
    "A♥\ufe0f T♦\ufe0f",
    "Ａｈ\u3000１０ｄ",
    "[Ah Td]",
    "A h\nT d",
    "♥A ♦10",
    "红桃A，方块10",
    "Ah\u200b-Td",
    "Ah y Td",
    "Ah and Td",
    "“Ah & Td”",
    "红桃A和方块10",
    "AThd",
    "A10 ♥♦"
  ];
  for (const typed of spellings) assert.deepEqual(readCards(typed), { ok: true, cards: ["Ah", "Td"] }, typed);
});

test("shorthand gives each rank its suit, and is refused where the counts differ", () => {
  assert.deepEqual(readCards("AKhh K72ccd 2s"), { ok: true, cards: ["Ah", "Kh", "Kc", "7c", "2d", "2s"] });
  assert.deepEqual(readCards("红桃AK黑桃Q"), { ok: true, cards: ["Ah", "Kh", "Qs"] });
  assert.deepEqual(readCards("K72hh"), { ok: false, code: "missingSuit", piece: "K" });
});

test("a forgotten suit is kept as x, and nothing typed is no cards", () => {
  assert.deepEqual(readCards("qX 7?"), { ok: true, cards: ["Qx", "7x"] });
  assert.deepEqual(readCards("  "), { ok: true, cards: [] });
});

test("a refusal names its cause and the piece at fault", () => {
  assert.deepEqual(readCards("AKs"), { ok: false, code: "missingSuit", piece: "A" });
  assert.deepEqual(readCards("Ah 10"), { ok: false, code: "missingSuit", piece: "10" });
  assert.deepEqual(readCards("Ah 1d Ks"), { ok: false, code: "notACard", piece: "1d" });
  assert.deepEqual(readCards("Ap Kd"), { ok: false, code: "notACard", piece: "Ap" });
});

test("oversized input is refused without being read or echoed", () => {
  assert.equal(readCards("Ah".repeat(MAX_TYPED_CARDS_LENGTH / 2)).ok, true);
  assert.deepEqual(readCards("Ah".repeat(5_000_000)), { ok: false, code: "tooLong", piece: "AhAhAhAhAhAh" });
});

test("written cards read back, with any separator", () => {
  const cards = fc.array(fc.nat(51).map(cardText), { maxLength: 9 });
  const property = fc.property(cards, fc.constantFrom("", " ", ", ", "/", "、"), (texts, separator) => {
    assert.deepEqual(readCards(texts.join(separator).toLowerCase()), { ok: true, cards: texts });
  });
  fc.assert(property, { seed: 1 });
});

test("any text gives valid cards or a short piece at fault", () => {
  const nearMisses = fc.string({ unit: fc.constantFrom(..."AaKt1029hdxs?♥♠红桃 ,[\ufe0f\0\ud83cſK") });
  const property = fc.property(
    fc.oneof(nearMisses, fc.string({ unit: "binary", maxLength: 300 })),
    (typed) => {
      const reading = readCards(typed);
      assert.ok(reading.ok ? reading.cards.every(isCardText) : [...reading.piece].length <= 12);
    }
  );
  fc.assert(property, { seed: 2, numRuns: 10_000 });
});
