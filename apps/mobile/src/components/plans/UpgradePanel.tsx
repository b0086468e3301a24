import type { Feature } from "@trainer/shared/rules";

import { Column, EmptyState } from "@/components/kit";
import { useFeatureWords } from "@/hooks/plans/useFeatureWords";
import { space } from "@/theme";

import { SeePlansButton } from "./SeePlansButton";

/** Stands in for a whole screen that the plan does not include. */
export function UpgradePanel({ feature }: { feature: Feature }) {
  const { title, benefit } = useFeatureWords(feature);
  return (
    <EmptyState icon="lock" title={title} hint={benefit}>
      <Column style={{ alignSelf: "stretch", paddingTop: space.md }}>
        <SeePlansButton />
      </Column>
    </EmptyState>
  );
}
