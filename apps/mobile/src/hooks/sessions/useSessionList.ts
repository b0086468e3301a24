import { type CurrencyTotal, firstPlayedFirst, totalsByCurrency } from "@trainer/shared/rules";
import type { RecordOf } from "@trainer/shared/schemas";
import { useMemo } from "react";

import type { ListState } from "@/storage/recordList";

import { useReadOnlyIds, useRecords } from "../records/useRecords";
import { useSessionHands } from "./useSessionHands";

export interface ListedSession {
  session: RecordOf<"session">;
  hands: readonly RecordOf<"hand">[];
  isReadOnly: boolean;
}

export interface SessionList extends Pick<ListState<"session">, "status"> {
  rows: ListedSession[];
  totals: CurrencyTotal[];
  retry: () => void;
}

export function useSessionList(): SessionList {
  const { records, status, retry } = useRecords("session");
  const hands = useSessionHands();
  const readOnly = useReadOnlyIds("session");

  const totals = useMemo(() => totalsByCurrency(records), [records]);
  const rows = useMemo(
    () =>
      [...records]
        .sort((a, b) => firstPlayedFirst(b, a))
        .map((session) => ({
          session,
          hands: hands.get(session.id) ?? [],
          isReadOnly: readOnly.has(session.id)
        })),
    [records, hands, readOnly]
  );
  return { rows, totals, status, retry };
}
