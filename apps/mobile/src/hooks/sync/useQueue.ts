import type { RecordKind, RefusalCode } from "@trainer/shared/schemas";

import { useWorkspace } from "@/providers/WorkspaceProvider";
import { pathOf } from "@/storage/recordEntries";

import { useSignal } from "../useSignal";

interface QueueCounts {
  unsynced: number;
  waiting: number;
  heldByPlan: number;
  rejected: number;
  damaged: number;
}

export function useQueueCounts(): QueueCounts {
  const { edits, damaged } = useSignal(useWorkspace().records.queue.state);
  const countOf = (code: RefusalCode | null) =>
    [...edits.values()].filter(({ refusal }) => refusal === code).length;
  const [waiting, rejected] = [countOf(null), countOf("invalid_record")];
  return { unsynced: edits.size, waiting, rejected, heldByPlan: edits.size - waiting - rejected, damaged };
}

/** Whether the server has refused the record's latest edit, which then lives on this device alone. */
export function useIsRefused(kind: RecordKind, id: string): boolean {
  const { edits } = useSignal(useWorkspace().records.queue.state);
  return Boolean(edits.get(pathOf(kind, id))?.refusal);
}
