import type { Page } from "playwright-core";

/** Makes every write to the device's store fail as on a full disk, until the returned function is called. */
export async function fillStorage(page: Page) {
  await page.evaluate(`
    globalThis.workingPut = IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = () => { throw new DOMException("Full", "QuotaExceededError"); };
    undefined;
  `);
  return () => page.evaluate("void (IDBObjectStore.prototype.put = workingPut)");
}

export function storedKeys(page: Page): Promise<string[]> {
  return page.evaluate(`new Promise((resolve) => {
    indexedDB.open("poker-trainer").onsuccess = ({ target }) => {
      const keys = target.result.transaction("entries").objectStore("entries").getAllKeys();
      keys.onsuccess = () => resolve(keys.result);
    };
  })`);
}

/** Call it before leaving the page: nothing on the screen says when a draft's last write has ended. */
export async function writesEnded(page: Page): Promise<void> {
  await page.evaluate("new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)))");
  // IndexedDB answers a read only after every write that began before it.
  await storedKeys(page);
}
