import { replayHand, type TableFrame } from "@trainer/engine/betting";
import type { RecordOf } from "@trainer/shared/schemas";
import type { TFunction } from "i18next";

import type { Formats } from "../../i18n/formats/createFormats";
import type { PokerWords } from "../../i18n/poker/createPokerWords";
import { amountWriter, type AmountUnit } from "../hands/handAmounts";

type Hand = RecordOf<"hand">;

interface Voice {
  t: TFunction<["replay", "editor"]>;
  format: Formats;
  words: PokerWords;
}

/** The blinds and the ante, always in chips or money. */
export function stakesText({ t, format }: Omit<Voice, "words">, hand: Hand): string {
  const { plain } = amountWriter(format, hand, "chips");
  const anteType = hand.ante > 0 ? hand.anteType : "none";
  return t(`stakes.${anteType}`, {
    small: plain(hand.smallBlind),
    big: plain(hand.bigBlind),
    ante: plain(hand.ante)
  });
}

function tournamentLines({ t, words }: Voice, { tournament }: Hand): string[] {
  const facts = [
    tournament?.stage && words.stage(tournament.stage),
    tournament?.playersLeft && t("text.playersLeft", { number: tournament.playersLeft }),
    tournament?.payouts.length && t("text.paidPlaces", { number: tournament.payouts.length })
  ].filter(Boolean);
  return facts.length > 0 ? [facts.join(" · ")] : [];
}

/** A hand history to paste into a chat. It leaves out notes, marks and any cards that were never shown. */
export function handText(voice: Voice, hand: Hand, unit: AmountUnit): string {
  const { t, format, words } = voice;
  const { plain, signed } = amountWriter(format, hand, unit);
  const { heroSeat } = hand;
  const [start, ...frames] = replayHand(hand).frames;

  const stackLines = start.seats.map(({ seat, position, chips }) =>
    t(seat === heroSeat ? "text.heroStack" : "text.stack", {
      position: words.position(position),
      stack: chips === null ? t("text.unknownStack") : plain(chips)
    })
  );
  const linesOf = (frame: TableFrame): string[] => {
    const { event, board, pot } = frame;
    if (event.kind === "post" && event.blind !== "straddle") return [];
    if (event.kind !== "deal") return [words.narrate(frame, { heroSeat, formatAmount: plain })];
    return [
      "",
      t("text.street", { street: words.street(event.street), cards: board.join(" "), pot: plain(pot) })
    ];
  };

  return [
    `${t(`editor:source.${hand.source}`)} · ${format.date(hand.playedAt)}`,
    stakesText(voice, hand),
    ...tournamentLines(voice, hand),
    "",
    ...stackLines,
    "",
    t("text.holeCards", { cards: hand.holeCards.join(" ") }),
    ...frames.flatMap(linesOf),
    "",
    t("result", { amount: signed(hand.resultChips) })
  ].join("\n");
}
