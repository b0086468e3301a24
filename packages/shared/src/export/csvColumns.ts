import { positionOfSeat } from "@trainer/engine/betting";

import { moneyOfMinorUnits, sessionResult } from "../rules";
import type { RecordOf } from "../schemas";

export type CsvKind = "hand" | "session";
type Cell = string | number | null;
type Hand = RecordOf<"hand">;

// Where the list separator is a semicolon, as in Spain, a cell can also start after one of those or a line break.
const FORMULA_START = /(^|[;\t\r\n])(?=[^\S\t\r\n]*"*[=+\-@＝＋－＠])/g;

/** An apostrophe stops a spreadsheet from running the user's text. Amounts skip this: -12.50 is a number. */
const userText = (text: string): string => text.replace(/\0/g, "").replace(FORMULA_START, "$1'");

const amount = (hand: Hand, chips: number): Cell => (hand.currency ? moneyOfMinorUnits(chips) : chips);
const position = (hand: Hand, seat: number): string => positionOfSeat(seat, hand.button, hand.stacks.length);

function actionText(hand: Hand, { street, seat, type, amount: chips }: Hand["actions"][number]): string {
  const move = `${street} ${position(hand, seat)} ${type}`;
  return type === "fold" || type === "check" ? move : `${move} ${amount(hand, chips)}`;
}

export const CSV_COLUMNS: { [Kind in CsvKind]: Record<string, (record: RecordOf<Kind>) => Cell> } = {
  hand: {
    id: (hand) => hand.id,
    playedAt: (hand) => hand.playedAt,
    source: (hand) => hand.source,
    sessionId: (hand) => hand.sessionId,
    stage: (hand) => hand.tournament?.stage ?? null,
    tableMax: (hand) => hand.tableMax,
    heroPosition: (hand) => hand.heroPosition,
    holeCards: (hand) => hand.holeCards.join(" "),
    board: (hand) => hand.board.join(" "),
    currency: (hand) => hand.currency,
    smallBlind: (hand) => amount(hand, hand.smallBlind),
    bigBlind: (hand) => amount(hand, hand.bigBlind),
    ante: (hand) => amount(hand, hand.ante),
    stacks: (hand) =>
      hand.stacks
        .map(({ seat, chips }) => `${position(hand, seat)} ${chips === null ? "?" : amount(hand, chips)}`)
        .join(" | "),
    actions: (hand) => hand.actions.map((action) => actionText(hand, action)).join(" | "),
    pot: (hand) => amount(hand, hand.potByStreet[hand.potByStreet.length - 1]),
    result: (hand) => amount(hand, hand.resultChips),
    reviewed: (hand) => String(hand.reviewed),
    leaks: (hand) => userText(hand.decisions.flatMap(({ leak }) => leak ?? []).join(" | ")),
    tags: (hand) => userText(hand.tags.join(" | ")),
    notes: (hand) => userText(hand.notes)
  },
  session: {
    id: (session) => session.id,
    date: (session) => session.date,
    type: (session) => session.type,
    name: (session) => userText(session.name),
    currency: (session) => session.currency,
    buyIn: (session) => session.buyIn,
    entries: (session) => session.entries,
    payout: (session) => session.payout,
    net: (session) => sessionResult(session).net,
    finishPlace: (session) => session.finishPlace,
    fieldSize: (session) => session.fieldSize,
    notes: (session) => userText(session.notes)
  }
};
