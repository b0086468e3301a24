import type { ActionType, Position, Stage, Street, TableFrame } from "@trainer/engine/betting";
import type { CardText } from "@trainer/engine/cards";
import type { MadeHand } from "@trainer/engine/evaluator";
import { COMMON_LEAKS } from "@trainer/shared/schemas";
import type { i18n } from "i18next";

import { closeChineseGaps } from "../formats/conventions";
import type { Formats } from "../formats/createFormats";
import { cacheBy } from "../formats/intlCache";
import { nameCard, nameMadeHand } from "./cardWords";
import { explainTerm, type GlossaryEntry, type GlossaryTerm } from "./glossary";
import { abbreviatePosition, narrateFrame, type NarrationOptions } from "./narration";

type ActionWord = ActionType | "shove" | "open" | "limp" | "threeBet";

export interface PokerWords {
  /** For a screen reader: "ace of spades". */
  cardName(card: CardText): string;
  cardNames(cards: readonly CardText[]): string;
  madeHand(made: MadeHand): string;
  narrate(frame: Pick<TableFrame, "event" | "seats">, options: NarrationOptions): string;
  /** The abbreviation for seats and chips: UTG+1. */
  position(position: Position): string;
  /** The long form for pickers and screen readers. */
  positionName(position: Position): string;
  street(street: Street | "showdown"): string;
  stage(stage: Stage): string;
  /** "Raise", or with an amount already formatted, "Raise to 2,400". */
  actionLabel(action: ActionWord, amount?: string): string;
  /** Distinct for ids that are less than 200 apart. */
  opponentName(playerId: number): string;
  /** A common leak's code is translated; a leak that the user typed stays as typed. */
  leak(leak: string): string;
  explain(term: GlossaryTerm): GlossaryEntry;
}

export function createPokerWords(translator: i18n, locale: string, formats: Formats): PokerWords {
  const t = translator.getFixedT(locale, "poker");
  const opponentNames = t("opponentNames").split(" ");
  // The table asks for these on every frame, and a catalog look-up is slow without a JIT.
  const cardName = cacheBy((card: CardText) => nameCard(t, card));
  const bareAction = cacheBy((action: ActionWord) => t(`action.${action}`));

  return {
    cardName,
    cardNames: (cards) => formats.list(cards.map(cardName)),
    madeHand: (made) => nameMadeHand(t, made, "title"),
    narrate: (frame, options) => closeChineseGaps(narrateFrame(t, formats, frame, options)),
    position: abbreviatePosition,
    positionName: cacheBy((position: Position) => t(`position.${position}`)),
    street: (street) => t(`street.${street}`),
    stage: (stage) => t(`stage.${stage}`),
    actionLabel: (action, amount) =>
      amount === undefined || action === "fold" || action === "check" || action === "limp"
        ? bareAction(action)
        : t(`sizedAction.${action}`, { amount }),
    opponentName: (playerId) => opponentNames[playerId % opponentNames.length],
    explain: (term) => explainTerm(translator.getFixedT(locale, ["glossary", "poker"]), term),
    leak: (leak) => {
      const common = COMMON_LEAKS.find((code) => code === leak);
      return common ? t(`leak.${common}`) : leak;
    }
  };
}
