import assert from "node:assert/strict";
import { test } from "node:test";

import { createUser, openSignedIn } from "../support/accounts";
import { writesEnded } from "../support/storage";
import { startSuite } from "../support/suite";
import {
  button,
  dropPauses,
  heroSeat,
  leaveHand,
  playHandOut,
  recordsOf,
  see,
  tapIfOffered
} from "./playing";
import { storedSitting } from "./storedRun";

const app = await startSuite();
const SHOVE = /^(Call [\d,]+|All-in [\d,]+|Tap again.*|Skip to the end)$/;

test(
  "a run is played to its summary, recorded, and its biggest hand saved once",
  { timeout: 600_000 },
  async () => {
    const user = await createUser(app, { plan: "Pro" });
    const page = await openSignedIn(app, user);
    await button(page, /Turbo 9-max/).click();
    await button(page, "Tournament options").click();
    await page.getByRole("dialog").getByRole("checkbox", { name: "Fast play" }).click();
    await button(page, "Close").click();

    // Shoving every hand ends most runs soon, and with no pauses even one that is won is short.
    await dropPauses(page);
    const allInSize = page.getByRole("radio", { name: "All-in", checked: false });
    const step = allInSize.or(button(page, SHOVE)).or(button(page, /^(Deal|Next hand)$/));
    const summary = button(page, "See summary");
    for (;;) {
      await summary.or(step).first().waitFor();
      if (await summary.isVisible()) break;
      await tapIfOffered((await allInSize.isVisible()) ? allInSize : step);
    }
    await summary.click();

    await see(page, "Tournament summary");
    const { finish, handsPlayed } = (await storedSitting(page, user)).run;
    await see(page, new RegExp(`^${finish!.place}(st|nd|rd|th)$`));
    const [record] = await recordsOf(user, "run", 1);
    assert.deepEqual(
      [record.finishPlace, record.payout, record.handsPlayed],
      [finish!.place, finish!.payout, handsPlayed]
    );

    await button(page, /^Save hand \d+/)
      .last()
      .click();
    const saved = page.getByRole("button", { name: /is saved$/, disabled: true }).first();
    await saved.waitFor();
    await writesEnded(page);
    await page.reload();
    await saved.waitFor();
    assert.equal((await recordsOf(user, "hand", 1)).length, 1);

    await button(page, "Play again").click();
    await heroSeat(page).waitFor();
  }
);

test(
  "Pro starts at the final table, and is asked before that run is replaced or abandoned",
  { timeout: 300_000 },
  async () => {
    const user = await createUser(app, { plan: "Pro" });
    const page = await openSignedIn(app, user);
    await page.getByRole("radio", { name: "Final table" }).click();
    await button(page, /Turbo 6-max/).click();
    await see(page, /^\d\w\w of 6$/);
    await playHandOut(page);
    await button(page, "Back").click();

    await page.getByRole("radio", { name: "First hand" }).click();
    await button(page, /Turbo 2-max/).click();
    await button(page, "Abandon and start").click();
    await playHandOut(page);
    await leaveHand(page);
    await button(page, "Tournament options").click();
    await button(page, "Abandon tournament").click();
    await page.getByRole("dialog").last().getByRole("button", { name: "Abandon tournament" }).click();
    await see(page, "Tournament abandoned");

    const runs = await recordsOf(user, "run", 2);
    assert.deepEqual(Object.fromEntries(runs.map(({ presetId, startedFrom }) => [presetId, startedFrom])), {
      "6-max": "FinalTable",
      "2-max": null
    });
  }
);
