import type { Strings } from "../../apps/mobile/tests/support/catalogFiles";

const VOWELS = "aeiouyAEIOUY";
const MARKED_VOWELS = "åëïöüÿÅËÏÖÜŸ";
const GROWTH = 0.3;

/** Marks the vowels, so that text from outside the catalog stands out, and adds 30% to the letters. */
function pseudoText(english: string): string {
  let letters = 0;
  const marked = english.replace(/\{\{.*?\}\}|[a-z]/gi, (piece) => {
    if (piece.length > 1) return piece;
    letters++;
    return MARKED_VOWELS[VOWELS.indexOf(piece)] ?? piece;
  });
  const padding = "ž".repeat(Math.floor(letters * GROWTH)).match(/.{1,6}/g) ?? [];
  return [marked, ...padding].join(" ");
}

export function pseudoStrings<Tree extends Strings>(english: Tree): Tree {
  return Object.fromEntries(
    Object.entries(english).map(([key, value]) => [
      key,
      typeof value === "string" ? pseudoText(value) : pseudoStrings(value)
    ])
  ) as Tree;
}
