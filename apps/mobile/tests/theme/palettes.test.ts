import assert from "node:assert/strict";
import { test } from "node:test";

import { PALETTES, TONES } from "../../src/theme/palettes";

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((share) => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const PAIRS = [
  ...TONES.flatMap((tone) => ["page", "card", "sheet", "felt", "accentWash"].map((ground) => [tone, ground])),
  ...["spades", "hearts", "diamonds", "clubs"].map((suit) => [suit, "cardFace"]),
  ["onAccent", "accent"]
];

for (const [scheme, palette] of Object.entries(PALETTES)) {
  test(`every text colour of the ${scheme} theme has a contrast of 4.5 on its grounds`, () => {
    const faint = PAIRS.filter(([ink, ground]) => contrast(palette[ink], palette[ground]) < 4.5);
    assert.deepEqual(faint, []);
  });
}
