import { PLANS } from "@trainer/shared/rules";
import type { RecordOf } from "@trainer/shared/schemas";
import { useState } from "react";

import { useWorkspace } from "@/providers/WorkspaceProvider";

import { useRecords } from "./useRecords";

export type LimitedKind = keyof typeof PLANS.Free.kept;

const PAGE = 20;

interface RoomMaker {
  /** How many must go before one more fits. After a downgrade it can be many. */
  needed: number;
  oldest: readonly RecordOf<LimitedKind>[];
  showMore: (() => void) | null;
  chosen: readonly string[];
  toggle: (id: string) => void;
  deleteChosen: () => Promise<void>;
  status: "idle" | "deleting" | "failed";
}

/** Choosing old records to delete, so that a new one fits in the Free plan. */
export function useRoomMaker(kind: LimitedKind, onRoomMade: () => void): RoomMaker {
  const { writer } = useWorkspace();
  const { records, byId } = useRecords(kind);
  const [shown, setShown] = useState(PAGE);
  const [ticked, setTicked] = useState<string[]>([]);
  const [status, setStatus] = useState<RoomMaker["status"]>("idle");
  const chosen = ticked.filter((id) => byId.has(id));

  async function deleteChosen() {
    setStatus("deleting");
    const results = await Promise.all(chosen.map((id) => writer.remove(kind, id)));
    const isDone = results.every(({ ok }) => ok);
    setStatus(isDone ? "idle" : "failed");
    if (isDone) onRoomMade();
  }

  return {
    needed: Math.max(0, records.length - PLANS.Free.kept[kind] + 1),
    oldest: records.slice(-shown).reverse(),
    showMore: shown < records.length ? () => setShown(shown + PAGE) : null,
    chosen,
    toggle: (id) => setTicked(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]),
    deleteChosen,
    status
  };
}
