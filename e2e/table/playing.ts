import assert from "node:assert/strict";
import { setTimeout } from "node:timers/promises";

import type { RecordKind } from "@trainer/shared/schemas";
import type { Page } from "playwright-core";

import type { User } from "../support/accounts";

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, disabled: false }).filter({ visible: true });

export const see = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();

/** The hero's seat as a screen reader has it, once cards are dealt: name, position, stack and cards. */
export const heroSeat = (page: Page) =>
  page.getByRole("button", { name: /^You, .* of (clubs|diamonds|hearts|spades)/ });

export const HAND_OVER = /^(Next hand|See summary)/;
export const GIVE_UP = /^(Fold|Check|Skip to the end)$/;

/** Taps the last of these controls whenever one is offered, until the hand is over. */
export async function playHandOut(page: Page, moves = GIVE_UP) {
  const over = button(page, HAND_OVER);
  for (;;) {
    await over.or(button(page, moves)).first().waitFor();
    if (await over.isVisible()) return;
    // The hand may move on before the tap lands.
    await button(page, moves)
      .last()
      .click({ timeout: 1000 })
      .catch(() => {});
  }
}

export async function doubleTap(page: Page, name: string | RegExp) {
  const box = (await button(page, name).boundingBox())!;
  await page.mouse.dblclick(box.x + box.width / 2, box.y + box.height / 2, { delay: 40 });
}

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

export async function recordsOf(user: User, kind: RecordKind, count = 1): Promise<Record<string, unknown>[]> {
  const pull = async () => (await user.pullAll()).edits.filter((edit) => edit.kind === kind);
  return (await eventually(pull, (edits) => edits.length >= count)).map(({ record }) => record);
}
