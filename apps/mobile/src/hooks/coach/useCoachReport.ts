import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { type CoachReport, ENDPOINTS, type ReportKind } from "@trainer/shared/schemas";
import { useEffect, useState } from "react";

import { RequestFailure } from "@/api/requestFailure";
import { useWorkspace } from "@/providers/WorkspaceProvider";
import { newId } from "@/services/newId";

import { RECENT_REPORTS } from "./useRecentReports";

const POLL_MS = 400;

export interface ReportWanted {
  kind: ReportKind;
  handIds: string[];
  /** A report that exists already. Without one, a new one is asked for. */
  reportId: string | undefined;
  onAsked: (reportId: string) => void;
}

export interface ReportProgress {
  report: CoachReport | undefined;
  /** Why the last call failed. A report that itself failed says so in its status. */
  error: Error | null;
  isRetrying: boolean;
  retry: () => void;
}

export function useCoachReport({ kind, handIds, reportId: givenId, onAsked }: ReportWanted): ReportProgress {
  const { request, sync } = useWorkspace();
  const queries = useQueryClient();
  const [ownId] = useState(newId);
  const reportId = givenId ?? ownId;
  const queryKey = ["coachReport", reportId];

  const poll = useQuery({
    queryKey,
    queryFn: () => request(ENDPOINTS.coachReport, { reportId }),
    enabled: givenId !== undefined,
    refetchInterval: ({ state }) => state.data?.status === "Pending" && !state.error && POLL_MS,
    staleTime: ({ state }) => (state.data?.status === "Done" ? Infinity : 0)
  });

  const { mutate: ask, ...asking } = useMutation({
    async mutationFn() {
      // The coach reads the server's records, which must include what was saved a moment ago.
      const failure = await sync.now();
      if (failure) throw new RequestFailure(failure);
      return request(ENDPOINTS.askCoach, { reportId, kind, handIds: poll.data?.handIds ?? handIds });
    },
    onSuccess(report) {
      queries.setQueryData(queryKey, report);
      void queries.invalidateQueries({ queryKey: RECENT_REPORTS });
    }
  });

  useEffect(() => {
    if (givenId === undefined) ask();
  }, [givenId, ask]);
  useEffect(() => {
    if (givenId === undefined && asking.isSuccess) onAsked(reportId);
  }, [givenId, asking.isSuccess, onAsked, reportId]);

  return {
    report: poll.data,
    error: asking.error ?? poll.error,
    isRetrying: asking.isPending || (poll.isError && poll.isFetching),
    retry: () => (poll.isError && !asking.isError ? void poll.refetch() : ask())
  };
}
