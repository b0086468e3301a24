import assert from "node:assert/strict";
import { test } from "node:test";

import type { Page } from "playwright-core";

import { sampleRecord } from "../../packages/shared/tests/support/records";
import { button } from "../support/sessions";
import { writesEnded } from "../support/storage";
import { startSuite } from "../support/suite";
import { choose, openAsPro, syncedRecords } from "./openStudy";

const app = await startSuite();

async function cellCentre(page: Page, row: number, column: number) {
  const { x, y, width } = await page.getByTestId("range-grid").boundingBox();
  return { x: x + ((column + 0.5) * width) / 13, y: y + ((row + 0.5) * width) / 13 };
}

/** A real finger, since a mouse never scrolls the page. */
async function touch(page: Page, ...cells: [number, number][]) {
  // A trial waits until the grid has its size and nothing covers it.
  await page.getByTestId("range-grid").click({ trial: true, position: { x: 1, y: 1 } });
  const [first, ...rest] = await Promise.all(cells.map((cell) => cellCentre(page, ...cell)));
  const device = await page.context().newCDPSession(page);
  await device.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [first] });
  for (const point of rest)
    await device.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: [point] });
  await device.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("a range is painted by drag, tap and list, outlives a restart, and is saved", async () => {
  const { page, user } = await openAsPro(app, "/ranges");
  await page.setViewportSize({ width: 360, height: 520 });
  await button(page, "New range").click();

  const before = await cellCentre(page, 0, 0);
  await touch(page, [4, 0], [0, 0]);
  await page.getByRole("img", { name: /It plays 4\.1%/ }).waitFor();
  assert.deepEqual(await cellCentre(page, 0, 0), before, "painting does not scroll the page");

  await touch(page, [9, 9]);
  await button(page, "Undo").click();
  await page.getByRole("radio", { name: /^Fold/ }).click();
  await page.getByTestId("range-grid").scrollIntoViewIfNeeded();
  await touch(page, [4, 0]);

  await page.getByRole("checkbox", { name: "Mix" }).click();
  await button(page, "Shove: more").click({ clickCount: 5, delay: 20 });
  await button(page, "Done").click();
  await button(page, "List").click();
  await choose(page, "Higher card", "K");
  await page.getByRole("button", { name: /^KQs/ }).click();
  await page.getByRole("button", { name: "KQs Fold 75% and Shove 25%" }).waitFor();
  await button(page, "Close").click();
  await page.getByRole("button", { name: /^Name, position and stage/ }).click();
  await choose(page, "Position", "CO");
  await choose(page, "Stage", "Bubble");
  await button(page, "Done").click();

  await writesEnded(page);
  await page.reload();
  await page.getByText("Your unsaved changes are back.").waitFor();
  await button(page, "Save").click();
  await page.getByRole("button", { name: /^CO · Bubble Plays/ }).waitFor();

  const [{ name, cells }] = await syncedRecords(page, user, "range");
  const raise = { fold: 0, call: 0, raise: 100, shove: 0 };
  assert.equal(name, "CO · Bubble");
  assert.deepEqual(cells, {
    AA: raise,
    AKo: raise,
    AQo: raise,
    AJo: raise,
    KQs: { fold: 75, call: 0, raise: 0, shove: 25 }
  });
});

test("unsaved changes can be discarded, and a range deleted", async () => {
  const { page, user } = await openAsPro(app, async ({ seed }) => {
    await seed("range", [sampleRecord("range")]);
    return "/ranges";
  });
  const open = () => page.getByRole("button", { name: /^Button open/ }).click();
  await open();
  await touch(page, [0, 0]);
  await page.getByRole("img", { name: /It plays 0\.8%/ }).waitFor();
  await button(page, "Back").click();
  await open();
  await button(page, "Discard changes").click();
  await page.getByRole("img", { name: /It plays 0\.3%/ }).waitFor();

  await button(page, "Delete range").click();
  await button(page, "Delete").click();
  await page.getByText("No ranges yet").waitFor();
  assert.deepEqual(await syncedRecords(page, user, "range"), []);
});
