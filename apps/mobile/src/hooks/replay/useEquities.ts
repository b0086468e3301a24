import { knownCardsEquity } from "@trainer/engine/equity";
import { useMemo } from "react";

import type { OpenHands } from "@/utilities/replay/openHands";

import { useSlicedWork } from "../useSlicedWork";

export interface Equities {
  bySeat: ReadonlyMap<number, number>;
  approximate: boolean;
}

/** Undefined until it is worked out. The work starts again only when the cards or the players change. */
export function useEquities(open: OpenHands | null): Equities | undefined {
  const written = open && JSON.stringify(open);
  const start = useMemo(() => {
    if (written === null) return null;
    const { seats, hands, board }: OpenHands = JSON.parse(written);
    return function* () {
      const { equities, approximate } = yield* knownCardsEquity(hands, board);
      return { bySeat: new Map(seats.map((seat, place) => [seat, equities[place]])), approximate };
    };
  }, [written]);
  return useSlicedWork(start);
}
