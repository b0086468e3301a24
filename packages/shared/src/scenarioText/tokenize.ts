import { LIMITS, type Locale } from "../schemas";
import { CHINESE_NUMERAL, readChineseNumeral } from "./numerals";
import type { Meaning, Token } from "./tokens";
import { CHINESE, simplified } from "./vocabulary/chinese";
import { ENGLISH } from "./vocabulary/english";
import { wordsOf } from "./vocabulary/lexicon";
import { SPANISH } from "./vocabulary/spanish";

/** `read` gets the match in lower case and as typed, and may decline it. */
type Rule = [pattern: RegExp, read: (match: RegExpExecArray, typed: string) => Meaning | null];

const RANK = "(10|[2-9tjqka])";
const SUIT = "([shdc♠♥♦♣])";
const SUIT_LETTERS: Record<string, string> = { "♠": "s", "♥": "h", "♦": "d", "♣": "c" };
/** Words that are spelt like two ranks, and are ranks only in capitals. */
const LOOKALIKES = ["at", "ta", "ja"];

const SEAT = "utg|lj|hj|mp|co|btn|bu|sb|bb";
const GLUED_SEATS = new RegExp(`(?<![a-z])(${SEAT})(vs?)(${SEAT})`, "gi");
const GLUED_VERB = new RegExp(`(?<![a-z])(${SEAT})(?=open|raise|limp|call|jam|shove|push|all-?in)`, "gi");

const sticky = (pattern: string): RegExp => new RegExp(pattern, "y");
const rankOf = (text: string): string => (text === "10" ? "T" : text.toUpperCase());
const cardOf = (rank: string, suit: string): string => rankOf(rank) + (SUIT_LETTERS[suit] ?? suit);
/** Hundreds of digits would read as Infinity, which JSON cannot carry. */
const numberToken = (value: number): Meaning => ({ kind: "number", value: Math.min(value, LIMITS.chips) });

const NOTATION: Rule[] = [
  [
    sticky(`${RANK}${SUIT}[ ,-]?${RANK}${SUIT}(?![a-z\\d])`),
    ([, first, firstSuit, second, secondSuit]) => ({
      kind: "hand",
      hand: cardOf(first, firstSuit) + cardOf(second, secondSuit)
    })
  ],
  [
    sticky(`${RANK}[-/]?${RANK}([so]?)(?![a-z\\d]|[.,]\\d(?!\\d))`),
    ([text, first, second, suits], typed) => {
      const isWord = LOOKALIKES.includes(text) && typed !== typed.toUpperCase();
      const isNumber = /^\d{2,3}$/.test(text);
      return isWord || isNumber ? null : { kind: "hand", hand: rankOf(first) + rankOf(second) + suits };
    }
  ],
  // A small "a" is an article or a preposition, unless it touches Chinese.
  [
    sticky("[tjqka](?![a-z])"),
    ([letter], typed) => (typed === "a" ? null : { kind: "rank", rank: rankOf(letter) })
  ],
  [sticky("a(?=[\\u4e00-\\u9fff;]|$)"), () => ({ kind: "rank", rank: "A" })],
  // Thousands are chips, which say nothing without the blinds.
  [
    sticky("\\d\\d+(\\.\\d+)?k(?![a-z])|[\\d.一二两三四五六七八九十]+[万千][\\d一二两三四五六七八九千百]*"),
    () => ({ kind: "unknown" })
  ],
  [sticky("\\d{1,3}([.,]\\d{3})+(?!\\d| ?(b[bil]|ciega|个))"), () => ({ kind: "unknown" })],
  [sticky("\\d{1,3}[.,]000(?!\\d)"), ([text]) => numberToken(parseInt(text) * 1000)],
  // A comma is a decimal mark only where it cannot be parting two items, as it does in "77,22bb".
  [
    sticky("[0-4],\\d\\d(?!\\d)|\\d+(\\.\\d+|,\\d(?!\\d| ?-?(max|handed|人)))?"),
    ([text]) => numberToken(Number(text.replace(",", ".")))
  ],
  [CHINESE_NUMERAL, ([text]) => numberToken(readChineseNumeral(text))]
];

/** Alternatives are rules of their own, so that the longest wins whatever their order. */
function alternativesOf(pattern: string): string[] {
  const alternatives = [""];
  let depth = 0;
  for (const character of pattern.replace(/\n\s*/g, "")) {
    depth += Number(character === "(") - Number(character === ")");
    if (character === "|" && depth === 0) alternatives.push("");
    else alternatives[alternatives.length - 1] += character;
  }
  return alternatives;
}

function compile(language: Locale): Rule[] {
  // Players mix languages, so all are read. The player's own comes first, and wins a word that two share.
  const lexicons = language === "es" ? [SPANISH, ENGLISH, CHINESE] : [ENGLISH, SPANISH, CHINESE];
  const words = lexicons.flatMap(wordsOf).flatMap(([pattern, meaning]) =>
    alternativesOf(pattern).map((phrase): Rule => {
      const spaced = phrase.replace(/ \??/g, "[ -]?");
      return [sticky(`(?:${spaced})(?:(?<![a-z])|(?![a-z]))`), () => meaning];
    })
  );
  return [...NOTATION, ...words];
}

const rulesByLanguage = new Map<Locale, Rule[]>();

/** The request with one spelling for widths, quotes and spaces. Tokens' places refer to this text. */
export function tidy(request: string): string {
  return request
    .replace(/，/g, ";")
    .normalize("NFKC")
    .replace(/(\d)。(?=\d[\sa-z]*(?:bb|x|倍|个))/gi, "$1.")
    .replace(/[‘’´`]/g, "'")
    .replace(/[‐-―]/g, "-")
    .replace(/[\ufe0f\u200b-\u200d\ufeff]/g, "")
    .replace(GLUED_SEATS, "$1 $2 $3")
    .replace(GLUED_VERB, "$1 ")
    .replace(/[^\S\n]+/g, " ");
}

const plainLetter = (letter: string): string => letter.normalize("NFD")[0].toLowerCase();

/** Reads the longest known phrase at each place. What is not known becomes an `unknown` token. */
export function tokenize(text: string, language: Locale): Token[] {
  const rules = rulesByLanguage.get(language) ?? compile(language);
  rulesByLanguage.set(language, rules);
  const plain = text.replace(/[A-ZÀ-ÿ]/g, plainLetter).replace(/[\u4e00-\u9fff]/g, simplified);
  const tokens: Token[] = [];

  for (let start = 0; start < plain.length;) {
    let longest: Token | undefined;
    for (const [pattern, read] of rules) {
      pattern.lastIndex = start;
      const match = pattern.exec(plain);
      const end = pattern.lastIndex;
      const meaning = match && end > (longest?.end ?? start) && read(match, text.slice(start, end));
      if (meaning) longest = { ...meaning, start, end };
    }
    const [word] = /^[a-z]+|^[^]/u.exec(plain.slice(start)) as RegExpExecArray;
    if (longest) tokens.push(longest);
    else if (!/[\s"'“”/-]/.test(word)) tokens.push({ kind: "unknown", start, end: start + word.length });
    start = longest?.end ?? start + word.length;
  }
  return tokens;
}
