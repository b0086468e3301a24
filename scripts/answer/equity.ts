import type { CardText } from "@trainer/engine/cards";
import { knownCardsEquity } from "@trainer/engine/equity";
import { runToEnd } from "@trainer/engine/slices";

export function answerEquity({ hands, board }: { hands: CardText[][]; board: CardText[] }): object {
  return { equities: runToEnd(knownCardsEquity(hands, board)).equities };
}
