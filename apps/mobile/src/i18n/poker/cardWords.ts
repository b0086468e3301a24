import { hasKnownSuit, rankOfText, RANKS, type CardText, type SUITS } from "@trainer/engine/cards";
import type { MadeHand } from "@trainer/engine/evaluator";
import type { TFunction } from "i18next";

export function nameCard(t: TFunction<"poker">, card: CardText): string {
  const rank = t(`rank.${RANKS[rankOfText(card)]}.single`);
  if (!hasKnownSuit(card)) return t("card.unknownSuit", { rank });
  return t("card.name", { rank, suit: t(`suit.${card[1] as (typeof SUITS)[number]}`) });
}

/** A title stands alone ("Pair of aces"); a phrase goes inside a sentence ("a pair of aces"). */
export function nameMadeHand(
  t: TFunction<"poker">,
  { category, ranks }: MadeHand,
  form: "title" | "phrase"
): string {
  const [first, second = first] = ranks.map((rank) => RANKS[rank]);
  return t(`hand.${category}.${form}`, {
    single: t(`rank.${first}.single`),
    plural: t(`rank.${first}.plural`),
    top: t(`rank.${first}.top`),
    second: t(`rank.${second}.plural`)
  });
}
