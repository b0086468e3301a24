import { randomScenario, scenarioFaults, type ScenarioFault } from "@trainer/engine/scenarios";
import { useEffect, useState } from "react";
import { useForm, useWatch, type Control } from "react-hook-form";

import { secureRandom } from "@/services/secureRandom";
import { fieldOfFault, type FaultField } from "@/utilities/study/faultFields";
import {
  fingerprintOf,
  formOfScenario,
  scenarioOfForm,
  type RangedScenario,
  type ScenarioForm
} from "@/utilities/study/scenarioForm";

import { useRecordSaver, type StalledWrite } from "../records/useRecordSaver";
import { useRecords } from "../records/useRecords";
import { useScenarioWords } from "./useScenarioWords";

export interface ScenarioFormProps {
  control: Control<ScenarioForm>;
  values: ScenarioForm;
  errorAt: (field: FaultField) => string | undefined;
}

interface ScenarioBuilder {
  form: ScenarioFormProps;
  /** None until Validate is pressed; from then on they follow the fields. */
  faults: ScenarioFault[];
  /** Validate passed, and nothing has changed since. */
  hasPassed: boolean;
  validate: () => boolean;
  /** Resolves to the id of the saved scenario, or to null if it could not be saved. */
  save: () => Promise<string | null>;
  open: (scenario: RangedScenario) => void;
  randomize: () => void;
  isSaving: boolean;
  stalled: StalledWrite | null;
}

export function useScenarioBuilder(
  initial: ScenarioForm,
  keep: (form: ScenarioForm) => unknown
): ScenarioBuilder {
  const words = useScenarioWords();
  const saver = useRecordSaver("scenario");
  const saved = useRecords("scenario").records;
  const ranges = useRecords("range").byId;
  const { control, reset } = useForm({ defaultValues: initial });
  const values = useWatch({ control }) as ScenarioForm;
  const [validated, setValidated] = useState<string | null>(null);
  useEffect(() => void keep(values), [keep, values]);

  const rangeId = values.rangeId !== null && ranges.has(values.rangeId) ? values.rangeId : null;
  const scenario = scenarioOfForm({ ...values, rangeId });
  const fingerprint = fingerprintOf(scenario);
  const faults = validated === null ? [] : scenarioFaults(scenario);

  function errorAt(field: FaultField): string | undefined {
    const fault = faults.find((each) => fieldOfFault(each, scenario.heroPosition) === field);
    return fault && words.fault(fault);
  }

  function validate(): boolean {
    setValidated(fingerprint);
    return scenarioFaults(scenario).length === 0;
  }

  async function save(): Promise<string | null> {
    const twin = saved.find((record) => fingerprintOf(record) === fingerprint);
    return twin?.id ?? saver.save({ ...scenario, origin: "Manual", validated: true });
  }

  function open(chosen: RangedScenario): void {
    reset(formOfScenario(chosen));
    setValidated(null);
  }

  return {
    form: { control, values: { ...values, rangeId }, errorAt },
    faults,
    hasPassed: validated === fingerprint && faults.length === 0,
    validate,
    save,
    open,
    // A range is drawn up for one spot, so it does not follow to another.
    randomize: () => open({ ...randomScenario(secureRandom), rangeId: null }),
    isSaving: saver.isSaving,
    stalled: saver.stalled
  };
}
