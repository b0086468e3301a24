import type { HandAction, HandLog } from "@trainer/engine/betting";
import { useTranslation } from "react-i18next";

import { useFormat, usePokerWords } from "@/i18n";
import type { HandFields } from "@/utilities/editor/handDraft";
import { positionIn } from "@/utilities/editor/tableOfFields";

export interface HandAmounts {
  /** For an amount field. */
  unit: { kind: "chips" } | { kind: "cents"; currency: string };
  amount: (amount: number) => string;
  /** Without the currency, for a narrow key. */
  bareAmount: (amount: number) => string;
  signedAmount: (amount: number) => string;
}

export function useHandAmounts({ source, currency }: HandFields): HandAmounts {
  const format = useFormat();
  if (source !== "Cash")
    return {
      unit: { kind: "chips" },
      amount: format.chips,
      bareAmount: format.chips,
      signedAmount: format.signedChips
    };
  return {
    unit: { kind: "cents", currency },
    amount: (cents) => format.cents(cents, currency),
    bareAmount: (cents) => (cents % 100 === 0 ? format.number(cents / 100) : format.bareMoney(cents / 100)),
    signedAmount: (cents) => format.signedMoney(cents / 100, currency)
  };
}

export interface HandWords extends HandAmounts {
  position: (seat: number) => string;
  /** The position, and for the hero that it is the user's. */
  player: (seat: number) => string;
  /** The prompt for the seat to act. */
  turn: (seat: number) => string;
  action: (action: HandAction) => string;
  potName: (potIndex: number, potCount: number) => string;
}

export function useHandWords(fields: HandFields, log: HandLog): HandWords {
  const { t } = useTranslation("editor");
  const poker = usePokerWords();
  const amounts = useHandAmounts(fields);
  const position = (seat: number): string => poker.position(positionIn(log, seat));
  return {
    ...amounts,
    position,
    player: (seat) => (seat === log.heroSeat ? t("you", { position: position(seat) }) : position(seat)),
    turn: (seat) =>
      t(seat === log.heroSeat ? "action.yourTurn" : "action.toAct", { position: position(seat) }),
    potName: (potIndex, potCount) =>
      potIndex > 0 ? t("pot.side", { number: potIndex }) : t(potCount > 1 ? "pot.main" : "pot.only"),
    action: ({ type, amount }) => poker.actionLabel(type, amounts.amount(amount))
  };
}
