import "../../support/hermesIntl";

import assert from "node:assert/strict";
import { test } from "node:test";

import { replayHand } from "@trainer/engine/betting";
import { cardText, RANKS } from "@trainer/engine/cards";
import { HAND_CATEGORIES } from "@trainer/engine/evaluator";
import { COMMON_LEAKS } from "@trainer/shared/schemas";

import { randomHand } from "../../../../../packages/engine/tests/support/randomHand";
import { GLOSSARY_TOPICS } from "../../../src/i18n/poker/glossary";
import { speaking } from "../../support/speaking";

const ALL_WORDS = ["en-US", "zh-Hans-CN", "es-ES"].map((locale) => speaking(locale).words);
const UNFINISHED = /\{\{|[a-z]\.[a-z]|undefined|null|NaN|  |^ | $/;
const inEach = (say) => ALL_WORDS.map(say);
const made = (category, ranks) => ({ category, ranks: [...ranks].map((rank) => RANKS.indexOf(rank)) });

const HERO = 0;
const seats = ["BTN", "CO", "UTG1"].map((position) => ({ position }));
const narrated = (event, options = {}) =>
  inEach((words) => words.narrate({ event, seats }, { heroSeat: HERO, ...options }));

test("the hero is addressed directly, and others by position or name", () => {
  const raise = { kind: "action", type: "raise", amount: 2400, added: 2000, allIn: false };
  assert.deepEqual(narrated({ ...raise, seat: HERO }), [
    "You raise to 2,400",
    "你加注到 2,400",
    "Subes a 2400"
  ]);
  assert.deepEqual(narrated({ ...raise, seat: 1 }), [
    "CO raises to 2,400",
    "CO 加注到 2,400",
    "CO sube a 2400"
  ]);
  assert.equal(narrated({ ...raise, seat: 2, type: "call" })[0], "UTG+1 calls 2,000");
  assert.equal(
    narrated({ ...raise, seat: 1, allIn: true }, { seatName: () => "Lola" })[2],
    "Lola va all-in por 2400"
  );
});

test("split pots, side pots and returned bets", () => {
  const win = { kind: "win", potIndex: 0, potCount: 1, seats: [1, HERO], amounts: [451, 450], made: null };
  assert.deepEqual(narrated(win), [
    "You split the pot of 901 with CO",
    "你与 CO 平分底池 901",
    "Divides el bote de 901 con CO"
  ]);
  assert.equal(
    narrated({ ...win, seats: [1, 2], potCount: 2 })[2],
    "CO y UTG+1 dividen el bote principal de 901"
  );
  assert.deepEqual(
    narrated({ ...win, potIndex: 1, potCount: 2, seats: [1], amounts: [600], made: made("pair", "Q") }),
    [
      "CO wins side pot 1 (600) with a pair of queens",
      "CO 赢得 1 号边池 600（一对Q）",
      "CO gana el bote secundario 1 (600) con pareja de damas"
    ]
  );
  assert.equal(narrated({ kind: "return", seat: HERO, amount: 300 })[2], "Recuperas 300 que nadie igualó");
});

test("cards are spoken in full for a screen reader", () => {
  const flop = { kind: "deal", street: "flop", cards: ["As", "Th", "2c"] };
  assert.equal(narrated(flop)[0], "The flop is As Th 2c");
  assert.deepEqual(narrated(flop, { spoken: true }).slice(1), [
    "翻牌是黑桃A、红桃10 和梅花2",
    "El flop trae as de picas, diez de corazones y dos de tréboles"
  ]);
  assert.equal(ALL_WORDS[2].cardName("Qx"), "dama de palo desconocido");
});

test("every event of random hands is a finished sentence", () => {
  for (let seed = 0; seed < 60; seed++) {
    const log = randomHand(seed);
    const sentences = replayHand(log).frames.flatMap((frame) =>
      inEach((words) => words.narrate(frame, { heroSeat: log.heroSeat }))
    );
    sentences.forEach((sentence) => assert.doesNotMatch(sentence, UNFINISHED));
  }
});

test("made hands agree in number and gender", () => {
  const named = (category, ranks) => inEach((words) => words.madeHand(made(category, ranks)));
  assert.deepEqual(named("fullHouse", "K3"), [
    "Full house, kings full of threes",
    "葫芦，K带3",
    "Full de reyes y treses"
  ]);
  assert.deepEqual(named("twoPair", "A8"), [
    "Two pair, aces and eights",
    "两对，A和8",
    "Doble pareja de ases y ochos"
  ]);
  assert.deepEqual(named("straight", "Q"), ["Straight, queen high", "Q高顺子", "Escalera a la dama"]);
  assert.deepEqual(named("quads", "T"), ["Four of a kind, tens", "四条10", "Póker de dieces"]);
});

test("every made hand, card, leak and glossary term has a name of its own", () => {
  const hands = HAND_CATEGORIES.flatMap((category) =>
    (category === "royalFlush" ? ["A"] : RANKS).map((rank) => made(category, `${rank}2`))
  );
  for (const words of ALL_WORDS) {
    const names = [
      ...hands.map(words.madeHand),
      ...Array.from({ length: 52 }, (_, card) => words.cardName(cardText(card))),
      ...COMMON_LEAKS.map(words.leak),
      ...Object.values(GLOSSARY_TOPICS)
        .flat()
        .flatMap((term) => Object.values(words.explain(term)))
    ];
    names.forEach((name) => assert.doesNotMatch(name, UNFINISHED));
    assert.equal(new Set(names).size, names.length);
  }
});

test("a leak that the user typed stays as typed", () => {
  assert.equal(ALL_WORDS[2].leak("action.fold {{x}}"), "action.fold {{x}}");
});

test("200 opponents have distinct names that fit a narrow seat", () => {
  for (const words of ALL_WORDS) {
    const names = Array.from({ length: 200 }, (_, id) => words.opponentName(id));
    assert.equal(new Set(names).size, 200);
    names.forEach((name) => assert.match(name, /^(\p{Script=Latin}{2,6}|\p{Script=Han}{2,3})$/u));
  }
});

test("Chinese leaves a space beside a position, and none beside a Chinese name", () => {
  const [, chinese] = ALL_WORDS;
  const event = { kind: "action", seat: 1, type: "raise", amount: 2400, added: 2400, allIn: false };
  const raiseBy = (name) => chinese.narrate({ event, seats: [] }, { heroSeat: 0, seatName: () => name });
  assert.deepEqual(["CO", "静怡"].map(raiseBy), ["CO 加注到 2,400", "静怡加注到 2,400"]);
});
