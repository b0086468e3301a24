import { classIndex, className, readCards } from "@trainer/engine/cards";

/** "a10s" or "A♥ kd" in the engine's notation, and null for nothing. Other text stays, for validation to refuse. */
export function handOfTyped(typed: string): string | null {
  const text = typed.normalize("NFKC").replace(/\s/g, "").replace(/10/g, "T");
  if (text === "") return null;
  const handClass = classIndex(text.slice(0, 2).toUpperCase() + text.slice(2).toLowerCase());
  if (handClass >= 0) return className(handClass);
  const reading = readCards(typed);
  return reading.ok && reading.cards.length === 2 ? reading.cards.join("") : text;
}
