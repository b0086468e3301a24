import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { ACTION_FAULTS, HAND_FAULTS } from "@trainer/engine/betting";
import { SCENARIO_FAULTS } from "@trainer/engine/scenarios";
import { ERROR_CODES, FIELD_CODES, REFUSAL_CODES } from "@trainer/shared/schemas";

import { AMOUNT_REFUSALS } from "../../../src/i18n/amounts/refusals";
import { CATALOGS } from "../../../src/i18n/catalogs";
import { LANGUAGES } from "../../../src/i18n/languages";
import { flatten, PLACEHOLDER, PLURAL_SUFFIX, readCatalog } from "../../support/catalogFiles";
import { isKeyInSource } from "./keysInSource";

const english = flatten(readCatalog("en"));
const baseOf = (key) => key.replace(PLURAL_SUFFIX, "");
const basesOf = (strings) => [...new Set([...strings.keys()].map(baseOf))];
const without = (keys, others) => keys.filter((key) => !others.includes(key));
const englishKeys = basesOf(english);

/** "One hand" may spell its number out, so the form for one need not show the count. */
function placeholdersOf(key, text) {
  const spelledOut = key.endsWith("_one") ? ["{{count}}"] : [];
  return [...new Set([...(text.match(PLACEHOLDER) ?? []), ...spelledOut])].sort().join(" ");
}

for (const language of LANGUAGES) {
  const strings = flatten(readCatalog(language));

  test(`${language}: the app bundles every namespace file`, () => {
    assert.deepEqual(CATALOGS[language], readCatalog(language));
  });

  test(`${language}: has exactly the English keys, none of them empty`, () => {
    const keys = basesOf(strings);
    const empty = [...strings.keys()].filter((key) => strings.get(key).trim() === "");
    assert.deepEqual(
      { missing: without(englishKeys, keys), extra: without(keys, englishKeys), empty },
      { missing: [], extra: [], empty: [] }
    );
  });

  test(`${language}: every string has the English placeholders`, () => {
    const differing = [...strings].filter(([key, text]) => {
      const model = english.get(key.replace(PLURAL_SUFFIX, "$1_other"));
      return model !== undefined && placeholdersOf(key, text) !== placeholdersOf(key, model);
    });
    assert.deepEqual(differing, []);
  });

  test(`${language}: every plural has all the language's forms`, () => {
    const needed = [...english.keys()]
      .filter((key) => PLURAL_SUFFIX.test(key))
      .flatMap((key) => {
        const rules = new Intl.PluralRules(language, {
          type: key.includes("_ordinal_") ? "ordinal" : "cardinal"
        });
        return rules
          .resolvedOptions()
          .pluralCategories.map((form) => key.replace(PLURAL_SUFFIX, `$1_${form}`));
      });
    assert.deepEqual(without([...new Set(needed)], [...strings.keys()]), []);
  });

  test(`${language}: the app has a name on the home screen`, () => {
    const { locales } = JSON.parse(readFileSync("apps/mobile/app.json", "utf8")).expo;
    const { ios, android } = JSON.parse(readFileSync(`apps/mobile/${locales[language]}`, "utf8"));
    assert.match(ios.CFBundleDisplayName, /^.{2,14}$/);
    assert.equal(android.app_name, ios.CFBundleDisplayName);
  });
}

test("every key is used", () => {
  assert.deepEqual(
    englishKeys.filter((key) => !isKeyInSource(key)),
    []
  );
});

test("every error code has a message", () => {
  const keys = [
    ...[...ERROR_CODES, ...FIELD_CODES, ...REFUSAL_CODES].map((code) => `errors:codes.${code}`),
    ...AMOUNT_REFUSALS.map((code) => `amounts:refusal.${code}`),
    ...SCENARIO_FAULTS.map((code) => `study:fault.${code}`)
  ];
  assert.deepEqual(without(keys, englishKeys), []);
});

test("every fault that the engine finds in a hand is put into words by some screen", () => {
  const segments = englishKeys.flatMap((key) => key.split(/[:.]/));
  assert.deepEqual(without([...HAND_FAULTS, ...ACTION_FAULTS], segments), []);
});
