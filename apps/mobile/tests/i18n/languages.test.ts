import assert from "node:assert/strict";
import { test } from "node:test";

import { languageForDevice, localeFor } from "../../src/i18n/languages";

const device = (tags) =>
  tags
    .split(" ")
    .map((languageTag) => ({ languageTag, regionCode: new Intl.Locale(languageTag).region ?? null }));

test("the first launch takes the first language of the device's list that we have", () => {
  const expected = {
    zh: "zh-Hans",
    "zh-CN": "zh-Hans",
    "zh-SG en-SG": "zh-Hans",
    "zh-Hans-HK en-HK": "zh-Hans",
    "es-419": "es",
    "ca-ES es-ES en-GB": "es",
    "en-US es-MX": "en",
    "fr-FR de-DE": "en",
    "et-EE": "en"
  };
  for (const [tags, language] of Object.entries(expected))
    assert.equal(languageForDevice(device(tags)), language, tags);
});

test("Traditional Chinese gives way to any other language of ours, and else gets Simplified", () => {
  assert.equal(languageForDevice(device("zh-TW en-US")), "en");
  assert.equal(languageForDevice(device("zh-Hant-CN es-ES")), "es");
  assert.equal(languageForDevice(device("zh-HK ja-JP")), "zh-Hans");
});

test("the region comes from the device, whatever language is chosen", () => {
  assert.equal(localeFor("es", device("en-US")), "es-US");
  assert.equal(localeFor("es", device("en-US es-AR")), "es-AR");
  assert.equal(localeFor("es", device("es es-MX")), "es-MX");
  assert.equal(localeFor("zh-Hans", device("zh-CN")), "zh-Hans-CN");
  assert.equal(localeFor("en", device("es")), "en");
});
