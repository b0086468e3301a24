// Import this first: it takes from Node's Intl what Hermes lacks on a phone, then loads the app's polyfills.
for (const name of [
  "PluralRules",
  "Locale",
  "ListFormat",
  "RelativeTimeFormat",
  "DisplayNames",
  "Segmenter",
  "supportedValuesOf"
]) {
  delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;

Intl.NumberFormat = new Proxy(Intl.NumberFormat, {
  construct: (NumberFormat, [locale, { notation, signDisplay, ...supported } = {}]) =>
    new NumberFormat(locale, supported)
});

require("../../src/i18n/polyfills");
