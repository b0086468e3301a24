import { keptLimit, readOnlyIds } from "@trainer/shared/rules";
import type { RecordKind, RecordOf } from "@trainer/shared/schemas";
import { useCallback, useEffect, useMemo } from "react";

import { useWorkspace } from "@/providers/WorkspaceProvider";
import type { ListState } from "@/storage/recordList";

import { useAccount } from "../account/useAccount";
import { useSignal } from "../useSignal";

/** A kind's live records. A record keeps its identity until it is edited, so rows can be memoized. */
export function useRecords<Kind extends RecordKind>(kind: Kind): ListState<Kind> & { retry: () => void } {
  const { records, isFilling } = useWorkspace();
  const list = records.list(kind);
  // A failure shows in the list's status.
  const retry = useCallback(() => void list.load().catch(() => undefined), [list]);
  useEffect(retry, [retry]);
  const state = useSignal(list.state);
  const isAwaited = useSignal(isFilling) && state.records.length === 0;
  return { ...state, status: isAwaited ? "loading" : state.status, retry };
}

/** The records that a downgrade has left beyond the plan's limit. */
export function useReadOnlyIds(kind: RecordKind): ReadonlySet<string> {
  const { plan } = useAccount();
  const { records } = useRecords(kind);
  return useMemo(() => readOnlyIds(plan, kind, records), [plan, kind, records]);
}

interface OneRecord<Kind extends RecordKind> extends Pick<ListState<Kind>, "status"> {
  record: RecordOf<Kind> | null;
  isReadOnly: boolean;
  retry: () => void;
}

export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string | null | undefined
): OneRecord<Kind> {
  const { byId, latest, status, retry } = useRecords(kind);
  const readOnly = useReadOnlyIds(kind);
  // Under a limit, only the whole list tells which records are read-only.
  const isUnlimited = keptLimit(useAccount().plan, kind) === null;
  const early = status === "loading" && isUnlimited && latest.find((record) => record.id === id);
  if (early) return { record: early, status: "ready", retry, isReadOnly: false };
  const record = (id && byId.get(id)) || null;
  return { record, status, retry, isReadOnly: record !== null && readOnly.has(record.id) };
}
