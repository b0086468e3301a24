import type { Page } from "playwright-core";

import { createUser, openSignedIn, type User } from "../support/accounts";
import { openTab } from "../support/sessions";
import { writesEnded } from "../support/storage";
import type { startSuite } from "../support/suite";

type Suite = Awaited<ReturnType<typeof startSuite>>;

/** A Pro user's device at `path`. `seed` runs first, and may give the path instead. */
export async function openAsPro(app: Suite, path: string | ((user: User) => Promise<string>)) {
  const user = await createUser(app, { plan: "Pro" });
  const target = typeof path === "string" ? path : await path(user);
  const page = await openSignedIn(app, user);
  await page.goto(target);
  return { user, page };
}

export async function choose(page: Page, field: string, option: string) {
  await page
    .getByRole("button", { name: new RegExp(`^${field}: `) })
    .last()
    .click();
  await page.getByRole("option", { name: option, exact: true }).click();
}

/** Waits until the device has synced, and gives the server's live records of a kind. */
export async function syncedRecords(page: Page, user: User, kind: string) {
  await writesEnded(page);
  await page.goto("/");
  await openTab(page, "Profile");
  await page.getByText("Everything is synced.").waitFor();
  const { edits } = await user.pullAll();
  return edits.filter((edit) => edit.kind === kind && !edit.record.deleted).map(({ record }) => record);
}
