import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { ENDPOINTS, type ReportHeading } from "@trainer/shared/schemas";

import { useWorkspace } from "@/providers/WorkspaceProvider";

export const RECENT_REPORTS = ["recentReports"];
const POLL_MS = 1_500;

export function useRecentReports(): UseQueryResult<ReportHeading[]> {
  const { request } = useWorkspace();
  return useQuery({
    queryKey: RECENT_REPORTS,
    queryFn: async () => (await request(ENDPOINTS.recentReports)).reports,
    refetchInterval: ({ state }) =>
      !state.error && state.data?.some(({ status }) => status === "Pending") === true && POLL_MS
  });
}
