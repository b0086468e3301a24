import "../../support/hermesIntl";

import assert from "node:assert/strict";
import { test } from "node:test";

import { plain, speaking } from "../../support/speaking";

const LOCALES = ["en-US", "zh-Hans-CN", "es-ES", "es-MX"];

/** The text in each of LOCALES, between bars. */
const inEach = (write) =>
  LOCALES.map((locale) => plain(write(speaking(locale).format, speaking(locale).t))).join(" | ");

test("these tests run on the polyfill, without what Hermes lacks", () => {
  assert.equal(Intl.PluralRules.polyfilled, true);
  assert.equal(Intl.ListFormat, undefined);
  assert.equal(
    new Intl.NumberFormat("en", { notation: "compact", signDisplay: "always" }).format(12_500),
    "12,500"
  );
});

test("marks follow the region, not the language", () => {
  assert.equal(
    inEach((format) => format.number(12_345.5)),
    "12,345.5 | 12,345.5 | 12.345,5 | 12,345.5"
  );
  assert.equal(
    inEach((format) => format.chips(2400)),
    "2,400 | 2,400 | 2400 | 2,400"
  );
  assert.equal(
    inEach((format) => format.bigBlinds(12.46)),
    "12.5 BB | 12.5 BB | 12,5 BB | 12.5 BB"
  );
  assert.equal(
    inEach((format) => format.percent(0.125, 1)),
    "12.5% | 12.5% | 12,5 % | 12.5%"
  );
});

test("compact chips keep three digits in each language's units", () => {
  const compact = (chips) => inEach((format) => format.compactChips(chips));
  assert.equal(compact(9999), "9,999 | 9,999 | 9999 | 9,999");
  assert.equal(compact(12_500), "12.5K | 1.25万 | 12,5 mil | 12.5 mil");
  assert.equal(compact(999_950), "1M | 100万 | 1 M | 1 M");
  assert.equal(compact(-123_456_789), "-123M | -1.23亿 | -123 M | -123 M");
});

test("gains take a plus, and what rounds to zero takes no sign", () => {
  const { format } = speaking("en-US");
  assert.deepEqual(
    [1500, -1500, 0, -0].map((chips) => format.signedChips(chips)),
    ["+1,500", "-1,500", "0", "0"]
  );
  assert.equal(plain(format.signedBigBlinds(-0.04)), "0 BB");
  assert.equal(format.signedPercent(0.004), "0%");
  assert.equal(format.signedNumber(0.25), "+0.25");
  assert.equal(format.signedMoney("12.00", "USD"), "+$12.00");
});

test("money has two decimals in every currency", () => {
  assert.equal(
    inEach((format) => format.money("-1234.50", "EUR")),
    "-€1,234.50 | -€1,234.50 | -1234,50 € | -EUR 1,234.50"
  );
  assert.equal(speaking("en-US").format.cents(150, "JPY"), "¥1.50");
  assert.equal(speaking("en-US").format.money("999999999999.99", "USD"), "$999,999,999,999.99");
});

test("places are each language's ordinals", () => {
  const english = [1, 2, 3, 4, 11, 12, 13, 21, 112, 1001].map(speaking("en-US").format.place);
  assert.equal(english.join(" "), "1st 2nd 3rd 4th 11th 12th 13th 21st 112th 1,001st");
  assert.equal(
    inEach((format) => format.place(1)),
    "1st | 第1名 | 1.º | 1.º"
  );
  assert.equal(
    inEach((format) => format.place(3)),
    "3rd | 第3名 | 3.º | 3.º"
  );
});

test("plurals agree, Spanish millions too, and the count is grouped", () => {
  const chips = (count) => inEach((_, t) => t("amounts:chips", { count }));
  assert.equal(chips(1), "1 chip | 1 筹码 | 1 ficha | 1 ficha");
  assert.equal(chips(0), "0 chips | 0 筹码 | 0 fichas | 0 fichas");
  assert.equal(chips(1e6), "1,000,000 chips | 1,000,000 筹码 | 1.000.000 de fichas | 1,000,000 de fichas");
});

test("lists join as each language does", () => {
  assert.equal(
    inEach((format) => format.list(["UTG", "CO", "BTN"])),
    "UTG, CO and BTN | UTG、CO 和 BTN | UTG, CO y BTN | UTG, CO y BTN"
  );
  assert.equal(speaking("zh-Hans").format.list(["老王", "小李"]), "老王和小李");
  const { list } = speaking("es").format;
  assert.deepEqual([["ROI", "ICM"], ["Ana", "Hilda"], ["CO", "Hijack"], ["CO"], []].map(list), [
    "ROI e ICM",
    "Ana e Hilda",
    "CO y Hijack",
    "CO",
    ""
  ]);
});

test("a calendar date never shifts with the time zone, while a moment does", () => {
  for (const zone of ["America/Mexico_City", "Pacific/Kiritimati", "Pacific/Pago_Pago"]) {
    process.env.TZ = zone;
    assert.equal(
      inEach((format) => format.date("2027-03-04")),
      "Mar 4, 2027 | 2027年3月4日 | 4 mar 2027 | 4 mar 2027"
    );
  }
  process.env.TZ = "America/Mexico_City";
  assert.equal(speaking("es-MX").format.date("2027-03-04T01:00:00.000Z"), "3 mar 2027");
  assert.equal(plain(speaking("en-US").format.dateTime("2027-03-04T01:00:00.000Z")), "Mar 3, 2027, 7:00 PM");
});

test("the next 00:00 UTC is shown on the local clock, across a change to summer time", () => {
  process.env.TZ = "Asia/Shanghai";
  assert.equal(speaking("zh-Hans-CN").format.resetTime("2027-01-06T12:00:00Z"), "8:00");
  process.env.TZ = "Europe/Madrid";
  assert.equal(speaking("es-ES").format.resetTime("2027-03-27T12:00:00Z"), "1:00");
  assert.equal(speaking("es-ES").format.resetTime("2027-03-28T00:30:00Z"), "2:00");
});
