import type { Locator, Page } from "playwright-core";

import { flatten, PLURAL_SUFFIX } from "../../apps/mobile/tests/support/catalogFiles";
import { CONTROL } from "./controls";
import type { Reader } from "./readers";

type Values = Record<string, string>;

const escaped = (text: string): string => text.replace(/[.*+?^${}()|[\]\\/]/g, "\\$&").replace(/\s/g, "\\s");

/** Finds things by catalog key ("poker:action.fold"), in the top sheet if one is open. */
export function createFinders(page: Page, reader: Reader) {
  const strings = [...flatten(reader.catalog)];
  const front = page.locator("#root:not(body:has([aria-modal=true]) *), [aria-modal=true]").last();

  /** One for each plural form. */
  function formsOf(key: string): string[] {
    const forms = strings.filter(([name]) => name.replace(PLURAL_SUFFIX, "") === key).map(([, text]) => text);
    if (forms.length === 0) throw new Error(`The catalog has no key ${key}`);
    return forms;
  }

  function patternOf(key: string, values: Values): string {
    const fill = (piece: string, index: number): string =>
      index % 2 === 0 ? escaped(piece) : piece in values ? escaped(values[piece]) : ".+";
    return formsOf(key)
      .map((form) =>
        form
          .split(/\{\{(.*?)\}\}/)
          .map(fill)
          .join("")
      )
      .join("|");
  }

  /** The key's text, for a value of another key or a locator of your own. */
  const t = (key: string, values: Values = {}): string =>
    formsOf(key)
      .at(-1)!
      .replace(/\{\{(.*?)\}\}/g, (placeholder, name) => values[name] ?? placeholder);

  /** A placeholder that is given no value matches anything. */
  const text = (key: string, values: Values = {}): Locator =>
    front.getByText(new RegExp(`^(?:${patternOf(key, values)})$`)).filter({ visible: true });

  /** The controls that show this text, or whose label is it or starts with it, as in "Date: 4 March". */
  function control(key: string, values: Values = {}): Locator {
    const pattern = patternOf(key, values);
    const whole = new RegExp(`^(?:${pattern})$`);
    const controls = front.locator(`:is(${CONTROL}):not([aria-hidden=true] *)`).filter({ visible: true });
    return controls
      .and(page.getByLabel(new RegExp(`^(?:${pattern})(?:$|[:：,，.。])`)))
      .or(controls.filter({ has: page.getByText(whole) }));
  }

  return { t, text, control };
}
