import type { RecordOf } from "@trainer/shared/schemas";
import { useMemo } from "react";

import { useRecords } from "../records/useRecords";

/** The hands linked to each session, by its id, the latest first. */
export function useSessionHands(): ReadonlyMap<string, readonly RecordOf<"hand">[]> {
  const { records } = useRecords("hand");
  return useMemo(() => {
    const bySession = new Map<string, RecordOf<"hand">[]>();
    for (const hand of records) {
      if (hand.sessionId === null) continue;
      const hands = bySession.get(hand.sessionId) ?? [];
      hands.push(hand);
      bySession.set(hand.sessionId, hands);
    }
    return bySession;
  }, [records]);
}
