import assert from "node:assert/strict";
import { setTimeout } from "node:timers/promises";

import type { RecordKind, RecordOf } from "@trainer/shared/schemas";
import type { Locator, Page } from "playwright-core";

import type { User } from "../support/accounts";

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, disabled: false }).filter({ visible: true });

export const see = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();

/** The hero's seat as a screen reader has it, once cards are dealt: name, position, stack and cards. */
export const heroSeat = (page: Page) =>
  page.getByRole("button", { name: /^You, .* of (clubs|diamonds|hearts|spades)/ });

export const HAND_OVER = /^(Next hand|See summary)/;
const GIVE_UP = /^(Fold|Check|Skip to the end|Deal|Try again)$/;

/** Taps the last of these controls, if any is still there: the hand may have moved on. */
export const tapIfOffered = (controls: Locator) =>
  controls.evaluateAll((found: HTMLElement[]) => found.at(-1)?.click());

/** Gives up whenever there is a choice, until the hand is over. */
export async function playHandOut(page: Page) {
  const [over, moves] = [button(page, HAND_OVER), button(page, GIVE_UP)];
  for (;;) {
    await over.or(moves).first().waitFor();
    if (await over.isVisible()) return;
    await tapIfOffered(moves);
  }
}

/** Leaves a hand that is over, and waits until its controls are gone. */
export async function leaveHand(page: Page) {
  const next = (await button(page, HAND_OVER).elementHandle())!;
  await next.click();
  await next.waitForElementState("hidden");
}

/** Timed inside the page, so that on any machine the second tap comes before the app's own longer timers. */
export async function doubleTap(page: Page, name: string | RegExp) {
  await button(page, name).evaluate(async (control: HTMLElement) => {
    const { x, y, width, height } = control.getBoundingClientRect();
    const gap = new Promise((resolve) => setTimeout(resolve, 150));
    control.click();
    await gap;
    document
      .elementFromPoint(x + width / 2, y + height / 2)
      ?.closest("button")
      ?.click();
  });
}

/** Takes the waiting out of the table's pauses and double-tap guards. Network timeouts are longer, and stay. */
export const dropPauses = (page: Page) =>
  page.evaluate(`{
    const wait = setTimeout.bind(window);
    window.setTimeout = (task, delay = 0) => wait(task, delay > 1500 ? delay : 0);
  }`);

const PATIENCE_MS = 30_000;

/** Reads again and again until the answer is the one wanted, for as long as Playwright would wait. */
export async function eventually<Value>(read: () => Promise<Value>, isWanted: (value: Value) => unknown) {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    const value = await read();
    if (isWanted(value)) return value;
    assert.ok(Date.now() < deadline, `Still ${JSON.stringify(value)}`);
    await setTimeout(100);
  }
}

export async function recordsOf<Kind extends RecordKind>(user: User, kind: Kind, count = 1) {
  const pull = async () => (await user.pullAll()).edits.filter((edit) => edit.kind === kind);
  return (await eventually(pull, (edits) => edits.length >= count)).map(
    ({ record }) => record as RecordOf<Kind>
  );
}
