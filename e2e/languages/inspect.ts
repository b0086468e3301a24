import { buildSync } from "esbuild";
import type { Page } from "playwright-core";

import { VIEWPORTS } from "../support/browser";
import type { Fault } from "./inPage/layoutFaults";
import type {} from "./inPage/main";
import { ENGLISH, type Reader } from "./readers";
import { createVocabulary, type Vocabulary } from "./vocabulary";

const LARGE_TEXT = 1.3;
const INSPECTOR = buildSync({ entryPoints: ["e2e/languages/inPage/main.ts"], bundle: true, write: false })
  .outputFiles[0].text;

/** Call it before the page loads the app. */
export async function prepareInspection(page: Page, reader: Reader): Promise<Vocabulary> {
  const swapped = reader.name === "pseudo" ? Object.keys(ENGLISH) : [];
  const swaps = Object.fromEntries(
    swapped.map((name) => [JSON.stringify(ENGLISH[name]), reader.catalog[name]])
  );
  await page.addInitScript(`${INSPECTOR}; inspector.watchModules(${JSON.stringify(swaps)});`);
  await page.goto("about:blank");

  const vocabulary = createVocabulary(reader);
  vocabulary.learn(await page.evaluate((locale) => inspector.calendarWords(locale), reader.locale));
  return vocabulary;
}

/** Checks what the page shows now, at both text sizes. `picture` saves a screenshot under a suffix. */
export async function inspect(
  page: Page,
  reader: Reader,
  vocabulary: Vocabulary,
  picture: (suffix: string) => Promise<unknown>
): Promise<string[]> {
  async function layoutFaultsAt(scale: number): Promise<Fault[]> {
    const faults = await page.evaluate(async (textScale) => {
      inspector.setTextSize(textScale);
      await inspector.settled();
      return inspector.layoutFaults();
    }, scale);
    return faults.filter(
      ({ kind, text }) => !(/truncated|broken/.test(kind) && vocabulary.holdsOwnText(text))
    );
  }

  async function resize(width: Reader["width"]): Promise<void> {
    if (page.viewportSize()?.width === VIEWPORTS[width].width) return;
    await page.setViewportSize(VIEWPORTS[width]);
    await page.waitForFunction((wanted) => innerWidth === wanted, VIEWPORTS[width].width);
    await page.evaluate(() => inspector.settled());
  }

  const layout = await layoutFaultsAt(1);
  const { texts, lang, controls } = await page.evaluate(() => ({
    texts: inspector.shownTexts(),
    lang: document.documentElement.lang,
    controls: inspector.controlFaults()
  }));
  await picture("");

  // Large text is hardest on the smallest screen, so a tablet shrinks for it.
  await resize("phone");
  const largeLayout = await layoutFaultsAt(LARGE_TEXT);
  if (largeLayout.length > 0) await picture("-large");
  await page.evaluate(() => inspector.setTextSize(1));
  await resize(reader.width);

  const faults = [
    ...(lang === reader.language ? [] : [{ kind: "wrong page language", text: lang }]),
    ...texts.flatMap(vocabulary.wordFaults),
    ...controls,
    ...layout,
    ...largeLayout.map(({ kind, text }) => ({ kind: `at 130%, ${kind}`, text }))
  ];
  return [...new Set(faults.map(({ kind, text }) => `${kind}: "${text}"`))];
}
