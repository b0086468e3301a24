import type { HandLog } from "@trainer/engine/betting";
import { handMeter, type HandMeterReading } from "@trainer/engine/icm";
import { allInPrice, type AllInPrice } from "@trainer/engine/solver";
import { useMemo } from "react";

export interface TableRisk {
  reading: HandMeterReading | null;
  /** Set while the hero faces an all-in. */
  price: AllInPrice | null;
}

export function useRiskReading(log: HandLog): TableRisk {
  return useMemo(() => {
    const actionCount = log.actions.length;
    const isDealt = log.holeCards.length > 0;
    return { reading: handMeter(log, actionCount), price: isDealt ? allInPrice(log, actionCount) : null };
  }, [log]);
}
