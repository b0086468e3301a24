import type { RecordOf } from "@trainer/shared/schemas";

import { foldForSearch } from "../../i18n/typedText";
import { notationTest } from "./notationSearch";

type Hand = RecordOf<"hand">;

/** What a hand refers to by a code or an id, with its name as the user reads it. */
export type NamesByCode = readonly (readonly [code: string, name: string])[];

const SEPARATORS = /[\s,;.:!?#()"'¿¡、。“”]+/g;
const MOST_TERMS = 12;

/** Words between single spaces, with one at each end, so that a whole word can be looked for. */
const asWords = (text: string): string => ` ${foldForSearch(text).replace(SEPARATORS, " ")} `;

// A record keeps its identity until it is edited, so each hand's text is folded once.
const writtenTexts = new WeakMap<Hand, string>();

function writtenTextOf(hand: Hand): string {
  let text = writtenTexts.get(hand);
  if (text === undefined) {
    const written = [hand.notes, ...hand.tags].join(" ");
    text = written && asWords(written);
    writtenTexts.set(hand, text);
  }
  return text;
}

function termTest(term: string, names: NamesByCode): (hand: Hand) => boolean {
  const isDenoted = notationTest(term);
  // Otherwise "bb" would find every note about the bubble.
  const sought = isDenoted ? ` ${term} ` : term;
  const codes = new Set<string | null | undefined>(
    names.filter(([, name]) => name.includes(sought)).map(([code]) => code)
  );
  const isNamed = (hand: Hand): boolean =>
    codes.has(hand.heroPosition) ||
    codes.has(hand.source) ||
    codes.has(hand.sessionId) ||
    codes.has(hand.tournament?.stage) ||
    hand.decisions.some(({ leak }) => codes.has(leak));
  return (hand) =>
    isDenoted?.(hand) || writtenTextOf(hand).includes(sought) || (codes.size > 0 && isNamed(hand));
}

/** Prepares the names once for any number of queries. A hand matches when every word of the query does. */
export function handSearch(names: NamesByCode): (query: string) => (hand: Hand) => boolean {
  const foldedNames = names.map(([code, name]) => [code, asWords(name)] as const);
  return (query) => {
    const terms = asWords(query).split(" ").filter(Boolean).slice(0, MOST_TERMS);
    const tests = terms.map((term) => termTest(term, foldedNames));
    return (hand) => tests.every((test) => test(hand));
  };
}

export function leaksIn(hands: readonly Hand[]): string[] {
  const leaks = new Set<string>();
  for (const { decisions } of hands) for (const { leak } of decisions) if (leak !== null) leaks.add(leak);
  return [...leaks];
}
