import type { HandEvent, Position, Street, TableFrame } from "@trainer/engine/betting";
import type { CardText } from "@trainer/engine/cards";
import type { TFunction } from "i18next";

import type { Formats } from "../formats/createFormats";
import { nameCard, nameMadeHand } from "./cardWords";

export interface NarrationOptions {
  heroSeat: number;
  /** Opponents go by their positions without it. */
  seatName?: (seat: number) => string;
  /** Amounts are exact chips without it. */
  formatAmount?: (amount: number) => string;
  /** For a screen reader: "ace of hearts" in place of "Ah". */
  spoken?: boolean;
}

/** Positions are abbreviated alike in every language. */
export const abbreviatePosition = (position: Position): string => position.replace(/\d/, "+$&");

function potKind({ potIndex, potCount }: Extract<HandEvent, { kind: "win" }>): "only" | "main" | "side" {
  if (potCount === 1) return "only";
  return potIndex === 0 ? "main" : "side";
}

/** The frame's event as one sentence. The hero is addressed directly, which changes the verb. */
export function narrateFrame(
  t: TFunction<"poker">,
  formats: Formats,
  { event, seats }: Pick<TableFrame, "event" | "seats">,
  { heroSeat, seatName, formatAmount = formats.chips, spoken }: NarrationOptions
): string {
  const nameOf = seatName ?? ((seat: number) => abbreviatePosition(seats[seat].position));
  const personOf = (seat: number): "hero" | "other" => (seat === heroSeat ? "hero" : "other");
  const writeCards = (cards: CardText[]): string =>
    spoken ? formats.list(cards.map((card) => nameCard(t, card))) : cards.join(" ");
  const wager = (seat: number, amount: number): { player: string; amount: string } => ({
    player: nameOf(seat),
    amount: formatAmount(amount)
  });

  switch (event.kind) {
    case "start":
      return t("narration.start");
    case "post":
      return t(`narration.post.${event.blind}.${personOf(event.seat)}`, wager(event.seat, event.amount));
    case "action": {
      const isCall = event.type === "call";
      const move = event.allIn ? (isCall ? "callAllIn" : "allIn") : event.type;
      const amount = isCall ? event.added : event.amount;
      return t(`narration.action.${move}.${personOf(event.seat)}`, wager(event.seat, amount));
    }
    case "return":
      return t(`narration.return.${personOf(event.seat)}`, wager(event.seat, event.amount));
    case "deal":
      return t(`narration.deal.${event.street as Exclude<Street, "preflop">}`, {
        cards: writeCards(event.cards)
      });
    case "show":
      return t(`narration.show.${event.made ? "withHand" : "plain"}.${personOf(event.seat)}`, {
        player: nameOf(event.seat),
        cards: writeCards(event.cards),
        hand: event.made && nameMadeHand(t, event.made, "phrase")
      });
    case "win": {
      const outcome = event.seats.length > 1 ? "split" : "win";
      const person = event.seats.includes(heroSeat) ? "hero" : "other";
      return t(`narration.${outcome}.${potKind(event)}.${event.made ? "withHand" : "plain"}.${person}`, {
        players: formats.list(event.seats.filter((seat) => seat !== heroSeat).map(nameOf)),
        amount: formatAmount(event.amounts.reduce((sum, amount) => sum + amount, 0)),
        number: event.potIndex,
        hand: event.made && nameMadeHand(t, event.made, "phrase")
      });
    }
  }
}
