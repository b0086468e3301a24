import type { Scenario } from "@trainer/engine/scenarios";
import { spotSchema } from "@trainer/shared/schemas";
import { useRef } from "react";

import { useRecords } from "../records/useRecords";
import { type StalledWrite, useRecordSaver } from "../records/useRecordSaver";

export interface DrillStarter {
  start: (scenarios: Scenario[]) => Promise<void>;
  isSaving: boolean;
  stalled: StalledWrite | null;
}

/** Parsing keeps only the spot's own fields, in one order. */
const keyOf = (scenario: Scenario): string => JSON.stringify(spotSchema.parse(scenario));

/** Saves the coach's valid scenarios, each only once however often it is drilled, and hands on their ids. */
export function useDrillStarter(onDrill: (scenarioIds: string[]) => void): DrillStarter {
  const { records } = useRecords("scenario");
  const { save, isSaving, stalled } = useRecordSaver("scenario");
  const isStarting = useRef(false);

  async function saveAll(scenarios: Scenario[]): Promise<void> {
    const saved = new Map(
      records.filter(({ rangeId }) => rangeId === null).map((each) => [keyOf(each), each.id])
    );
    const ids: string[] = [];
    for (const scenario of scenarios) {
      const id =
        saved.get(keyOf(scenario)) ??
        (await save({ ...scenario, rangeId: null, origin: "AI", validated: true }));
      if (id === null) return;
      ids.push(id);
    }
    onDrill(ids);
  }

  async function start(scenarios: Scenario[]): Promise<void> {
    if (isStarting.current) return;
    isStarting.current = true;
    await saveAll(scenarios).finally(() => (isStarting.current = false));
  }

  return { start, isSaving, stalled };
}
