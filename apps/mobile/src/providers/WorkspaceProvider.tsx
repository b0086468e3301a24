import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, createContext, useContext, useEffect, useState } from "react";

import { useAccountLanguage } from "@/hooks/account/useAccountLanguage";
import { useSyncTriggers } from "@/hooks/sync/useSyncTriggers";
import { resumeVerdicts } from "@/services/owedVerdicts";
import type { Workspace } from "@/services/workspace";

const WorkspaceContext = createContext<Workspace | null>(null);

// A call made offline should fail and say so, not wait unseen for the network.
const CALL_AT_ONCE = { networkMode: "always" } as const;

/** The context never changes: hooks watch the one part that they show. Give each user their own `key`. */
export function WorkspaceProvider({ workspace, children }: { workspace: Workspace; children: ReactNode }) {
  const [queries] = useState(
    () =>
      new QueryClient({ defaultOptions: { queries: { ...CALL_AT_ONCE, retry: 1 }, mutations: CALL_AT_ONCE } })
  );
  useSyncTriggers(workspace);
  useAccountLanguage(workspace);
  useEffect(() => void resumeVerdicts(workspace), [workspace]);
  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </WorkspaceContext>
  );
}

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) throw new Error("useWorkspace needs a signed-in user");
  return workspace;
}
