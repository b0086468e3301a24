import type { ResourceLanguage } from "i18next";

import type { Language } from "../languages";
import * as CHINESE_CATALOG from "./chinese";
import * as ENGLISH_CATALOG from "./english";
import * as SPANISH_CATALOG from "./spanish";

declare module "i18next" {
  // The English catalog types every key, so a wrong one fails to compile.
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof ENGLISH_CATALOG;
  }
}

export const CATALOGS: Record<Language, ResourceLanguage> = {
  en: { ...ENGLISH_CATALOG },
  "zh-Hans": { ...CHINESE_CATALOG },
  es: { ...SPANISH_CATALOG }
};
