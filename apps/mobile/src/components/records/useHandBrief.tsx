import type { RecordOf } from "@trainer/shared/schemas";

import { useFormat, usePokerWords } from "@/i18n";

/** Enough of a hand to know it by, as the props of a row. */
export function useHandBrief(): (hand: RecordOf<"hand">) => { title: string; detail: string } {
  const format = useFormat();
  const words = usePokerWords();
  return (hand) => ({
    title: words.position(hand.heroPosition),
    detail: format.dateTime(hand.playedAt)
  });
}
