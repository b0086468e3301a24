import { readCards, UNKNOWN_SUIT, type CardsReading } from "@trainer/engine/cards";

import { toHalfWidth } from "../../i18n/typedText";

const RANK = /10|[2-9tjqka]/gi;
const RANKS_ALONE = new RegExp(`^(?:(?:${RANK.source})[ ,-]*){2,}$`, "i");

/** Also takes ranks with no suit at all ("AK", "K 7 2") as forgotten suits. One left out among others is a slip. */
export function readRememberedCards(typed: string): CardsReading {
  const reading = readCards(typed);
  const text = toHalfWidth(typed);
  const isRanksAlone = !reading.ok && reading.code === "missingSuit" && RANKS_ALONE.test(text);
  return isRanksAlone ? readCards(text.replace(RANK, `$&${UNKNOWN_SUIT}`)) : reading;
}
