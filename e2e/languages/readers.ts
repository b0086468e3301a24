import { readCatalog, type Strings } from "../../apps/mobile/tests/support/catalogFiles";
import { pseudoStrings } from "./pseudo";

export const THEMES = ["dark", "light"] as const;
export const WIDTHS = ["phone", "tablet"] as const;

/** Someone who takes the walk: a device in one language, theme and width. */
export interface Reader {
  name: string;
  language: "en" | "zh-Hans" | "es";
  locale: string;
  timezoneId: string;
  catalog: Record<string, Strings>;
  theme: (typeof THEMES)[number];
  width: (typeof WIDTHS)[number];
}

export const ENGLISH = readCatalog("en");

export const READERS: Reader[] = [
  {
    name: "en",
    language: "en",
    locale: "en-US",
    timezoneId: "America/New_York",
    catalog: ENGLISH,
    theme: "dark",
    width: "tablet"
  },
  {
    name: "zh",
    language: "zh-Hans",
    locale: "zh-CN",
    timezoneId: "Asia/Shanghai",
    catalog: readCatalog("zh-Hans"),
    theme: "light",
    width: "phone"
  },
  {
    name: "es",
    language: "es",
    locale: "es-ES",
    timezoneId: "Europe/Madrid",
    catalog: readCatalog("es"),
    theme: "dark",
    width: "phone"
  },
  // The app knows nothing of this one: the walk swaps it for the English catalog as the bundle loads.
  {
    name: "pseudo",
    language: "en",
    locale: "en-US",
    timezoneId: "UTC",
    catalog: pseudoStrings(ENGLISH),
    theme: "light",
    width: "phone"
  }
];
