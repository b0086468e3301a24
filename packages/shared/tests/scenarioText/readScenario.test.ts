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
    "BB vs BTN open 18bb": "9 Middle BB 18 any, BTN open"
  },
  "zh-Hans": {
    "单挑，小盲最小加注，我是大盲，十五个大盲": "2 HeadsUp BB 15 any, SB open 2",
    "快进钱圈了，庄位allin，我大盲一对8，后手12bb": "9 Bubble BB 12 88, BTN shove",
    "大盲位面对按钮位2。5倍开池，有效筹码30bb": "9 Middle BB 30 any, BTN open 2.5",
    "我在ＣＯ，AK不同花，２０ＢＢ，前面没人入池": "9 Middle CO 20 AKo",
    "泡沫期小盲对大盲，八个大盲": "9 Bubble SB 8 any",
    "我在HJ拿黑桃Q梅花10，手里33个大盲": "9 Middle HJ 33 QsTc"
  },
  es: {
    "Abre UTG y paga el CO, soy el botón con treinta y cinco ciegas y pareja de reyes":
      "9 Middle BTN 35 KK, UTG open, CO call",
    "mano a mano, el botón abre, estoy en la BB con 20bb": "2 HeadsUp BB 20 any, SB open",
    "Mano a mano, CO va all-in con 9bb, estoy en la ciega chica con 66": "9 HandForHand SB 25 66, CO shove 9",
    "Mesa de 9,25bb, estoy en BTN ante una subida de UTG a 3bb": "9 Middle BTN 25 any, UTG open 3",
    "fase media, el CO hace un open a 2,25x, yo en SB con QQ": "9 Middle SB 25 QQ, CO open 2.25",
    "Estoy en el hijack con as-rey de distinto palo y 40 ciegas, nadie ha abierto": "9 Middle HJ 40 AKo"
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
