import { randomUUID } from "node:crypto";

import {
  ENDPOINTS,
  LIMITS,
  type Locale,
  type PaidPlan,
  type RecordDraft,
  type RecordKind
} from "@trainer/shared/schemas";
import assert from "node:assert/strict";
import type { BrowserContextOptions, Page } from "playwright-core";
import { v7 } from "uuid";

import { PASSWORD, outcomes, signUpAt } from "../../apps/api/tests/support/client";

interface Suite {
  url: string;
  openDevice: (options?: BrowserContextOptions) => Promise<Page>;
}

/** A new account, made through the API. The language is the account's, which the app follows once signed in. */
export async function createUser(
  app: Suite,
  { plan, language }: { plan?: PaidPlan; language?: Locale } = {}
) {
  const api = await signUpAt(app.url);
  if (plan) await api.succeed(ENDPOINTS.purchase, { plan });
  if (language) await api.succeed(ENDPOINTS.changeAccount, { locale: language });

  /** Stores records on the server, the first as the oldest, and gives their ids. */
  async function seed<Kind extends RecordKind>(kind: Kind, drafts: RecordDraft<Kind>[]) {
    const edits = drafts.map((draft, index) => {
      const msecs = Date.now() - (drafts.length - index) * 1000;
      const createdAt = new Date(msecs).toISOString();
      const stamp = { id: v7({ msecs }), editId: randomUUID(), createdAt, updatedAt: createdAt };
      return { kind, record: { ...draft, ...stamp, deleted: false } };
    });
    for (let start = 0; start < edits.length; start += LIMITS.editsPerPush) {
      const answers = await api.push(edits.slice(start, start + LIMITS.editsPerPush));
      assert.deepEqual([...new Set(outcomes(answers))], ["stored"], JSON.stringify(answers));
    }
    return edits.map(({ record }) => record.id);
  }

  async function useHands(count: number) {
    for (let dealt = 0; dealt < count; dealt++) await api.deal();
  }

  return { ...api, email: api.signedIn.account.email, password: PASSWORD, seed, useHands };
}
export type User = Awaited<ReturnType<typeof createUser>>;

/** Fills in and submits the form on the page, in whichever language it shows. */
export async function submitCredentials(page: Page, { email, password }: Pick<User, "email" | "password">) {
  await page.locator("input[autocomplete=email]").fill(email);
  await page.locator("input[autocomplete$=password]").fill(password);
  await page.getByTestId("submit-credentials").click();
}

/** Signs in on the page's Sign in screen, and waits until the device holds the account's records. */
export async function signIn(page: Page, user: Pick<User, "email" | "password">) {
  const synced = page.waitForResponse((response) => response.url().endsWith(ENDPOINTS.account.path));
  await submitCredentials(page, user);
  await synced;
}

/** A new device on which the user is signed in, showing Train. */
export async function openSignedIn(app: Suite, user: User, options?: BrowserContextOptions) {
  const page = await app.openDevice(options);
  await page.goto("/sign-in");
  await signIn(page, user);
  return page;
}
