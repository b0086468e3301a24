import { readDigits, type LoneMarkRule } from "./readDigits";
import { isRefusal, type Reading } from "./refusals";

interface Multiplier {
  pattern: RegExp;
  size: number;
  /** 十 is ten and "mil" a thousand, with no digit before them. */
  standsAlone?: boolean;
  /** Words are followed by a plain number: "2 mil 5" is 2,005, where "2k5" is 2,500. */
  isWord?: boolean;
  /** Whether "1.250" before it follows the region. Before a Latin unit, players mean either thing. */
  followsRegion?: boolean;
}

/** Largest first, so that 1亿2千万 splits at 亿, and its tail at 万. */
const MULTIPLIERS: Multiplier[] = [
  { pattern: /[亿億]/, size: 1e8, followsRegion: true },
  { pattern: /millones|mill[oó]n|millions?/i, size: 1e6, isWord: true },
  { pattern: /m(?![a-z])/i, size: 1e6 },
  { pattern: /[万萬w]/i, size: 1e4, followsRegion: true },
  { pattern: /mil|thousand/i, size: 1e3, standsAlone: true, isWord: true },
  { pattern: /[k千]/i, size: 1e3 },
  { pattern: /百/, size: 100 },
  { pattern: /十/, size: 10, standsAlone: true }
];

const HAN_DIGITS = "一二三四五六七八九";
const HAN_DECIMAL = new RegExp(`^[\\d零两${HAN_DIGITS}]点[\\d零${HAN_DIGITS}]{1,2}$`);
const ZERO_FILLER = /^[零〇]/;

function readHanDigit(text: string): number | null {
  if (text === "两") return 2;
  if (text === "零" || text === "〇") return 0;
  return text.length === 1 && HAN_DIGITS.includes(text) ? HAN_DIGITS.indexOf(text) + 1 : null;
}

/** 二点五 or 2点5, as dictation writes 2.5. */
function readHanDecimal(text: string): number | null {
  if (!HAN_DECIMAL.test(text)) return null;
  return Number([...text].map((each) => (each === "点" ? "." : (readHanDigit(each) ?? each))).join(""));
}

/** What follows a multiplier: the 5 of 1万5 is 5,000, and that of 1万零5 is 5. */
function readTail(text: string, { size, isWord }: Multiplier, locale: string): Reading {
  if (text === "") return 0;
  const tail = readQuantity(text.replace(ZERO_FILLER, ""), "grouping", locale);
  if (isRefusal(tail)) return tail;
  if (tail >= size || !Number.isInteger(tail)) return "notANumber";
  if (isWord || ZERO_FILLER.test(text)) return tail;
  if (text.length === 1 && tail < 10) return (tail * size) / 10;
  const leavesPlacesOpen = /^\d+$/.test(text) && 10 ** text.length < size;
  return leavesPlacesOpen ? "ambiguousTail" : tail;
}

/** Reads a number that may hold multipliers: 12k, 12 mil, 1.5万, 1万5, 一万五千. */
export function readQuantity(text: string, rule: LoneMarkRule, locale: string): Reading {
  for (const multiplier of MULTIPLIERS) {
    const found = multiplier.pattern.exec(text);
    if (!found) continue;

    const head = text.slice(0, found.index).trim();
    // Only a smaller unit can count a larger one, as in 3千万, and only in Chinese.
    if (/[a-z]/i.test(head)) return "notANumber";
    const headRule = multiplier.followsRegion ? "regionOrDecimal" : "refuse";
    const count = head === "" && multiplier.standsAlone ? 1 : readQuantity(head, headRule, locale);
    if (isRefusal(count)) return count;

    const tail = readTail(text.slice(found.index + found[0].length).trim(), multiplier, locale);
    if (isRefusal(tail)) return tail;
    return tail > 0 && !Number.isInteger(count) ? "notANumber" : count * multiplier.size + tail;
  }
  return readHanDigit(text) ?? readHanDecimal(text) ?? readDigits(text, rule, locale);
}
