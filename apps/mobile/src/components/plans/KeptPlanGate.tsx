import type { RecordKind } from "@trainer/shared/schemas";

import { useRecords } from "@/hooks/records/useRecords";

import { PlanGate, type PlanGateProps } from "./PlanGate";

/** A gate that stays open after a downgrade while records of its kind are left to read or delete. */
export function KeptPlanGate({ kind, ...gate }: PlanGateProps & { kind: RecordKind }) {
  return <PlanGate {...gate} isOpen={useRecords(kind).records.length > 0} />;
}
