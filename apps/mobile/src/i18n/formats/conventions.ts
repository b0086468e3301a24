import type { Language } from "../languages";

export const NO_BREAK_SPACE = "\u00a0";

/** What Intl knows on a browser but not on Hermes. */
interface Conventions {
  /** Largest first. */
  compactUnits: { size: number; suffix: string }[];
  listSeparator: string;
  joinLast: (head: string, last: string) => string;
}

// "y" becomes "e" before the sound of i. The h of "hijack" is sounded, and "hie" starts with another sound.
const STARTS_WITH_I_SOUND = /^h?[ií](?![aeo]|jack)/i;
const HAN = /[\u4e00-\u9fff]/;
const gapBeside = (character: string): string => (HAN.test(character) ? "" : " ");
const GAP_IN_CHINESE = new RegExp(`(${HAN.source}) (?=${HAN.source})`, "g");

/** A Chinese sentence leaves a space beside a position such as CO, which a Chinese name in its place must not keep. */
export const closeChineseGaps = (sentence: string): string => sentence.replace(GAP_IN_CHINESE, "$1");

export const CONVENTIONS: Record<Language, Conventions> = {
  en: {
    compactUnits: [
      { size: 1e9, suffix: "B" },
      { size: 1e6, suffix: "M" },
      { size: 1e3, suffix: "K" }
    ],
    listSeparator: ", ",
    joinLast: (head, last) => `${head} and ${last}`
  },
  "zh-Hans": {
    compactUnits: [
      { size: 1e8, suffix: "亿" },
      { size: 1e4, suffix: "万" }
    ],
    listSeparator: "、",
    joinLast: (head, last) => `${head}${gapBeside(head.slice(-1))}和${gapBeside(last[0])}${last}`
  },
  es: {
    compactUnits: [
      { size: 1e6, suffix: `${NO_BREAK_SPACE}M` },
      { size: 1e3, suffix: `${NO_BREAK_SPACE}mil` }
    ],
    listSeparator: ", ",
    joinLast: (head, last) => `${head} ${STARTS_WITH_I_SOUND.test(last) ? "e" : "y"} ${last}`
  }
};
