import { type Feature, planAllows } from "@trainer/shared/rules";
import { useMemo } from "react";

import { useWorkspace } from "@/providers/WorkspaceProvider";
import type { AccountStanding } from "@/services/account/accountState";

import { useSignal } from "../useSignal";

export function useAccount(): AccountStanding & { allows: (feature: Feature) => boolean } {
  const standing = useSignal(useWorkspace().account.standing);
  return useMemo(
    () => ({ ...standing, allows: (feature) => planAllows(standing.plan, feature) }),
    [standing]
  );
}
