import { readCatalog, type Strings } from "../../apps/mobile/tests/support/catalogFiles";
import { pseudoStrings } from "./pseudo";

/** Someone who takes the walk: a device in one language. */
export interface Reader {
  name: string;
  language: "en" | "zh-Hans" | "es";
  locale: string;
  timezoneId: string;
  catalog: Record<string, Strings>;
}

export const ENGLISH = readCatalog("en");

export const READERS: Reader[] = [
  { name: "en", language: "en", locale: "en-US", timezoneId: "America/New_York", catalog: ENGLISH },
  {
    name: "zh",
    language: "zh-Hans",
    locale: "zh-CN",
    timezoneId: "Asia/Shanghai",
    catalog: readCatalog("zh-Hans")
  },
  { name: "es", language: "es", locale: "es-ES", timezoneId: "Europe/Madrid", catalog: readCatalog("es") },
  // The app knows nothing of this one: the walk swaps it for the English catalog as the bundle loads.
  { name: "pseudo", language: "en", locale: "en-US", timezoneId: "UTC", catalog: pseudoStrings(ENGLISH) }
];
