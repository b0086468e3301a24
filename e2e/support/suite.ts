import assert from "node:assert/strict";
import { after, afterEach } from "node:test";

import type { BrowserContextOptions } from "playwright-core";

import { launchBrowser, newDevice } from "./browser";
import { startServer } from "./server";

/**
 * Gives a test file its own server and browser: `const app = await startSuite()`. Devices close after each
 * test, which fails if a page threw.
 */
export async function startSuite(settings?: Record<string, string>) {
  const [server, browser] = await Promise.all([startServer(settings), launchBrowser()]);
  const pageErrors: string[] = [];

  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    assert.deepEqual(pageErrors.splice(0), []);
  });
  after(() => Promise.all([browser.close(), server.stop()]));

  async function openDevice(options?: BrowserContextOptions) {
    const page = await newDevice(browser, server.url, options);
    page.context().on("weberror", (event) => pageErrors.push(event.error().stack ?? event.error().message));
    return page;
  }
  return { url: server.url, openDevice };
}
