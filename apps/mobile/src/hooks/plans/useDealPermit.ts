import { getNetworkStateAsync } from "expo-network";
import { useCallback } from "react";

import { useWorkspace } from "@/providers/WorkspaceProvider";
import { type DealAnswer, askToDeal } from "@/services/plans/dealPermit";

const isOffline = async (): Promise<boolean> => (await getNetworkStateAsync()).isConnected === false;

export function useDealPermit(): (dealId: string) => Promise<DealAnswer> {
  const workspace = useWorkspace();
  return useCallback((dealId) => askToDeal(workspace, dealId, isOffline), [workspace]);
}
