import type { RecordOf } from "@trainer/shared/schemas";
import type { Locator, Page } from "playwright-core";

import type { User } from "../support/accounts";

const SUITS: Record<string, string> = {
  s: "spades",
  h: "hearts",
  d: "diamonds",
  c: "clubs",
  x: "unknown suit"
};

/** Works the editor in English, and counts every tap. */
export function thumbOn(page: Page) {
  const button = (name: string | RegExp) => page.getByRole("button", { name, exact: true });
  const thumb = {
    taps: 0,
    button,
    async touch(control: Locator) {
      thumb.taps++;
      await control.tap();
    },
    async tap(...names: (string | RegExp)[]) {
      for (const name of names) await thumb.touch(button(name));
    },
    choose: (name: string) => thumb.touch(page.getByRole("radio", { name, exact: true })),
    async select(label: string, option: string | RegExp) {
      await thumb.tap(new RegExp(`^${label}:`));
      await thumb.touch(page.getByRole("option", { name: option }));
    },
    /** "Ah Kd", on the keypad. */
    async cards(cards: string) {
      for (const [rank, suit] of cards.split(" "))
        await thumb.tap(rank, new RegExp(`^\\w+ of ${SUITS[suit]}$`));
    },
    field: (name: string) => page.getByRole("textbox", { name, exact: true }),
    type: (name: string, text: string) => thumb.field(name).fill(text),
    see: (text: string | RegExp) =>
      page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor(),

    /** Saves, and gives the hand as the server then holds it. */
    async save(user: User): Promise<RecordOf<"hand">> {
      const pushed = page.waitForResponse((response) => response.url().includes("/push"));
      await thumb.tap("Save");
      await page.waitForURL(/\/hand\/[\w-]+$/);
      await pushed;
      const id = page.url().split("/").at(-1);
      return (await user.pullAll()).edits.find(({ record }) => record.id === id)!.record as RecordOf<"hand">;
    }
  };
  return thumb;
}
