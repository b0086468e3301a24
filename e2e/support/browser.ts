import { execFileSync } from "node:child_process";

import { chromium, type Browser, type BrowserContextOptions, type Page } from "playwright-core";

export const VIEWPORTS = { phone: { width: 360, height: 640 }, tablet: { width: 820, height: 1180 } };

export function launchBrowser() {
  const executablePath =
    process.env.CHROMIUM ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();
  return chromium.launch({ executablePath, args: ["--disable-gpu", "--disable-quic"] });
}

/** A small phone with storage of its own. The page is blank until it is sent somewhere. */
export async function newDevice(browser: Browser, baseURL: string, options: BrowserContextOptions = {}) {
  const context = await browser.newContext({
    baseURL,
    viewport: VIEWPORTS.phone,
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: "en-US",
    timezoneId: "America/New_York",
    reducedMotion: "reduce",
    ...options
  });
  context.setDefaultTimeout(30_000);
  return context.newPage();
}

export function screenshot(page: Page, name: string) {
  return page.screenshot({ path: `e2e/screenshots/${name}.png` });
}
