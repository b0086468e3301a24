import { prepareTables } from "@trainer/engine/solver";
import {
  standingOf,
  startRun,
  startRunAt,
  type LateStart,
  type PresetId,
  type RunState
} from "@trainer/engine/tournament";
import { useRef, useState } from "react";

import { newId } from "@/services/newId";
import { secureRandom } from "@/services/secureRandom";
import { finishInSlices } from "@/utilities/runInSlices";

import { useAccount } from "../account/useAccount";
import type { StalledWrite } from "../records/useRecordSaver";
import { useSlicedWork } from "../useSlicedWork";
import { useRunEnding } from "./useRunEnding";
import { useSittingStore } from "./useSitting";

interface RunWish {
  presetId: PresetId;
  from: LateStart | null;
}

export interface RunStarter {
  start: (wish: RunWish) => Promise<void>;
  /** What stands between a tap and the table. */
  obstacle: "limit" | "runInProgress" | "simulating" | null;
  replace: () => void;
  dismiss: () => void;
  stalled: StalledWrite | null;
}

const openRun = ({ presetId, from }: RunWish): RunState | Promise<RunState> =>
  from === null ? startRun(presetId, secureRandom) : finishInSlices(startRunAt(presetId, from, secureRandom));

export function useRunStarter(onStarted?: () => void): RunStarter {
  const store = useSittingStore();
  const ending = useRunEnding();
  const { usage, allows } = useAccount();
  const [held, setHeld] = useState<{ obstacle: RunStarter["obstacle"]; wish: RunWish } | null>(null);
  const isStarting = useRef(false);
  // Done while the player is choosing, so that no move at the table pays for it.
  useSlicedWork(prepareTables);

  async function begin(wish: RunWish) {
    if (isStarting.current) return;
    isStarting.current = true;
    const from = allows("laterStageStart") ? wish.from : null;
    setHeld(from && { obstacle: "simulating", wish });
    const previous = await store.read();
    if (previous?.run.state === "Active") await ending.abandon(previous);
    const run = await openRun({ ...wish, from });
    await store.set({
      id: newId(),
      startedAt: new Date().toISOString(),
      run,
      // The server may already have counted the deal that the last run was waiting for.
      nextDealId: previous?.nextDealId ?? newId(),
      announcedStage: standingOf(run).stage,
      savedHands: [],
      unreviewed: []
    });
    setHeld(null);
    onStarted?.();
    isStarting.current = false;
  }

  async function start(wish: RunWish) {
    const previous = await store.read();
    if (isStarting.current) return;
    if (usage.limit !== null && usage.used >= usage.limit) setHeld({ obstacle: "limit", wish });
    else if (previous?.run.state === "Active") setHeld({ obstacle: "runInProgress", wish });
    else await begin(wish);
  }

  return {
    start,
    obstacle: held?.obstacle ?? null,
    replace: () => void (held && begin(held.wish)),
    dismiss: () => setHeld(null),
    stalled: ending.stalled
  };
}
