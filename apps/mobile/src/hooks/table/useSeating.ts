import { presetById, tableSeatsOf, type RunState, type TableSeat } from "@trainer/engine/tournament";
import { useMemo } from "react";

import { usePokerWords } from "@/i18n";

export interface Seating {
  seats: TableSeat[];
  chairs: { count: number; bySeat: number[] };
  seatName: (seat: number) => string;
}

export function useSeating(run: RunState): Seating {
  const { opponentName } = usePokerWords();
  return useMemo(() => {
    const seats = tableSeatsOf(run);
    return {
      seats,
      chairs: { count: presetById(run.presetId).tableMax, bySeat: seats.map(({ chair }) => chair) },
      seatName: (seat) => opponentName(seats[seat].playerId)
    };
  }, [opponentName, run]);
}
