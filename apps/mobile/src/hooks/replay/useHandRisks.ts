import type { HandLog } from "@trainer/engine/betting";
import { handMeters, type HandMeterReading } from "@trainer/engine/icm";
import type { Sliced } from "@trainer/engine/slices";
import { allInPriceInSlices, type AllInPrice } from "@trainer/engine/solver";
import { useEffect, useState } from "react";

import { runInSlices } from "@/utilities/runInSlices";

/** Both are listed by how many actions have been played. */
export interface HandRisks {
  meters: HandMeterReading[];
  prices: (AllInPrice | null)[];
}

function* risksOf(log: HandLog): Sliced<HandRisks> {
  const prices: HandRisks["prices"] = [];
  for (const actionCount of log.actions.keys()) {
    prices.push(yield* allInPriceInSlices(log, actionCount));
    yield;
  }
  return { prices, meters: yield* handMeters(log) };
}

/** Worked out as the hand opens, so that no step waits for them. They stay up while a saved mark renews the record. */
export function useHandRisks(log: HandLog): HandRisks | undefined {
  const [risks, setRisks] = useState<HandRisks>();
  useEffect(() => runInSlices(risksOf(log), setRisks), [log]);
  return risks;
}
