import type { PaidPlan } from "@trainer/shared/schemas";

import { createUser, signIn, type User } from "../support/accounts";
import { screenshot, VIEWPORTS } from "../support/browser";
import type { startSuite } from "../support/suite";
import { createFinders } from "./finders";
import { inspect, prepareInspection } from "./inspect";
import type { VisitLog } from "./places";
import type { Reader } from "./readers";

type Suite = Awaited<ReturnType<typeof startSuite>>;
type Values = Record<string, string>;

export type Guide = Awaited<ReturnType<typeof createGuide>>;

/** What each file in e2e/tours exports as `tour`. It runs once for each language, on a new device. */
export type Tour = (guide: Guide) => Promise<void>;

/** The fields of a record that hold what a user typed. */
const TYPED_FIELDS = ["name", "notes", "tags", "leak"];

function typedTexts(value: unknown, isTyped = false): string[] {
  if (typeof value === "string") return isTyped ? [value] : [];
  return Object.entries(value ?? {}).flatMap(([key, inner]) =>
    typedTexts(inner, isTyped || TYPED_FIELDS.includes(key))
  );
}

export async function createGuide(app: Suite, reader: Reader, tourName: string, visits: VisitLog) {
  const page = await app.openDevice({
    locale: reader.locale,
    timezoneId: reader.timezoneId,
    viewport: VIEWPORTS[reader.width],
    // At the phone's density, a tablet's pictures would take four times as long.
    deviceScaleFactor: reader.width === "tablet" ? 1 : 2,
    storageState: {
      cookies: [],
      origins: [{ origin: app.url, localStorage: [{ name: "appearance", value: reader.theme }] }]
    }
  });
  const vocabulary = await prepareInspection(page, reader);
  const finders = createFinders(page, reader);
  const faults: string[] = [];
  const picture = (name: string) => screenshot(page, `${tourName}/${name}-${reader.name}`);

  return {
    ...finders,
    page,
    language: reader.language,
    faults,
    picture,
    /** Declares text as the user's own, which needs no translation. `fill` and `seed` do so themselves. */
    ownText: vocabulary.addOwnText,

    /** An account in this language, Free unless a plan is given. Seed its records before signing in. */
    async createUser(plan?: PaidPlan): Promise<User> {
      const user = await createUser(app, { plan, language: reader.language });
      const seed: User["seed"] = (kind, drafts) => {
        typedTexts(drafts).forEach(vocabulary.addOwnText);
        return user.seed(kind, drafts);
      };
      return { ...user, seed };
    },

    async signIn(user: User): Promise<void> {
      await page.goto("/sign-in");
      await signIn(page, user);
    },

    tap: (key: string, values?: Values) => finders.control(key, values).first().click(),

    async fill(labelKey: string, text: string): Promise<void> {
      vocabulary.addOwnText(text);
      await finders.control(labelKey).and(page.locator("input, textarea")).first().fill(text);
    },

    /** Waits for the text. Call it before a checkpoint, so that the right screen is checked. */
    see: (key: string, values?: Values) => finders.text(key, values).first().waitFor(),

    closeSheet: () => finders.control("common:close").first().click(),

    /** Checks and photographs what is shown, and counts its route or sheet as visited. */
    async checkpoint(name: string): Promise<void> {
      const found = await inspect(page, reader, vocabulary, (suffix) => picture(name + suffix));
      faults.push(...found.map((fault) => `${name} [${reader.name}] ${fault}`));
      const openSheets = await page.evaluate((names) => inspector.openSheets(names), visits.sheetComponents);
      visits.record(new URL(page.url()).pathname, openSheets);
    }
  };
}
