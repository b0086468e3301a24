import assert from "node:assert/strict";
import { test } from "node:test";

import { matchesGlossaryQuery } from "../../src/utilities/glossarySearch";
import { speaking } from "../support/speaking";

test("a term is found however its words are joined, and by the English that players borrow", () => {
  const searches = [
    ["en-US", "3bet", "threeBet"],
    ["en-US", "allin", "shove"],
    ["en-US", "odds pot", "potOdds"],
    ["es-ES", "boton", "BTN"],
    ["es-ES", "heads up", "HeadsUp"],
    ["es-MX", "itm", "ITM"],
    ["zh-Hans-CN", "3-bet", "threeBet"],
    ["zh-Hans-CN", "ｌｉｍｐ", "limp"],
    ["zh-Hans-CN", "icm风险", "meter"]
  ];
  for (const [locale, query, term] of searches) {
    const { words } = speaking(locale);
    assert.ok(matchesGlossaryQuery(query, term, words.explain(term)), query);
    assert.ok(!matchesGlossaryQuery(query, "leak", words.explain("leak")), query);
  }
});
