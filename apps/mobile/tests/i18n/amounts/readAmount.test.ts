import "../../support/hermesIntl";

import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { readAmount } from "../../../src/i18n/amounts/readAmount";
import { AMOUNT_REFUSALS } from "../../../src/i18n/amounts/refusals";
import { CURRENCIES } from "../../../src/utilities/currencies";
import { speaking } from "../../support/speaking";

const SEEDED = { seed: 7, numRuns: 3000 };

function read(text, context) {
  const reading = readAmount(text, context);
  return reading.ok ? reading.value : reading.code;
}

function expectReadings(context, expected) {
  const readings = Object.keys(expected).map((text) => [text, read(text, context)]);
  assert.deepEqual(Object.fromEntries(readings), expected);
}

test("an amount may be rough, dictated or named in slang", () => {
  const inChips = {
    "~20k": 20_000,
    "unos 20 mil": 20_000,
    "20 mil aprox.": 20_000,
    "20 bb.": 20_000,
    "20 bigs": 20_000,
    约2万: 20_000,
    "2万左右": 20_000,
    "20个盲": 20_000,
    "3000分": 3000,
    一点五万: 15_000,
    二点五倍: 2500,
    "~": "notANumber"
  };
  expectReadings({ kind: "chips", locale: "es-MX", bigBlind: 1000 }, inChips);
  expectReadings(
    { kind: "money", locale: "es-MX" },
    {
      "MXN $1,500": 1500,
      "$1,500.00 M.N.": 1500,
      "1 millón de pesos": 1e6,
      "100刀": 100,
      "500港币": 500,
      "5分": "wrongUnit"
    }
  );
});

test("every currency that the app offers may be typed beside its amount", () => {
  for (const code of CURRENCIES)
    expectReadings(
      { kind: "money", locale: "en-US" },
      { [`${code} 550`]: 550, [`5k ${code.toLowerCase()}`]: 5000 }
    );
});

test("chips take either grouping mark in any region", () => {
  for (const locale of ["en-US", "es-ES", "zh-Hans-CN"]) {
    expectReadings(
      { kind: "chips", locale },
      {
        "7.250": 7250,
        "7,250": 7250,
        "7 250": 7250,
        "7\u202f250": 7250,
        "7'250": 7250,
        "3.000.000": 3e6,
        "７，２５０": 7250,
        "\u200e 800 ": 800,
        "800.": 800,
        "1500.00": 1500,
        "0": 0
      }
    );
  }
});

test("multipliers, with the shorthand that follows them", () => {
  expectReadings(
    { kind: "chips", locale: "en-US" },
    {
      "1.1k": 1100,
      "40 K": 40_000,
      "2k5": 2500,
      "12k500": 12_500,
      "2m": 2e6,
      "1.5 million": 1.5e6,
      "900 chips": 900
    }
  );
  expectReadings(
    { kind: "chips", locale: "es-ES" },
    {
      "7,5 mil": 7500,
      mil: 1000,
      "2 mil 5": 2005,
      "1,2M": 1.2e6,
      "1 millón": 1e6,
      "2 millones 300 mil": 2.3e6,
      "2 millones de fichas": 2e6
    }
  );
  expectReadings(
    { kind: "chips", locale: "zh-Hans-CN" },
    {
      "2万3": 23_000,
      "2万3千": 23_000,
      "2万3千5": 23_500,
      "2万3000": 23_000,
      "2万零3": 20_003,
      "2W3": 23_000,
      "3千万": 3e7,
      "1亿2": 1.2e8,
      "1亿2000万": 1.2e8,
      "1,250万": 1.25e7,
      "2。5万": 25_000,
      一万五: 15_000,
      两千五百: 2500,
      十二万: 120_000,
      一百零五: 105,
      一百一十: 110
    }
  );
});

test("what could mean two things is refused with the reason", () => {
  expectReadings(
    { kind: "chips", locale: "es-ES" },
    {
      "1.250k": "ambiguousMark",
      "3m": "ambiguousUnit",
      "12.00": "badGrouping",
      "12k50": "ambiguousTail",
      "1万25": "ambiguousTail"
    }
  );
  expectReadings(
    { kind: "chips", locale: "en-US" },
    { "1.2 mil": "ambiguousUnit", "1,250k": "ambiguousMark" }
  );
  expectReadings({ kind: "money", locale: "en-US" }, { "7.250": "ambiguousMark", "7,250": 7250 });
  expectReadings({ kind: "money", locale: "es-AR" }, { "7,250": "ambiguousMark", "7.250": 7250 });
});

test("what is not an amount is refused with the reason", () => {
  expectReadings(
    { kind: "chips", locale: "en-US" },
    {
      " ": "empty",
      "−5": "negative",
      "7.5": "notWhole",
      "0.500": "notWhole",
      "1.2345k": "notWhole",
      "1,23,456": "badGrouping",
      "12 5": "badGrouping",
      "1,234,56": "badGrouping",
      "2e3": "notANumber",
      "0x10": "notANumber",
      "10²": "notANumber",
      k: "notANumber",
      "2kk": "notANumber",
      两三千: "notANumber",
      "1.5万5": "notANumber",
      "5+5": "sumNotAllowed",
      $5: "wrongUnit",
      "5bb": "wrongUnit",
      "9999999999999": "tooLarge",
      ["1".repeat(41)]: "tooLong"
    }
  );
});

test("big blinds", () => {
  expectReadings(
    { kind: "bb", locale: "es-ES" },
    {
      "2,5bb": 2.5,
      "2'5": 2.5,
      ",5": 0.5,
      "2,125": 2.125,
      "1.000": 1000,
      "25 ciegas": 25,
      "25个大盲": 25,
      "２．５ＢＢ": 2.5,
      "2.2x": 2.2
    }
  );
  expectReadings({ kind: "bb", locale: "en-US", lastRaise: 2.2 }, { "3x": 6.6, x3: 6.6 });
  expectReadings(
    { kind: "chips", locale: "en-US", bigBlind: 125 },
    { "2,4bb": 300, "2.3 BB": 288, "2x": 250 }
  );
});

test("money", () => {
  expectReadings(
    { kind: "money", locale: "en-US" },
    {
      "2.345,60": 2345.6,
      "2 345,60 €": 2345.6,
      "MX$1,100": 1100,
      "￥88": 88,
      "88元": 88,
      "22 USD": 22,
      "$0.10 + $0.20": 0.3,
      "1.5k+150": 1650,
      "1,234.567": "tooPrecise",
      "$-5": "negative",
      "-$5": "negative",
      "100+": "notANumber"
    }
  );
});

const locales = fc.constantFrom("en-US", "en-IN", "en-CH", "en-ZA", "es-ES", "es-MX", "es-AR", "zh-Hans-CN");

test("whatever the app writes, it reads back", () => {
  const formats = {};
  fc.assert(
    fc.property(locales, fc.oneof(fc.nat(99_999), fc.integer({ min: 0, max: 1e12 })), (locale, whole) => {
      const format = (formats[locale] ??= speaking(locale).format);
      assert.equal(read(format.chips(whole), { kind: "chips", locale }), whole);
      assert.equal(read(format.bigBlinds(whole / 1000, 3), { kind: "bb", locale }), whole / 1000);
      assert.equal(read(format.cents(whole, "EUR"), { kind: "money", locale }), whole / 100);
    }),
    SEEDED
  );
});

test("any text gives an amount that the field can hold, or a known reason", () => {
  const pieces = [..."0123456789.,' +-kmw万千亿十零五。$x", "mil", "bb", "000"];
  const texts = fc.oneof(
    fc.string({ unit: fc.constantFrom(...pieces), maxLength: 8 }),
    fc.string({ unit: "binary" })
  );
  fc.assert(
    fc.property(texts, fc.constantFrom("chips", "bb", "money"), locales, (text, kind, locale) => {
      const reading = read(text, { kind, locale });
      if (typeof reading === "string") return AMOUNT_REFUSALS.includes(reading);
      return (
        reading >= 0 &&
        reading <= 1e12 &&
        Number(reading.toFixed({ chips: 0, bb: 3, money: 2 }[kind])) === reading
      );
    }),
    { ...SEEDED, numRuns: 20_000 }
  );
});
