import { classIndex, className, readCards } from "@trainer/engine/cards";

const SUITED = /(?:suited|(?:del)?mismopalo|同花|同色)$/i;
const OFFSUIT = /(?:off-?suit(?:ed)?|off|(?:de)?distintopalo|[非不]同[花色]|杂色)$/i;

/** "a10s", "AK suited" or "A♥ kd" in the engine's notation, and null for nothing. Other text stays, for validation to refuse. */
export function handOfTyped(typed: string): string | null {
  const text = typed.normalize("NFKC").replace(/\s/g, "").replace(/10/g, "T");
  if (text === "") return null;
  const short = text.replace(OFFSUIT, "o").replace(SUITED, "s").replace("-", "");
  const handClass = classIndex(short.slice(0, 2).toUpperCase() + short.slice(2).toLowerCase());
  if (handClass >= 0) return className(handClass);
  const reading = readCards(typed);
  return reading.ok && reading.cards.length === 2 ? reading.cards.join("") : text;
}
