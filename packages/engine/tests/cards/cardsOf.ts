import { parseCard } from "../../src/cards";

/** "AhKd 7c" as cards. */
export const cardsOf = (text) => (text.match(/\S\S/g) ?? []).map(parseCard);

/** Calls back with every choice of `count` items, reusing one array. */
export function forEachChoice(items, count, visit, from = 0, chosen = []) {
  if (chosen.length === count) return visit(chosen);
  for (let index = from; index < items.length; index++) {
    chosen.push(items[index]);
    forEachChoice(items, count, visit, index + 1, chosen);
    chosen.pop();
  }
}
