import assert from "node:assert/strict";
import { test } from "node:test";

import { CLASS_COUNT, classIndex, className, combosOf, seededRandom } from "../../src/cards";
import { equityAgainstRanges, exactEquity, knownCardsEquity } from "../../src/equity";
import { runToEnd } from "../../src/slices";
import { cardsOf } from "../cards/cardsOf";

const rangeOf = (weights) =>
  Array.from({ length: CLASS_COUNT }, (_, index) => weights[className(index)] ?? 0);
const heroEquity = (hands, board) => runToEnd(exactEquity(hands, board))[0];
const estimate = (hand, ranges, board, samples = 40_000) =>
  runToEnd(equityAgainstRanges(hand, ranges.map(rangeOf), board, seededRandom(6), samples));
const assertNear = (got, wanted) => assert.ok(Math.abs(got - wanted) < 0.012, `${got} is not near ${wanted}`);

test("known suits give the exact figure", () => {
  const { equities, approximate } = runToEnd(
    knownCardsEquity(
      [
        ["Ah", "Kh"],
        ["Qs", "Qd"]
      ],
      ["2h", "7h", "9c", "3s"]
    )
  );
  assert.deepEqual([equities, approximate], [[15 / 44, 29 / 44], false]);
});

test("a forgotten suit averages the suits that it could have been", () => {
  const work = () =>
    knownCardsEquity(
      [
        ["Ah", "Kx"],
        ["Ks", "Qd"]
      ],
      ["Qh", "7h", "2h"]
    );
  const each = ["AhKc", "AhKd", "AhKh"].map((hand) =>
    heroEquity([hand, "KsQd"].map(cardsOf), cardsOf("Qh7h2h"))
  );
  const { equities, approximate } = runToEnd(work());
  assertNear(equities[0], (each[0] + each[1] + each[2]) / 3);
  assert.equal(approximate, true);
  assert.deepEqual(runToEnd(work()).equities, equities);
});

test("a fifth card of a rank is an error, not an endless search for its suit", () => {
  assert.throws(
    () =>
      runToEnd(
        knownCardsEquity(
          [
            ["Qx", "Qx"],
            ["Qs", "Qd"]
          ],
          ["Qx", "2c", "3c"]
        )
      ),
    RangeError
  );
});

test("equity against two weighted ranges counts card removal between all three players", () => {
  const [hand, board] = ["AhQh", "Qs7h2c"].map(cardsOf);
  const ranges = [
    { AA: 1, JJ: 0.25 },
    { AKs: 1, 77: 0.5, JTs: 1 }
  ];
  const [firsts, seconds] = ranges.map((range) =>
    Object.entries(range).flatMap(([name, weight]) =>
      combosOf(classIndex(name)).map((cards) => ({ cards, weight }))
    )
  );
  let won = 0;
  let total = 0;
  for (const first of firsts) {
    for (const second of seconds) {
      if (new Set([...hand, ...board, ...first.cards, ...second.cards]).size < 9) continue;
      total += first.weight * second.weight;
      won += first.weight * second.weight * heroEquity([hand, first.cards, second.cards], board);
    }
  }
  assertNear(estimate(hand, ranges, board), won / total);
});

test("a range that cannot be dealt holds any two cards", () => {
  assertNear(estimate(cardsOf("AhAs"), [{}], []), 0.852);
  const againstThreePairsOfAces = estimate(cardsOf("KhKs"), [{ AA: 1 }, { AA: 1 }, { AA: 1 }], [], 2000);
  assert.ok(againstThreePairsOfAces > 0.1 && againstThreePairsOfAces < 0.25);
});
