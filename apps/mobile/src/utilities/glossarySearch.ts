import type { GlossaryEntry, GlossaryTerm } from "../i18n/poker/glossary";
import { foldForSearch } from "../i18n/typedText";

/** "All-in", "all in" and "allin" are one word, as are "3-bet" and "3bet". */
const runTogether = (text: string): string => foldForSearch(text).replace(/[ -]/g, "");

/** Every word of the query must be there. The term's code counts too, since players of all languages say "ITM". */
export function matchesGlossaryQuery(
  query: string,
  term: GlossaryTerm,
  { title, meaning }: GlossaryEntry
): boolean {
  const texts = [term, title, meaning].map(runTogether);
  return query
    .split(/\s+/)
    .map(runTogether)
    .every((word) => texts.some((text) => text.includes(word)));
}
