// Cuts Inter and Noto Sans SC down to what the app draws. Run it when the font test finds a missing character.
import { copyFileSync, readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

import { LANGUAGE_NAMES } from "../../apps/mobile/src/i18n/languages";
import { catalogCharacters, CHINESE_CHARACTERS, LATIN_CHARACTERS } from "./characters";

const require = createRequire(import.meta.url);
const subsetFont: (font: Buffer, text: string, options: object) => Promise<Buffer> = require("subset-font");

const FONTS_DIR = "apps/mobile/assets/fonts";
const INTER = "@expo-google-fonts/inter";
const NOTO = "@expo-google-fonts/noto-sans-sc";
const OPTIONS = {
  noHinting: true,
  // Kerning, accents and tabular figures.
  keepFeatures: ["kern", "mark", "mkmk", "ccmp", "locl", "tnum"],
  // The licence and its address.
  preserveNameIds: [13, 14]
};

const latin = LATIN_CHARACTERS + catalogCharacters("en") + catalogCharacters("es");
const chinese = LATIN_CHARACTERS + CHINESE_CHARACTERS + catalogCharacters("zh-Hans");

const CUTS = [
  ["Latin-Regular", `${INTER}/400Regular/Inter_400Regular.ttf`, latin],
  ["Latin-Bold", `${INTER}/700Bold/Inter_700Bold.ttf`, latin],
  ["Chinese-Regular", `${NOTO}/400Regular/NotoSansSC_400Regular.ttf`, chinese],
  ["Chinese-Bold", `${NOTO}/700Bold/NotoSansSC_700Bold.ttf`, chinese],
  ["LanguageNames", `${NOTO}/700Bold/NotoSansSC_700Bold.ttf`, Object.values(LANGUAGE_NAMES).join("")]
];

for (const [name, source, characters] of CUTS) {
  const font = await subsetFont(readFileSync(require.resolve(source)), characters, OPTIONS);
  writeFileSync(path.join(FONTS_DIR, `${name}.ttf`), font);
  console.log(`${name}: ${Math.round(font.length / 1000)} kB`);
}
copyFileSync(require.resolve(`${INTER}/LICENSE_FONT`), path.join(FONTS_DIR, "Inter-OFL.txt"));
copyFileSync(require.resolve(`${NOTO}/LICENSE_FONT`), path.join(FONTS_DIR, "NotoSansSC-OFL.txt"));
