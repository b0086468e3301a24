import assert from "node:assert/strict";
import { test } from "node:test";

import { space, TYPE_SCALE } from "../../src/theme/metrics";
import { readCatalog } from "../support/catalogFiles";
import { FONT_FAMILIES, openFont } from "../support/fontFiles";

/** A sheet on a 360-wide phone, less its gutters and border. The Glossary screen's smaller type fits more. */
const SHEET_WIDTH = 360 - 2 * (space.lg + 1);
/** A Chinese character or a word, with the punctuation that may not start a line. */
const UNBREAKABLE = /(?:\p{Script=Han}|[^ \p{Script=Han}]+)[，。、：；）]* ?/gu;

function lineCount(text, font) {
  const widthOf = (line) =>
    (font.layout(line.trimEnd()).advanceWidth / font.unitsPerEm) * TYPE_SCALE.body.size;
  const lines = [""];
  for (const piece of text.match(UNBREAKABLE)) {
    if (widthOf(lines.at(-1) + piece) > SHEET_WIDTH) lines.push("");
    lines[lines.length - 1] += piece;
  }
  return lines.length;
}

for (const [language, family] of Object.entries(FONT_FAMILIES)) {
  test(`every ${language} glossary meaning fits two lines on a small phone`, () => {
    const font = openFont(`${family}-Regular`);
    const meanings = Object.values(readCatalog(language).glossary.meaning);
    assert.deepEqual(
      meanings.filter((meaning) => lineCount(meaning, font) > 2),
      []
    );
    assert.ok(lineCount(meanings[0].repeat(2), font) > 2);
  });
}
