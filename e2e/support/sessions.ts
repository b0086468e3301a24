import type { Page } from "playwright-core";

export const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });
export const openTab = (page: Page, name: string) => page.getByRole("tab", { name }).click();

/** Opens a new session and fills in three entries of 110 and a payout of 400, without saving. */
export async function typeSession(page: Page, name: string) {
  await openTab(page, "Sessions");
  await button(page, "Add a session").click();
  await page.getByLabel("Name", { exact: true }).fill(name);
  await page.getByLabel("Buy-in (record only)").fill("110");
  await page.getByLabel("Entries").fill("3");
  await page.getByLabel("Payout (record only)").fill("400");
}

export async function addSession(page: Page, name: string) {
  await typeSession(page, name);
  await button(page, "Save").click();
  await page.getByRole("button", { name }).waitFor();
}
