import { POSITIONS, STAGES, type Position, type Stage } from "@trainer/engine/betting";
import { scoreOf, scoresBy, totalsByCurrency, type CurrencyTotal, type Score } from "@trainer/shared/rules";
import type { RecordOf } from "@trainer/shared/schemas";
import { useMemo } from "react";

import { allLoaded, type Loading } from "../records/allLoaded";
import { useRecords } from "../records/useRecords";

export interface Accuracy {
  overall: Score;
  byPosition: (Score & { group: Position })[];
  byStage: (Score & { group: Stage })[];
}

interface Stats extends Loading {
  /** Saved hands can be thousands, so their count is null until they are read, and nothing waits for it. */
  handCounts: Record<"simulated" | "drilled" | "recorded", number | null>;
  accuracy: Accuracy;
  sessions: readonly RecordOf<"session">[];
  totals: CurrencyTotal[];
}

export function useStats(): Stats {
  const runs = useRecords("run");
  const attempts = useRecords("drillAttempt");
  const sessions = useRecords("session");
  const hands = useRecords("hand");

  const accuracy = useMemo(
    () => ({
      overall: scoreOf(attempts.records),
      byPosition: scoresBy(attempts.records, POSITIONS, ({ position }) => position),
      byStage: scoresBy(attempts.records, STAGES, ({ stage }) => stage)
    }),
    [attempts.records]
  );
  const totals = useMemo(() => totalsByCurrency(sessions.records), [sessions.records]);
  const handCounts = {
    simulated: runs.records.reduce((sum, { handsPlayed }) => sum + handsPlayed, 0),
    drilled: attempts.records.length,
    recorded: hands.status === "ready" ? hands.records.length : null
  };
  return {
    ...allLoaded(runs, attempts, sessions, ...(hands.status === "failed" ? [hands] : [])),
    handCounts,
    accuracy,
    sessions: sessions.records,
    totals
  };
}
