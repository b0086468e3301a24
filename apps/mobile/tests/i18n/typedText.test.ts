import assert from "node:assert/strict";
import { test } from "node:test";

import { foldForSearch } from "../../src/i18n/typedText";

test("search ignores case, accents, character width and extra spaces", () => {
  assert.equal(foldForSearch("  Botón \u3000PEQUEÑO "), "boton pequeno");
  assert.equal(foldForSearch("ＡＫｓ，泡沫期"), foldForSearch("aks,泡沫期"));
  assert.equal(foldForSearch("sesio\u0301n"), foldForSearch("SESIÓN"));
});
