import { validateHand } from "@trainer/engine/betting";
import type { RecordOf } from "@trainer/shared/schemas";
import { useMemo } from "react";

import { useRecord } from "../records/useRecords";

export type SavedHand =
  | { status: "loading" | "failed"; retry: () => void }
  | { status: "gone" }
  /** It has a hand's shape, but could not have been played. */
  | { status: "damaged"; id: string }
  | { status: "ready"; hand: RecordOf<"hand"> };

export function useSavedHand(id: string): SavedHand {
  const { record, status, retry } = useRecord("hand", id);
  const isPlayable = useMemo(() => record !== null && validateHand(record).ok, [record]);
  if (status !== "ready") return { status, retry };
  if (record === null) return { status: "gone" };
  return isPlayable ? { status, hand: record } : { status: "damaged", id };
}
