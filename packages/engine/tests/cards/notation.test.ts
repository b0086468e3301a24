import assert from "node:assert/strict";
import { test } from "node:test";

import { cardText, deckWithout, findImpossibleCard, isCardText, parseCard } from "../../src/cards";

test("every card survives being written and parsed", () => {
  for (const card of deckWithout([])) assert.equal(parseCard(cardText(card)), card);
  assert.deepEqual(["2c", "Td", "As"].map(parseCard), [0, 33, 51]);
});

test("only a rank and a known suit parse as a card", () => {
  for (const text of ["", "A", "Qx", "ah", "Ahh", "1h"]) assert.throws(() => parseCard(text), RangeError);
  assert.deepEqual(["Qx", "Td", "td", "Td\n"].map(isCardText), [true, true, false, false]);
});

test("a duplicate or a fifth card of one rank is impossible", () => {
  assert.equal(findImpossibleCard(["Ah", "Kd", "Ah", "7c"]), "Ah");
  assert.equal(findImpossibleCard(["Qx", "Qx", "Qh", "Qs"]), null);
  assert.equal(findImpossibleCard(["Qx", "Qx", "Qh", "Qs", "Qd"]), "Qd");
});
