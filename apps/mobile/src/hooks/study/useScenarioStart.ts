import { FIRST_FORM, scenarioFormSchema, type ScenarioForm } from "@/utilities/study/scenarioForm";

import { allLoaded, type Loading } from "../records/allLoaded";
import { useRecords } from "../records/useRecords";
import { useUserValue } from "../records/useUserValue";

export interface ScenarioStart extends Loading {
  form: ScenarioForm;
  keepForm: (form: ScenarioForm) => Promise<boolean>;
  draftFailed: boolean;
}

/** The builder opens as it was left, so that leaving it loses nothing. */
export function useScenarioStart(): ScenarioStart {
  const { status, retry } = allLoaded(useRecords("scenario"), useRecords("range"));
  const kept = useUserValue("scenarioForm", scenarioFormSchema);
  return {
    status: kept.isLoading ? "loading" : status,
    retry,
    form: kept.value ?? FIRST_FORM,
    keepForm: kept.set,
    draftFailed: kept.writeFailed
  };
}
