import type { ScenarioFault } from "@trainer/engine/scenarios";

import { Column, Notice } from "@/components/kit";
import { useScenarioWords } from "@/hooks/study/useScenarioWords";

export function ScenarioFaultList({ faults }: { faults: readonly ScenarioFault[] }) {
  const words = useScenarioWords();
  return (
    <Column gap="sm">
      {[...new Set(faults.map(words.fault))].map((reason) => (
        <Notice key={reason} kind="error" message={reason} />
      ))}
    </Column>
  );
}
