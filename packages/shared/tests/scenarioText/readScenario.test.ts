import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { readScenario } from "../../src/scenarioText";
import { LIMITS, LOCALES } from "../../src/schemas";

/** Seats, stage, the hero's seat, stack and hand, then the line. */
function outline({ tableMax, stage, heroPosition, heroStackBb, hand, actionLine }) {
  const line = actionLine.map(({ position, type, sizeBb }) =>
    [position, type, sizeBb ?? ""].join(" ").trim()
  );
  return [`${tableMax} ${stage} ${heroPosition} ${heroStackBb} ${hand ?? "any"}`, ...line].join(", ");
}

// Model-written requests.
const REQUESTS = {
  en: {
    "facing a 2.5x CO open from the BB with twenty-five bigs, near the money":
      "9 Bubble BB 25 any, CO open 2.5",
    "BB vs SB shove, 10bb effective, KTo, final table 6 left": "6 FinalTable BB 10 KTo, SB shove",
    "CO with 99, 20bb, facing an UTG min-raise and a HJ call": "9 Middle CO 20 99, UTG open 2, HJ call",
    "UTG and LJ limp, I have 76 suited on the button": "9 Middle BTN 25 76s, UTG limp, LJ limp",
    "6 handed, lojack opens, hero in the small blind with 40bb, pocket nines": "6 Middle SB 40 99, UTG open",
    "HU, button limps, I'm in the BB with 12 bb and Q7o": "2 HeadsUp BB 12 Q7o, SB limp",
    "CO calls UTG's open, hero BTN 50bb": "9 Middle BTN 50 any, UTG open, CO call",
    "CO opens 2.5x and the button 3bets 3x, I’m SB with 60bb":
      "9 Middle SB 60 any, CO open 2.5, BTN threeBet 7.5",
    "BTN 15bb first in, stone bubble, 8-max": "8 Bubble BTN 15 any",
    "I hold the ace of clubs and ten of clubs in the hijack, 30 big blinds deep": "9 Middle HJ 30 AcTc",
    "BBvsBTN 20bb": "9 Middle BB 20 any, BTN open",
    "sb vs bb 10bb, im the sb": "9 Middle SB 10 any",
    "queens in the bb vs hj jam 20bb": "9 Middle BB 20 QQ, HJ shove 20",
    "utg 2x, I'm bb w/ 20": "9 Middle BB 20 any, UTG open 2",
    "UTG (40bb) opens, hero BTN (15bb)": "9 Middle BTN 15 any, UTG open",
    "squeeze spot: CO opens, BTN flats, me in SB 28bb": "9 Middle SB 28 any, CO open, BTN call",
    "blind vs blind, sb limps, 16bb": "9 Middle BB 16 any, SB limp",
    "I'm on the button with 2 limpers, 20bb": "9 Middle BTN 20 any, HJ limp, CO limp",
    "CO doesn't open, I'm btn 20bb, AK not suited": "9 Middle BTN 20 AKo",
    "no one has opened, CO 12bb": "9 Middle CO 12 any",
    "hj calls a shove from utg, I'm in the bb with 15bb": "9 Middle BB 15 any, UTG shove, HJ call",
    "BB vs BTN open 18bb": "9 Middle BB 18 any, BTN open",
    "I'm on the button at a 6-max table with 8 big blinds": "6 Middle BTN 8 any",
    "table with 6, I'm on the button with 20bb": "6 Middle BTN 20 any",
    "CO at an 8-max table with twenty five bigs": "8 Middle CO 25 any",
    "a table with 7 players, CO, 9bb left, two off the money": "7 Bubble CO 9 any",
    "on the button at a final table of six with 14bb": "6 FinalTable BTN 14 any",
    "I'm first to act with 100bb, early in the tournament": "9 LateReg UTG 100 any",
    "first to act in the cutoff, down to 6bb": "9 Middle CO 6 any",
    "BTN,77,100bb": "9 Middle BTN 100 77"
  },
  "zh-Hans": {
    "单挑，小盲最小加注，我是大盲，十五个大盲": "2 HeadsUp BB 15 any, SB open 2",
    "快进钱圈了，庄位allin，我大盲一对8，后手12bb": "9 Bubble BB 12 88, BTN shove",
    "大盲位面对按钮位2。5倍开池，有效筹码30bb": "9 Middle BB 30 any, BTN open 2.5",
    "我在ＣＯ，AK不同花，２０ＢＢ，前面没人入池": "9 Middle CO 20 AKo",
    "按鈕位全下，我在大盲，決賽桌，15個大盲": "9 FinalTable BB 15 any, BTN shove",
    "HJ开池两家跟注，我大盲25bb": "9 Middle BB 25 any, HJ open, BTN call, SB call",
    "枪口加2倍，我大盲30bb": "9 Middle BB 30 any, UTG open 2",
    大盲vs小盲推10bb: "9 Middle BB 10 any, SB shove 10",
    "泡沫期小盲对大盲，八个大盲": "9 Bubble SB 8 any",
    "我在HJ拿黑桃Q梅花10，手里33个大盲": "9 Middle HJ 33 QsTc",
    "六人桌我第一个行动，剩余8bb，两张A": "6 Middle UTG 8 AA"
  },
  es: {
    "Abre UTG y paga el CO, soy el botón con treinta y cinco ciegas y pareja de reyes":
      "9 Middle BTN 35 KK, UTG open, CO call",
    "mano a mano, el botón abre, estoy en la BB con 20bb": "2 HeadsUp BB 20 any, SB open",
    "Mano a mano, CO va all-in con 9bb, estoy en la ciega chica con 66": "9 HandForHand SB 25 66, CO shove 9",
    "Mesa de 9,25bb, estoy en BTN ante una subida de UTG a 3bb": "9 Middle BTN 25 any, UTG open 3",
    "guerra de ciegas, la chica completa, 14bb": "9 Middle BB 14 any, SB limp",
    "btn minraisea, yo en la grande con 19 y 10 10": "9 Middle BB 19 TT, BTN open 2",
    "el botón no va, la chica sube, yo grande 30bb": "9 Middle BB 30 any, SB open",
    "fase media, el CO hace un open a 2,25x, yo en SB con QQ": "9 Middle SB 25 QQ, CO open 2.25",
    "Estoy en el hijack con as-rey de distinto palo y 40 ciegas, nadie ha abierto": "9 Middle HJ 40 AKo",
    "mesa con seis, estoy en el botón con 20bb": "6 Middle BTN 20 any",
    "Me quedan 8 ciegas en el botón, mesa final de 5": "5 FinalTable BTN 8 any",
    "Hablo primero en una mesa con 9 ciegas, a dos puestos del dinero": "9 Bubble UTG 9 any"
  }
};

for (const [language, requests] of Object.entries(REQUESTS)) {
  for (const [request, expected] of Object.entries(requests)) {
    test(`reads: ${request}`, () => {
      const { scenario, unplaced, faults } = readScenario(request, language);
      assert.deepEqual([outline(scenario), unplaced, faults], [expected, [], []]);
    });
  }
}

for (const [language, request, expected, words] of [
  ["en", "not on the bubble, CO 20bb", "9 Middle CO 20 any", "not on the bubble"],
  ["zh-Hans", "不是泡沫期，按钮20bb", "9 Middle BTN 20 any", "不是泡沫期"],
  ["en", "late reg, bubble, CO 30bb", "9 Bubble CO 30 any", "late reg"],
  ["en", "btn 20bb, villain has AK", "9 Middle BTN 20 any", "AK"],
  ["es", "el CO va all in con 99, yo BB 10bb", "9 Middle BB 10 any, CO shove", "99"],
  ["es", "botón 20bb, quedan 2 por hablar", "9 Middle BTN 20 any", "quedan 2 por hablar"],
  ["zh-Hans", "按钮1万5筹码", "9 Middle BTN 25 any", "1万5"],
  ["en", "I'm on the button with 20,000 chips", "9 Middle BTN 25 any", "20,000 chips"],
  ["es", "botón con 12.500 fichas", "9 Middle BTN 25 any", "12.500"],
  ["en", "I have big slick on the button, 30bb", "9 Middle BTN 30 any", "big slick"],
  ["en", "big stack shoves from the CO, I'm BB 12bb", "9 Middle BB 12 any, CO shove", "big"],
  ["en", "should i call a co jam with A9o in the bb? 13bb eff", "9 Middle BB 13 A9o, CO shove", "call"],
  ["en", "btn 3bet vs hj open 50bb", "9 Middle BTN 50 any, HJ open", "3bet"],
  ["es", "pagar un push del botón desde la ciega grande con 12bb", "9 Middle BB 12 any, BTN shove", "pagar"]
]) {
  test(`leaves out and names "${words}" in: ${request}`, () => {
    const { scenario, unplaced } = readScenario(request, language);
    assert.deepEqual([outline(scenario), unplaced], [expected, [words]]);
  });
}

test("each opponent keeps the stack that it was given", () => {
  const { scenario } = readScenario(
    "4-max, CO has 60bb and opens, I'm BB with 14bb, everyone else has 30bb",
    "en"
  );
  assert.deepEqual(scenario.villainStacksBb, [60, 30, 30]);
});

test("it names the words that it could not place, and all that it assumed", () => {
  const { unplaced, assumed } = readScenario("I'm on the button with AK against a total nit, he opens", "en");
  assert.deepEqual(unplaced, ["total nit"]);
  assert.deepEqual(assumed, [
    "tableSize",
    "stage",
    "heroStack",
    "villainStacks",
    "seat",
    "raiseSize",
    "offsuit"
  ]);
});

test("the hero's own choice is no part of the line", () => {
  const { scenario } = readScenario("Tengo 15 ciegas en el CO, ¿hago push con KJo?", "es");
  assert.equal(outline(scenario), "9 Middle CO 15 KJo");
});

for (const [request, code] of [
  ["button against a cutoff open, 450bb", "stackOutOfRange"],
  ["button with 1,000bb", "stackOutOfRange"],
  ["UTG opens, 25bb", "noHero"],
  ["I'm UTG+1 at 6-max", "noSuchPosition"],
  ["I'm in the HJ and the button opens", "afterHero"],
  ["10-max, I'm on the button", "tableSize"]
]) {
  test(`refuses: ${request}`, () => {
    assert.deepEqual(
      readScenario(request, "en").faults.map((fault) => fault.code),
      [code]
    );
  });
}

test("any text gets a scenario or a reason, and only an oversized one throws", () => {
  const words = Object.values(REQUESTS)
    .flatMap(Object.keys)
    .join(" ")
    .split(/(?<=[ ，])/);
  const shuffled = fc
    .array(fc.constantFrom(...words, "0", "99999999999999999999"), { maxLength: 14 })
    .map((picked) => picked.join(""));
  const text = fc.oneof(shuffled, fc.string({ unit: "binary", maxLength: 40 }));
  const isAnswered = (request, language) => {
    const { scenario, faults } = readScenario(request, language);
    return scenario !== null || faults.length > 0;
  };
  fc.assert(fc.property(text, fc.constantFrom(...LOCALES), isAnswered), { seed: 3, numRuns: 1000 });
  assert.throws(() => readScenario("a".repeat(LIMITS.scenarioTextLength + 1), "en"), /too long/);
});
