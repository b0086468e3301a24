import assert from "node:assert/strict";
import { test } from "node:test";

import { createUser, openSignedIn } from "../support/accounts";
import { startSuite } from "../support/suite";
import { ENGLISH, READERS } from "./readers";

const app = await startSuite();
const [, CHINESE, SPANISH] = READERS.map(({ catalog }) => catalog);

const submitButton = (page, catalog) =>
  page.getByRole("button", { name: catalog.account.signIn.submit, exact: true });
const titleAndLang = (page) => page.evaluate(() => [document.title, document.documentElement.lang]);

async function openSignIn(locale) {
  const page = await app.openDevice({ locale });
  await page.addInitScript(`
    window.everShown = "";
    new MutationObserver(() => (everShown += document.getElementById("root")?.textContent ?? ""))
      .observe(document, { subtree: true, childList: true, characterData: true });`);
  await page.goto("/sign-in");
  return page;
}

test("a first launch follows the device, with no English on the way", async () => {
  const page = await openSignIn("zh-SG");
  await submitButton(page, CHINESE).waitFor();
  assert.deepEqual(await titleAndLang(page), [CHINESE.language.appName, "zh-Hans"]);
  assert.ok(!(await page.evaluate("everShown")).includes(ENGLISH.account.signIn.submit));
});

test("a Latin start does not load the Chinese font, and offers just the three languages", async () => {
  const page = await openSignIn("es-MX");
  await submitButton(page, SPANISH).waitFor();
  assert.deepEqual(await page.getByRole("radio").allTextContents(), ["English", "简体中文", "Español"]);
  const fonts = await page.evaluate(() => [...document.fonts].map(({ family }) => family).sort());
  assert.deepEqual(fonts, ["LanguageNames", "Latin-Bold", "Latin-Regular"]);
});

test("a change applies in place, and survives a restart without a flash of the device's language", async () => {
  const page = await openSignIn("en-US");
  const email = await page.locator("input[autocomplete=email]").elementHandle();
  await email.fill("half@typed");
  await page.getByRole("radio", { name: "简体中文" }).click();
  await submitButton(page, CHINESE).waitFor();
  assert.deepEqual(await email.evaluate((input) => [input.isConnected, input.value]), [true, "half@typed"]);

  await page.reload();
  await submitButton(page, CHINESE).waitFor();
  assert.ok(!(await page.evaluate("everShown")).includes(ENGLISH.account.signIn.submit));
});

test("the app still opens when its fonts cannot load", async () => {
  const page = await app.openDevice({ locale: "es-ES" });
  await page.route("**/*.ttf", (route) => route.abort());
  await page.goto("/sign-in");
  await submitButton(page, SPANISH).waitFor();
  assert.deepEqual(await titleAndLang(page), [SPANISH.language.appName, "es"]);
});

async function openBuyIn(language, locale, catalog) {
  const page = await openSignedIn(app, await createUser(app, { language }), { locale });
  await page.goto("/session-editor");
  return { page, buyIn: page.getByLabel(catalog.sessions.field.buyIn) };
}

test("Spanish takes its marks from the region", async () => {
  for (const [locale, echo] of [
    ["es-MX", "$12,345.50"],
    ["es-ES", "12.345,50 €"]
  ]) {
    const { page, buyIn } = await openBuyIn("es", locale, SPANISH);
    await buyIn.fill("12.345,5");
    await page.getByText(echo, { exact: true }).first().waitFor();
  }
});

test("an amount can be composed with a Chinese input method", async () => {
  const { page, buyIn } = await openBuyIn("zh-Hans", "zh-CN", CHINESE);
  const keyboard = await page.context().newCDPSession(page);
  await buyIn.focus();
  // The field selects its text from a timer after it takes the focus, sooner than a person could type.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
  await buyIn.fill("1");
  for (const text of ["w", "wa", "wan"]) {
    await keyboard.send("Input.imeSetComposition", {
      text,
      selectionStart: text.length,
      selectionEnd: text.length
    });
    assert.equal(await buyIn.inputValue(), `1${text}`);
    assert.equal(await page.getByRole("alert").count(), 0);
  }
  await keyboard.send("Input.insertText", { text: "万" });
  await page.keyboard.type("5");
  assert.equal(await buyIn.inputValue(), "1万5");
  await page.getByText("¥15,000.00", { exact: true }).first().waitFor();
});
