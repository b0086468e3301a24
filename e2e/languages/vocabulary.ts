import { CONVENTIONS } from "../../apps/mobile/src/i18n/formats/conventions";
import { LANGUAGE_NAMES } from "../../apps/mobile/src/i18n/languages";
import { flatten, PLACEHOLDER } from "../../apps/mobile/tests/support/catalogFiles";
import type { Fault } from "./inPage/layoutFaults";
import type { Reader } from "./readers";

const WORD = /\p{Script=Latin}{2,}|\p{Script=Han}/gu;
const RAW_KEY = /[a-z]{2}[.:][a-z]{2}|\{\{/i;
/** Cards and hand classes, positions, and currency codes and signs: the same in every language. */
const NOTATION = new RegExp(
  `(?<!\\p{Script=Latin})(?:(?:[2-9TJQKA][cdhsx])+|[2-9TJQKA]{2}[so]?|UTG|LJ|HJ|CO|BTN|SB|BB|${Intl.supportedValuesOf("currency").join("|")})(?!\\p{Script=Latin})|[A-Z]{1,2}[$¥]`,
  "gu"
);
const EMAIL = /\S+@\S+/g;

const wordsOf = (text: string): string[] => text.toLowerCase().match(WORD) ?? [];

/** The words that a reader may meet. Any other was not translated. */
export function createVocabulary({ catalog, language }: Reader) {
  const { compactUnits, joinLast } = CONVENTIONS[language];
  const known = new Set<string>();
  const ownTexts = new Set<string>();
  const learn = (text: string): void => wordsOf(text).forEach((word) => known.add(word));

  flatten(catalog).forEach((text) => learn(text.replace(PLACEHOLDER, " ")));
  [...Object.values(LANGUAGE_NAMES), ...compactUnits.map(({ suffix }) => suffix), joinLast("1", "2")].forEach(
    learn
  );

  function wordFaults(text: string): Fault[] {
    const longestFirst = [...ownTexts].sort((a, b) => b.length - a.length);
    const rest = longestFirst.reduce((left, own) => left.replaceAll(own, " "), text.replace(EMAIL, " "));
    if (RAW_KEY.test(rest)) return [{ kind: "raw key or placeholder", text }];
    const strangers = wordsOf(rest.replace(NOTATION, " ")).filter((word) => !known.has(word));
    return strangers.length > 0 ? [{ kind: `untranslated (${strangers.join(" ")})`, text }] : [];
  }

  return {
    learn,
    wordFaults,
    /** The user's own text is in any language, and may be cut short in a list. */
    addOwnText: (text: string): void => void (/\p{L}{2}/u.test(text) && ownTexts.add(text)),
    holdsOwnText: (text: string): boolean =>
      [...ownTexts].some((own) => text.includes(own)) || text.includes("@")
  };
}
export type Vocabulary = ReturnType<typeof createVocabulary>;
