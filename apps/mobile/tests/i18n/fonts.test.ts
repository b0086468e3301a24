import assert from "node:assert/strict";
import { readdirSync, statSync } from "node:fs";
import { test } from "node:test";

import { LANGUAGE_NAMES } from "../../src/i18n/languages";
import { flatten, readCatalog } from "../support/catalogFiles";
import { FONT_FAMILIES, FONT_FOLDER, openFont } from "../support/fontFiles";
import { speaking } from "../support/speaking";

const LOCALES = { en: "en-US", es: "es-ES", "zh-Hans": "zh-Hans-CN" };

const missingFrom = (font, text) =>
  [...new Set(text)]
    .filter((character) => character !== "\n" && !font.hasGlyphForCodePoint(character.codePointAt(0)))
    .join("");

function formattedSamples(locale) {
  const { format } = speaking(locale);
  return [
    ...Array.from({ length: 12 }, (_, month) => format.dateTime(Date.UTC(2027, month, 15, month * 2))),
    ...["USD", "EUR", "GBP", "CNY", "MXN"].map((currency) => format.signedMoney(-12_345.5, currency)),
    ...[2e4, 2e6, 2e8].map(format.compactChips),
    format.percent(0.5),
    format.list(["A", "K", "Q"])
  ];
}

for (const [language, family] of Object.entries(FONT_FAMILIES)) {
  for (const weight of ["Regular", "Bold"]) {
    test(`${family}-${weight} draws all of ${language}, with figures of equal width`, () => {
      const font = openFont(`${family}-${weight}`);
      const text = [...flatten(readCatalog(language)).values(), ...formattedSamples(LOCALES[language])].join(
        ""
      );
      assert.equal(missingFrom(font, text), "", `Run "npm run fonts", or avoid: ${missingFrom(font, text)}`);
      const widths = font.layout("0123456789", ["tnum"]).positions.map(({ xAdvance }) => xAdvance);
      assert.equal(new Set(widths).size, 1);
    });
  }
}

test("the picker's own font draws every language's name", () => {
  assert.equal(missingFrom(openFont("LanguageNames"), Object.values(LANGUAGE_NAMES).join("")), "");
});

test("the fonts and their licences come to at most 3 MB", () => {
  const files = readdirSync(FONT_FOLDER);
  assert.ok(files.reduce((sum, file) => sum + statSync(`${FONT_FOLDER}/${file}`).size, 0) <= 3_000_000);
  assert.deepEqual(files.filter((file) => file.endsWith(".txt")).sort(), [
    "Inter-OFL.txt",
    "NotoSansSC-OFL.txt"
  ]);
});
