import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { fieldFaults } from "../../../src/utilities/editor/fieldFaults";
import { readPayouts, writePayouts } from "../../../src/utilities/editor/payoutLines";
import { readTags, toggleTag } from "../../../src/utilities/editor/tagList";
import { readRememberedCards } from "../../../src/utilities/editor/typedCards";
import { blankDraft } from "./drafts";

test("payouts are read as they are typed or pasted", () => {
  const typings = [
    ["5,000\n3000\n\n1.2k\n1200", "en-US"],
    ["1st $5,000\r\n2nd $3,000\r\n3rd-4th $1,200", "en-US"],
    ["1. 5000\n2) 3 000\n3-4 1200", "en-US"],
    ["1.º 5.000 €\n2º: 3.000\n3-4: 1.200,00", "es-ES"],
    ["第1名 5000\n２：3千\n3-4名：1200", "zh-CN"]
  ];
  for (const [typed, locale] of typings)
    assert.deepEqual(readPayouts(typed, locale), { ok: true, payouts: [5000, 3000, 1200, 1200] }, typed);
});

test("a ladder may be pasted from a lobby or written on one line", () => {
  const ladders = [
    "1er lugar $500\n2do al 3ro $200 c/u",
    "Puesto 1: 500\n2 a 3: 200",
    "1st place - $500\n2nd to 3rd $200 each",
    "#1 500\n#2 200\n#3 200",
    "1\t500\n2\t200\n3\t200",
    "1 - 500\n2 - 200\n3 - 200",
    "1 $500\n2-3 $200",
    "1、500\n2、200\n3、200",
    "第一名 500\n第二名至第三名 200",
    "冠军 500\n亚军：200\n季军 200",
    "500, 200, 200",
    "500/200/200",
    "500、200、200",
    "500% 200% 200%"
  ];
  for (const typed of ladders)
    assert.deepEqual(readPayouts(typed, "es-MX"), { ok: true, payouts: [500, 200, 200] }, typed);
  assert.deepEqual(readPayouts("5,000, 3,000", "en-US"), { ok: true, payouts: [5000, 3000] });
  assert.deepEqual(readPayouts("5000，3000，900", "zh-CN"), { ok: true, payouts: [5000, 3000, 900] });
});

test("a lone line that could be one prize or several is refused", () => {
  for (const typed of ["500,300,200", "500 300 200", "500，300"])
    assert.deepEqual(readPayouts(typed, "en-US"), { ok: false, code: "ambiguousPayouts", line: 1 }, typed);
  for (const [typed, prize] of [
    ["500,000", 500_000],
    ["12 500", 12_500],
    ["1: 500,300", 500_300]
  ])
    assert.deepEqual(readPayouts(typed, "en-US"), { ok: true, payouts: [prize] }, typed);
});

test("ranks typed with no suit at all have forgotten suits, but one missing suit is refused", () => {
  assert.deepEqual(readRememberedCards("aa"), { ok: true, cards: ["Ax", "Ax"] });
  assert.deepEqual(readRememberedCards("Ｋ 10-2"), { ok: true, cards: ["Kx", "Tx", "2x"] });
  for (const typed of ["Ah K", "AKs"]) assert.equal(readRememberedCards(typed).code, "missingSuit");
});

test("any text gives a ladder that never rises, or a refusal", () => {
  const nearMisses = fc.string({
    unit: fc.constantFrom(..."0125 ,.:/-%$#\n第名十军", "st", "to", "k"),
    maxLength: 30
  });
  const property = fc.property(nearMisses, (typed) => {
    const { payouts = [] } = readPayouts(typed, "es-ES");
    assert.ok(payouts.every((prize, index) => prize >= 0 && prize <= (payouts[index - 1] ?? 1e12)));
  });
  fc.assert(property, { seed: 5, numRuns: 3000, examples: [[`${"十".repeat(50_000)}名 5`]] });
});

test("payouts that cannot be right are refused by line", () => {
  const refusals = [
    ["500\nlots", "unreadablePayout"],
    ["500\n300, 200", "unreadablePayout"],
    ["500\n3: 200", "payoutOutOfPlace"],
    ["500\n600", "payoutRises"],
    ["500\n2-999999999: 1", "tooManyPayouts"]
  ];
  for (const [typed, code] of refusals)
    assert.deepEqual(readPayouts(typed, "en-US"), { ok: false, code, line: 2 }, typed);
});

test("written payouts read back the same in every region", () => {
  const ladders = fc
    .array(fc.oneof(fc.constant(150), fc.nat(1e9)), { maxLength: 12 })
    .map((cents) => cents.sort((a, b) => b - a).map((prize) => prize / 100));
  fc.assert(
    fc.property(ladders, fc.constantFrom("en-US", "es-ES", "es-MX", "zh-CN"), (payouts, locale) =>
      assert.deepEqual(readPayouts(writePayouts(payouts), locale), { ok: true, payouts })
    ),
    { seed: 4 }
  );
});

test("tags are split on either comma, trimmed and kept once", () => {
  assert.deepEqual(readTags(" #Farol,farol ，泡沫期、3-bet pot,, "), ["Farol", "泡沫期", "3-bet pot"]);
  assert.equal(toggleTag("bluff, ICM", "icm"), "bluff");
  assert.equal(toggleTag("bluff,", "ICM"), "bluff, ICM");
});

test("each faulty field is named with its reason", () => {
  const faultsWith = (fields) =>
    fieldFaults(blankDraft({ bigBlind: 100, heroPosition: "UTG", ...fields }).fields, "en-US")
      .slice(0, 1)
      .map(({ name, code }) => `${name} ${code}`);
  const cases = [
    [{ bigBlind: null }, "bigBlind required"],
    [{ bigBlind: NaN }, "bigBlind badBigBlind"],
    [{ smallBlind: 101 }, "smallBlind badBlinds"],
    [{ anteType: "each" }, "ante badAnte"],
    [{ source: "Cash", straddle: 100 }, "straddle badStraddle"],
    [{ source: "Cash", straddle: 200, heroStack: 150 }, "heroStack stackUnderStraddle"],
    [{ playersLeft: "8" }, "playersLeft badPlayersLeft"],
    [{ seatCount: 5 }, "heroPosition positionNeeded"],
    [{ heroStack: 1e11, stackUnit: "bb" }, "heroStack badStack"],
    [{ notes: "x".repeat(10_001) }, "notes notesTooLong"],
    [{ tags: "x".repeat(41) }, "tags badTags"]
  ] as const;
  for (const [fields, fault] of cases) assert.deepEqual(faultsWith(fields), [fault]);
  assert.deepEqual(faultsWith({ straddle: NaN, rake: NaN, anteType: "none", ante: NaN }), []);
});
