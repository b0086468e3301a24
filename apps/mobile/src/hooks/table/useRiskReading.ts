import type { HandLog } from "@trainer/engine/betting";
import { handMeter, type HandMeterReading } from "@trainer/engine/icm";
import { allInPrice, type AllInPrice } from "@trainer/engine/solver";
import { useDeferredValue, useMemo } from "react";

export interface TableRisk {
  reading: HandMeterReading | null;
  /** Set while the hero faces an all-in. */
  price: AllInPrice | null;
}

/** Worked out in a render of its own, after the move has been drawn. */
export function useRiskReading(log: HandLog): TableRisk {
  const settled = useDeferredValue(log);
  const { reading, price } = useMemo(() => {
    const actionCount = settled.actions.length;
    const isDealt = settled.holeCards.length > 0;
    return {
      reading: handMeter(settled, actionCount),
      price: isDealt ? allInPrice(settled, actionCount) : null
    };
  }, [settled]);
  return { reading, price: settled === log ? price : null };
}
