import { useFormat } from "@/i18n";

export type TableUnit = "both" | "chips" | "bb";

export interface TableAmounts {
  /** To the chip, as far as a seat has room. */
  exact: (chips: number) => string;
  short: (chips: number) => string;
}

const TOO_LONG_FOR_A_SEAT = 10_000_000;

export function useTableAmounts(
  unit: TableUnit,
  bigBlind: number,
  formatAmount?: (amount: number) => string
): TableAmounts {
  const format = useFormat();
  const own = unit === "bb" ? (chips: number) => format.bigBlinds(chips / bigBlind) : formatAmount;
  return {
    exact:
      own ?? ((chips) => (chips < TOO_LONG_FOR_A_SEAT ? format.chips(chips) : format.compactChips(chips))),
    short: own ?? format.compactChips
  };
}
