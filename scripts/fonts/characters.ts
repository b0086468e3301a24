import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const LOCALES_DIR = "apps/mobile/src/i18n/locales";

const span = (first: number, last: number): number[] =>
  Array.from({ length: last - first + 1 }, (_, offset) => first + offset);

const codePoints = (first: number, last: number): string => String.fromCodePoint(...span(first, last));

/** Western European letters, punctuation, currency signs, arrows and a little arithmetic. */
export const LATIN_CHARACTERS = [
  codePoints(0x20, 0x7e),
  codePoints(0xa0, 0x17f),
  codePoints(0x2009, 0x203a),
  codePoints(0x20a0, 0x20bf),
  "←↑→↓−≈≠≤≥✓"
].join("");

/** The 3,755 commonest characters (GB2312 level 1), with Chinese punctuation and full-width forms. */
export const CHINESE_CHARACTERS = [
  new TextDecoder("gbk").decode(
    Uint8Array.from(span(0xb0, 0xd7).flatMap((row) => span(0xa1, 0xfe).flatMap((cell) => [row, cell])))
  ),
  codePoints(0x3000, 0x3011),
  codePoints(0xff01, 0xff5e),
  "￥",
  // Outside that level, but at home in an interface or at a card table.
  "浏阈弈筛渲拽甄斟酌犹豫鲨鲸赘骰梭斐羁绊诠瑕疵悖蹊跷咄睐辄迭冗昵暧眸瞥缜遐飙颚"
].join("");

export function catalogCharacters(language: string): string {
  const folder = path.join(LOCALES_DIR, language);
  return readdirSync(folder)
    .map((file) => readFileSync(path.join(folder, file), "utf8"))
    .join("");
}
