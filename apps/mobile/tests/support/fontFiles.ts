import { readFileSync } from "node:fs";

import { create } from "fontkit";

export const FONT_FOLDER = "apps/mobile/assets/fonts";
export const FONT_FAMILIES = { en: "Latin", es: "Latin", "zh-Hans": "Chinese" };

export const openFont = (name) => create(readFileSync(`${FONT_FOLDER}/${name}.ttf`));
