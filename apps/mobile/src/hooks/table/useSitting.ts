import type { RunState } from "@trainer/engine/tournament";
import { useIsFocused } from "expo-router";
import { useCallback, useSyncExternalStore } from "react";

import { useWorkspace } from "@/providers/WorkspaceProvider";
import type { StoredValue, ValueState } from "@/storage/storedValues";
import { isSameMoment } from "@/utilities/table/runProgress";
import { sittingSchema, type Sitting } from "@/utilities/table/sitting";

const ignoreChanges = () => () => {};

export const useSittingStore = (): StoredValue<Sitting> => useWorkspace().values("sitting", sittingSchema);

/** The latest run. A screen under another one stops following it, since it changes at every move. */
export function useSitting(): ValueState<Sitting> {
  const { state } = useSittingStore();
  return useSyncExternalStore(useIsFocused() ? state.subscribe : ignoreChanges, state.get);
}

/** Changes the sitting unless its run has moved on from `seen`, so that no tap or timer counts twice. */
export function useSittingChange(): (seen: RunState, change: (sitting: Sitting) => Partial<Sitting>) => void {
  const store = useSittingStore();
  return useCallback(
    (seen, change) => {
      const sitting = store.state.get().value;
      if (sitting && isSameMoment(sitting.run, seen)) void store.set({ ...sitting, ...change(sitting) });
    },
    [store]
  );
}
