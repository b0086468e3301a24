import type { RecordOf } from "@trainer/shared/schemas";
import type { ReactNode } from "react";

import { CardRow } from "@/components/cards";
import { useFormat, usePokerWords } from "@/i18n";

/** Enough of a hand to know it by, as the props of a row. */
export function useHandBrief(): (hand: RecordOf<"hand">) => {
  leading: ReactNode;
  title: string;
  detail: string;
} {
  const format = useFormat();
  const words = usePokerWords();
  return (hand) => ({
    leading: <CardRow cards={hand.holeCards} />,
    title: words.position(hand.heroPosition),
    detail: format.dateTime(hand.playedAt)
  });
}
