import { createInstance, type FormatterModule, type i18n } from "i18next";

import { CATALOGS } from "./catalogs";
import { decimalFormat } from "./formats/intlCache";

/** Writes every number given to a sentence, `count` included, with the region's marks. */
const regionalNumbers: FormatterModule = {
  type: "formatter",
  init() {},
  add() {},
  addCached() {},
  format: (value, _format, locale = "en") =>
    typeof value === "number" ? decimalFormat(locale)(2).format(value) : value
};

/** `locale` is a tag from localeFor: i18next finds the catalog by dropping its region. */
export function createTranslator(locale: string): i18n {
  const translator = createInstance().use(regionalNumbers);
  void translator.init({
    lng: locale,
    fallbackLng: "en",
    resources: CATALOGS,
    defaultNS: "common",
    initAsync: false,
    // React escapes what it draws.
    interpolation: { escapeValue: false, alwaysFormat: true }
  });
  return translator;
}
