import assert from "node:assert/strict";
import { test } from "node:test";
import { CLASS_COUNT, classIndex, combosOf, rangeShare } from "../../src/cards";
import { exactEquity } from "../../src/equity";
import { runToEnd } from "../../src/slices";
import {
  CLASSES_BY_SHOVE_VALUE,
  CLASSES_BY_STRENGTH,
  equityVsRange,
  preflopEquity,
  topRange
} from "../../src/solver";

const assertNear = (got: number, want: number, tolerance: number) =>
  assert.ok(Math.abs(got - want) <= tolerance, `${got} is not ${want}`);

test("the table agrees with exact equity over every pair of hands", () => {
  for (const names of [
    ["AA", "KK"],
    ["AKs", "AQs"],
    ["76s", "77"]
  ]) {
    const [hero, rival] = names.map(classIndex);
    const [held] = combosOf(hero);
    const rivalHands = combosOf(rival).filter((cards) => !cards.some((card) => held.includes(card)));
    const sum = rivalHands.reduce((total, cards) => total + runToEnd(exactEquity([held, cards], []))[0], 0);
    assertNear(preflopEquity(hero, rival), sum / rivalHands.length, 1e-5);
  }
});

test("equity against any two cards matches the published figures", () => {
  assertNear(equityVsRange(classIndex("AA"), topRange(1)), 0.85204, 1e-5);
  assertNear(equityVsRange(classIndex("72o"), topRange(1)), 0.34584, 1e-5);
});

test("the hero's cards are removed from a range", () => {
  const [aceKing, aces, queens] = ["AKo", "AA", "QQ"].map(classIndex);
  const range = Array.from({ length: CLASS_COUNT }, (_, index) => Number(index === aces || index === queens));
  const expected = (3 * preflopEquity(aceKing, aces) + 6 * preflopEquity(aceKing, queens)) / 9;
  assertNear(equityVsRange(aceKing, range), expected, 1e-12);
});

test("each order holds every class once, and a top range has the share asked for", () => {
  for (const order of [CLASSES_BY_STRENGTH, CLASSES_BY_SHOVE_VALUE]) {
    assert.equal(new Set(order).size, CLASS_COUNT);
    for (const share of [0, 0.013, 0.5, 1]) assertNear(rangeShare(topRange(share, order)), share, 1e-12);
  }
});
