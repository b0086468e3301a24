import { scenarioFaults } from "@trainer/engine/scenarios";
import { useMemo } from "react";

import { scenarioIdsOf } from "@/utilities/study/drillLink";
import type { DrillSpot } from "@/utilities/study/drillHand";

import { allLoaded, type Loading } from "../records/allLoaded";
import { useRecords } from "../records/useRecords";

/** The scenarios that a link names, each with its range. One that is gone or has faults is never dealt. */
export function useDrillSpots(linked: string): Loading & { spots: DrillSpot[] } {
  const scenarios = useRecords("scenario");
  const ranges = useRecords("range");
  const spots = useMemo(
    () =>
      scenarioIdsOf(linked).flatMap((scenarioId) => {
        const scenario = scenarios.byId.get(scenarioId);
        if (!scenario || scenarioFaults(scenario).length > 0) return [];
        return {
          scenario,
          scenarioId,
          range: (scenario.rangeId && ranges.byId.get(scenario.rangeId)) || null
        };
      }),
    [linked, scenarios.byId, ranges.byId]
  );
  return { ...allLoaded(scenarios, ranges), spots };
}
